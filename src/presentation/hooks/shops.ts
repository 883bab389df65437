import { useMutation, useQuery } from '@tanstack/react-query';

import type { SaveShopRequest } from '../../data/api/generated/types';
import {
  checkOwnShopExists,
  fetchOwnShop,
  saveOwnShop,
} from '../../data/api/shops';
import { PERSISTED_QUERY_OPTIONS } from '../../data/cache/queryOptions';
import { useApi, useRuntime } from '../runtime/RuntimeContext';

const ownShopKey = ['shop', 'own'];
const hasShopKey = ['hasShop'];

/** Not persisted, because the response holds the return address. */
export function useOwnShop() {
  const api = useApi();
  return useQuery({ queryKey: ownShopKey, queryFn: () => fetchOwnShop(api) });
}

/** Whether the signed-in creator has set up a shop. */
export function useHasShop() {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: hasShopKey,
    queryFn: () => checkOwnShopExists(api),
    // A shop exists as long as its account.
    staleTime: query => (query.state.data ? Infinity : 0),
  });
}

export function useSaveShop() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ slug, ...request }: SaveShopRequest & { slug: string }) =>
      saveOwnShop(api, slug, request),
    onSuccess: shop => {
      // Most responses depend on the shop's name, slug, currency or time zone.
      void queryClient.invalidateQueries();
      queryClient.setQueryData(ownShopKey, shop);
      queryClient.setQueryData(hasShopKey, true);
    },
  });
}
