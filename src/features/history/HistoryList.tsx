import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Explainer from '@/components/ui/Explainer';
import Spinner from '@/components/ui/Spinner';
import type { Spot } from '@/domain/spot';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { deletePastSpot, loadNextPage } from '@/store/history/pastSpots';
import { SPACE } from '@/theme';
import DeleteQuestion from './DeleteQuestion';
import HistoryRow from './HistoryRow';
import LoadFailure from './LoadFailure';
import { useToday } from './useToday';

/** Left on, it would keep a newly ended spot out of sight above the top row. */
const NO_ANCHORING = { disabled: true };

export default function HistoryList(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const todayMs = useToday();
  const { spots, hasMore } = useAppSelector((state) => state.history);
  const [toDelete, setToDelete] = useState<Spot | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function loadMore(): Promise<void> {
    if (hasMore) setHasFailed(!(await dispatch(loadNextPage())));
  }

  if (spots.length === 0 && !hasMore) {
    return (
      <Explainer icon="time-outline" title={t('history.empty')} detail={t('history.emptyDetail')} />
    );
  }

  return (
    <>
      <FlashList
        testID="history"
        data={spots}
        keyExtractor={(spot) => spot.id}
        renderItem={({ item }) => (
          <HistoryRow spot={item} todayMs={todayMs} onDelete={setToDelete} />
        )}
        onEndReached={loadMore}
        maintainVisibleContentPosition={NO_ANCHORING}
        ListFooterComponent={
          <View style={styles.footer}>
            {hasFailed ? (
              <LoadFailure title={t('history.moreFailed')} onRetry={loadMore} />
            ) : (
              hasMore && <Spinner />
            )}
          </View>
        }
      />
      {toDelete && (
        <DeleteQuestion
          onYes={() => dispatch(deletePastSpot(toDelete))}
          onClose={() => setToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { padding: SPACE.lg } });
