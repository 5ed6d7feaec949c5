import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { endedSpot, type Spot } from '@/domain/spot';
import { dataLoaded } from '../dataLoaded';
import { parkingEnded, saveUndone, spotChanged, spotSaved } from '../parking/slice';

export const PAGE_SIZE = 30;

/** The pages of ended spots read so far, newest first. */
type HistoryState = { spots: Spot[]; hasMore: boolean };

const initialState: HistoryState = { spots: [], hasMore: false };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    pageLoaded(state, { payload: page }: PayloadAction<Spot[]>) {
      state.spots.push(...page);
      state.hasMore = page.length === PAGE_SIZE;
    },
    pastSpotDeleted(state, { payload: id }: PayloadAction<string>) {
      state.spots = state.spots.filter((spot) => spot.id !== id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(dataLoaded, (_, { payload: { firstPage } }) => ({
        spots: firstPage,
        hasMore: firstPage.length === PAGE_SIZE,
      }))
      .addCase(parkingEnded, (state, { payload: spot }) => {
        state.spots.unshift(spot);
      })
      .addCase(spotSaved, (state, { payload: { spot, replaced } }) => {
        if (replaced) state.spots.unshift(endedSpot(replaced.spot, spot.createdAt));
      })
      .addCase(saveUndone, (state, { payload: restored }) => {
        state.spots = state.spots.filter((spot) => spot.id !== restored?.spot.id);
      })
      .addCase(spotChanged, (state, { payload: changed }) => {
        if (changed.state === 'active') return;
        state.spots = state.spots.map((spot) => (spot.id === changed.id ? changed : spot));
      }),
});

export const { pageLoaded, pastSpotDeleted } = historySlice.actions;
