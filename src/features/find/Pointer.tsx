import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon, { type IconName } from '@/components/ui/Icon';
import type { Guidance } from '@/domain/trail/guidance';
import { RADIUS, usePalette } from '@/theme';
import Arrow from './Arrow';

type Props = { guidance: Guidance; hasHeading: boolean };

const LARGEST = 192;
const SHARE_OF_HEIGHT = 0.22;

/** Near the car it shrinks, to leave room for the photo. */
const STAGES: Record<Guidance['stage'], { icon: IconName | null; scale: number }> = {
  walking: { icon: null, scale: 1 },
  atStairs: { icon: 'swap-vertical', scale: 1 },
  nearby: { icon: null, scale: 0.5 },
  arrived: { icon: 'checkmark', scale: 0.4 },
};

export default function Pointer({ guidance, hasHeading }: Props): ReactNode {
  const { heroStrip, heroLine } = usePalette();
  const stage = STAGES[guidance.stage];
  const size = stage.scale * Math.min(LARGEST, SHARE_OF_HEIGHT * useWindowDimensions().height);
  const icon = stage.icon ?? (hasHeading ? null : 'map-outline');
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: heroStrip, borderColor: heroLine },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} color="heroText" />
      ) : (
        <Arrow bearingDeg={guidance.bearingDeg} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
});
