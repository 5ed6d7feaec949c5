import { getPhotoNames } from '@/services/database/spots';
import { emptyLog } from '@/services/database/sql';
import { attempt, withDatabase, type Attempt } from './attempt';
import type { Thunk } from './thunk';

/** Clears up after a delete or an overwrite. What it misses, the next launch's sweep takes. */
export function removeTraces(photoName: string | null): Thunk {
  return (dispatch) => {
    void dispatch(withDatabase(null, emptyLog));
    if (photoName) void dispatch(removePhoto(photoName));
  };
}

export function removePhoto(name: string): Attempt {
  return attempt(null, async ({ photos }) => {
    await photos.remove(name);
    await photos.clearCache();
  });
}

/** Removes the photo files that no spot owns, and whatever deleted rows left in the log. */
export function sweep(): Attempt {
  return attempt(null, ({ database, photos, queues }) =>
    queues.photos(async () => {
      const owned = new Set(await database.inTurn(getPhotoNames));
      for (const name of await photos.names()) {
        if (!owned.has(name)) await photos.remove(name);
      }
      await database.inTurn(emptyLog);
    }),
  );
}
