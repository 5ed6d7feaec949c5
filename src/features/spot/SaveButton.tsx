import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { selectCanLocate } from '@/store/device/selectors';
import { saveSpot } from '@/store/parking/save';
import { RADIUS, SPACE, usePalette } from '@/theme';

const LARGEST = 176;
const SHARE_OF_HEIGHT = 0.22;
const PULSE = { scale: 1.06, durationMs: 1800 };

export default function SaveButton(): ReactNode {
  const { t } = useWording();
  const { accent, accentRim } = usePalette();
  const dispatch = useAppDispatch();
  const canSave = useAppSelector(selectCanLocate);
  const isPulsing = !useReducedMotion() && canSave;
  const diameter = Math.min(LARGEST, SHARE_OF_HEIGHT * useWindowDimensions().height);
  const disc = (times: number): ViewStyle => ({
    width: times * diameter,
    height: times * diameter,
    borderRadius: RADIUS.round,
    backgroundColor: accent,
  });

  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    const swell = withTiming(PULSE.scale, { duration: PULSE.durationMs });
    scale.set(isPulsing ? withRepeat(swell, -1, true) : 1);
  }, [isPulsing, scale]);

  return (
    <View style={[styles.stage, { minHeight: 1.5 * diameter }]}>
      <Animated.View style={[styles.halo, disc(1.5), pulse]} />
      <View style={[styles.halo, disc(1.25)]} />
      <Touchable
        label={t('spot.save')}
        disabled={!canSave}
        onPress={() => dispatch(saveSpot())}
        style={[styles.button, disc(1), { borderColor: accentRim }]}
      >
        <Icon name="location" size={diameter / 4} color="textOnFill" />
        <Text variant="heading" color="textOnFill" centred maxFontSizeMultiplier={1.4}>
          {t('spot.save')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', opacity: 0.12 },
  button: { alignItems: 'center', gap: SPACE.xs, borderWidth: 4 },
});
