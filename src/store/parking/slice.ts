import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MeterTimer } from '@/domain/meter/timer';
import type { Spot } from '@/domain/spot';
import { dataLoaded } from '../dataLoaded';

/** What a save put an end to, as it was just before. */
export type Replaced = { spot: Spot; timer: MeterTimer | null };

type ParkingState = {
  spot: Spot | null;
  /** Present while the latest save can be undone. */
  undo: { replaced: Replaced | null } | null;
  askingToReplace: boolean;
};

const initialState: ParkingState = { spot: null, undo: null, askingToReplace: false };

export const parkingSlice = createSlice({
  name: 'parking',
  initialState,
  reducers: {
    spotSaved: (_, { payload }: PayloadAction<{ spot: Spot; replaced: Replaced | null }>) => ({
      ...initialState,
      spot: payload.spot,
      undo: { replaced: payload.replaced },
    }),
    saveUndone: (_, { payload: restored }: PayloadAction<Replaced | null>) => ({
      ...initialState,
      spot: restored?.spot ?? null,
    }),
    parkingEnded: (_state, _action: PayloadAction<Spot>) => initialState,
    undoClosed(state, { payload: spotId }: PayloadAction<string>) {
      if (state.spot?.id === spotId) state.undo = null;
    },
    spotChanged(state, { payload: spot }: PayloadAction<Spot>) {
      if (state.spot?.id === spot.id) state.spot = spot;
    },
    replaceAsked(state, { payload }: PayloadAction<boolean>) {
      state.askingToReplace = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataLoaded, (_, { payload }) => ({ ...initialState, spot: payload.spot })),
});

export const { spotSaved, saveUndone, parkingEnded, undoClosed, spotChanged, replaceAsked } =
  parkingSlice.actions;
