/** Options that a query hook spreads into its own. */
import { POLL_INTERVAL_MS } from '../../constants/timing';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PageCursor = string | null;

export const PAGINATED_QUERY_OPTIONS: {
  initialPageParam: PageCursor;
  getNextPageParam(page: Page<unknown>): PageCursor;
} = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

/** Covers a lost socket. Polling pauses while the app is in the background. */
export const POLLED_QUERY_OPTIONS = { refetchInterval: POLL_INTERVAL_MS };

/** Keeps the response for offline use, unencrypted. It must not hold an address or an IBAN. */
export const PERSISTED_QUERY_OPTIONS = {
  meta: { isPersisted: true },
  gcTime: Infinity,
};
