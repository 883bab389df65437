import type { Page, PageCursor } from '../cache/queryOptions';
import type { ApiClient } from './ApiClient';
import type { BlockedThread } from './generated/types';

/** A user has at most one block in a thread, so `threadId` serves as the block's `id`. */
export async function fetchBlocks(
  api: ApiClient,
  cursor: PageCursor,
): Promise<Page<BlockedThread & { id: string }>> {
  const page = await api.request('get', '/blocks', { query: { cursor } });
  const items = page.items.map(block => ({ ...block, id: block.threadId }));
  return { ...page, items };
}

export function setThreadBlocked(
  api: ApiClient,
  threadId: string,
  isBlocked: boolean,
): Promise<void> {
  const method = isBlocked ? 'put' : 'delete';
  return api.request(method, '/threads/{thread_id}/block', {
    path: { thread_id: threadId },
  });
}
