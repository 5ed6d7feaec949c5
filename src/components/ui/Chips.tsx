import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '@/theme';
import Text from './Text';
import Touchable from './Touchable';

export type Choice<T> = { value: T; text: string; label?: string; disabled?: boolean };

type Props<T> = { label: string; choices: Choice<T>[]; chosen: T | null; onChoose(value: T): void };

const WIDTH_PER_CHIP = 62;

/** One choice from a few. Where they do not fit on one line, they go in threes. */
export default function Chips<T>({ label, choices, chosen, onChoose }: Props<T>): ReactNode {
  const { accentText, accentTint, border, panel } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const isCrowded = choices.length * WIDTH_PER_CHIP * fontScale > width;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isChosen = choice.value === chosen;
        return (
          <Touchable
            key={choice.text}
            role="radio"
            label={choice.label ?? choice.text}
            aria-checked={isChosen}
            disabled={choice.disabled}
            onPress={() => onChoose(choice.value)}
            style={[
              styles.chip,
              isCrowded && styles.third,
              isChosen
                ? { backgroundColor: accentTint, borderColor: accentText }
                : { backgroundColor: panel, borderColor: border },
            ]}
          >
            <Text
              variant={isChosen ? 'smallStrong' : 'small'}
              color={isChosen ? 'accentText' : 'text'}
              centred
            >
              {choice.text}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  chip: { flexGrow: 1, padding: SPACE.xs, borderWidth: 1, borderRadius: RADIUS.control },
  third: { flexBasis: '30%' },
});
