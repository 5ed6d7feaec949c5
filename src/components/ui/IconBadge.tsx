import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette } from '@/theme';
import Icon, { type IconName } from './Icon';

type Props = { icon: IconName; size?: number };

export default function IconBadge({ icon, size = 36 }: Props): ReactNode {
  const backgroundColor = usePalette().accentTint;
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size / 2)} color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
