import type { OrderStatus, Tier } from '../data/api/generated/types';

export interface StatusBadge {
  label: string;
  tone: 'neutral' | 'primary' | 'success' | 'warning' | 'error';
}

const BADGE_BY_STATUS: Record<OrderStatus, StatusBadge> = {
  pending_payment: { label: 'Payment pending', tone: 'warning' },
  paid: { label: 'Paid', tone: 'primary' },
  shipped: { label: 'Shipped', tone: 'success' },
  delivered: { label: 'Delivered', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  failed: { label: 'Not paid', tone: 'error' },
};

export function getOrderBadge(status: OrderStatus): StatusBadge {
  return BADGE_BY_STATUS[status];
}

/** Returns the badge for whoever ships the order: the creator for Basic, staff for Premium. */
export function getShipperOrderBadge(status: OrderStatus): StatusBadge {
  return status === 'paid'
    ? { label: 'To ship', tone: 'warning' }
    : getOrderBadge(status);
}

export function getCreatorOrderBadge(order: {
  status: OrderStatus;
  tier: Tier;
}): StatusBadge {
  return order.status === 'paid' && order.tier === 'premium'
    ? { label: 'Premium', tone: 'primary' }
    : getShipperOrderBadge(order.status);
}
