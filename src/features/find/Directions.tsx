import type { ReactNode } from 'react';
import { View } from 'react-native';
import Text from '@/components/ui/Text';
import type { Spot } from '@/domain/spot';
import { isRelative, type Direction } from '@/domain/trail/direction';
import type { Guidance } from '@/domain/trail/guidance';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { selectCanCountSteps } from '@/store/tracking/selectors';
import Pointer from './Pointer';
import { useSpokenGuidance } from './useSpokenGuidance';

type Props = { spot: Spot; guidance: Guidance; direction: Direction };

export default function Directions({ spot, guidance, direction }: Props): ReactNode {
  const { t, format, units } = useWording();
  const { stage } = guidance;
  const distance = format.distance(guidance.distanceM, units);
  const advice = stage === 'walking' ? t(`find.direction.${direction}`) : t(`find.${stage}`);
  const caveat = useAppSelector((state) => {
    if (state.tracking.walker?.estimated) {
      return selectCanCountSteps(state) ? 'estimatedWalker' : 'lastKnown';
    }
    return spot.source === 'estimated' ? 'estimatedCar' : null;
  });
  useSpokenGuidance(stage === 'arrived' ? advice : t('find.spoken', { distance, advice }), stage);

  return (
    <>
      <Pointer guidance={guidance} hasHeading={isRelative(direction)} />
      <View accessible>
        <Text variant="display" color="heroText" centred>
          {distance}
        </Text>
        <Text
          variant="strong"
          color={stage === 'arrived' ? 'heroGood' : 'heroSecondaryText'}
          centred
        >
          {advice}
        </Text>
        {caveat && (
          <Text variant="tiny" color="heroSecondaryText" centred>
            {t(`find.${caveat}`)}
          </Text>
        )}
      </View>
    </>
  );
}
