import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CartLineRequest } from '../../data/api/generated/types';
import { endSession } from './sessionSlice';

/** Cart lines whose payment has no result yet. It is stored, because the app may close first. */
export interface PendingPurchase {
  orderId: string;
  lines: CartLineRequest[];
}

const initialState: PendingPurchase[] = [];

export const pendingPurchasesSlice = createSlice({
  name: 'pendingPurchases',
  initialState,
  reducers: {
    addPendingPurchase(state, action: PayloadAction<PendingPurchase>) {
      state.push(action.payload);
    },
    removePendingPurchase: (
      state,
      { payload: orderId }: PayloadAction<string>,
    ) => state.filter(purchase => purchase.orderId !== orderId),
  },
  extraReducers: builder => {
    builder.addCase(endSession, () => initialState);
  },
  selectors: {
    selectPendingPurchases: state => state,
  },
});

export const { addPendingPurchase, removePendingPurchase } =
  pendingPurchasesSlice.actions;
export const { selectPendingPurchases } = pendingPurchasesSlice.selectors;
