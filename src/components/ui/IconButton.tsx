import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, usePalette, type ColorName } from '@/theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  fill?: ColorName;
  disabled?: boolean;
};

export default function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  disabled,
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, fill && { backgroundColor: palette[fill] }]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.control },
});
