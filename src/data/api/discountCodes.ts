import type { Page, PageCursor } from '../cache/queryOptions';
import type { ApiClient } from './ApiClient';
import type {
  CreateDiscountCodeRequest,
  DiscountCodeDetails,
  DiscountCodeWithRevenue,
} from './generated/types';

export function fetchDiscountCodes(
  api: ApiClient,
  cursor: PageCursor,
): Promise<Page<DiscountCodeWithRevenue>> {
  return api.request('get', '/discount-codes', { query: { cursor } });
}

export function createDiscountCode(
  api: ApiClient,
  body: CreateDiscountCodeRequest,
): Promise<DiscountCodeDetails> {
  return api.request('post', '/discount-codes', { body });
}

export function endDiscountCode(
  api: ApiClient,
  discountCodeId: string,
): Promise<DiscountCodeDetails> {
  return api.request('post', '/discount-codes/{discount_code_id}/end', {
    path: { discount_code_id: discountCodeId },
  });
}
