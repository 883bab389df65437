import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { CartLineRequest } from '../../data/api/generated/types';
import {
  type CartLine,
  type CartShop,
  getCartLineKey,
  sumQuantities,
} from '../../domain/cart';
import { normalizeLinkRef } from '../../domain/storefrontLinks';
import { endSession } from './sessionSlice';

interface CartState {
  /** Null if and only if `lines` is empty. */
  shop: CartShop | null;
  lines: CartLine[];
  /** The `ref` of the link through which the fan reached the shop. */
  ref: string | null;
}

interface CartAddition {
  shop: CartShop;
  line: CartLine;
  ref?: string;
}

const initialState: CartState = { shop: null, lines: [], ref: null };

function findLine(state: CartState, lineKey: string): CartLine | undefined {
  return state.lines.find(line => getCartLineKey(line) === lineKey);
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** Discards the lines of any other shop. */
    addCartLine(state, action: PayloadAction<CartAddition>) {
      const { shop, line } = action.payload;
      const ref = normalizeLinkRef(action.payload.ref);
      if (state.shop?.id !== shop.id) {
        return { shop, lines: [line], ref };
      }
      state.shop = shop;
      state.ref = ref ?? state.ref;
      const existingLine = findLine(state, getCartLineKey(line));
      if (existingLine) {
        existingLine.quantity += line.quantity;
      } else {
        state.lines.push(line);
      }
      return state;
    },
    setCartLineQuantity(
      state,
      action: PayloadAction<{ lineKey: string; quantity: number }>,
    ) {
      const line = findLine(state, action.payload.lineKey);
      if (line) {
        line.quantity = action.payload.quantity;
      }
    },
    removeCartLine(state, { payload: lineKey }: PayloadAction<string>) {
      const lines = state.lines.filter(
        line => getCartLineKey(line) !== lineKey,
      );
      return lines.length > 0 ? { ...state, lines } : initialState;
    },
    /** Keeps the units that were added after the checkout. */
    removePurchasedLines(state, action: PayloadAction<CartLineRequest[]>) {
      for (const purchasedLine of action.payload) {
        const line = findLine(state, getCartLineKey(purchasedLine));
        if (line) {
          line.quantity -= purchasedLine.quantity;
        }
      }
      state.lines = state.lines.filter(line => line.quantity > 0);
      if (state.lines.length === 0) {
        Object.assign(state, initialState);
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(endSession, () => initialState);
  },
  selectors: {
    selectCartShop: state => state.shop,
    selectCartLines: state => state.lines,
    selectCartRef: state => state.ref,
    selectCartItemCount: state => sumQuantities(state.lines),
  },
});

export const {
  addCartLine,
  setCartLineQuantity,
  removeCartLine,
  removePurchasedLines,
} = cartSlice.actions;
export const {
  selectCartShop,
  selectCartLines,
  selectCartRef,
  selectCartItemCount,
} = cartSlice.selectors;

/** Returns the `lines` of a quote or order request. */
export const selectCartLineRequests = createSelector(
  selectCartLines,
  (lines): CartLineRequest[] =>
    lines.map(({ variantId, quantity, personalizationText }) => ({
      variantId,
      quantity,
      personalizationText,
    })),
);
