import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import type {
  CreatorProductPage,
  CreatorProductSummary,
  PricePreviewQuery,
  SaveProductRequest,
} from '../../data/api/generated/types';
import {
  archiveProduct,
  createProduct,
  deleteProduct,
  fetchOwnProduct,
  fetchOwnProducts,
  fetchPricePreview,
  fetchTariffPresets,
  unarchiveProduct,
  updateProduct,
} from '../../data/api/products';
import {
  PAGINATED_QUERY_OPTIONS,
  PERSISTED_QUERY_OPTIONS,
  POLLED_QUERY_OPTIONS,
} from '../../data/cache/queryOptions';
import {
  type EditableProduct,
  type ProductFilter,
  QUERY_BY_PRODUCT_FILTER,
} from '../../domain/products';
import { useApi } from '../runtime/RuntimeContext';
import { useClientGeneratedId } from './useClientGeneratedId';
import { useIsOffline } from './useIsOffline';
import { useResourceMutation } from './useResourceMutation';

/** The resources that a change to a product or its stock affects. */
export const PRODUCT_RESOURCES = ['inboundShipments', 'products', 'stats'];

const ownProductListsKey = ['products', 'ownList'];

export function useOwnProducts(filter: ProductFilter) {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...PERSISTED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: [...ownProductListsKey, filter],
    queryFn: ({ pageParam: cursor }) =>
      fetchOwnProducts(api, { ...QUERY_BY_PRODUCT_FILTER[filter], cursor }),
  });
}

export function useOwnProduct(productId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['products', 'own', productId],
    queryFn: () => fetchOwnProduct(api, productId),
    // The editor copies the first data that it gets, which must not be an earlier visit's.
    gcTime: 0,
  });
}

/** Returns the query of useOwnProduct, with the cached list's row as its data while offline. */
export function useEditableProduct(
  productId: string,
): Pick<UseQueryResult<EditableProduct>, 'data' | 'error' | 'refetch'> {
  const queryClient = useQueryClient();
  const query = useOwnProduct(productId);
  const isOffline = useIsOffline();
  // Stays true after reconnecting, so that the open editor keeps its values.
  const [wasOffline, setWasOffline] = useState(false);
  if (isOffline && !wasOffline) {
    setWasOffline(true);
  }
  const fallback = wasOffline
    ? findListedProduct(queryClient, productId)
    : undefined;
  return {
    data: query.data ?? fallback,
    error: query.error,
    refetch: query.refetch,
  };
}

function findListedProduct(
  queryClient: QueryClient,
  productId: string,
): CreatorProductSummary | undefined {
  return queryClient
    .getQueriesData<InfiniteData<CreatorProductPage>>({
      queryKey: ownProductListsKey,
    })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === productId);
}

export function useTariffPresets() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['tariffPresets'],
    queryFn: () => fetchTariffPresets(api),
  });
}

export function usePricePreview(query: PricePreviewQuery) {
  const api = useApi();
  return useQuery({
    queryKey: ['pricePreviews', query],
    queryFn: () => fetchPricePreview(api, query),
    placeholderData: keepPreviousData,
  });
}

export function useSaveProduct(productId: string | undefined) {
  const newProductId = useClientGeneratedId();
  return useResourceMutation(
    PRODUCT_RESOURCES,
    (api, request: SaveProductRequest) =>
      productId === undefined
        ? createProduct(api, { ...request, id: newProductId })
        : updateProduct(api, productId, request),
  );
}

export function useArchiveProduct() {
  return useResourceMutation(PRODUCT_RESOURCES, archiveProduct);
}

export function useUnarchiveProduct() {
  return useResourceMutation(PRODUCT_RESOURCES, unarchiveProduct);
}

export function useDeleteProduct() {
  return useResourceMutation(PRODUCT_RESOURCES, deleteProduct);
}
