import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, usePalette } from '@/theme';
import NoticeToast from './NoticeToast';

type Props = {
  header?: ReactNode;
  /** Stays in reach of the thumb, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself or must fill the page exactly. */
  scrolls?: boolean;
  children: ReactNode;
};

/** The frame of every screen. It keeps content clear of the system bars and the keyboard. */
export default function Page({ header, footer, scrolls = true, children }: Props): ReactNode {
  const backgroundColor = usePalette().page;
  const insets = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabs ? 0 : insets.bottom;
  return (
    <View style={[styles.fill, { backgroundColor, paddingTop: insets.top, paddingBottom }]}>
      <KeyboardAvoidingView behavior="padding" enabled={!isAboveTabs} style={styles.fill}>
        {header}
        <View style={styles.fill}>
          {scrolls ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <View style={styles.toast}>
            <NoticeToast />
          </View>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  toast: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: SPACE.sm,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
});
