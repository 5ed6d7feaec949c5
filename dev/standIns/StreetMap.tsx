import Grid from '@/components/map/Grid';
import type { StreetMapProps } from '@/services/Views';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

/** Has no tiles. It shows when the app would use the street map, and brings out the switch. */
export default function StreetMap({ sketch, walker }: StreetMapProps): ReactNode {
  return (
    <View style={styles.map}>
      <Grid sketch={sketch} walker={walker} />
      <Text style={styles.label}>Stand-in street map</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: '#6FAF7F44' },
  label: { margin: 8, color: '#3F8F57', fontSize: 12 },
});
