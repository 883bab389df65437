import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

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
import { PRODUCT_RESOURCES } from './products';
import { useClientGeneratedId } from './useClientGeneratedId';
import { useResourceMutation } from './useResourceMutation';

export function useWarehouseStock() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['products', 'warehouseStock'],
    queryFn: ({ pageParam }) => fetchWarehouseStock(api, pageParam),
  });
}

/** Loads further pages until one has `variantId`. */
export function useWarehouseStockWithVariant(variantId: string | undefined) {
  const query = useWarehouseStock();
  const { data, hasNextPage, fetchNextPage } = query;

  useEffect(() => {
    const isVariantLoaded = data?.pages
      .flatMap(page => page.items)
      .some(product => product.variants.some(({ id }) => id === variantId));
    if (variantId && !isVariantLoaded && hasNextPage) {
      void fetchNextPage();
    }
  }, [data, fetchNextPage, hasNextPage, variantId]);

  return query;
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
    PRODUCT_RESOURCES,
    (api, body: StockCorrectionRequest) =>
      correctWarehouseStock(api, variantId, { ...body, id }),
  );
}
