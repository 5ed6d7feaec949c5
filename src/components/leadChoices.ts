import { LEADS_MIN } from '@/domain/meter/timer';
import type { Words } from '@/hooks/useWording';
import type { Choice } from './ui/Chips';

export function leadChoices({ t, format }: Words): Choice<number>[] {
  return LEADS_MIN.map((value) => {
    const duration = format.duration(value);
    return { value, text: duration, label: t('meter.leadChoice', { duration }) };
  });
}
