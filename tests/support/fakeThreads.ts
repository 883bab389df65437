/** Message and thread responses for a FakeApiServer. */
import type {
  ThreadDetail,
  ThreadMessage,
} from '../../src/data/api/generated/types';
import type { Handlers } from './FakeApiServer';

export function buildMessage(
  sequenceNumber: number,
  overrides: Partial<ThreadMessage> = {},
): ThreadMessage {
  return {
    id: `message-${sequenceNumber}`,
    sequenceNumber,
    clientMessageId: null,
    isOwn: false,
    text: `Message ${sequenceNumber}`,
    product: null,
    order: null,
    sentAt: '2027-01-08T10:00:00Z',
    ...overrides,
  };
}

/** Serves the creator's side of "thread-1". Responses reflect later changes to `messages`. */
export function createThreadHandlers(
  messages: ThreadMessage[],
  threadOverrides: Partial<ThreadDetail> = {},
): Handlers {
  const buildThread = (): ThreadDetail => ({
    id: 'thread-1',
    role: 'creator',
    counterpart: { type: 'fan', displayName: 'Erika' },
    unreadCount: messages.length,
    canSend: true,
    sendRestriction: null,
    ...threadOverrides,
  });
  return {
    'GET /threads/thread-1': () => ({ body: buildThread() }),
    'GET /threads/thread-1/messages': () => ({
      body: { items: messages, nextCursor: null },
    }),
    'GET /threads/thread-1/orders': () => ({
      body: { items: [], nextCursor: null },
    }),
    'POST /threads/thread-1/read': () => ({ status: 204 }),
  };
}
