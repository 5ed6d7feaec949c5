import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Access, Hardware } from '@/domain/access';

type DeviceState = { foreground: boolean; online: boolean; access: Access; hardware: Hardware };

const initialState: DeviceState = {
  foreground: false,
  online: true,
  access: {
    location: 'unasked',
    motion: 'unasked',
    camera: 'unasked',
    notifications: 'unasked',
    exactAlarms: 'unasked',
  },
  hardware: { pedometer: false, compass: false, barometer: false },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.foreground = payload;
    },
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    accessRead(state, { payload }: PayloadAction<Partial<Access>>) {
      Object.assign(state.access, payload);
    },
    hardwareRead(state, { payload }: PayloadAction<Hardware>) {
      state.hardware = payload;
    },
  },
});

export const { foregroundChanged, onlineChanged, accessRead, hardwareRead } = deviceSlice.actions;
