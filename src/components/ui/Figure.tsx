import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE, type ColorName } from '@/theme';
import Text from './Text';
import Touchable from './Touchable';

type Props = { value: string; caption: string; color?: ColorName; onPress?(): void };

/** In a crowded strip only longer values give way, so a single word is never split. */
const LONGEST_UNBROKEN = 8;

export default function Figure({ value, caption, color, onPress }: Props): ReactNode {
  const label = `${caption}, ${value}`;
  const style = [styles.figure, value.length > LONGEST_UNBROKEN && styles.wrapping];
  const words = (
    <>
      <Text variant="strong" color={color ?? 'heroText'} centred style={styles.value}>
        {value}
      </Text>
      <Text variant="tiny" color={color ?? 'heroSecondaryText'} centred>
        {caption}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={style}>
      {words}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {words}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    justifyContent: 'center',
    padding: SPACE.xs,
  },
  wrapping: { flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
