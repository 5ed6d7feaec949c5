import type { ReactNode } from 'react';
import Panel from '@/components/ui/Panel';
import SwitchRow from '@/components/ui/SwitchRow';
import { isGuiding } from '@/domain/trail/guidance';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { pocketModeChanged } from '@/store/tracking/slice';
import PocketCover from './PocketCover';

export default function PocketMode(): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => state.tracking.pocketMode);
  const hasHaptics = useAppSelector((state) => state.settings.haptics);
  const isUnderWay = useAppSelector((state) => isGuiding(state.tracking.guidance));
  if (!isUnderWay) return null;
  return (
    <>
      <Panel>
        <SwitchRow
          icon="pulse-outline"
          title={t('find.pocket.title')}
          hint={t(hasHaptics ? 'find.pocket.hint' : 'find.pocket.needsHaptics')}
          isOn={isOn}
          disabled={!hasHaptics}
          onChange={(wanted) => dispatch(pocketModeChanged(wanted))}
        />
      </Panel>
      {isOn && <PocketCover onLeave={() => dispatch(pocketModeChanged(false))} />}
    </>
  );
}
