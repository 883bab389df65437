import type { ApiClient } from './ApiClient';
import { hasErrorStatus } from './ApiError';
import type { CreatorShop, SaveShopRequest } from './generated/types';

export function fetchOwnShop(api: ApiClient): Promise<CreatorShop> {
  return api.request('get', '/me/shop');
}

export async function checkOwnShopExists(api: ApiClient): Promise<boolean> {
  try {
    await fetchOwnShop(api);
    return true;
  } catch (error) {
    if (hasErrorStatus(error, 404)) {
      return false;
    }
    throw error;
  }
}

export function saveOwnShop(
  api: ApiClient,
  slug: string,
  body: SaveShopRequest,
): Promise<CreatorShop> {
  return api.request('put', '/shops/{slug}', { path: { slug }, body });
}
