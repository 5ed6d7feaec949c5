import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import type { IconName } from './Icon';
import IconBadge from './IconBadge';
import Text from './Text';

type Props = { icon: IconName; title: string; detail: string };

/** Fills the place of content that is empty, refused or broken. */
export default function Explainer({ icon, title, detail }: Props): ReactNode {
  return (
    <View style={styles.explainer}>
      <IconBadge icon={icon} size={64} />
      <Text variant="heading" role="heading" centred>
        {title}
      </Text>
      <Text color="secondaryText" centred>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  explainer: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
  },
});
