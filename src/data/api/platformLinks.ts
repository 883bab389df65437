import type { ApiClient } from './ApiClient';
import type { PlatformLinks } from './generated/types';

export function fetchPlatformLinks(api: ApiClient): Promise<PlatformLinks> {
  return api.request('get', '/links');
}
