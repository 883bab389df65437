import type { ApiClient } from './ApiClient';
import type {
  AbuseReportQuery,
  CreateAbuseReportRequest,
  ModerationRequest,
  StaffAbuseReport,
  StaffAbuseReportPage,
} from './generated/types';

export function createAbuseReport(
  api: ApiClient,
  body: CreateAbuseReportRequest,
): Promise<void> {
  return api.request('post', '/abuse-reports', { body });
}

export function fetchAbuseReports(
  api: ApiClient,
  query: AbuseReportQuery,
): Promise<StaffAbuseReportPage> {
  return api.request('get', '/staff/abuse-reports', { query });
}

export function fetchAbuseReport(
  api: ApiClient,
  reportId: string,
): Promise<StaffAbuseReport> {
  return api.request('get', '/staff/abuse-reports/{report_id}', {
    path: { report_id: reportId },
  });
}

export function dismissAbuseReport(
  api: ApiClient,
  reportId: string,
): Promise<void> {
  return api.request('post', '/staff/abuse-reports/{report_id}/dismiss', {
    path: { report_id: reportId },
  });
}

export function takeDownProduct(
  api: ApiClient,
  productId: string,
  body: ModerationRequest,
): Promise<void> {
  return api.request('put', '/staff/products/{product_id}/takedown', {
    path: { product_id: productId },
    body,
  });
}

export function revertTakedown(
  api: ApiClient,
  productId: string,
): Promise<void> {
  return api.request('delete', '/staff/products/{product_id}/takedown', {
    path: { product_id: productId },
  });
}

export function suspendShop(
  api: ApiClient,
  shopId: string,
  body: ModerationRequest,
): Promise<void> {
  return api.request('put', '/staff/shops/{shop_id}/suspension', {
    path: { shop_id: shopId },
    body,
  });
}

export function revertSuspension(
  api: ApiClient,
  shopId: string,
): Promise<void> {
  return api.request('delete', '/staff/shops/{shop_id}/suspension', {
    path: { shop_id: shopId },
  });
}
