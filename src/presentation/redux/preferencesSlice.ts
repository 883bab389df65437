import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';

import type { Region } from '../../domain/regions';

interface PreferencesState {
  /** Null until the fan picks one; the device's locale applies until then. */
  region: Region | null;
  /** Lets the server count a guest's shop view once a day. */
  visitorId: string;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): PreferencesState => ({
    region: null,
    visitorId: generateUuid(),
  }),
  reducers: {
    setRegion(state, action: PayloadAction<Region>) {
      state.region = action.payload;
    },
  },
  selectors: {
    selectChosenRegion: state => state.region,
    selectVisitorId: state => state.visitorId,
  },
});

export const { setRegion } = preferencesSlice.actions;
export const { selectChosenRegion, selectVisitorId } =
  preferencesSlice.selectors;
