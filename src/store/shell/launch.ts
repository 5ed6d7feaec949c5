import { defaultSettings } from '@/domain/settings';
import { NewerDatabaseError } from '@/services/database/migrations';
import { getSettings } from '@/services/database/settings';
import { getActiveSpot, getEndedSpots } from '@/services/database/spots';
import { getTimer } from '@/services/database/timers';
import { isDiskFull } from '../attempt';
import { dataLoaded } from '../dataLoaded';
import { readAllAccess, readHardware } from '../device/access';
import { PAGE_SIZE } from '../history/slice';
import type { Thunk } from '../thunk';
import { readWalk } from '../tracking/storedWalk';
import { launchFailed, type LaunchFailure } from './slice';

/** Reads the phone and the database into the store. A database that will not open is left alone. */
export function launch(): Thunk<Promise<void>> {
  return async (dispatch, _, { database, locale, tracker }) => {
    await Promise.all([dispatch(readAllAccess()), dispatch(readHardware())]);
    try {
      await database.inTurn(async (sql) => {
        const settings = (await getSettings(sql)) ?? defaultSettings(locale.units);
        const spot = await getActiveSpot(sql);
        const timer = spot && (await getTimer(sql, spot.id));
        const walk = spot && (await readWalk(sql, spot));
        const firstPage = await getEndedSpots(sql, null, PAGE_SIZE);
        dispatch(dataLoaded({ settings, spot, timer, firstPage }));
        tracker.follow(walk);
      });
    } catch (error) {
      dispatch(launchFailed(failureOf(error)));
    }
  };
}

function failureOf(error: unknown): LaunchFailure {
  if (error instanceof NewerDatabaseError) return 'newerVersion';
  return isDiskFull(error) ? 'diskFull' : 'unreadable';
}
