import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '@/theme';
import type { IconName } from './Icon';
import Row from './Row';
import Touchable from './Touchable';

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
};

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export default function SwitchRow({ isOn, onChange, disabled, ...row }: Props): ReactNode {
  const { accent, switchTrack, textOnFill } = usePalette();
  return (
    <Touchable
      role="switch"
      label={row.title}
      accessibilityHint={row.hint}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <Row {...row}>
        <View aria-hidden style={styles.passive}>
          <Switch
            value={isOn}
            trackColor={{ true: accent, false: switchTrack }}
            thumbColor={textOnFill}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
