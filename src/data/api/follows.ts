import { addClockOffset, type WithClockOffset } from '../../domain/countdown';
import type { PageCursor } from '../cache/queryOptions';
import type { ApiClient } from './ApiClient';
import type { ShopSummaryPage, UpcomingReleasePage } from './generated/types';

export function fetchFollowedShops(
  api: ApiClient,
  cursor: PageCursor,
): Promise<ShopSummaryPage> {
  return api.request('get', '/me/followed-shops', { query: { cursor } });
}

export function fetchUpcomingReleases(
  api: ApiClient,
  cursor: PageCursor,
): Promise<WithClockOffset<UpcomingReleasePage>> {
  return api
    .request('get', '/me/upcoming-releases', { query: { cursor } })
    .then(addClockOffset);
}

export function setFollowing(
  api: ApiClient,
  slug: string,
  isFollowing: boolean,
): Promise<void> {
  return api.request(isFollowing ? 'put' : 'delete', '/shops/{slug}/follow', {
    path: { slug },
  });
}

export function setRestockAlert(
  api: ApiClient,
  variantId: string,
  isEnabled: boolean,
): Promise<void> {
  return api.request(
    isEnabled ? 'put' : 'delete',
    '/variants/{variant_id}/restock-alert',
    { path: { variant_id: variantId } },
  );
}
