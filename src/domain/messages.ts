import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { constraints } from '../data/api/generated/constraints';
import type {
  SendMessageRequest,
  ThreadMessage,
} from '../data/api/generated/types';
import { formatShortDate, formatTime } from './dates';
import { countCodePoints, pluralizeCount } from './text';

/** A message that the user has submitted and the server has not confirmed. */
export interface PendingMessage extends SendMessageRequest {
  sentAt: string;
}

export interface MessageListItem {
  /** Stays the same when a pending message is confirmed. */
  key: string;
  message: ThreadMessage | PendingMessage;
  /** Set on the first message of each day. */
  dayLabel: string | null;
}

export function isConfirmed(
  { clientMessageId }: PendingMessage,
  messages: ThreadMessage[],
): boolean {
  return messages.some(message => message.clientMessageId === clientMessageId);
}

/** Both arguments and the result are ordered newest first. */
export function buildMessageListItems(
  messages: ThreadMessage[],
  pendingMessages: PendingMessage[],
): MessageListItem[] {
  const allMessages = [
    ...pendingMessages.filter(pending => !isConfirmed(pending, messages)),
    ...messages,
  ];
  return allMessages.map((message, index) => {
    const olderMessage = allMessages[index + 1];
    const isFirstOfDay =
      !olderMessage || !isSameDay(olderMessage.sentAt, message.sentAt);
    return {
      key: getMessageKey(message),
      message,
      dayLabel: isFirstOfDay ? formatDayLabel(message.sentAt) : null,
    };
  });
}

function getMessageKey(message: ThreadMessage | PendingMessage): string {
  return 'id' in message
    ? (message.clientMessageId ?? message.id)
    : message.clientMessageId;
}

function formatDayLabel(timestamp: string): string {
  if (isToday(timestamp)) {
    return 'Today';
  }
  return isYesterday(timestamp) ? 'Yesterday' : formatShortDate(timestamp);
}

/** Returns "09:12" for today, or else the day. "4 min ago" would go stale in a memoized row. */
export function formatLastMessageTime(timestamp: string): string {
  return isToday(timestamp) ? formatTime(timestamp) : formatDayLabel(timestamp);
}

export function getMessageLengthError(text: string): string | undefined {
  const excessLength =
    countCodePoints(text) - constraints.SendMessageRequest.text.maxLength;
  return excessLength > 0
    ? `This message is ${pluralizeCount(excessLength, 'character')} too long.`
    : undefined;
}
