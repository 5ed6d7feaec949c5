import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCESS_ICONS } from '@/components/accessIcons';
import Page from '@/components/Page';
import Button from '@/components/ui/Button';
import Hero from '@/components/ui/Hero';
import Panel from '@/components/ui/Panel';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import TrailPicture from '@/features/onboarding/TrailPicture';
import { useAppDispatch } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { finishOnboarding } from '@/store/settings/change';
import { SPACE } from '@/theme';

const CARDS = {
  required: { step: 1, kinds: ['location'] },
  optional: { step: 2, kinds: ['motion', 'camera', 'notifications'] },
} as const;

export default function OnboardingScreen(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const [card, setCard] = useState<keyof typeof CARDS>('required');
  const [isPrompting, setIsPrompting] = useState(false);
  const { step, kinds } = CARDS[card];

  async function goOn(): Promise<void> {
    if (card === 'required') return setCard('optional');
    setIsPrompting(true);
    await dispatch(finishOnboarding());
    setIsPrompting(false);
  }

  return (
    <Page
      key={card}
      footer={
        <Button
          kind="filled"
          label={t(`onboarding.${card}.next`)}
          disabled={isPrompting}
          onPress={goOn}
        />
      }
    >
      <Hero fillsPage>
        <View style={styles.words}>
          <Text variant="small" color="heroSecondaryText">
            {t('onboarding.step', { step })}
          </Text>
          <Text variant="display" color="heroText" role="heading">
            {t(`onboarding.${card}.title`)}
          </Text>
          <Text color="heroSecondaryText">{t(`onboarding.${card}.detail`)}</Text>
        </View>
        <TrailPicture scene={card === 'required' ? 'street' : 'garage'} />
      </Hero>
      <Section title={t(`onboarding.${card}.heading`)}>
        <Panel>
          {kinds.map((kind) => (
            <Row
              key={kind}
              icon={ACCESS_ICONS[kind]}
              title={t(`settings.access.${kind}`)}
              hint={t(`onboarding.why.${kind}`)}
            />
          ))}
        </Panel>
      </Section>
      <Text variant="tiny" color="secondaryText" centred>
        {t('onboarding.promise')}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({ words: { gap: SPACE.xs } });
