import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import Text from './Text';

type Props = { title: string; children: ReactNode };

export default function Section({ title, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="smallStrong" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
