import type { ReactNode } from 'react';
import { View } from 'react-native';
import Hero from '@/components/ui/Hero';
import Text from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import SaveButton from './SaveButton';
import SignalFigures from './SignalFigures';

export default function SaveHero(): ReactNode {
  const { t } = useWording();
  return (
    <Hero fillsPage>
      <View>
        <Text variant="small" color="heroSecondaryText">
          {t('common.appName')}
        </Text>
        <Text variant="display" color="heroText" role="heading">
          {t('spot.invitation')}
        </Text>
        <Text variant="small" color="heroSecondaryText">
          {t('spot.invitationDetail')}
        </Text>
      </View>
      <SaveButton />
      <SignalFigures />
    </Hero>
  );
}
