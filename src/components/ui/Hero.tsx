import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '@/theme';

type Props = { children: ReactNode; fillsPage?: boolean };

const RING_RADII = [60, 110, 160];
const RING_CENTRE = { top: 40, right: 56 };

export default function Hero({ children, fillsPage = false }: Props): ReactNode {
  const { hero, heroStrip } = usePalette();
  return (
    <View
      style={[
        styles.hero,
        { backgroundColor: hero, borderColor: heroStrip },
        fillsPage && styles.fill,
      ]}
    >
      {RING_RADII.map((radius) => (
        <View
          key={radius}
          style={[
            styles.ring,
            { borderColor: heroStrip, width: 2 * radius, height: 2 * radius },
            { top: RING_CENTRE.top - radius, right: RING_CENTRE.right - radius },
          ]}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: SPACE.md,
    padding: SPACE.xl,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    overflow: 'hidden',
  },
  fill: { flexGrow: 1 },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: RADIUS.round, pointerEvents: 'none' },
});
