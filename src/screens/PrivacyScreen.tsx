import type { ReactNode } from 'react';
import Page from '@/components/Page';
import TitleBar from '@/components/TitleBar';
import PrivacyFacts from '@/features/settings/PrivacyFacts';
import { useWording } from '@/hooks/useWording';

export default function PrivacyScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Page header={<TitleBar title={t('privacy.title')} exit="back" />}>
      <PrivacyFacts />
    </Page>
  );
}
