import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Page from '@/components/Page';
import TitleBar from '@/components/TitleBar';
import Button from '@/components/ui/Button';
import { BAY_LIMIT, NOTE_LIMIT, type Spot } from '@/domain/spot';
import { countCharacters } from '@/domain/typing/text';
import CountedField from '@/features/details/CountedField';
import DiscardGuard from '@/features/details/DiscardGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { useWording } from '@/hooks/useWording';
import { saveDetails } from '@/store/parking/details';

type Props = { spot: Spot; focus: 'note' | 'bay' };

export default function DetailsScreen({ spot, focus }: Props): ReactNode {
  const { t } = useWording();
  const { submit, isDone } = useSubmit();
  const [bay, setBay] = useState(spot.bay ?? '');
  const [note, setNote] = useState(spot.note ?? '');
  const fits = countCharacters(bay) <= BAY_LIMIT && countCharacters(note) <= NOTE_LIMIT;
  const hasChanges = bay !== (spot.bay ?? '') || note !== (spot.note ?? '');

  return (
    <Page
      header={<TitleBar title={t('details.title')} exit="close" />}
      footer={
        <Button
          kind="filled"
          label={t('common.save')}
          disabled={!fits}
          onPress={() => submit(saveDetails(spot.id, { note, bay }))}
        />
      }
    >
      <CountedField
        label={t('spot.bay')}
        placeholder={t('details.bayPlaceholder')}
        value={bay}
        onChangeText={setBay}
        limit={BAY_LIMIT}
        autoFocus={focus === 'bay'}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <CountedField
        label={t('spot.note')}
        placeholder={t('details.notePlaceholder')}
        value={note}
        onChangeText={setNote}
        limit={NOTE_LIMIT}
        autoFocus={focus === 'note'}
        multiline
        style={styles.note}
      />
      <DiscardGuard hasChanges={hasChanges && !isDone} />
    </Page>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 128, maxHeight: 192, textAlignVertical: 'top' },
});
