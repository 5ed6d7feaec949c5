import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import ConfirmedButton from '@/components/ui/ConfirmedButton';
import SideBySide from '@/components/ui/SideBySide';
import { useSubmit } from '@/hooks/useSubmit';
import { useWording } from '@/hooks/useWording';
import { cancelMeter, windMeter } from '@/store/meter/wind';
import type { MeterPlanning } from './useMeterPlan';

type Props = { planning: MeterPlanning };

export default function MeterActions({ planning: { current, plan } }: Props): ReactNode {
  const { t } = useWording();
  const { submit } = useSubmit();
  return (
    <>
      {plan?.capped && <Banner icon="information-circle-outline" title={t('meter.capped')} />}
      <SideBySide>
        {current && (
          <ConfirmedButton
            label={t('meter.cancel')}
            question={t('meter.cancelQuestion')}
            detail={t('meter.cancelDetail')}
            yes={t('meter.cancelConfirm')}
            no={t('meter.keep')}
            onYes={() => submit(cancelMeter())}
          />
        )}
        <Button
          kind="filled"
          label={t(current ? 'meter.extend' : 'meter.start')}
          disabled={!plan}
          onPress={() => plan && submit(windMeter(plan.winding, plan.timer.leadMin))}
        />
      </SideBySide>
    </>
  );
}
