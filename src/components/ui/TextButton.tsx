import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme';
import Text from './Text';
import Touchable from './Touchable';

export type Action = { label: string; onPress(): void };

type Props = Action & { color: ColorName };

export default function TextButton({ label, onPress, color }: Props): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()}>
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ label: { textDecorationLine: 'underline' } });
