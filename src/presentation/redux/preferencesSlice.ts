import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';

import type { Carrier } from '../../data/api/generated/types';
import type { Region } from '../../domain/regions';

interface PreferencesState {
  /** Null until the fan picks one; the device's locale applies until then. */
  region: Region | null;
  /** Lets the server count a guest's shop view once a day. */
  visitorId: string;
  /** Preselected for the next parcel. */
  lastCarrier: Carrier | null;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): PreferencesState => ({
    region: null,
    visitorId: generateUuid(),
    lastCarrier: null,
  }),
  reducers: {
    setRegion(state, action: PayloadAction<Region>) {
      state.region = action.payload;
    },
    setLastCarrier(state, action: PayloadAction<Carrier>) {
      state.lastCarrier = action.payload;
    },
  },
  selectors: {
    selectChosenRegion: state => state.region,
    selectVisitorId: state => state.visitorId,
    selectLastCarrier: state => state.lastCarrier,
  },
});

export const { setRegion, setLastCarrier } = preferencesSlice.actions;
export const { selectChosenRegion, selectVisitorId, selectLastCarrier } =
  preferencesSlice.selectors;
