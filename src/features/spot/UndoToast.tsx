import type { ReactNode } from 'react';
import Toast from '@/components/ui/Toast';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { undoSave } from '@/store/parking/save';

export default function UndoToast(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector((state) => state.parking.undo !== null);
  if (!canUndo) return null;
  return (
    <Toast
      icon="checkmark-circle"
      message={t('spot.saved')}
      action={{ label: t('spot.undo'), onPress: () => dispatch(undoSave()) }}
    />
  );
}
