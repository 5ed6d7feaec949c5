import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE, usePalette } from '@/theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
};

const KINDS = {
  filled: { fill: 'accent', text: 'textOnFill' },
  quiet: { fill: 'quiet', text: 'text' },
  destructive: { fill: 'destructive', text: 'textOnFill' },
  quietDestructive: { fill: 'quiet', text: 'alarmText' },
} as const;

export default function Button({
  label,
  onPress,
  kind = 'quiet',
  icon,
  disabled,
}: Props): ReactNode {
  const { fill, text } = KINDS[kind];
  const backgroundColor = usePalette()[fill];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, { backgroundColor }]}
    >
      {icon && <Icon name={icon} size={18} color={text} />}
      <Text variant="strong" color={text} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
