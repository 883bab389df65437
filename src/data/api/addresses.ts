import type { ApiClient } from './ApiClient';
import type { AddressFormat } from './generated/types';

export function fetchAddressFormat(
  api: ApiClient,
  country: string,
): Promise<AddressFormat> {
  return api.request('get', '/countries/{country}/address-format', {
    path: { country },
  });
}
