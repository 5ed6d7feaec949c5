import { createAction } from '@reduxjs/toolkit';
import type { MeterTimer } from '@/domain/meter/timer';
import type { Settings } from '@/domain/settings';
import type { Spot } from '@/domain/spot';

/** The database has been read afresh, and each slice takes its part. */
export const dataLoaded = createAction<{
  settings: Settings;
  spot: Spot | null;
  timer: MeterTimer | null;
  firstPage: Spot[];
}>('dataLoaded');
