import { useEffect, useRef, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { turnDeg } from '@/domain/geometry';
import { useServices } from '@/hooks/useServices';
import { usePalette } from '@/theme';

type Props = { bearingDeg: number; size: number };

const SHAPE = 'M50 14 76 80 50 66 24 80Z';
const GLIDE = { duration: 120, easing: Easing.linear };

/** Turned straight from the heading on the UI thread, so a motion sample renders nothing. */
export default function Arrow({ bearingDeg, size }: Props): ReactNode {
  const { tracker } = useServices();
  const { heroText } = usePalette();
  // Never wrapped to 360°, so that each turn goes the short way round.
  const targetDeg = useRef(0);
  const angleDeg = useSharedValue(0);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));

  useEffect(
    () =>
      tracker.watchHeading((headingDeg) => {
        targetDeg.current += turnDeg(targetDeg.current, bearingDeg - headingDeg);
        angleDeg.set(withTiming(targetDeg.current, GLIDE));
      }),
    [angleDeg, bearingDeg, tracker],
  );

  return (
    <Animated.View testID="arrow" style={turned}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={SHAPE} fill={heroText} stroke={heroText} strokeWidth={4} strokeLinejoin="round" />
      </Svg>
    </Animated.View>
  );
}
