import type { PageCursor } from '../cache/queryOptions';
import type { ApiClient } from './ApiClient';
import type {
  CreatorWarehouseProductPage,
  StaffWarehouseProductPage,
  StockCorrectionRequest,
  StockCorrectionSummary,
  StockCorrectionSummaryPage,
  WarehouseStockQuery,
} from './generated/types';

export function fetchWarehouseStock(
  api: ApiClient,
  cursor: PageCursor,
): Promise<CreatorWarehouseProductPage> {
  return api.request('get', '/warehouse-stock', { query: { cursor } });
}

export function fetchStockCorrections(
  api: ApiClient,
  cursor: PageCursor,
): Promise<StockCorrectionSummaryPage> {
  return api.request('get', '/warehouse-stock/corrections', {
    query: { cursor },
  });
}

export function fetchStaffWarehouseStock(
  api: ApiClient,
  query: WarehouseStockQuery,
): Promise<StaffWarehouseProductPage> {
  return api.request('get', '/staff/warehouse-stock', { query });
}

export function fetchVariantStockCorrections(
  api: ApiClient,
  variantId: string,
  cursor: PageCursor,
): Promise<StockCorrectionSummaryPage> {
  return api.request('get', '/staff/warehouse-stock/{variant_id}/corrections', {
    path: { variant_id: variantId },
    query: { cursor },
  });
}

export function correctWarehouseStock(
  api: ApiClient,
  variantId: string,
  body: StockCorrectionRequest,
): Promise<StockCorrectionSummary> {
  return api.request(
    'post',
    '/staff/warehouse-stock/{variant_id}/corrections',
    { path: { variant_id: variantId }, body },
  );
}
