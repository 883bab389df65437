import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { ApiError } from '../../data/api/ApiError';
import {
  createOrder,
  fetchLastShippingAddress,
  normalizeShippingAddress,
} from '../../data/api/checkout';
import type {
  CreateOrderRequest,
  PaymentState,
  QuoteRequest,
  ShippingAddressRequest,
} from '../../data/api/generated/types';
import { fetchQuote } from '../../data/api/quotes';
import {
  buildOrderAttempt,
  type OrderAttempt,
} from '../../domain/orderAttempts';
import { addPendingPurchase } from '../redux/pendingPurchasesSlice';
import { setRegion } from '../redux/preferencesSlice';
import { useApi, useRuntime } from '../runtime/RuntimeContext';
import { getPaymentKey } from './payments';
import { useRegion } from './useRegion';

const shippingAddressKey = ['shippingAddress'];
const checkoutQuotesKey = ['checkoutQuotes'];

/** Returns the address that the fan last entered, which only memory holds, or else last ordered to. */
export function useShippingAddress() {
  const api = useApi();
  return useQuery({
    queryKey: shippingAddressKey,
    queryFn: () => fetchLastShippingAddress(api),
    staleTime: 'static',
    gcTime: Infinity,
  });
}

export function useSetShippingAddress() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (request: ShippingAddressRequest) =>
      normalizeShippingAddress(api, request),
    onSuccess: address => queryClient.setQueryData(shippingAddressKey, address),
  });
}

/** Makes the address's country the fan's own, so that shops show the prices that checkout charges. */
export function useRegionCountrySync(country: string | undefined): void {
  const dispatch = useDispatch();
  const { currency } = useRegion();
  useEffect(() => {
    if (country) {
      dispatch(setRegion({ country, currency }));
    }
  }, [country, currency, dispatch]);
}

export function useCheckoutQuote(request: QuoteRequest) {
  const api = useApi();
  return useQuery({
    queryKey: [...checkoutQuotesKey, request],
    queryFn: () => fetchQuote(api, request),
    placeholderData: keepPreviousData,
    gcTime: 0,
    // An unacknowledged order may hold the last unit, so a new quote would prevent its retry.
    // The server refuses an order whose quote is outdated.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
}

/** Resolves with the reason why the request's discount code does not apply, or with null. */
export function useCheckDiscountCode() {
  const api = useApi();
  return useMutation({
    mutationFn: async (request: QuoteRequest) =>
      (await fetchQuote(api, request)).discountError,
  });
}

/** After any other error, the server may have created the order. */
function isRefusal(error: Error): boolean {
  return error instanceof ApiError && error.status < 500;
}

export function useCreateOrder(): (
  request: CreateOrderRequest,
) => Promise<PaymentState> {
  const { api, queryClient, store } = useRuntime();
  const mutation = useMutation({
    mutationFn: (attempt: OrderAttempt) => createOrder(api, attempt),
    onSuccess: (payment, { request }) => {
      const { orderId } = payment;
      queryClient.setQueryData(getPaymentKey(orderId), payment);
      store.dispatch(addPendingPurchase({ orderId, lines: request.lines }));
    },
    onError: error =>
      isRefusal(error) &&
      queryClient.invalidateQueries({ queryKey: checkoutQuotesKey }),
  });
  const unacknowledgedAttempt =
    mutation.isError && !isRefusal(mutation.error)
      ? mutation.variables
      : undefined;
  return request =>
    mutation.mutateAsync(buildOrderAttempt(request, unacknowledgedAttempt));
}
