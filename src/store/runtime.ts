import { configureStore, type Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { createWording } from '@/i18n/wording';
import { Database } from '@/services/database/Database';
import type { Services } from '@/services/Services';
import { stopAll, type Stop } from '@/services/watch';
import { createAnalytics } from './analytics';
import { deviceRoutines } from './device/routines';
import { meterRoutines } from './meter/routines';
import { parkingRoutines } from './parking/routines';
import { startRoutine } from './routine';
import { launch } from './shell/launch';
import { shellRoutines } from './shell/routines';
import { rootReducer, type State } from './state';
import { surfaceRoutines } from './surfaces/routines';
import type { Dispatch, StoreAccess, Toolkit } from './thunk';
import { pocketTaps } from './tracking/pocketTaps';
import { trackingRoutines } from './tracking/routines';
import { Tracker } from './tracking/Tracker';

/** The whole app except its screens. */
export type Runtime = { store: StoreAccess & Store<State>; toolkit: Toolkit; stop: Stop };

const ROUTINES = [
  ...deviceRoutines,
  ...trackingRoutines,
  pocketTaps,
  ...parkingRoutines,
  ...meterRoutines,
  ...surfaceRoutines,
  ...shellRoutines,
];

export function startRuntime(services: Services): Runtime {
  // The tracker and the store each need the other, so the tracker reaches it through these.
  const dispatch: Dispatch = (action: Parameters<Dispatch>[0]) => store.dispatch(action);
  const getState = (): State => store.getState();

  const toolkit: Toolkit = {
    ...services,
    analytics: createAnalytics(services.analyticsSink, () => getState().settings.analyticsOptOut),
    database: new Database(services.databaseFile),
    tracker: new Tracker(services.clock, { dispatch, getState }),
    wording: createWording(services.locale),
    queues: { photos: pLimit(1), reminders: pLimit(1), streets: pLimit(1), surfaces: pLimit(1) },
  };
  const store: Runtime['store'] = configureStore({
    reducer: rootReducer,
    // The two checks would walk the whole drawn trail on every fix.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: toolkit },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const stop = stopAll(ROUTINES.map((routine) => startRoutine(routine, store, toolkit)));
  void dispatch(launch());
  return { store, toolkit, stop };
}
