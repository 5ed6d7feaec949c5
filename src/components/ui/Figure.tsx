import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE, type ColorName } from '@/theme';
import Text from './Text';
import Touchable from './Touchable';

type Props = { value: string; caption: string; color?: ColorName; onPress?(): void };

export default function Figure({ value, caption, color, onPress }: Props): ReactNode {
  const label = `${caption}, ${value}`;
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
    <Touchable label={label} onPress={() => onPress()} style={styles.figure}>
      {words}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.figure}>
      {words}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE.row,
    minHeight: SIZE.touch,
    justifyContent: 'center',
    padding: SPACE.xs,
  },
  value: { fontVariant: ['tabular-nums'] },
});
