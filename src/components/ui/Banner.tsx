import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '@/theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import TextButton, { type Action } from './TextButton';
import { TONES, type Tone } from './tones';

type Props = { icon: IconName; title: string; detail?: string; tone?: Tone; action?: Action };

export default function Banner({
  icon,
  title,
  detail,
  tone = 'caution',
  action,
}: Props): ReactNode {
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: usePalette()[fill] }]}>
      <Icon name={icon} color={text} />
      <View style={styles.words}>
        <Text variant="smallStrong" color={text}>
          {title}
        </Text>
        {detail && <Text variant="small">{detail}</Text>}
        {action && (
          <View style={styles.action}>
            <TextButton color={text} {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.panel },
  words: { flex: 1 },
  action: { alignItems: 'flex-start', marginBottom: -SPACE.sm },
});
