import { useState, type ReactNode } from 'react';
import Chips, { type Choice } from '@/components/ui/Chips';
import type { IconName } from '@/components/ui/Icon';
import LinkRow from '@/components/ui/LinkRow';
import Sheet from '@/components/ui/Sheet';
import { useWording } from '@/hooks/useWording';

type Props<T> = {
  icon: IconName;
  title: string;
  choices: Choice<T>[];
  chosen: T;
  onChoose(value: T): void;
};

/** A setting with a few values, picked in a sheet. */
export default function ChoiceRow<T>({
  icon,
  title,
  choices,
  chosen,
  onChoose,
}: Props<T>): ReactNode {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const current = choices.find((choice) => choice.value === chosen);

  function choose(value: T): void {
    onChoose(value);
    setIsOpen(false);
  }

  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        value={current?.label ?? current?.text}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} closeLabel={t('common.cancel')} onClose={() => setIsOpen(false)}>
          <Chips label={title} choices={choices} chosen={chosen} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}
