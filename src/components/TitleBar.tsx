import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { SPACE } from '@/theme';
import IconButton from './ui/IconButton';
import Text from './ui/Text';

type Props = { title: string; subtitle?: string; exit?: keyof typeof EXIT_ICONS };

const EXIT_ICONS = { back: 'chevron-back', close: 'close' } as const;

export default function TitleBar({ title, subtitle, exit }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, exit && styles.withExit]}>
      {exit && (
        <IconButton
          icon={EXIT_ICONS[exit]}
          label={t(`common.${exit}`)}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.words}>
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="small" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  withExit: { paddingLeft: SPACE.xs, paddingTop: SPACE.xs },
  words: { flex: 1 },
});
