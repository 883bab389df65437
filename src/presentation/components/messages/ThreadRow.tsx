import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { ThreadSummary } from '../../../data/api/generated/types';
import { formatLastMessageTime } from '../../../domain/messages';
import { joinDetails } from '../../../domain/text';
import { useDraft, usePendingMessages } from '../../hooks/messages';
import { type ColorName, spacing } from '../../theme';
import { Card, Column, CountBadge, Row, Typography } from '../common';
import { CounterpartAvatar } from './CounterpartAvatar';

export const ThreadRow = memo(function ThreadRow({
  thread,
}: {
  thread: ThreadSummary;
}) {
  const navigation = useNavigation();
  const preview = useThreadPreview(thread);
  const { counterpart, unreadCount } = thread;
  const time = formatLastMessageTime(thread.lastMessageAt);

  return (
    <Card
      accessibilityLabel={joinDetails(
        counterpart.displayName,
        unreadCount > 0 && `${unreadCount} unread`,
        preview.text,
        time,
      )}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={styles.card}
    >
      <Row gap="md">
        <CounterpartAvatar counterpart={counterpart} />
        <Column fill gap="xs">
          <Row gap="sm">
            <Column fill>
              <Typography variant="bodyStrong" numberOfLines={1}>
                {counterpart.displayName}
              </Typography>
            </Column>
            <Typography variant="caption" color="textSecondary">
              {time}
            </Typography>
          </Row>
          <Row gap="sm" justify="space-between">
            <Typography
              variant={unreadCount > 0 ? 'label' : 'footnote'}
              color={preview.color}
              numberOfLines={1}
            >
              {preview.text}
            </Typography>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

function useThreadPreview(thread: ThreadSummary): {
  text: string;
  color: ColorName;
} {
  const draft = useDraft(thread.id).trim();
  const [pendingMessage] = usePendingMessages(thread.id);
  const text = thread.isLastMessageOwn
    ? `You: ${thread.lastMessageText}`
    : thread.lastMessageText;

  if (pendingMessage) {
    return { text: `Not sent yet: ${pendingMessage.text}`, color: 'error' };
  }
  if (thread.unreadCount > 0) {
    return { text, color: 'text' };
  }
  return draft
    ? { text: `Draft: ${draft}`, color: 'primaryText' }
    : { text, color: 'textSecondary' };
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
