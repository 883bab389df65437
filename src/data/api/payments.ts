import { addClockOffset, type WithClockOffset } from '../../domain/countdown';
import type { ApiClient } from './ApiClient';
import type { PaymentState } from './generated/types';

export function confirmPayment(
  api: ApiClient,
  orderId: string,
): Promise<WithClockOffset<PaymentState>> {
  return api
    .request('post', '/orders/{order_id}/confirm', {
      path: { order_id: orderId },
    })
    .then(addClockOffset);
}

export function abandonPayment(
  api: ApiClient,
  orderId: string,
): Promise<WithClockOffset<PaymentState>> {
  return api
    .request('post', '/orders/{order_id}/abandon', {
      path: { order_id: orderId },
    })
    .then(addClockOffset);
}
