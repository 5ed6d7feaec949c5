import type { ReactNode } from 'react';
import Page from '@/components/Page';
import TitleBar from '@/components/TitleBar';
import HistoryList from '@/features/history/HistoryList';
import { useWording } from '@/hooks/useWording';

export default function HistoryScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Page
      scrolls={false}
      header={<TitleBar title={t('common.tabs.History')} subtitle={t('history.subtitle')} />}
    >
      <HistoryList />
    </Page>
  );
}
