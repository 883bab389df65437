import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  useIsMutating,
  useMutation,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { reportError } from '../../data/api/ApiError';
import type { ThreadMessage } from '../../data/api/generated/types';
import {
  fetchMessages,
  sendMessage,
  updateReadPosition,
} from '../../data/api/threads';
import {
  type Page,
  PAGINATED_QUERY_OPTIONS,
  POLLED_QUERY_OPTIONS,
} from '../../data/cache/queryOptions';
import { shareItemsById } from '../../data/cache/structuralSharing';
import { isConfirmed, type PendingMessage } from '../../domain/messages';
import { useToast } from '../components/common/Toast';
import type { StoreState } from '../redux/store';
import {
  removePendingMessage,
  selectDraft,
  selectPendingMessages,
} from '../redux/unsentMessagesSlice';
import { useApi, useRuntime } from '../runtime/RuntimeContext';
import { threadKeys } from './threads';
import { useIsOffline } from './useIsOffline';

type MessageHistory = InfiniteData<Page<ThreadMessage>>;

export function useMessages(threadId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATED_QUERY_OPTIONS,
    ...POLLED_QUERY_OPTIONS,
    queryKey: threadKeys.messages(threadId),
    queryFn: ({ pageParam }) => fetchMessages(api, threadId, pageParam),
    structuralSharing: shareItemsById,
  });
}

export function useDraft(threadId: string): string {
  return useSelector((state: StoreState) => selectDraft(state, threadId));
}

export function usePendingMessages(threadId: string): PendingMessage[] {
  return useSelector((state: StoreState) =>
    selectPendingMessages(state, threadId),
  );
}

/** Sends a pending message, which stays in the store until the server confirms it. */
export function useSendMessage(threadId: string) {
  const { api, queryClient, store } = useRuntime();
  const showToast = useToast();
  return useMutation({
    // Mutations that share a scope run in sequence, which keeps the messages in order.
    scope: { id: threadId },
    mutationFn: ({ sentAt, ...request }: PendingMessage) =>
      sendMessage(api, threadId, request),
    onSuccess: (message, { clientMessageId }) => {
      queryClient.setQueryData<MessageHistory>(
        threadKeys.messages(threadId),
        history => history && prependMessage(history, message),
      );
      store.dispatch(removePendingMessage({ threadId, clientMessageId }));
    },
    onError: error => showToast(reportError(error)),
    // Also refetches after a failure, because `canSend` may have changed.
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: threadKeys.all }),
  });
}

function prependMessage(
  history: MessageHistory,
  message: ThreadMessage,
): MessageHistory {
  const messages = history.pages.flatMap(page => page.items);
  if (messages.some(({ id }) => id === message.id)) {
    return history;
  }
  const pages = history.pages.map((page, index) =>
    index === 0 ? { ...page, items: [message, ...page.items] } : page,
  );
  return { ...history, pages };
}

export function useIsSending(message: PendingMessage): boolean {
  const mutationCount = useIsMutating({
    predicate: mutation => mutation.state.variables === message,
  });
  return mutationCount > 0;
}

/** Removes each pending message that the server stored although its response was lost. */
export function useRemoveConfirmedMessages(
  threadId: string,
  messages: ThreadMessage[],
): void {
  const dispatch = useDispatch();
  const clientMessageId = usePendingMessages(threadId).find(pending =>
    isConfirmed(pending, messages),
  )?.clientMessageId;

  useEffect(() => {
    if (clientMessageId) {
      dispatch(removePendingMessage({ threadId, clientMessageId }));
    }
  }, [clientMessageId, dispatch, threadId]);
}

/** Marks `messages` as read while the screen is focused. */
export function useMarkMessagesRead(
  threadId: string,
  messages: ThreadMessage[],
): void {
  const { api, queryClient } = useRuntime();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { mutate: markRead } = useMutation({
    mutationFn: (sequenceNumber: number) =>
      updateReadPosition(api, threadId, sequenceNumber),
    retry: 1,
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: threadKeys.inbox });
      void queryClient.invalidateQueries({ queryKey: ['stats'] });
    },
  });
  // An own message may be ahead of a received one that has not been fetched yet.
  const sequenceNumber = messages.find(({ isOwn }) => !isOwn)?.sequenceNumber;

  useEffect(() => {
    if (sequenceNumber !== undefined && isFocused && !isOffline) {
      markRead(sequenceNumber);
    }
  }, [isFocused, isOffline, markRead, sequenceNumber]);
}
