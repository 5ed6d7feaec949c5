import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';

const LOOKS = {
  searching: { icon: 'locate-outline', color: 'secondaryText' },
  satellites: { icon: 'radio-button-on', color: 'secondaryText' },
  steps: { icon: 'footsteps-outline', color: 'secondaryText' },
  paused: { icon: 'pause-circle-outline', color: 'cautionText' },
  tooFast: { icon: 'pause-circle-outline', color: 'secondaryText' },
  notStoring: { icon: 'alert-circle-outline', color: 'alarmText' },
  lost: { icon: 'help-circle-outline', color: 'cautionText' },
} as const;

export default function WalkStatusLine(): ReactNode {
  const { t } = useWording();
  const status = useAppSelector(({ tracking }) =>
    tracking.signal === 'searching' ? tracking.signal : tracking.status,
  );
  const { icon, color } = LOOKS[status];
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="tiny" color={color} style={styles.words}>
        {t(`walk.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: -SPACE.xs },
  words: { flex: 1 },
});
