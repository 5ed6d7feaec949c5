import { useState, type ComponentProps, type ReactNode } from 'react';
import Button from './Button';
import Confirmation from './Confirmation';

type Props = Omit<ComponentProps<typeof Button>, 'onPress'> &
  Omit<ComponentProps<typeof Confirmation>, 'kind' | 'onClose'>;

/** A button that asks before it acts. */
export default function ConfirmedButton({ label, kind, icon, ...confirmation }: Props): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label={label} kind={kind} icon={icon} onPress={() => setIsAsking(true)} />
      {isAsking && <Confirmation {...confirmation} onClose={() => setIsAsking(false)} />}
    </>
  );
}
