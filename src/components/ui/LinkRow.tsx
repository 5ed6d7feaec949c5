import type { ComponentProps, ReactNode } from 'react';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

type Props = Omit<ComponentProps<typeof Row>, 'children'> & { onPress(): void };

export default function LinkRow({ onPress, ...row }: Props): ReactNode {
  const label = [row.title, row.hint, row.value].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => onPress()}>
      <Row {...row}>{!row.value && <Icon name="chevron-forward" color="secondaryText" />}</Row>
    </Touchable>
  );
}
