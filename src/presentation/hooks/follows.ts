import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import {
  fetchFollowedShops,
  fetchUpcomingReleases,
  setFollowing,
  setRestockAlert,
} from '../../data/api/follows';
import { PAGINATED_QUERY_OPTIONS } from '../../data/cache/queryOptions';
import { selectIsSignedIn } from '../redux/sessionSlice';
import { useApi, useRuntime } from '../runtime/RuntimeContext';
import { storefrontKeys } from './storefront';

export const followKeys = {
  all: ['follows'],
  shops: ['follows', 'shops'],
  upcomingReleases: ['follows', 'upcomingReleases'],
};

export function useFollowedShops() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    queryKey: followKeys.shops,
    queryFn: ({ pageParam }) => fetchFollowedShops(api, pageParam),
    enabled: useSelector(selectIsSignedIn),
  });
}

export function useUpcomingReleases() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    queryKey: followKeys.upcomingReleases,
    queryFn: ({ pageParam }) => fetchUpcomingReleases(api, pageParam),
    enabled: useSelector(selectIsSignedIn),
  });
}

export function useSetFollowing(slug: string) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (isFollowing: boolean) => setFollowing(api, slug, isFollowing),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: followKeys.all });
      return queryClient.invalidateQueries({ queryKey: storefrontKeys.shops });
    },
  });
}

export function useSetRestockAlert(productId: string, variantId: string) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (isEnabled: boolean) =>
      setRestockAlert(api, variantId, isEnabled),
    // The request fails if the variant is back in stock, which the refetch then shows.
    onSettled: () =>
      queryClient.invalidateQueries({
        queryKey: storefrontKeys.product(productId),
      }),
  });
}
