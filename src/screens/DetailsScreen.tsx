import type { ReactNode } from 'react';
import Page from '@/components/Page';
import TitleBar from '@/components/TitleBar';
import Button from '@/components/ui/Button';
import type { Spot } from '@/domain/spot';
import DetailsFields from '@/features/details/DetailsFields';
import DiscardGuard from '@/features/details/DiscardGuard';
import { useDetailsDraft } from '@/features/details/useDetailsDraft';
import { useWording } from '@/hooks/useWording';

type Props = { spot: Spot; focus: 'note' | 'bay' };

export default function DetailsScreen({ spot, focus }: Props): ReactNode {
  const { t } = useWording();
  const draft = useDetailsDraft(spot);
  return (
    <Page
      header={<TitleBar title={t('details.title')} exit="close" />}
      footer={
        <Button
          kind="filled"
          label={t('common.save')}
          disabled={!draft.fits}
          onPress={draft.save}
        />
      }
    >
      <DetailsFields draft={draft} focus={focus} />
      <DiscardGuard hasChanges={draft.isUnsaved} />
    </Page>
  );
}
