import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Panel from '@/components/ui/Panel';
import Row from '@/components/ui/Row';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';

const GROUPS = [
  {
    title: 'privacy.staysTitle',
    facts: [
      { name: 'spots', icon: 'lock-closed-outline' },
      { name: 'usage', icon: 'stats-chart-outline' },
      { name: 'lockScreen', icon: 'phone-portrait-outline' },
    ],
  },
  {
    title: 'privacy.leavesTitle',
    facts: [
      { name: 'streets', icon: 'trail-sign-outline' },
      { name: 'maps', icon: 'map-outline' },
      { name: 'sharing', icon: 'share-outline' },
      { name: 'widgets', icon: 'apps-outline' },
    ],
  },
] as const;

export default function PrivacyFacts(): ReactNode {
  const { t } = useWording();
  return GROUPS.map(({ title, facts }) => (
    <Section key={title} title={t(title)}>
      <Panel>
        {facts.map(({ name, icon }) => (
          <View key={name} style={styles.fact}>
            <Row icon={icon} title={t(`privacy.${name}.title`)} />
            <Text variant="small" color="secondaryText">
              {t(`privacy.${name}.detail`)}
            </Text>
          </View>
        ))}
      </Panel>
    </Section>
  ));
}

const styles = StyleSheet.create({ fact: { paddingBottom: SPACE.md } });
