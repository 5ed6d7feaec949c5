import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, usePalette } from '@/theme';

type Props = { onLeave(): void };

const HOLD_MS = 1000;
/** A screen reader's double tap is never a stray touch. */
const SCREEN_READER_ACTIONS = [{ name: 'activate' }];

/** Covers the screen so that a pocket cannot press anything. */
export default function PocketCover({ onLeave }: Props): ReactNode {
  const { t, format, units } = useWording();
  const { blackout, blackoutText } = usePalette();
  const distance = useAppSelector(({ tracking }) =>
    format.distance(tracking.guidance?.distanceM ?? 0, units),
  );
  const isEstimate = useAppSelector((state) => state.tracking.walker?.estimated);
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => undefined}>
      <StatusBar hidden />
      <ScrollView style={{ backgroundColor: blackout }} contentContainerStyle={styles.cover}>
        <Icon name="pulse-outline" size={40} color="blackoutText" />
        <Text variant="display" color="blackoutText" centred>
          {isEstimate ? t('find.pocket.about', { distance }) : distance}
        </Text>
        <Text color="blackoutText" centred>
          {t('find.pocket.doNotLock')}
        </Text>
        <Touchable
          label={t('find.pocket.leave')}
          delayLongPress={HOLD_MS}
          onLongPress={onLeave}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={onLeave}
          onAccessibilityTap={onLeave}
          style={[styles.leave, { borderColor: blackoutText }]}
        >
          <Text variant="strong" color="blackoutText" centred>
            {t('find.pocket.leave')}
          </Text>
        </Touchable>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    padding: SPACE.xxl,
  },
  leave: { padding: SPACE.xl, borderWidth: 1, borderRadius: RADIUS.hero },
});
