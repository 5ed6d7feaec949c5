import { tapIntervalMs } from '@/domain/pocket';
import type { Stop } from '@/services/watch';
import { feel } from '../device/feel';
import type { Routine } from '../routine';

export const pocketTaps: Routine = {
  when: (state) => state.tracking.pocketMode,
  run({ clock, dispatch, getState }) {
    let stopWaiting: Stop;
    function tap(): void {
      void dispatch(feel('tap'));
      const distanceM = getState().tracking.guidance?.distanceM ?? Infinity;
      stopWaiting = clock.after(tapIntervalMs(distanceM), tap);
    }
    tap();
    return () => stopWaiting();
  },
};
