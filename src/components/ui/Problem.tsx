import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import Text from './Text';

type Props = { message: string };

/** What is wrong with the input beside it. */
export default function Problem({ message }: Props): ReactNode {
  useAnnouncement(message);
  return (
    <Text variant="small" color="alarmText" role="alert">
      {message}
    </Text>
  );
}
