import type { ReactNode } from 'react';
import Page from '@/components/Page';
import TitleBar from '@/components/TitleBar';
import PermissionSettings from '@/features/settings/PermissionSettings';
import PreferenceSettings from '@/features/settings/PreferenceSettings';
import PrivacySettings from '@/features/settings/PrivacySettings';
import { useWording } from '@/hooks/useWording';

export default function SettingsScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Page header={<TitleBar title={t('common.tabs.Settings')} subtitle={t('settings.subtitle')} />}>
      <PermissionSettings />
      <PreferenceSettings />
      <PrivacySettings />
    </Page>
  );
}
