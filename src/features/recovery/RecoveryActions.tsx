import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import ConfirmedButton from '@/components/ui/ConfirmedButton';
import { useAppDispatch } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { launch } from '@/store/shell/launch';
import { eraseAndRelaunch } from '@/store/shell/wipe';

export default function RecoveryActions(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  return (
    <>
      <Button kind="filled" label={t('common.tryAgain')} onPress={() => dispatch(launch())} />
      <ConfirmedButton
        kind="quietDestructive"
        label={t('recovery.erase')}
        question={t('recovery.eraseQuestion')}
        detail={t('recovery.eraseDetail')}
        yes={t('recovery.eraseConfirm')}
        onYes={() => dispatch(eraseAndRelaunch())}
      />
    </>
  );
}
