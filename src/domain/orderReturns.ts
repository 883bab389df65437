import type {
  CreatorOrderReturn,
  FanOrderReturn,
  OrderItemPreview,
  OrderReturnStatus,
} from '../data/api/generated/types';
import { formatMoney } from './money';
import type { StatusBadge } from './orderStatus';

export type QuantityByItemId = Record<string, number>;

const BADGE_BY_STATUS: Record<OrderReturnStatus, StatusBadge> = {
  requested: { label: 'Open', tone: 'warning' },
  refunded: { label: 'Refunded', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
};

/** Every returnable unit is selected until the buyer changes the item's quantity. */
export function getWithdrawalQuantity(
  item: OrderItemPreview,
  quantityByItemId: QuantityByItemId,
): number {
  return quantityByItemId[item.id] ?? item.quantity;
}

export function selectWithdrawalItems(
  returnableItems: OrderItemPreview[],
  quantityByItemId: QuantityByItemId,
): OrderItemPreview[] {
  return returnableItems
    .map(item => ({
      ...item,
      quantity: getWithdrawalQuantity(item, quantityByItemId),
    }))
    .filter(item => item.quantity > 0);
}

export function getReturnBadge(status: OrderReturnStatus): StatusBadge {
  return BADGE_BY_STATUS[status];
}

export function getStaffReturnBadge(orderReturn: {
  status: OrderReturnStatus;
  isAwaitingForwarding: boolean;
}): StatusBadge {
  return orderReturn.isAwaitingForwarding
    ? { label: 'To forward', tone: 'primary' }
    : getReturnBadge(orderReturn.status);
}

export function describeFanReturn({
  status,
  currency,
  refundMinor,
  rejectionReason,
}: Pick<
  FanOrderReturn,
  'status' | 'currency' | 'refundMinor' | 'rejectionReason'
>): string {
  if (status === 'rejected') {
    return `We couldn't accept this return: ${rejectionReason}`;
  }
  return refundMinor === null
    ? 'Send the items to our warehouse with the return label. We refund you once we have checked them.'
    : `We received your return and refunded ${formatMoney(refundMinor, currency)}.`;
}

export function describeCreatorReturn({
  status,
  isAwaitingForwarding,
  forwardingTracking,
}: Pick<
  CreatorOrderReturn,
  'status' | 'isAwaitingForwarding' | 'forwardingTracking'
>): string {
  if (status === 'requested') {
    return 'The buyer is sending this to our warehouse, where we check it.';
  }
  if (status === 'rejected') {
    return 'We rejected this return. Your earnings are unchanged.';
  }
  if (isAwaitingForwarding) {
    return 'We refunded the buyer and will forward the items to you.';
  }
  return forwardingTracking
    ? 'We refunded the buyer and forwarded the items to you.'
    : 'We refunded the buyer and put the items back in your warehouse stock.';
}
