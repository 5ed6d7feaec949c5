import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Confirmation from '@/components/ui/Confirmation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { selectCanLocate } from '@/store/device/selectors';
import { confirmReplace } from '@/store/parking/save';
import { replaceAsked } from '@/store/parking/slice';

/** The question is in the store, because a save from outside the app asks it too. */
export default function SaveNewButton(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const canSave = useAppSelector(selectCanLocate);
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
