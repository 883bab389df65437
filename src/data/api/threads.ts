import type { Page, PageCursor } from '../cache/queryOptions';
import type { ApiClient } from './ApiClient';
import type {
  OpenThreadRequest,
  SendMessageRequest,
  ThreadDetail,
  ThreadListQuery,
  ThreadMessage,
  ThreadOrder,
  ThreadSummary,
  UnreadCounts,
} from './generated/types';

export function fetchThreads(
  api: ApiClient,
  query: ThreadListQuery,
): Promise<Page<ThreadSummary>> {
  return api.request('get', '/threads', { query });
}

export function fetchUnreadCounts(api: ApiClient): Promise<UnreadCounts> {
  return api.request('get', '/threads/unread-counts');
}

export function openThread(
  api: ApiClient,
  body: OpenThreadRequest,
): Promise<ThreadDetail> {
  return api.request('post', '/threads', { body });
}

export function fetchThread(
  api: ApiClient,
  threadId: string,
): Promise<ThreadDetail> {
  return api.request('get', '/threads/{thread_id}', {
    path: { thread_id: threadId },
  });
}

export function fetchThreadOrders(
  api: ApiClient,
  threadId: string,
  cursor: PageCursor,
): Promise<Page<ThreadOrder>> {
  return api.request('get', '/threads/{thread_id}/orders', {
    path: { thread_id: threadId },
    query: { cursor },
  });
}

export function fetchMessages(
  api: ApiClient,
  threadId: string,
  cursor: PageCursor,
): Promise<Page<ThreadMessage>> {
  return api.request('get', '/threads/{thread_id}/messages', {
    path: { thread_id: threadId },
    query: { cursor },
  });
}

export function sendMessage(
  api: ApiClient,
  threadId: string,
  body: SendMessageRequest,
): Promise<ThreadMessage> {
  return api.request('post', '/threads/{thread_id}/messages', {
    path: { thread_id: threadId },
    body,
  });
}

export function updateReadPosition(
  api: ApiClient,
  threadId: string,
  sequenceNumber: number,
): Promise<void> {
  return api.request('post', '/threads/{thread_id}/read', {
    path: { thread_id: threadId },
    body: { sequenceNumber },
  });
}
