import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { MeterTimer } from '@/domain/meter/timer';
import { dataLoaded } from '../dataLoaded';
import { parkingEnded, saveUndone, spotSaved } from '../parking/slice';

type MeterState = {
  /** The active spot's timer, running or expired. */
  timer: MeterTimer | null;
  reminderFailed: boolean;
  askingForExactAlarms: boolean;
};

const initialState: MeterState = {
  timer: null,
  reminderFailed: false,
  askingForExactAlarms: false,
};

export const meterSlice = createSlice({
  name: 'meter',
  initialState,
  reducers: {
    timerChanged(state, { payload }: PayloadAction<MeterTimer | null>) {
      state.timer = payload;
    },
    remindersSynced(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.reminderFailed = payload.failed;
    },
    exactAlarmsAsked(state, { payload }: PayloadAction<boolean>) {
      state.askingForExactAlarms = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(dataLoaded, (_, { payload }) => ({ ...initialState, timer: payload.timer }))
      .addCase(saveUndone, (_, { payload }) => ({ ...initialState, timer: payload?.timer ?? null }))
      .addMatcher(isAnyOf(spotSaved, parkingEnded), () => initialState),
});

export const { timerChanged, remindersSynced, exactAlarmsAsked } = meterSlice.actions;
