import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Confirmation from '@/components/ui/Confirmation';
import { canLocate } from '@/domain/access';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { confirmReplace } from '@/store/parking/save';
import { replaceAsked } from '@/store/parking/slice';

/** The question is in the store, because a save from outside the app asks it too. */
export default function SaveNewButton(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const canSave = useAppSelector((state) => canLocate(state.device.access.location));
  const isAsking = useAppSelector((state) => state.parking.askingToReplace);
  return (
    <>
      <Button
        label={t('spot.saveNew')}
        disabled={!canSave}
        onPress={() => dispatch(replaceAsked(true))}
      />
      {isAsking && (
        <Confirmation
          question={t('spot.replaceQuestion')}
          detail={t('spot.replaceDetail')}
          yes={t('spot.replace')}
          kind="filled"
          onYes={() => dispatch(confirmReplace())}
          onClose={() => dispatch(replaceAsked(false))}
        />
      )}
    </>
  );
}
