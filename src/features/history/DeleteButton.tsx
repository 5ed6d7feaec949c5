import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import type { Spot } from '@/domain/spot';
import { useSubmit } from '@/hooks/useSubmit';
import { useWording } from '@/hooks/useWording';
import { deletePastSpot } from '@/store/history/pastSpots';
import DeleteQuestion from './DeleteQuestion';

type Props = { spot: Spot };

export default function DeleteButton({ spot }: Props): ReactNode {
  const { t } = useWording();
  const { submit } = useSubmit();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        kind="quietDestructive"
        icon="trash-outline"
        label={t('history.delete')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <DeleteQuestion
          onYes={() => submit(deletePastSpot(spot))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
