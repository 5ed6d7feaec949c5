import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { metresBetween, ORIGIN } from '@/domain/geometry';
import { NOWHERE, type MaybePlace } from '@/domain/place';
import type { Walker } from '@/domain/position/walker';
import { startOfMinuteMs } from '@/domain/time';
import type { Direction } from '@/domain/trail/direction';
import { isGuiding, type Guidance } from '@/domain/trail/guidance';
import type { Stroke } from '@/domain/trail/sketch';
import { dataLoaded } from '../dataLoaded';
import { foregroundChanged } from '../device/slice';
import { parkingEnded, saveUndone, spotSaved } from '../parking/slice';

/** `searching` is the first few seconds after opening, when no fix is no news yet. */
export type Signal = 'good' | 'weak' | 'searching' | 'none';

export type WalkStatus = 'satellites' | 'steps' | 'paused' | 'tooFast' | 'notStoring' | 'lost';

/** What the sensors add up to at one moment. */
export type Sighting = {
  signal: Signal;
  /** Of a spot, were one saved now. */
  accuracyM: number | null;
  place: MaybePlace;
  level: number | null;
  status: WalkStatus;
  walker: Walker | null;
  guidance: Guidance | null;
  direction: Direction | null;
  offersStairs: boolean;
};

type TrackingState = Sighting & {
  sketch: Stroke[];
  /** The straight line to the car when it was last known, to the minute. */
  lastSeen: { awayM: number; atMs: number } | null;
  finding: boolean;
  goingStraight: boolean;
  pocketMode: boolean;
};

const NO_WALK = {
  walker: null,
  guidance: null,
  direction: null,
  offersStairs: false,
  sketch: [],
  lastSeen: null,
  finding: false,
  goingStraight: false,
  pocketMode: false,
};

const initialState: TrackingState = {
  signal: 'none',
  accuracyM: null,
  place: NOWHERE,
  level: null,
  status: 'lost',
  ...NO_WALK,
};

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    sighted(state, { payload }: PayloadAction<{ sighting: Sighting; atMs: number }>) {
      const { sighting, atMs } = payload;
      Object.assign(state, sighting);
      if (!isGuiding(sighting.guidance)) state.pocketMode = false;
      if (!sighting.walker) return;
      state.lastSeen = {
        awayM: metresBetween(sighting.walker, ORIGIN),
        atMs: startOfMinuteMs(atMs),
      };
    },
    trailSketched(state, { payload }: PayloadAction<Stroke[]>) {
      state.sketch = payload;
    },
    findingChanged(state, { payload }: PayloadAction<boolean>) {
      state.finding = payload;
      state.goingStraight = false;
      state.pocketMode = false;
    },
    shortcutChosen(state, { payload }: PayloadAction<boolean>) {
      state.goingStraight = payload;
    },
    pocketModeChanged(state, { payload }: PayloadAction<boolean>) {
      state.pocketMode = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(foregroundChanged, (state, { payload: foreground }) => {
        state.pocketMode &&= foreground;
      })
      .addMatcher(isAnyOf(dataLoaded, spotSaved, saveUndone, parkingEnded), (state) => {
        Object.assign(state, NO_WALK);
      }),
});

export const { sighted, trailSketched, findingChanged, shortcutChosen, pocketModeChanged } =
  trackingSlice.actions;
