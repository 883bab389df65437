import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { constraints } from '../../data/api/generated/constraints';
import {
  fetchPublicProduct,
  fetchPublicProducts,
  fetchPublicShop,
  recordShopView,
  searchShops,
} from '../../data/api/storefront';
import {
  PAGINATED_QUERY_OPTIONS,
  POLLED_QUERY_OPTIONS,
} from '../../data/cache/queryOptions';
import type { Region } from '../../domain/regions';
import { selectVisitorId } from '../redux/preferencesSlice';
import { useApi } from '../runtime/RuntimeContext';
import { useRegion } from './useRegion';

export const storefrontKeys = {
  search: (searchText: string) => ['shop', 'search', searchText],
  shops: ['shop', 'public'],
  shop: (slug: string) => [...storefrontKeys.shops, slug],
  productList: (slug: string, region: Region) => [
    'products',
    'publicList',
    slug,
    region,
  ],
  product: (productId: string) => ['products', 'public', productId],
};

/** Lists the newest shops if `searchText` is empty. */
export function useShopSearch(searchText: string) {
  const api = useApi();
  const truncatedText = Array.from(searchText)
    .slice(0, constraints.ShopSearchQuery.search.maxLength)
    .join('');
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    queryKey: storefrontKeys.search(truncatedText),
    queryFn: ({ pageParam }) => searchShops(api, truncatedText, pageParam),
    placeholderData: keepPreviousData,
  });
}

export function usePublicShop(slug: string) {
  const api = useApi();
  return useQuery({
    queryKey: storefrontKeys.shop(slug),
    queryFn: () => fetchPublicShop(api, slug),
  });
}

export function usePublicProducts(slug: string) {
  const api = useApi();
  const region = useRegion();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    queryKey: storefrontKeys.productList(slug, region),
    queryFn: ({ pageParam }) =>
      fetchPublicProducts(api, slug, { ...region, cursor: pageParam }),
    placeholderData: keepPreviousData,
  });
}

export function usePublicProduct(slug: string, productId: string) {
  const api = useApi();
  const region = useRegion();
  return useQuery({
    ...POLLED_QUERY_OPTIONS,
    queryKey: [...storefrontKeys.product(productId), slug, region],
    queryFn: () => fetchPublicProduct(api, slug, productId, region),
    placeholderData: keepPreviousData,
  });
}

/** The request is idempotent. As a query, it is sent once for a shop and its product pages. */
export function useRecordShopView(slug: string, linkRef?: string): void {
  const api = useApi();
  const visitorId = useSelector(selectVisitorId);
  useQuery({
    queryKey: ['shopViews', slug],
    queryFn: async () => {
      await recordShopView(api, slug, { visitorId, ref: linkRef });
      return null;
    },
    staleTime: 'static',
  });
}
