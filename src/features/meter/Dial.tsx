import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Text from '@/components/ui/Text';
import { toDegrees, wrapDeg } from '@/domain/geometry';
import { clamp } from '@/domain/numbers';
import { useAppDispatch } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { feel } from '@/store/device/feel';
import { usePalette } from '@/theme';
import DialFace from './DialFace';
import { drag, grip, snap, STEP_MIN, type Grip } from './dialTurn';

type Props = { minutes: number; headline: string; caption: string; onTurn(minutes: number): void };

type Touch = { x: number; y: number };

const DIAL = { smallest: 216, largest: 280, shareOfHeight: 0.33 };
const DIAL_WIDTH_PER_LETTER = 27;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

export default function Dial({ minutes, headline, caption, onTurn }: Props): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const backgroundColor = usePalette().panel;
  const size = clamp(
    DIAL.shareOfHeight * useWindowDimensions().height,
    DIAL.smallest,
    DIAL.largest,
  );
  const isRoomy = headline.length * DIAL_WIDTH_PER_LETTER <= size;
  const held = useRef<Grip>({ fingerDeg: 0, exactMin: 0 });

  function turn(fromMin: number, toMin: number): void {
    if (toMin === fromMin) return;
    void dispatch(feel('tick'));
    onTurn(toMin);
  }

  function fingerDeg({ x, y }: Touch): number {
    return wrapDeg(toDegrees(Math.atan2(x - size / 2, size / 2 - y)));
  }

  function takeHold(touch: Touch): void {
    held.current = grip(minutes, fingerDeg(touch));
    turn(minutes, snap(held.current.exactMin));
  }

  function follow(touch: Touch): void {
    const before = held.current;
    held.current = drag(before, fingerDeg(touch));
    turn(snap(before.exactMin), snap(held.current.exactMin));
  }

  const pan = Gesture.Pan().withTestId('dial').runOnJS(true).minDistance(0);
  // eslint-disable-next-line react-hooks/refs -- the gesture keeps these for later, as a prop would
  pan.onBegin(takeHold).onUpdate(follow);

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('meter.dial')}
      aria-valuetext={`${headline}, ${caption}`}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        turn(minutes, snap(minutes + (actionName === 'increment' ? STEP_MIN : -STEP_MIN)))
      }
      style={styles.dial}
    >
      <GestureDetector gesture={pan}>
        <View>
          <DialFace minutes={minutes} size={size} />
        </View>
      </GestureDetector>
      {/* The hub covers the gesture, so a drag that starts on it scrolls the page. */}
      <View style={[styles.hub, { backgroundColor }]} />
      <View style={styles.words}>
        <Text variant={isRoomy ? 'display' : 'title'} centred maxFontSizeMultiplier={1}>
          {headline}
        </Text>
        <Text variant="small" color="secondaryText" centred maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
  // A phone tests touches against the square, so even its corners must stay off the ring.
  hub: { position: 'absolute', inset: '27%' },
  words: { position: 'absolute', inset: '17%', justifyContent: 'center', pointerEvents: 'none' },
});
