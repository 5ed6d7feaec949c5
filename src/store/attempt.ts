import type { Sql } from '@/services/database/sql';
import { noticeChanged, type Notice } from './shell/slice';
import type { StoreAccess, Thunk, Toolkit } from './thunk';

type Tools = Toolkit & StoreAccess;

/** A thunk that never rejects, and resolves to whether it worked. */
export type Attempt = Thunk<Promise<boolean>>;

/** As SQLite, Android and iOS word it. Only the message crosses from native code. */
const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(String(error));
}

/** `failure` is what the driver is told, or null for work they did not ask for. */
export function attempt(failure: Notice | null, work: (tools: Tools) => Promise<unknown>): Attempt {
  return async (dispatch, getState, toolkit) => {
    if (failure && getState().shell.notice) dispatch(noticeChanged(null));
    try {
      await work({ ...toolkit, dispatch, getState });
      return true;
    } catch (error) {
      toolkit.analytics.recordError(error);
      if (failure) dispatch(noticeChanged(isDiskFull(error) ? 'diskFull' : failure));
      return false;
    }
  };
}

/**
 * An attempt with the database to itself. Read the state, write, then dispatch: no other job
 * runs in between, so the store always mirrors the database.
 */
export function withDatabase(
  failure: Notice | null,
  work: (sql: Sql, tools: Tools) => Promise<unknown>,
): Attempt {
  return attempt(failure, (tools) => tools.database.inTurn((sql) => work(sql, tools)));
}
