import type { ReactNode } from 'react';
import Page from '@/components/Page';
import Button from '@/components/ui/Button';
import OnboardingCard from '@/features/onboarding/OnboardingCard';
import { useOnboarding } from '@/features/onboarding/useOnboarding';
import { useWording } from '@/hooks/useWording';

export default function OnboardingScreen(): ReactNode {
  const { t } = useWording();
  const { card, isPrompting, goOn } = useOnboarding();
  const label = t(`onboarding.${card}.next`);
  return (
    <Page
      key={card}
      footer={<Button kind="filled" label={label} disabled={isPrompting} onPress={goOn} />}
    >
      <OnboardingCard card={card} />
    </Page>
  );
}
