import { useInfiniteQuery } from '@tanstack/react-query';

import {
  createDiscountCode,
  endDiscountCode,
  fetchDiscountCodes,
} from '../../data/api/discountCodes';
import {
  PAGINATED_QUERY_OPTIONS,
  POLLED_QUERY_OPTIONS,
} from '../../data/cache/queryOptions';
import { useApi } from '../runtime/RuntimeContext';
import { useResourceMutation } from './useResourceMutation';

export function useDiscountCodes() {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    // Uses and revenue change with the shop's orders.
    queryKey: ['orders', 'discountCodes'],
    queryFn: ({ pageParam }) => fetchDiscountCodes(api, pageParam),
  });
}

export function useCreateDiscountCode() {
  return useResourceMutation(['orders'], createDiscountCode);
}

export function useEndDiscountCode() {
  return useResourceMutation(['orders'], endDiscountCode);
}
