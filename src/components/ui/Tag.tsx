import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '@/theme';
import Text from './Text';
import { TONES, type Tone } from './tones';

type Props = { label: string; tone: Tone };

export default function Tag({ label, tone }: Props): ReactNode {
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: usePalette()[fill] }]}>
      <Text variant="tinyStrong" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: RADIUS.round, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
