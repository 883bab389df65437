import type { ApiClient } from './ApiClient';
import { hasErrorStatus } from './ApiError';
import type {
  CreateProductRequest,
  CreatorProduct,
  CreatorProductPage,
  CreatorProductQuery,
  PricePreview,
  PricePreviewQuery,
  ProductConflictResponse,
  SaveProductRequest,
  TariffPresetList,
} from './generated/types';

export function fetchOwnProducts(
  api: ApiClient,
  query: CreatorProductQuery,
): Promise<CreatorProductPage> {
  return api.request('get', '/products', { query });
}

export function fetchOwnProduct(
  api: ApiClient,
  productId: string,
): Promise<CreatorProduct> {
  return api.request('get', '/products/{product_id}', {
    path: { product_id: productId },
  });
}

export function createProduct(
  api: ApiClient,
  body: CreateProductRequest,
): Promise<CreatorProduct> {
  return api.request('post', '/products', { body });
}

export function updateProduct(
  api: ApiClient,
  productId: string,
  body: SaveProductRequest,
): Promise<CreatorProduct> {
  return api.request('put', '/products/{product_id}', {
    path: { product_id: productId },
    body,
  });
}

/** Returns the current stock by variant id if updateProduct failed with `stock_changed`. */
export function getConflictingStock(error: unknown): Record<string, number> {
  if (!hasErrorStatus(error, 409)) {
    return {};
  }
  const body: ProductConflictResponse = error.body;
  return body.currentStockByVariantId ?? {};
}

export function archiveProduct(
  api: ApiClient,
  productId: string,
): Promise<CreatorProduct> {
  return api.request('post', '/products/{product_id}/archive', {
    path: { product_id: productId },
  });
}

export function unarchiveProduct(
  api: ApiClient,
  productId: string,
): Promise<CreatorProduct> {
  return api.request('post', '/products/{product_id}/unarchive', {
    path: { product_id: productId },
  });
}

export function deleteProduct(
  api: ApiClient,
  productId: string,
): Promise<void> {
  return api.request('delete', '/products/{product_id}', {
    path: { product_id: productId },
  });
}

export function fetchTariffPresets(api: ApiClient): Promise<TariffPresetList> {
  return api.request('get', '/tariff-presets');
}

export function fetchPricePreview(
  api: ApiClient,
  query: PricePreviewQuery,
): Promise<PricePreview> {
  return api.request('get', '/price-preview', { query });
}
