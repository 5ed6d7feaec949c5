import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/Text';
import { metresBetween, ORIGIN } from '@/domain/geometry';
import { minutesParked, type Spot } from '@/domain/spot';
import { useClock } from '@/hooks/useClock';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, usePalette } from '@/theme';

type Props = { spot: Spot };

const NO_BREAK_SPACE = '\u00a0';

/** "Parked 42 min ago · 240 m away". */
export default function ParkedSince({ spot }: Props): ReactNode {
  const { t, format, units } = useWording();
  const backgroundColor = usePalette().heroGood;
  const minutes = useClock((nowMs) => minutesParked(spot, nowMs));
  const away = useAppSelector(({ tracking: { walker } }) => {
    if (!walker) return null;
    const distance = format.distance(metresBetween(walker, ORIGIN), units);
    return t(walker.estimated ? 'spot.aboutAway' : 'spot.away', { distance });
  });
  const since =
    minutes === 0
      ? t('spot.justParked')
      : t('spot.parkedAgo', { duration: format.duration(minutes) });

  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor }]} />
      <Text variant="small" color="heroSecondaryText" style={styles.words}>
        {away
          ? t('spot.sinceAndAway', { since, away: away.replaceAll(' ', NO_BREAK_SPACE) })
          : since}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.round },
  words: { flex: 1 },
});
