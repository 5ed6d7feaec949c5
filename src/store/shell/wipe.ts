import { defaultSettings } from '@/domain/settings';
import { deleteSettings } from '@/services/database/settings';
import { deleteAllSpots } from '@/services/database/spots';
import { atomically, emptyLog } from '@/services/database/sql';
import { attempt, withDatabase, type Attempt } from '../attempt';
import { dataLoaded } from '../dataLoaded';
import { discardShots } from '../parking/details';
import { sweep } from '../traces';
import { launch } from './launch';
import { noticeChanged } from './slice';

/** Reminders and widgets follow the store, so they go with the rows. */
export function deleteAllData(): Attempt {
  return async (dispatch) => {
    if (!(await dispatch(deleteAllRows()))) return false;

    const cleanUps = [
      withDatabase(null, (sql) => sql.execAsync('VACUUM').finally(() => emptyLog(sql))),
      sweep(),
      discardShots(),
      attempt(null, ({ photos }) => photos.clearCache()),
    ];
    const results = await Promise.all(cleanUps.map((cleanUp) => dispatch(cleanUp)));
    if (results.includes(false)) dispatch(noticeChanged('tracesLeft'));
    return true;
  };
}

function deleteAllRows(): Attempt {
  return withDatabase('deleteFailed', async (sql, { dispatch, locale, tracker }) => {
    await atomically(sql, async () => {
      await deleteAllSpots(sql);
      await deleteSettings(sql);
    });
    const settings = defaultSettings(locale.units);
    dispatch(dataLoaded({ settings, spot: null, timer: null, firstPage: [] }));
    tracker.follow(null);
  });
}

/** For a database that will not open, and only when the driver has confirmed it. */
export function eraseAndRelaunch(): Attempt {
  return attempt('deleteFailed', async ({ dispatch, database }) => {
    await database.erase();
    await dispatch(launch());
  });
}
