import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { RADIUS, SPACE, usePalette } from '@/theme';
import Button from './Button';
import Text from './Text';

type Props = { title: string; closeLabel: string; onClose(): void; children: ReactNode };

const FADE_IN = FadeIn.duration(150);

export default function SheetPanel({ title, closeLabel, onClose, children }: Props): ReactNode {
  const { panel, scrim } = usePalette();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  useBackButton(onClose);
  return (
    <Animated.View
      entering={FADE_IN}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { backgroundColor: scrim, paddingTop: insets.top }]}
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
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flexGrow: 0, borderTopLeftRadius: RADIUS.hero, borderTopRightRadius: RADIUS.hero },
  content: { gap: SPACE.md, padding: SPACE.xl },
});
