import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, usePalette } from '@/theme';
import Button from './Button';
import Text from './Text';

type Props = { title: string; closeLabel: string; onClose(): void; children: ReactNode };

const FADE_MS = 150;

/**
 * Open for as long as it is rendered. The modal itself is not animated, because iOS drops a screen
 * change that starts while one is still closing.
 */
export default function Sheet({ title, closeLabel, onClose, children }: Props): ReactNode {
  const { panel, scrim } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(FADE_MS)}
        onAccessibilityEscape={onClose}
        style={[styles.fill, { backgroundColor: scrim, paddingTop: insets.top }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable aria-hidden onPress={onClose} style={styles.fill} />
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.sheet, { backgroundColor: panel }]}
            contentContainerStyle={[styles.content, { paddingBottom: SPACE.xl + insets.bottom }]}
          >
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {children}
            <Button label={closeLabel} onPress={onClose} />
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  content: { gap: SPACE.md, padding: SPACE.xl },
});
