import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import type { QuoteRequest } from '../../data/api/generated/types';
import { fetchQuote } from '../../data/api/quotes';
import { POLLED_QUERY_OPTIONS } from '../../data/cache/queryOptions';
import { selectCartLineRequests } from '../redux/cartSlice';
import { useApi } from '../runtime/RuntimeContext';

/**
 * Prices the cart, unless it is empty.
 * After a change, `data` is the previous quote for as long as `isPlaceholderData` is true.
 */
export function useCartQuote(options: Omit<QuoteRequest, 'lines'>) {
  const api = useApi();
  const request = { ...options, lines: useSelector(selectCartLineRequests) };
  return useQuery({
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['quotes', request],
    queryFn: () => fetchQuote(api, request),
    enabled: request.lines.length > 0,
    placeholderData: keepPreviousData,
  });
}
