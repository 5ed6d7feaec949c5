import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { LimitFunction } from 'p-limit';
import type { Wording } from '@/i18n/wording';
import type { Database } from '@/services/database/Database';
import type { Services } from '@/services/Services';
import type { Analytics } from './analytics';
import type { State } from './state';
import type { Tracker } from './tracking/Tracker';

/** The thunks' extra argument: the services, and what the app builds on top of them. */
export type Toolkit = Services & {
  analytics: Analytics;
  database: Database;
  tracker: Tracker;
  wording: Wording;
  /** Each runs one job at a time. They are apart from the database's, so Save never waits on them. */
  queues: Record<'photos' | 'reminders' | 'streets' | 'surfaces', LimitFunction>;
};

export type Thunk<Result = void> = ThunkAction<Result, State, Toolkit, UnknownAction>;

export type Dispatch = ThunkDispatch<State, Toolkit, UnknownAction>;

export type StoreAccess = { dispatch: Dispatch; getState(): State };
