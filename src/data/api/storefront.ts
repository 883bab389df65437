import { addClockOffset, type WithClockOffset } from '../../domain/countdown';
import type { Region } from '../../domain/regions';
import type { PageCursor } from '../cache/queryOptions';
import type { ApiClient } from './ApiClient';
import type {
  PublicProduct,
  PublicProductPage,
  PublicProductsQuery,
  PublicShop,
  RecordShopViewRequest,
  ShopSummaryPage,
} from './generated/types';

export function searchShops(
  api: ApiClient,
  search: string,
  cursor: PageCursor,
): Promise<ShopSummaryPage> {
  return api.request('get', '/shops', { query: { search, cursor } });
}

export function fetchPublicShop(
  api: ApiClient,
  slug: string,
): Promise<PublicShop> {
  return api.request('get', '/shops/{slug}', { path: { slug } });
}

export function fetchPublicProducts(
  api: ApiClient,
  slug: string,
  query: PublicProductsQuery,
): Promise<WithClockOffset<PublicProductPage>> {
  return api
    .request('get', '/shops/{slug}/products', {
      path: { slug },
      query,
    })
    .then(addClockOffset);
}

export function fetchPublicProduct(
  api: ApiClient,
  slug: string,
  productId: string,
  region: Region,
): Promise<WithClockOffset<PublicProduct>> {
  return api
    .request('get', '/shops/{slug}/products/{product_id}', {
      path: { slug, product_id: productId },
      query: region,
    })
    .then(addClockOffset);
}

export function recordShopView(
  api: ApiClient,
  slug: string,
  body: RecordShopViewRequest,
): Promise<void> {
  return api.request('post', '/shops/{slug}/views', { path: { slug }, body });
}
