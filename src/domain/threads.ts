import type {
  OpenThreadRequest,
  SendMessageRequest,
  ThreadDetail,
  ThreadRole,
} from '../data/api/generated/types';

/** Omits `unreadCount`, whose change with each message would re-render the whole screen. */
export type Thread = Omit<ThreadDetail, 'unreadCount'>;

/** The screen from which a thread is opened. */
export type ThreadOrigin =
  | { shopSlug: string }
  | { productId: string; productTitle: string }
  | { orderId: string; orderNumber: number };

/** The product or order that a message is about. */
export interface MessageSubject {
  type: 'product' | 'order';
  label: string;
  reference: Pick<SendMessageRequest, 'productId' | 'orderId'>;
}

const QUICK_REPLIES_BY_CONTEXT = {
  creator: [
    'Thanks for your support!',
    "I'll check and get back to you.",
    'Your order ships soon.',
  ],
  shop: [
    'Love your work!',
    'Any restocks coming?',
    'Do you ship to my country?',
  ],
  product: [
    'Can you tell me more about it?',
    'Will you restock this?',
    'How soon does it ship?',
  ],
  order: [
    'When will my order ship?',
    'Something is wrong with my order.',
    'It arrived, thank you!',
  ],
};

export function getQuickReplies(
  role: ThreadRole,
  subject: MessageSubject | null,
): string[] {
  return QUICK_REPLIES_BY_CONTEXT[
    role === 'creator' ? role : (subject?.type ?? 'shop')
  ];
}

export function getMessageSubject(origin: ThreadOrigin): MessageSubject | null {
  if ('productId' in origin) {
    const { productId, productTitle } = origin;
    return { type: 'product', label: productTitle, reference: { productId } };
  }
  if ('orderId' in origin) {
    const { orderId, orderNumber } = origin;
    const label = `Order #${orderNumber}`;
    return { type: 'order', label, reference: { orderId } };
  }
  return null;
}

export function buildOpenThreadRequest(
  origin: ThreadOrigin,
): OpenThreadRequest {
  return getMessageSubject(origin)?.reference ?? origin;
}
