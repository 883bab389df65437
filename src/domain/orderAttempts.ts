import { v4 as generateUuid } from 'uuid';

import type { CreateOrderRequest } from '../data/api/generated/types';

export interface OrderAttempt {
  idempotencyKey: string;
  request: CreateOrderRequest;
}

/** Repeats `unansweredAttempt` if it has the same request, so that the server orders only once. */
export function buildOrderAttempt(
  request: CreateOrderRequest,
  unansweredAttempt: OrderAttempt | undefined,
): OrderAttempt {
  return unansweredAttempt &&
    JSON.stringify(unansweredAttempt.request) === JSON.stringify(request)
    ? unansweredAttempt
    : { idempotencyKey: generateUuid(), request };
}
