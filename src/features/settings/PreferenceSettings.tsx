import { useState, type ReactNode } from 'react';
import { leadChoices } from '@/components/leadChoices';
import LinkRow from '@/components/ui/LinkRow';
import Panel from '@/components/ui/Panel';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import type { Units } from '@/domain/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { changeSettings } from '@/store/settings/change';
import ChoiceRow from './ChoiceRow';
import HeightSheet from './HeightSheet';

const UNITS: Units[] = ['m', 'ft'];

export default function PreferenceSettings(): ReactNode {
  const words = useWording();
  const { t, format } = words;
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const [isEditingHeight, setIsEditingHeight] = useState(false);
  const { heightCm } = settings;

  return (
    <Section title={t('settings.preferences')}>
      <Panel>
        <ChoiceRow
          icon="alarm-outline"
          title={t('settings.defaultLead')}
          choices={leadChoices(words)}
          chosen={settings.defaultLeadMin}
          onChoose={(defaultLeadMin) => dispatch(changeSettings({ defaultLeadMin }))}
        />
        <ChoiceRow
          icon="resize-outline"
          title={t('settings.units')}
          choices={UNITS.map((value) => ({ value, text: t(`settings.unitNames.${value}`) }))}
          chosen={settings.units}
          onChoose={(units) => dispatch(changeSettings({ units }))}
        />
        <LinkRow
          icon="body-outline"
          title={t('height.title')}
          value={heightCm === null ? t('height.notSet') : format.height(heightCm, settings.units)}
          onPress={() => setIsEditingHeight(true)}
        />
        <SwitchRow
          icon="pulse-outline"
          title={t('settings.haptics')}
          isOn={settings.haptics}
          onChange={(haptics) => dispatch(changeSettings({ haptics }))}
        />
      </Panel>
      {isEditingHeight && (
        <HeightSheet heightCm={heightCm} onClose={() => setIsEditingHeight(false)} />
      )}
    </Section>
  );
}
