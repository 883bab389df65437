import { useInfiniteQuery } from '@tanstack/react-query';

import type { StockCorrectionRequest } from '../../data/api/generated/types';
import {
  correctWarehouseStock,
  fetchStaffWarehouseStock,
  fetchStockCorrections,
  fetchVariantStockCorrections,
  fetchWarehouseStock,
} from '../../data/api/warehouseStock';
import {
  PAGINATED_QUERY_OPTIONS,
  POLLED_QUERY_OPTIONS,
} from '../../data/cache/queryOptions';
import { useApi } from '../runtime/RuntimeContext';
import { useClientGeneratedId } from './useClientGeneratedId';
import { useResourceMutation } from './useResourceMutation';

export const WAREHOUSE_RESOURCES = ['inboundShipments', 'products', 'stats'];

export function useWarehouseStock() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['products', 'warehouseStock'],
    queryFn: ({ pageParam }) => fetchWarehouseStock(api, pageParam),
  });
}

export function useStockCorrections() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    queryKey: ['products', 'stockCorrections'],
    queryFn: ({ pageParam }) => fetchStockCorrections(api, pageParam),
  });
}

export function useStaffWarehouseStock(search: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['products', 'staffWarehouseStock', search],
    queryFn: ({ pageParam }) =>
      fetchStaffWarehouseStock(api, { search, cursor: pageParam }),
  });
}

export function useVariantStockCorrections(variantId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    queryKey: ['products', 'variantStockCorrections', variantId],
    queryFn: ({ pageParam }) =>
      fetchVariantStockCorrections(api, variantId, pageParam),
  });
}

export function useCorrectWarehouseStock(variantId: string) {
  const id = useClientGeneratedId();
  return useResourceMutation(
    WAREHOUSE_RESOURCES,
    (api, body: StockCorrectionRequest) =>
      correctWarehouseStock(api, variantId, { ...body, id }),
  );
}
