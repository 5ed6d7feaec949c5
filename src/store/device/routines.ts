import { SECOND_MS } from '@/domain/time';
import { stopAll } from '@/services/watch';
import type { Routine } from '../routine';
import { selectIsInUse } from '../shell/selectors';
import { readAccess, readAllAccess } from './access';
import { foregroundChanged, onlineChanged } from './slice';

const CHECK_LOCATION_EVERY_MS = 3 * SECOND_MS;

export const deviceRoutines: Routine[] = [
  {
    when: () => true,
    run: ({ dispatch, analytics, crashes, lifecycle, network }) =>
      stopAll([
        lifecycle.watchForeground((foreground) => dispatch(foregroundChanged(foreground))),
        network.watchOnline((online) => dispatch(onlineChanged(online))),
        crashes.watch((error) => analytics.recordError(error)),
      ]),
  },
  {
    when: selectIsInUse,
    run: ({ dispatch }) => void dispatch(readAllAccess()),
  },
  {
    // Android's Quick Settings switches location off and on without a word to the app.
    when: (state) => selectIsInUse(state) && state.tracking.signal !== 'good',
    run: ({ dispatch, clock }) =>
      clock.every(CHECK_LOCATION_EVERY_MS, () => void dispatch(readAccess('location'))),
  },
];
