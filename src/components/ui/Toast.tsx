import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS, SPACE, usePalette } from '@/theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import TextButton, { type Action } from './TextButton';

type Props = { icon: IconName; message: string; action: Action };

export default function Toast({ icon, message, action }: Props): ReactNode {
  const { heroStrip, heroLine } = usePalette();
  useAnnouncement(message);
  return (
    <View style={[styles.toast, { backgroundColor: heroStrip, borderColor: heroLine }]}>
      <Icon name={icon} color="heroText" />
      <Text variant="small" color="heroText" style={styles.message}>
        {message}
      </Text>
      <TextButton color="heroSecondaryText" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: SPACE.md },
});
