import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Button from '@/components/ui/Button';
import Explainer from '@/components/ui/Explainer';
import { useWording } from '@/hooks/useWording';
import { SPACE, usePalette } from '@/theme';

type Props = { onReopen(): void };

/** Not a `Page`, because navigation may be what has just crashed. */
export default function CrashPage({ onReopen }: Props): ReactNode {
  const { t } = useWording();
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: usePalette().page }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Explainer
          icon="alert-circle-outline"
          title={t('recovery.crashed')}
          detail={t('recovery.crashedDetail')}
        />
        <Button kind="filled" label={t('recovery.reopen')} onPress={onReopen} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, padding: SPACE.lg },
});
