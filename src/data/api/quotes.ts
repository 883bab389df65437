import type { ApiClient } from './ApiClient';
import type { Quote, QuoteRequest } from './generated/types';

export function fetchQuote(api: ApiClient, body: QuoteRequest): Promise<Quote> {
  return api.request('post', '/quotes', { body });
}
