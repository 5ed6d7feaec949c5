import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defaultSettings, type Settings } from '@/domain/settings';
import { dataLoaded } from '../dataLoaded';

/** Until the driver's choice has been read, nothing may be reported. */
const initialState: Settings = { ...defaultSettings('m'), analyticsOptOut: true };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: { settingsChanged: (_, { payload }: PayloadAction<Settings>) => payload },
  extraReducers: (builder) => builder.addCase(dataLoaded, (_, { payload }) => payload.settings),
});

export const { settingsChanged } = settingsSlice.actions;
