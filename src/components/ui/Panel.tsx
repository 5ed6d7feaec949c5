import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '@/theme';
import Divided from './Divided';

type Props = { children: ReactNode };

/** A bordered card with a rule between its children. */
export default function Panel({ children }: Props): ReactNode {
  const { panel, border } = usePalette();
  return (
    <View style={[styles.panel, { backgroundColor: panel, borderColor: border }]}>
      <Divided rule={[styles.rule, { backgroundColor: border }]}>{children}</Divided>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: RADIUS.panel, paddingHorizontal: SPACE.md },
  rule: { height: 1 },
});
