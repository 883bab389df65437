import type { PageCursor } from '../cache/queryOptions';
import type { ApiClient } from './ApiClient';
import type {
  CreatorOrder,
  CreatorOrderPage,
  CreatorOrderReturn,
  FanOrder,
  FanOrderSummaryPage,
  FanReturnOverview,
  InvoiceSummary,
  OrderStatus,
  StaffOrder,
  StaffOrderPage,
  TrackingRequest,
} from './generated/types';

export interface FanOrderDetails {
  order: FanOrder;
  invoices: InvoiceSummary[];
  returnOverview: FanReturnOverview;
}

export interface CreatorOrderDetails {
  order: CreatorOrder;
  returns: CreatorOrderReturn[];
}

export function fetchFanOrders(
  api: ApiClient,
  cursor: PageCursor,
): Promise<FanOrderSummaryPage> {
  return api.request('get', '/orders', { query: { cursor } });
}

export async function fetchFanOrderDetails(
  api: ApiClient,
  orderId: string,
): Promise<FanOrderDetails> {
  const path = { order_id: orderId };
  const [order, invoices, returnOverview] = await Promise.all([
    api.request('get', '/orders/{order_id}', { path }),
    api.request('get', '/orders/{order_id}/invoices', { path }),
    api.request('get', '/orders/{order_id}/returns', { path }),
  ]);
  return { order, invoices: invoices.items, returnOverview };
}

export function fetchCreatorOrders(
  api: ApiClient,
  query: { status: OrderStatus; cursor: PageCursor },
): Promise<CreatorOrderPage> {
  return api.request('get', '/me/shop/orders', { query });
}

export async function fetchCreatorOrderDetails(
  api: ApiClient,
  orderId: string,
): Promise<CreatorOrderDetails> {
  const path = { order_id: orderId };
  const [order, returns] = await Promise.all([
    api.request('get', '/me/shop/orders/{order_id}', { path }),
    api.request('get', '/me/shop/orders/{order_id}/returns', { path }),
  ]);
  return { order, returns: returns.items };
}

export function fetchStaffOrders(
  api: ApiClient,
  query: { status: OrderStatus; search: string; cursor: PageCursor },
): Promise<StaffOrderPage> {
  return api.request('get', '/staff/orders', { query });
}

export function fetchStaffOrder(
  api: ApiClient,
  orderId: string,
): Promise<StaffOrder> {
  return api.request('get', '/staff/orders/{order_id}', {
    path: { order_id: orderId },
  });
}

export function shipOrder(
  api: ApiClient,
  orderId: string,
  body: TrackingRequest,
): Promise<void> {
  return api.request('patch', '/orders/{order_id}/ship', {
    path: { order_id: orderId },
    body,
  });
}

export function correctOrderTracking(
  api: ApiClient,
  orderId: string,
  body: TrackingRequest,
): Promise<void> {
  return api.request('patch', '/orders/{order_id}/tracking', {
    path: { order_id: orderId },
    body,
  });
}

export function cancelOrder(api: ApiClient, orderId: string): Promise<void> {
  return api.request('post', '/orders/{order_id}/cancel', {
    path: { order_id: orderId },
  });
}

export function confirmOrderDelivery(
  api: ApiClient,
  orderId: string,
): Promise<void> {
  return api.request('post', '/orders/{order_id}/confirm-delivery', {
    path: { order_id: orderId },
  });
}
