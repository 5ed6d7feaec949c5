import { useEffect, type ReactNode } from 'react';
import Page from '@/components/Page';
import TitleBar from '@/components/TitleBar';
import Button from '@/components/ui/Button';
import Explainer from '@/components/ui/Explainer';
import { canAsk } from '@/domain/access';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { askFor, openSettingsFor } from '@/store/device/access';

type Props = { children: ReactNode };

/** Shows its children once the camera is allowed, and asks if it never has. */
export default function CameraGate({ children }: Props): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const access = useAppSelector((state) => state.device.access.camera);

  useEffect(() => {
    if (access === 'unasked') void dispatch(askFor('camera'));
  }, [access, dispatch]);

  if (access === 'granted') return children;
  return (
    <Page
      header={<TitleBar title={t('spot.photo')} exit="close" />}
      footer={
        <>
          {canAsk(access) && (
            <Button
              kind="filled"
              label={t('photo.allow')}
              onPress={() => dispatch(askFor('camera'))}
            />
          )}
          <Button
            kind={canAsk(access) ? 'quiet' : 'filled'}
            label={t('common.openSettings')}
            onPress={() => dispatch(openSettingsFor('camera'))}
          />
        </>
      }
    >
      <Explainer
        icon="camera-outline"
        title={t(access === 'unasked' ? 'photo.needed' : 'photo.notAllowed')}
        detail={t('photo.notAllowedDetail')}
      />
    </Page>
  );
}
