import { useState, type ReactNode } from 'react';
import Figure from '@/components/ui/Figure';
import { shownLevel, type Spot } from '@/domain/spot';
import { useWording } from '@/hooks/useWording';
import LevelSheet from './LevelSheet';

type Props = { spot: Spot };

export default function LevelFigure({ spot }: Props): ReactNode {
  const { t, format } = useWording();
  const [isEditing, setIsEditing] = useState(false);
  const level = shownLevel(spot);
  return (
    <>
      <Figure
        value={level === null ? t('spot.set') : format.levelNumber(level)}
        caption={level === null ? format.level(null) : t('spot.level')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <LevelSheet spot={spot} onClose={() => setIsEditing(false)} />}
    </>
  );
}
