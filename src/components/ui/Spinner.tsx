import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { SPACE, usePalette } from '@/theme';

export default function Spinner(): ReactNode {
  const { t } = useWording();
  const { accentText } = usePalette();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={accentText}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.lg } });
