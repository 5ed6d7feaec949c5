import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import SpotPhoto from './SpotPhoto';
import Touchable from './ui/Touchable';

type Props = ComponentProps<typeof SpotPhoto>;

/** A photo that opens full screen. */
export default function PhotoLink({ name, size }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <Touchable label={t('photo.view')} onPress={() => navigation.navigate('Photo', { name })}>
      <SpotPhoto name={name} size={size} />
    </Touchable>
  );
}
