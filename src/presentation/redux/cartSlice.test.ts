import type { UnknownAction } from '@reduxjs/toolkit';

import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import {
  buildLine,
  OTHER_SHOP,
  SHOP,
} from '../../../tests/support/storefrontFixtures';
import { getCartLineKey } from '../../domain/cart';
import {
  addCartLine,
  cartSlice,
  removeCartLine,
  selectCartLines,
} from './cartSlice';
import { endSession, startSession } from './sessionSlice';
import { loadStore } from './store';

const LINE = buildLine();
const ADD_LINE_FROM_TIKTOK = addCartLine({
  shop: SHOP,
  line: LINE,
  ref: 'tiktok',
});
const EMPTY_CART = { shop: null, lines: [], ref: null };

function applyToFilledCart(action: UnknownAction) {
  const filledCart = cartSlice.reducer(undefined, ADD_LINE_FROM_TIKTOK);
  return cartSlice.reducer(filledCart, action);
}

it('merges units of the same variant', () => {
  const cart = applyToFilledCart(
    addCartLine({ shop: SHOP, line: buildLine({ quantity: 2 }) }),
  );

  expect(cart.lines).toMatchObject([{ quantity: 3 }]);
});

it('keeps a personalized unit on its own line', () => {
  const line = buildLine({ personalizationText: 'For Ana' });

  const cart = applyToFilledCart(addCartLine({ shop: SHOP, line }));

  expect(cart.lines).toEqual([LINE, line]);
});

it('keeps ref when a line is added without one', () => {
  const cart = applyToFilledCart(addCartLine({ shop: SHOP, line: LINE }));

  expect(cart.ref).toBe('tiktok');
});

it("discards another shop's lines and ref", () => {
  const line = buildLine({ variantId: 'variant-2' });

  const cart = applyToFilledCart(addCartLine({ shop: OTHER_SHOP, line }));

  expect(cart).toEqual({ shop: OTHER_SHOP, lines: [line], ref: null });
});

it('resets when its last line is removed', () => {
  const cart = applyToFilledCart(removeCartLine(getCartLineKey(LINE)));

  expect(cart).toEqual(EMPTY_CART);
});

it('keeps its lines on sign-in', () => {
  expect(applyToFilledCart(startSession('fan')).lines).toEqual([LINE]);
});

it('resets on sign-out', () => {
  expect(applyToFilledCart(endSession())).toEqual(EMPTY_CART);
});

it('is restored after a restart', async () => {
  const storage = createMemoryStorage(new Map());
  (await loadStore(storage)).dispatch(ADD_LINE_FROM_TIKTOK);

  const restoredStore = await loadStore(storage);

  expect(selectCartLines(restoredStore.getState())).toEqual([LINE]);
});
