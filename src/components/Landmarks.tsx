import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Spot } from '@/domain/spot';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import PhotoLink from './PhotoLink';
import Panel from './ui/Panel';
import Text from './ui/Text';

type Props = { spot: Spot };

/** The bay, photo and note, large enough to match against the surroundings. */
export default function Landmarks({ spot: { bay, note, photoPath } }: Props): ReactNode {
  const { t } = useWording();
  if (!bay && !note && !photoPath) return null;
  return (
    <Panel>
      <View style={styles.landmarks}>
        {bay && <Text variant="title">{t('spot.bayNamed', { bay })}</Text>}
        {photoPath && <PhotoLink name={photoPath} size="large" />}
        {note && (
          <Text variant="large" selectable>
            {note}
          </Text>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ landmarks: { gap: SPACE.sm, paddingVertical: SPACE.md } });
