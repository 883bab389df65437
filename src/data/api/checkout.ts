import { addClockOffset, type WithClockOffset } from '../../domain/countdown';
import type { OrderAttempt } from '../../domain/orderAttempts';
import type { ApiClient } from './ApiClient';
import type {
  Address,
  PaymentState,
  ShippingAddressRequest,
} from './generated/types';

export async function fetchLastShippingAddress(
  api: ApiClient,
): Promise<Address | null> {
  return (await api.request('get', '/checkout/address')).address;
}

export function normalizeShippingAddress(
  api: ApiClient,
  body: ShippingAddressRequest,
): Promise<Address> {
  return api.request('post', '/checkout/address/normalize', { body });
}

export function createOrder(
  api: ApiClient,
  { idempotencyKey, request }: OrderAttempt,
): Promise<WithClockOffset<PaymentState>> {
  return api
    .request('post', '/orders', {
      header: { 'Idempotency-Key': idempotencyKey },
      body: request,
    })
    .then(addClockOffset);
}
