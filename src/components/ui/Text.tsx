import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, usePalette, type ColorName } from '@/theme';

type Props = TextProps & { variant?: keyof typeof TYPE; color?: ColorName; centred?: boolean };

export default function Text({
  variant = 'body',
  color = 'text',
  centred = false,
  style,
  ...rest
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      style={[TYPE[variant], { color: palette[color] }, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
