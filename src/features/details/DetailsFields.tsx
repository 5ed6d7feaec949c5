import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BAY_LIMIT, NOTE_LIMIT } from '@/domain/spot';
import { useWording } from '@/hooks/useWording';
import CountedField from './CountedField';
import type { DetailsDraft } from './useDetailsDraft';

type Props = { draft: DetailsDraft; focus: 'note' | 'bay' };

export default function DetailsFields({ draft, focus }: Props): ReactNode {
  const { t } = useWording();
  return (
    <>
      <CountedField
        label={t('spot.bay')}
        placeholder={t('details.bayPlaceholder')}
        value={draft.bay}
        onChangeText={draft.setBay}
        limit={BAY_LIMIT}
        autoFocus={focus === 'bay'}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <CountedField
        label={t('spot.note')}
        placeholder={t('details.notePlaceholder')}
        value={draft.note}
        onChangeText={draft.setNote}
        limit={NOTE_LIMIT}
        autoFocus={focus === 'note'}
        multiline
        style={styles.note}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 128, maxHeight: 192, textAlignVertical: 'top' },
});
