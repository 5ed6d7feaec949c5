import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette } from '@/theme';
import Icon from '../ui/Icon';

type Props = { of: 'car' | 'walker' };

export const MARKER_SIZE = 36;

export default function MapMarker({ of }: Props): ReactNode {
  const { accent, hero, textOnFill } = usePalette();
  return of === 'car' ? (
    <View
      testID="car-pin"
      style={[styles.disc, styles.rim, { backgroundColor: hero, borderColor: textOnFill }]}
    >
      <Icon name="car" size={18} color="heroText" />
    </View>
  ) : (
    <View testID="walker-dot" style={styles.disc}>
      <View style={[styles.disc, styles.halo, { backgroundColor: accent }]} />
      <View
        style={[styles.dot, styles.rim, { backgroundColor: accent, borderColor: textOnFill }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  rim: { borderWidth: 2 },
  halo: { position: 'absolute', opacity: 0.2 },
  dot: { width: 16, height: 16, borderRadius: RADIUS.round },
});
