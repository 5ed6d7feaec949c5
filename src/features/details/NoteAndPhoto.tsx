import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PhotoLink from '@/components/PhotoLink';
import IconBadge from '@/components/ui/IconBadge';
import Panel from '@/components/ui/Panel';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import type { Spot } from '@/domain/spot';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';

type Props = { spot: Spot };

export default function NoteAndPhoto({ spot: { note, photoPath } }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  if (!note && !photoPath) return null;
  return (
    <Panel>
      <View style={styles.row}>
        {photoPath ? (
          <PhotoLink name={photoPath} size="thumbnail" />
        ) : (
          <IconBadge icon="create-outline" />
        )}
        <Touchable
          label={note ?? t('spot.addNote')}
          onPress={() => navigation.navigate('Details', { focus: 'note' })}
          style={styles.note}
        >
          <Text color={note ? 'text' : 'secondaryText'} numberOfLines={3}>
            {note ?? t('spot.addNote')}
          </Text>
        </Touchable>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  note: { flex: 1 },
});
