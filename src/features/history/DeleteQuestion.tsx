import type { ReactNode } from 'react';
import Confirmation from '@/components/ui/Confirmation';
import { useWording } from '@/hooks/useWording';

type Props = { onYes(): void; onClose(): void };

export default function DeleteQuestion({ onYes, onClose }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Confirmation
      question={t('history.deleteQuestion')}
      detail={t('history.deleteDetail')}
      yes={t('history.deleteConfirm')}
      onYes={onYes}
      onClose={onClose}
    />
  );
}
