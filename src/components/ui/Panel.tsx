import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '@/theme';

type Props = { children: ReactNode };

/** A bordered card with a rule between its children. */
export default function Panel({ children }: Props): ReactNode {
  const { panel, border } = usePalette();
  return (
    <View style={[styles.panel, { backgroundColor: panel, borderColor: border }]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.rule, { backgroundColor: border }]} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: RADIUS.panel, paddingHorizontal: SPACE.md },
  rule: { height: 1 },
});
