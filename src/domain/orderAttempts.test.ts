import { BERLIN_ADDRESS } from '../../tests/support/testData';
import type { CreateOrderRequest } from '../data/api/generated/types';
import { buildOrderAttempt } from './orderAttempts';

const REQUEST: CreateOrderRequest = {
  lines: [{ variantId: 'variant-1', quantity: 1 }],
  currency: 'EUR',
  shippingAddress: BERLIN_ADDRESS,
  paymentMethod: 'card',
  expectedTotalMinor: 2500,
};
const UNACKNOWLEDGED_ATTEMPT = { idempotencyKey: 'key-1', request: REQUEST };

it('reuses the key of an unacknowledged attempt for an equal request', () => {
  const attempt = buildOrderAttempt({ ...REQUEST }, UNACKNOWLEDGED_ATTEMPT);

  expect(attempt.idempotencyKey).toBe('key-1');
});

it('generates a key for a changed request', () => {
  const attempt = buildOrderAttempt(
    { ...REQUEST, paymentMethod: 'paypal' },
    UNACKNOWLEDGED_ATTEMPT,
  );

  expect(attempt.idempotencyKey).not.toBe('key-1');
});
