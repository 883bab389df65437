import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import {
  buildMessageListItems,
  type MessageListItem,
} from '../../../domain/messages';
import type { Thread } from '../../../domain/threads';
import {
  useMarkMessagesRead,
  useMessages,
  usePendingMessages,
  useRemoveConfirmedMessages,
} from '../../hooks/messages';
import { useThread } from '../../hooks/threads';
import { sizes, spacing } from '../../theme';
import {
  Column,
  loadNextPage,
  NextPageStatus,
  QueryView,
  Typography,
} from '../common';
import { EmptyThreadView } from './EmptyThreadView';
import { PendingMessageRow } from './PendingMessageRow';
import { SentMessageRow } from './SentMessageRow';

// A new message scrolls into view only if the user is not reading older ones.
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: 80,
};

export function MessageList({ threadId }: { threadId: string }) {
  const threadQuery = useThread(threadId);
  const messagesQuery = useMessages(threadId);
  const pendingMessages = usePendingMessages(threadId);
  const listRef = useRef<FlatList<MessageListItem>>(null);
  const messages = messagesQuery.data?.pages.flatMap(page => page.items) ?? [];
  const items = buildMessageListItems(messages, pendingMessages);

  useMarkMessagesRead(threadId, messages);
  useRemoveConfirmedMessages(threadId, messages);

  const [newestPendingMessage] = pendingMessages;
  useEffect(() => {
    if (newestPendingMessage) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [newestPendingMessage]);

  const combinedQuery = {
    data: messagesQuery.data && threadQuery.data,
    error: threadQuery.error ?? messagesQuery.error,
    refetch: () =>
      Promise.all([threadQuery.refetch(), messagesQuery.refetch()]),
  };

  return (
    <QueryView query={combinedQuery} skeletonHeights={[56, 80, 56]}>
      {thread =>
        items.length === 0 ? (
          <EmptyThreadView thread={thread} />
        ) : (
          <FlatList
            ref={listRef}
            inverted
            data={items}
            renderItem={({ item: { message, dayLabel } }) => (
              <MessageCell
                thread={thread}
                message={message}
                dayLabel={dayLabel}
              />
            )}
            ListFooterComponent={<NextPageStatus query={messagesQuery} />}
            onEndReached={() => loadNextPage(messagesQuery)}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          />
        )
      }
    </QueryView>
  );
}

const MessageCell = memo(function MessageCell({
  thread,
  message,
  dayLabel,
}: Omit<MessageListItem, 'key'> & { thread: Thread }) {
  return (
    <Column style={styles.cell}>
      {dayLabel !== null && (
        <Typography
          variant="captionStrong"
          color="textSecondary"
          align="center"
          role="heading"
          style={styles.dayLabel}
        >
          {dayLabel}
        </Typography>
      )}
      {'id' in message ? (
        <SentMessageRow thread={thread} message={message} />
      ) : (
        <PendingMessageRow threadId={thread.id} message={message} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  cell: { paddingVertical: spacing.xs },
  content: {
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
  dayLabel: { paddingBottom: spacing.md, paddingTop: spacing.sm },
});
