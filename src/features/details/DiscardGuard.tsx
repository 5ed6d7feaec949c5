import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import Confirmation from '@/components/ui/Confirmation';
import { useWording } from '@/hooks/useWording';

type Props = { hasChanges: boolean };

/** Asks before typed text is lost, whether by Close, Android's back button or a link. */
export default function DiscardGuard({ hasChanges }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <Confirmation
      question={t('details.discardQuestion')}
      detail={t('details.discardDetail')}
      yes={t('details.discard')}
      no={t('details.keepEditing')}
      onYes={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
