import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE } from '@/theme';
import type { IconName } from './Icon';
import IconBadge from './IconBadge';
import Text from './Text';

type Props = {
  icon?: IconName;
  /** Takes the icon's place. */
  picture?: ReactNode;
  title: string;
  hint?: string;
  value?: string;
  children?: ReactNode;
};

const NARROWEST_TITLE = 80;

/** With large text, what is at the end of the row drops to a line of its own. */
export default function Row({ icon, picture, title, hint, value, children }: Props): ReactNode {
  const flexBasis = NARROWEST_TITLE * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {picture ?? (icon && <IconBadge icon={icon} />)}
      <View style={styles.content}>
        <View style={[styles.words, { flexBasis }]}>
          <Text>{title}</Text>
          {hint && (
            <Text variant="small" color="secondaryText">
              {hint}
            </Text>
          )}
        </View>
        {value && (
          <Text variant="small" color="secondaryText">
            {value}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  words: { flexGrow: 1, flexShrink: 1 },
});
