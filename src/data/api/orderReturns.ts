import type { PageCursor } from '../cache/queryOptions';
import type { ApiClient } from './ApiClient';
import type {
  FanReturnOverview,
  RejectReturnRequest,
  StaffOrderReturn,
  StaffOrderReturnPage,
  StaffReturnFilter,
  TrackingRequest,
  WithdrawalRequest,
} from './generated/types';

export function withdrawFromOrder(
  api: ApiClient,
  orderId: string,
  body: WithdrawalRequest,
): Promise<FanReturnOverview> {
  return api.request('post', '/orders/{order_id}/withdraw', {
    path: { order_id: orderId },
    body,
  });
}

export function fetchStaffOrderReturns(
  api: ApiClient,
  query: { status: StaffReturnFilter; search: string; cursor: PageCursor },
): Promise<StaffOrderReturnPage> {
  return api.request('get', '/staff/returns', { query });
}

export function fetchStaffOrderReturn(
  api: ApiClient,
  orderReturnId: string,
): Promise<StaffOrderReturn> {
  return api.request('get', '/staff/returns/{return_id}', {
    path: { return_id: orderReturnId },
  });
}

export function refundOrderReturn(
  api: ApiClient,
  orderReturnId: string,
): Promise<void> {
  return api.request('post', '/staff/returns/{return_id}/refund', {
    path: { return_id: orderReturnId },
  });
}

export function rejectOrderReturn(
  api: ApiClient,
  orderReturnId: string,
  body: RejectReturnRequest,
): Promise<void> {
  return api.request('post', '/staff/returns/{return_id}/reject', {
    path: { return_id: orderReturnId },
    body,
  });
}

export function forwardOrderReturn(
  api: ApiClient,
  orderReturnId: string,
  body: TrackingRequest,
): Promise<void> {
  return api.request('post', '/staff/returns/{return_id}/forward', {
    path: { return_id: orderReturnId },
    body,
  });
}
