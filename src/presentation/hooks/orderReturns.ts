import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import type {
  RejectReturnRequest,
  StaffReturnFilter,
  TrackingRequest,
  WithdrawalRequest,
} from '../../data/api/generated/types';
import {
  fetchStaffOrderReturn,
  fetchStaffOrderReturns,
  forwardOrderReturn,
  refundOrderReturn,
  rejectOrderReturn,
  withdrawFromOrder,
} from '../../data/api/orderReturns';
import {
  PAGINATED_QUERY_OPTIONS,
  POLLED_QUERY_OPTIONS,
} from '../../data/cache/queryOptions';
import { useApi } from '../runtime/RuntimeContext';
import { ORDER_RESOURCES } from './orders';
import { useResourceMutation } from './useResourceMutation';

export function useStaffOrderReturns(
  status: StaffReturnFilter,
  search: string,
) {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: ['orderReturns', 'list', status, search],
    placeholderData: search ? keepPreviousData : undefined,
    queryFn: ({ pageParam }) =>
      fetchStaffOrderReturns(api, { status, search, cursor: pageParam }),
  });
}

export function useStaffOrderReturn(orderReturnId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['orderReturns', 'details', orderReturnId],
    queryFn: () => fetchStaffOrderReturn(api, orderReturnId),
  });
}

export function useWithdrawFromOrder(orderId: string) {
  return useResourceMutation(ORDER_RESOURCES, (api, body: WithdrawalRequest) =>
    withdrawFromOrder(api, orderId, body),
  );
}

export function useRefundOrderReturn(orderReturnId: string) {
  return useResourceMutation(ORDER_RESOURCES, api =>
    refundOrderReturn(api, orderReturnId),
  );
}

export function useRejectOrderReturn(orderReturnId: string) {
  return useResourceMutation(
    ORDER_RESOURCES,
    (api, body: RejectReturnRequest) =>
      rejectOrderReturn(api, orderReturnId, body),
  );
}

export function useForwardOrderReturn(orderReturnId: string) {
  return useResourceMutation(ORDER_RESOURCES, (api, body: TrackingRequest) =>
    forwardOrderReturn(api, orderReturnId, body),
  );
}
