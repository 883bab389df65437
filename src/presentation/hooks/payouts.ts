import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { PayoutAccountRequest } from '../../data/api/generated/types';
import {
  fetchEarningsEntries,
  fetchPayoutOverview,
  fetchPayouts,
  requestPayout,
  requestPayoutAccountCode,
  savePayoutAccount,
} from '../../data/api/payouts';
import {
  PAGINATED_QUERY_OPTIONS,
  POLLED_QUERY_OPTIONS,
} from '../../data/cache/queryOptions';
import { useApi } from '../runtime/RuntimeContext';
import { useResourceMutation } from './useResourceMutation';

export function usePayoutOverview() {
  const api = useApi();
  return useQuery({
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['payouts', 'overview'],
    queryFn: () => fetchPayoutOverview(api),
  });
}

export function usePayouts() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['payouts', 'list'],
    queryFn: ({ pageParam }) => fetchPayouts(api, pageParam),
  });
}

export function useEarningsEntries() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    queryKey: ['payouts', 'earningsEntries'],
    queryFn: ({ pageParam }) => fetchEarningsEntries(api, pageParam),
  });
}

export function useRequestPayout() {
  return useResourceMutation(['payouts'], requestPayout);
}

export function useRequestPayoutAccountCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (account: PayoutAccountRequest) =>
      requestPayoutAccountCode(api, account),
  });
}

export function useSavePayoutAccount() {
  return useResourceMutation(['payouts'], savePayoutAccount);
}
