import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCESS_ICONS } from '@/components/accessIcons';
import Hero from '@/components/ui/Hero';
import Panel from '@/components/ui/Panel';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import TrailPicture from './TrailPicture';
import type { CardName } from './useOnboarding';

type Props = { card: CardName };

const CARDS = {
  required: { step: 1, scene: 'street', kinds: ['location'] },
  optional: { step: 2, scene: 'garage', kinds: ['motion', 'camera', 'notifications'] },
} as const;

export default function OnboardingCard({ card }: Props): ReactNode {
  const { t } = useWording();
  const { step, scene, kinds } = CARDS[card];
  return (
    <>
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
        <TrailPicture scene={scene} />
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
    </>
  );
}

const styles = StyleSheet.create({ words: { gap: SPACE.xs } });
