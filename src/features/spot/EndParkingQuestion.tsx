import type { ReactNode } from 'react';
import Confirmation from '@/components/ui/Confirmation';
import { useAppDispatch } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { endParking } from '@/store/parking/save';

type Props = { onClose(): void };

export default function EndParkingQuestion({ onClose }: Props): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  return (
    <Confirmation
      question={t('spot.endQuestion')}
      detail={t('spot.endDetail')}
      yes={t('spot.endConfirm')}
      onYes={() => dispatch(endParking())}
      onClose={onClose}
    />
  );
}
