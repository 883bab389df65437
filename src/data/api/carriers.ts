import type { ApiClient } from './ApiClient';
import type { CarrierList } from './generated/types';

export function fetchCarriers(api: ApiClient): Promise<CarrierList> {
  return api.request('get', '/carriers');
}
