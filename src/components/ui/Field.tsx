import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import Input from './Input';
import Text from './Text';

type Props = ComponentProps<typeof Input> & { aside?: string };

/** An input under its label. */
export default function Field({ aside, ...input }: Props): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="smallStrong" aria-hidden>
          {input.label}
        </Text>
        {aside && (
          <Text variant="small" color={input.isWrong ? 'alarmText' : 'secondaryText'}>
            {aside}
          </Text>
        )}
      </View>
      <Input {...input} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
