import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import type { ThreadRole } from '../../data/api/generated/types';
import {
  fetchThread,
  fetchThreadOrders,
  fetchThreads,
  fetchUnreadCounts,
  openThread,
} from '../../data/api/threads';
import {
  PAGINATED_QUERY_OPTIONS,
  POLLED_QUERY_OPTIONS,
} from '../../data/cache/queryOptions';
import { shareItemsById } from '../../data/cache/structuralSharing';
import {
  buildOpenThreadRequest,
  type Thread,
  type ThreadOrigin,
} from '../../domain/threads';
import { selectIsSignedIn } from '../redux/sessionSlice';
import { useApi, useRuntime } from '../runtime/RuntimeContext';

export const threadKeys = {
  all: ['threads'],
  /** The lists and the unread counts. */
  inbox: ['threads', 'inbox'],
  blocks: ['threads', 'blocks'],
  detail: (threadId: string) => ['threads', 'detail', threadId],
  messages: (threadId: string) => ['threads', 'messages', threadId],
};

export function useThreads(role: ThreadRole, unreadOnly: boolean) {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: [...threadKeys.inbox, { role, unreadOnly }],
    queryFn: ({ pageParam }) =>
      fetchThreads(api, { role, unreadOnly, cursor: pageParam }),
    structuralSharing: shareItemsById,
  });
}

export function useUnreadCount(role: ThreadRole): number {
  const api = useApi();
  const query = useQuery({
    ...POLLED_QUERY_OPTIONS,
    queryKey: [...threadKeys.inbox, 'unreadCounts'],
    queryFn: () => fetchUnreadCounts(api),
    select: counts => counts[role],
    enabled: useSelector(selectIsSignedIn),
  });
  return query.data ?? 0;
}

/** Finds or creates the thread for `origin`, and returns its id. */
export function useOpenedThreadId(origin: ThreadOrigin) {
  const { api, queryClient } = useRuntime();
  return useQuery({
    // Outside `threadKeys`, because each live update would repeat this rate-limited request.
    queryKey: ['openedThreadId', origin],
    queryFn: async () => {
      const thread = await openThread(api, buildOpenThreadRequest(origin));
      queryClient.setQueryData(threadKeys.detail(thread.id), thread);
      return thread.id;
    },
    staleTime: 'static',
  });
}

export function useThread(threadId: string) {
  const api = useApi();
  return useQuery({
    queryKey: threadKeys.detail(threadId),
    queryFn: () => fetchThread(api, threadId),
    select: ({ unreadCount, ...thread }): Thread => thread,
  });
}

export function useThreadOrders(threadId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    queryKey: ['orders', 'thread', threadId],
    queryFn: ({ pageParam }) => fetchThreadOrders(api, threadId, pageParam),
  });
}
