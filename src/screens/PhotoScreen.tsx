import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import Page from '@/components/Page';
import SpotPhoto from '@/components/SpotPhoto';
import TitleBar from '@/components/TitleBar';
import { useWording } from '@/hooks/useWording';

type Props = StaticScreenProps<{ name: string }>;

export default function PhotoScreen({ route }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Page scrolls={false} header={<TitleBar title={t('spot.photo')} exit="close" />}>
      <SpotPhoto name={route.params.name} size="whole" />
    </Page>
  );
}
