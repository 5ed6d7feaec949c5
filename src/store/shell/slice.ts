import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RequestedAction } from '@/domain/links';
import { dataLoaded } from '../dataLoaded';

/** Something to tell the driver, on whichever screen is open. */
export type Notice =
  | 'diskFull'
  | 'saveFailed'
  | 'changeFailed'
  | 'deleteFailed'
  | 'tracesLeft'
  | 'photoFailed'
  | 'openFailed'
  | 'nothingToFind';

export type LaunchFailure = 'unreadable' | 'newerVersion' | 'diskFull';

type ShellState = {
  launch: 'loading' | 'ready' | LaunchFailure;
  notice: Notice | null;
  /** Asked for from outside, and waiting for the app to be ready. */
  request: RequestedAction | null;
  /** The screen that an answered request leads to, until it is shown. */
  destination: 'Park' | 'Find' | null;
  prefersGrid: boolean;
};

const initialState: ShellState = {
  launch: 'loading',
  notice: null,
  request: null,
  destination: null,
  prefersGrid: false,
};

export const shellSlice = createSlice({
  name: 'shell',
  initialState,
  reducers: {
    launchFailed(state, { payload }: PayloadAction<LaunchFailure>) {
      state.launch = payload;
    },
    noticeChanged(state, { payload }: PayloadAction<Notice | null>) {
      state.notice = payload;
    },
    requestChanged(state, { payload }: PayloadAction<RequestedAction | null>) {
      state.request = payload;
    },
    destinationChanged(state, { payload }: PayloadAction<ShellState['destination']>) {
      state.destination = payload;
    },
    gridChosen(state, { payload }: PayloadAction<boolean>) {
      state.prefersGrid = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataLoaded, (state) => {
      state.launch = 'ready';
    }),
});

export const { launchFailed, noticeChanged, requestChanged, destinationChanged, gridChosen } =
  shellSlice.actions;
