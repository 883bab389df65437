import { v4 as generateUuid } from 'uuid';

import type { CreateOrderRequest } from '../data/api/generated/types';

export interface OrderAttempt {
  idempotencyKey: string;
  request: CreateOrderRequest;
}

/** Repeats `unacknowledgedAttempt` if it has the same request, so that the server orders only once. */
export function buildOrderAttempt(
  request: CreateOrderRequest,
  unacknowledgedAttempt: OrderAttempt | undefined,
): OrderAttempt {
  return unacknowledgedAttempt &&
    JSON.stringify(unacknowledgedAttempt.request) === JSON.stringify(request)
    ? unacknowledgedAttempt
    : { idempotencyKey: generateUuid(), request };
}
