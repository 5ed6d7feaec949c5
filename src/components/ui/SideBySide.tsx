import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/theme';

type Props = { children: ReactNode; narrowest?: number };

/** Equal columns that wrap when large text would make them too narrow. */
export default function SideBySide({ children, narrowest = 120 }: Props): ReactNode {
  const flexBasis = narrowest * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
