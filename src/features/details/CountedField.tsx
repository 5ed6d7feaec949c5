import type { ComponentProps, ReactNode } from 'react';
import Field from '@/components/ui/Field';
import Problem from '@/components/ui/Problem';
import { countCharacters } from '@/domain/typing/text';
import { useWording } from '@/hooks/useWording';

type Props = ComponentProps<typeof Field> & { value: string; limit: number };

/** Text over the limit is refused, not cut: `maxLength` would split an emoji or drop a paste's end. */
export default function CountedField({ limit, ...field }: Props): ReactNode {
  const { t, format } = useWording();
  const used = countCharacters(field.value);
  const counter = t('details.counter', { used: format.number(used), limit: format.number(limit) });
  return (
    <>
      <Field {...field} aside={counter} isWrong={used > limit} />
      {used > limit && <Problem message={t('details.tooLong', { count: used - limit })} />}
    </>
  );
}
