import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

type Props = {
  question: string;
  detail: string;
  yes: string;
  no?: string;
  kind?: 'destructive' | 'filled';
  onYes(): void;
  /** Called after either answer. */
  onClose(): void;
};

export default function Confirmation(props: Props): ReactNode {
  const { question, detail, yes, no, kind = 'destructive', onYes, onClose } = props;
  const { t } = useWording();

  function confirm(): void {
    onYes();
    onClose();
  }

  return (
    <Sheet title={question} closeLabel={no ?? t('common.cancel')} onClose={onClose}>
      <Text color="secondaryText">{detail}</Text>
      <Button label={yes} kind={kind} onPress={confirm} />
    </Sheet>
  );
}
