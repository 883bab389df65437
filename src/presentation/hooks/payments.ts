import { useMutation, useQuery } from '@tanstack/react-query';

import { POLL_INTERVAL_MS } from '../../constants/timing';
import { abandonPayment, confirmPayment } from '../../data/api/payments';
import { useApi, useRuntime } from '../runtime/RuntimeContext';

export function getPaymentKey(orderId: string): string[] {
  return ['orders', 'payment', orderId];
}

/**
 * Polls the payment until it is paid or has failed. Each fetch is a confirmation, which is safe to
 * repeat, so an approval is captured whether it happened here, in a browser or before a restart.
 */
export function usePaymentState(
  orderId: string,
  pollIntervalMs = POLL_INTERVAL_MS,
) {
  const api = useApi();
  return useQuery({
    queryKey: getPaymentKey(orderId),
    queryFn: () => confirmPayment(api, orderId),
    refetchOnMount: false,
    refetchInterval: ({ state: { data } }) =>
      data?.status === 'paid' || data?.status === 'failed'
        ? false
        : pollIntervalMs,
  });
}

export function useAbandonPayment(orderId: string) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => abandonPayment(api, orderId),
    onSuccess: payment =>
      queryClient.setQueryData(getPaymentKey(orderId), payment),
  });
}
