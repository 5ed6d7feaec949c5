import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SIZE, SPACE, TYPE, usePalette } from '@/theme';

type Props = TextInputProps & { label: string; isWrong?: boolean };

export default function Input({ label, isWrong = false, style, ...rest }: Props): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const calmBorder = isFocused ? palette.accentText : palette.field;
  const borderColor = isWrong ? palette.alarmText : calmBorder;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.secondaryText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        { color: palette.text, backgroundColor: palette.field, borderColor },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    // No line height: it pushes the text of a one-line input off centre on iOS.
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
