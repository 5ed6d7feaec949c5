import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Input from '@/components/ui/Input';
import Panel from '@/components/ui/Panel';
import Problem from '@/components/ui/Problem';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { expiryMs } from '@/domain/meter/timer';
import { readEndTime } from '@/domain/typing/endTime';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { FONT, SPACE } from '@/theme';
import { lengthEntry } from './meterEntry';
import type { MeterPlanning } from './useMeterPlan';

type Props = { planning: MeterPlanning };

/** Android has no such keypad. Its number pad types "1529" or "15.29". */
const TIME_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';
const BOX_WIDTH = { number: 48, time: 96 };

export default function TimeInputs({ planning }: Props): ReactNode {
  const { entry, plan, problem, setEntry } = planning;
  const { t, format } = useWording();
  const { clock, locale } = useServices();
  const { fontScale } = useWindowDimensions();
  const length = entry.by === 'length' ? entry : lengthEntry(plan?.amountMin ?? 0);
  const plannedEnd = plan ? format.editableClock(expiryMs(plan.timer)) : '';

  const lengthBox = (part: 'hours' | 'minutes'): ReactNode => (
    <Input
      label={t(`meter.${part}`)}
      value={length[part]}
      onChangeText={(typed) => setEntry({ ...length, [part]: typed })}
      isWrong={!plan && entry.by === 'length'}
      keyboardType="number-pad"
      selectTextOnFocus
      style={[styles.box, { width: BOX_WIDTH.number * fontScale }]}
    />
  );

  function typeEnd(text: string): void {
    setEntry({ by: 'end', text, reading: readEndTime(text, clock.now(), locale.uses24HourClock) });
  }

  return (
    <>
      <Panel>
        <Row
          icon="hourglass-outline"
          title={t(planning.current ? 'meter.extendBy' : 'meter.length')}
        >
          <View style={styles.length}>
            {lengthBox('hours')}
            <Text aria-hidden>{t('meter.hoursAndMinutesJoin')}</Text>
            {lengthBox('minutes')}
          </View>
        </Row>
        <Row icon="receipt-outline" title={t('meter.endsAt')} hint={t('meter.endsAtHint')}>
          <Input
            label={t('meter.endsAt')}
            value={entry.by === 'end' ? entry.text : plannedEnd}
            onChangeText={typeEnd}
            isWrong={!plan && entry.by === 'end'}
            keyboardType={TIME_KEYPAD}
            autoCorrect={false}
            selectTextOnFocus
            style={[styles.box, { width: BOX_WIDTH.time * fontScale }]}
          />
        </Row>
      </Panel>
      {problem && <Problem message={problem} />}
    </>
  );
}

const styles = StyleSheet.create({
  length: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  box: { fontFamily: FONT.medium, textAlign: 'center', paddingHorizontal: SPACE.xs },
});
