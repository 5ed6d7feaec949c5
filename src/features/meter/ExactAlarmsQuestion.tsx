import type { ReactNode } from 'react';
import Confirmation from '@/components/ui/Confirmation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { openSettingsFor } from '@/store/device/access';
import { exactAlarmsAsked } from '@/store/meter/slice';

/** Android has no prompt of its own for this, so the app explains before it opens the switch. */
export default function ExactAlarmsQuestion(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const isAsking = useAppSelector((state) => state.meter.askingForExactAlarms);
  if (!isAsking) return null;
  return (
    <Confirmation
      question={t('meter.exactQuestion')}
      detail={t('meter.mayBeLateDetail')}
      yes={t('meter.allowExact')}
      no={t('common.notNow')}
      kind="filled"
      onYes={() => dispatch(openSettingsFor('exactAlarms'))}
      onClose={() => dispatch(exactAlarmsAsked(false))}
    />
  );
}
