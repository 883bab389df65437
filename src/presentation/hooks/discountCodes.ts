import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import {
  createDiscountCode,
  endDiscountCode,
  fetchDiscountCodes,
} from '../../data/api/discountCodes';
import type { CreateDiscountCodeRequest } from '../../data/api/generated/types';
import {
  PAGINATED_QUERY_OPTIONS,
  POLLED_QUERY_OPTIONS,
} from '../../data/cache/queryOptions';
import { useApi, useRuntime } from '../runtime/RuntimeContext';

// Uses and revenue change with the shop's orders.
const discountCodesKey = ['orders', 'discountCodes'];

export function useDiscountCodes() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: discountCodesKey,
    queryFn: ({ pageParam }) => fetchDiscountCodes(api, pageParam),
  });
}

export function useCreateDiscountCode() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (request: CreateDiscountCodeRequest) =>
      createDiscountCode(api, request),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: discountCodesKey }),
  });
}

export function useEndDiscountCode() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (discountCodeId: string) =>
      endDiscountCode(api, discountCodeId),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: discountCodesKey }),
  });
}
