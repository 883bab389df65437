import type { ApiClient } from './ApiClient';
import type {
  Dashboard,
  FollowerCounts,
  ShopStats,
  StatsDayCount,
} from './generated/types';

export function fetchDashboard(api: ApiClient): Promise<Dashboard> {
  return api.request('get', '/dashboard');
}

export function fetchShopStats(
  api: ApiClient,
  dayCount: StatsDayCount,
): Promise<ShopStats> {
  return api.request('get', '/stats', { query: { days: dayCount } });
}

export function fetchFollowerCounts(api: ApiClient): Promise<FollowerCounts> {
  return api.request('get', '/stats/followers');
}

export function recordLinkShare(api: ApiClient): Promise<void> {
  return api.request('post', '/dashboard/link-shared');
}
