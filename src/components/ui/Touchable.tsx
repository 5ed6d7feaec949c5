import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SIZE } from '@/theme';

type Props = Omit<PressableProps, 'style'> & { label: string; style?: StyleProp<ViewStyle> };

/** The base of every control: big enough for a thumb, labelled, and visibly pressed. */
export default function Touchable({ label, style, disabled, ...rest }: Props): ReactNode {
  const mayMove = !useReducedMotion();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && mayMove && styles.shrunk,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
  dimmed: { opacity: 0.75 },
  shrunk: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
