import { combineSlices } from '@reduxjs/toolkit';
import { deviceSlice } from './device/slice';
import { historySlice } from './history/slice';
import { meterSlice } from './meter/slice';
import { parkingSlice } from './parking/slice';
import { settingsSlice } from './settings/slice';
import { shellSlice } from './shell/slice';
import { trackingSlice } from './tracking/slice';

export const rootReducer = combineSlices(
  deviceSlice,
  historySlice,
  meterSlice,
  parkingSlice,
  settingsSlice,
  shellSlice,
  trackingSlice,
);

export type State = ReturnType<typeof rootReducer>;
