import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '@/theme';
import Divided from './Divided';

type Props = { children: ReactNode };

const STACK_FROM_FONT_SCALE = 1.4;

/** The row of figures at the foot of a hero. Large text stacks them. */
export default function FigureStrip({ children }: Props): ReactNode {
  const { heroStrip, heroLine } = usePalette();
  const flexDirection = useWindowDimensions().fontScale >= STACK_FROM_FONT_SCALE ? 'column' : 'row';
  return (
    <View style={[styles.strip, { backgroundColor: heroStrip, flexDirection }]}>
      <Divided rule={[styles.rule, { backgroundColor: heroLine }]}>{children}</Divided>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: SPACE.xs, borderRadius: RADIUS.panel },
  rule: { flexBasis: 1, marginVertical: SPACE.sm },
});
