import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon, { type IconName } from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, usePalette } from '@/theme';

type Tool = { icon: IconName; label: string; open(): void };

export default function SpotTools(): ReactNode {
  const { t } = useWording();
  const { panel, border } = usePalette();
  const { navigate } = useNavigation();
  const tools: Tool[] = [
    { icon: 'camera-outline', label: t('spot.photo'), open: () => navigate('Camera') },
    {
      icon: 'create-outline',
      label: t('spot.note'),
      open: () => navigate('Details', { focus: 'note' }),
    },
    {
      icon: 'pricetag-outline',
      label: t('spot.bay'),
      open: () => navigate('Details', { focus: 'bay' }),
    },
    { icon: 'timer-outline', label: t('meter.title'), open: () => navigate('Meter') },
  ];
  return (
    <View style={styles.row}>
      {tools.map(({ icon, label, open }) => (
        <Touchable
          key={label}
          label={label}
          onPress={open}
          style={[styles.tile, { backgroundColor: panel, borderColor: border }]}
        >
          <Icon name={icon} size={22} color="accentText" />
          <Text variant="small">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
  },
});
