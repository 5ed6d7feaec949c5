import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import ConfirmedButton from '@/components/ui/ConfirmedButton';
import LinkRow from '@/components/ui/LinkRow';
import Panel from '@/components/ui/Panel';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { changeSettings } from '@/store/settings/change';
import { deleteAllData } from '@/store/shell/wipe';

export default function PrivacySettings(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const settings = useAppSelector((state) => state.settings);
  return (
    <Section title={t('settings.privacy')}>
      <Panel>
        <LinkRow
          icon="lock-closed-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SwitchRow
          icon="trail-sign-outline"
          title={t('settings.streetLookup')}
          hint={t('settings.streetLookupHint')}
          isOn={settings.streetLookup}
          onChange={(streetLookup) => dispatch(changeSettings({ streetLookup }))}
        />
        <SwitchRow
          icon="stats-chart-outline"
          title={t('settings.analytics')}
          hint={t('settings.analyticsHint')}
          isOn={!settings.analyticsOptOut}
          onChange={(isOn) => dispatch(changeSettings({ analyticsOptOut: !isOn }))}
        />
      </Panel>
      <ConfirmedButton
        kind="quietDestructive"
        icon="trash-outline"
        label={t('settings.deleteAll')}
        question={t('settings.deleteAllQuestion')}
        detail={t('settings.deleteAllDetail')}
        yes={t('settings.deleteAllConfirm')}
        onYes={() => dispatch(deleteAllData())}
      />
    </Section>
  );
}
