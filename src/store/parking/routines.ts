import { SECOND_MS } from '@/domain/time';
import type { Routine } from '../routine';
import { selectIsReady } from '../shell/selectors';
import { sweep } from '../traces';
import { discardShots } from './details';
import { lookUpStreets, selectMayLookUp } from './streets';

/** The sweep reads every photo's name, so it waits until the first screen and a Save are done. */
const SWEEP_AFTER_MS = 3 * SECOND_MS;

export const parkingRoutines: Routine[] = [
  {
    when: selectMayLookUp,
    again: ({ parking: { spot }, device }) => [spot?.id, spot?.lat, spot?.lon, device.online],
    run: ({ dispatch }) => void dispatch(lookUpStreets()),
  },
  {
    when: selectIsReady,
    run({ dispatch, clock }) {
      void dispatch(discardShots());
      return clock.after(SWEEP_AFTER_MS, () => void dispatch(sweep()));
    },
  },
];
