import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SIZE, SPACE, usePalette } from '@/theme';
import Icon from './ui/Icon';
import Text from './ui/Text';

type Props = { name: string; size: keyof typeof SIZES };

const SIZES = {
  thumbnail: { width: SIZE.button, height: SIZE.button },
  large: { aspectRatio: 3 / 2 },
  whole: { flex: 1 },
} satisfies Record<string, StyleProp<ViewStyle>>;

export default function SpotPhoto({ name, size }: Props): ReactNode {
  const { t } = useWording();
  const { photos } = useServices();
  const backgroundColor = usePalette().field;
  const source = useMemo(() => ({ uri: photos.uriOf(name) }), [photos, name]);
  // The name, not a flag, because a list hands this component on to other rows.
  const [missingName, setMissingName] = useState<string | null>(null);

  return (
    <View style={[styles.frame, SIZES[size], { backgroundColor }]}>
      {missingName === name ? (
        <View accessible role="img" aria-label={t('photo.missing')} style={styles.missing}>
          <Icon name="image-outline" size={24} color="secondaryText" />
          {size !== 'thumbnail' && <Text color="secondaryText">{t('photo.missing')}</Text>}
        </View>
      ) : (
        <Image
          source={source}
          accessible
          accessibilityLabel={t('photo.label')}
          // A copy in the disk cache would outlive the photo's deletion.
          cachePolicy="memory"
          recyclingKey={name}
          contentFit={size === 'whole' ? 'contain' : 'cover'}
          onError={() => setMissingName(name)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, overflow: 'hidden' },
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
});
