import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import EndParkingQuestion from './EndParkingQuestion';

/** The question stays open even if the next fix puts the walker just outside arrival again. */
export default function EndOnArrival(): ReactNode {
  const { t } = useWording();
  const hasArrived = useAppSelector((state) => state.tracking.guidance?.stage === 'arrived');
  const [isEnding, setIsEnding] = useState(false);
  return (
    <>
      {hasArrived && (
        <Button kind="filled" label={t('spot.end')} onPress={() => setIsEnding(true)} />
      )}
      {isEnding && <EndParkingQuestion onClose={() => setIsEnding(false)} />}
    </>
  );
}
