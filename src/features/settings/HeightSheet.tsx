import { useState, type ReactNode } from 'react';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import Problem from '@/components/ui/Problem';
import Sheet from '@/components/ui/Sheet';
import SideBySide from '@/components/ui/SideBySide';
import Text from '@/components/ui/Text';
import { toFeetAndInches } from '@/domain/lengths';
import {
  readImperialHeight,
  readMetricHeight,
  SHORTEST_CM,
  TALLEST_CM,
  type HeightProblem,
} from '@/domain/typing/height';
import { useAppDispatch } from '@/hooks/useStore';
import { useWording, type Words } from '@/hooks/useWording';
import { changeSettings } from '@/store/settings/change';

type Props = { heightCm: number | null; onClose(): void };

type Typed = Record<'centimetres' | 'feet' | 'inches', string>;

const BOXES = { m: ['centimetres'], ft: ['feet', 'inches'] } as const;

export default function HeightSheet({ heightCm, onClose }: Props): ReactNode {
  const words = useWording();
  const { t, units } = words;
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(boxesFor(heightCm));
  const [problem, setProblem] = useState<HeightProblem | null>(null);

  function store(chosenCm: number | null): void {
    void dispatch(changeSettings({ heightCm: chosenCm }));
    onClose();
  }

  function save(): void {
    const reading =
      units === 'm'
        ? readMetricHeight(typed.centimetres)
        : readImperialHeight(typed.feet, typed.inches);
    if ('problem' in reading) setProblem(reading.problem);
    else store(reading.value);
  }

  function type(box: keyof Typed, text: string): void {
    setTyped({ ...typed, [box]: text });
    setProblem(null);
  }

  return (
    <Sheet title={t('height.title')} closeLabel={t('common.cancel')} onClose={onClose}>
      <Text color="secondaryText">{t('height.why')}</Text>
      <SideBySide>
        {BOXES[units].map((box) => (
          <Field
            key={box}
            label={t(`height.${box}`)}
            value={typed[box]}
            onChangeText={(text) => type(box, text)}
            isWrong={problem !== null}
            keyboardType="decimal-pad"
          />
        ))}
      </SideBySide>
      {problem && <Problem message={explain(problem, words)} />}
      <Button kind="filled" label={t('common.save')} onPress={save} />
      {heightCm !== null && <Button label={t('height.clear')} onPress={() => store(null)} />}
    </Sheet>
  );
}

function boxesFor(heightCm: number | null): Typed {
  if (heightCm === null) return { centimetres: '', feet: '', inches: '' };
  const { feet, inches } = toFeetAndInches(heightCm);
  return { centimetres: String(heightCm), feet: String(feet), inches: String(inches) };
}

function explain(problem: HeightProblem, { t, format, units }: Words): string {
  if (problem === 'notANumber') return t(`height.notANumber.${units}`);
  return t('height.impossible', {
    shortest: format.height(SHORTEST_CM, units),
    tallest: format.height(TALLEST_CM, units),
  });
}
