import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import { useWording } from '@/hooks/useWording';

type Props = { title: string; onRetry(): void };

export default function LoadFailure({ title, onRetry }: Props): ReactNode {
  const { t } = useWording();
  const action = { label: t('common.tryAgain'), onPress: onRetry };
  return <Banner tone="alarm" icon="alert-circle-outline" title={title} action={action} />;
}
