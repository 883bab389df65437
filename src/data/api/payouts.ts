import type { PageCursor } from '../cache/queryOptions';
import type { ApiClient } from './ApiClient';
import type {
  CreatePayoutRequest,
  CreatorPayout,
  CreatorPayoutPage,
  EarningsEntryPage,
  MaskedPayoutAccount,
  PayoutAccountRequest,
  PayoutOverview,
  SavePayoutAccountRequest,
} from './generated/types';

export function fetchPayoutOverview(api: ApiClient): Promise<PayoutOverview> {
  return api.request('get', '/payouts/overview');
}

export function fetchPayouts(
  api: ApiClient,
  cursor: PageCursor,
): Promise<CreatorPayoutPage> {
  return api.request('get', '/payouts', { query: { cursor } });
}

export function requestPayout(
  api: ApiClient,
  body: CreatePayoutRequest,
): Promise<CreatorPayout> {
  return api.request('post', '/payouts', { body });
}

export function requestPayoutAccountCode(
  api: ApiClient,
  body: PayoutAccountRequest,
): Promise<void> {
  return api.request('post', '/payouts/account/code', { body });
}

export function savePayoutAccount(
  api: ApiClient,
  body: SavePayoutAccountRequest,
): Promise<MaskedPayoutAccount> {
  return api.request('put', '/payouts/account', { body });
}

export function fetchEarningsEntries(
  api: ApiClient,
  cursor: PageCursor,
): Promise<EarningsEntryPage> {
  return api.request('get', '/earnings', { query: { cursor } });
}
