import type {
  CancellationSource,
  OrderStatus,
  PaymentMethod,
  TimelineEntry,
} from '../../../data/api/generated/types';
import { formatDateTime } from '../../../domain/dates';
import type { TimelineStep } from '../common';

interface OrderHistory {
  status: OrderStatus;
  timeline: TimelineEntry[];
  cancellationSource: CancellationSource | null;
  /** Only the buyer's order has it. */
  paymentMethod?: PaymentMethod;
}

const STEP_BY_STATUS: Record<OrderStatus, TimelineStep> = {
  pending_payment: { title: 'Ordered', status: 'done' },
  paid: { title: 'Paid', status: 'done' },
  shipped: { title: 'Shipped', status: 'done' },
  delivered: { title: 'Delivered', status: 'done' },
  cancelled: { title: 'Cancelled', status: 'failed' },
  failed: { title: 'Not paid', status: 'failed' },
};

const TITLE_BY_PAYMENT_METHOD: Record<PaymentMethod, string> = {
  card: 'Paid by card',
  sepa: 'Paid by SEPA direct debit',
  paypal: 'Paid with PayPal',
};

const TITLE_BY_CANCELLATION_SOURCE: Record<CancellationSource, string> = {
  buyer: 'Cancelled by the buyer',
  creator: 'Cancelled by the shop',
  staff: 'Cancelled by the warehouse',
  payment_reversal: 'Cancelled after the payment was reversed',
};

const UPCOMING_STEPS_BY_STATUS: Partial<Record<OrderStatus, TimelineStep[]>> = {
  pending_payment: [
    { title: 'Paid', detail: 'Waiting for the payment', status: 'upcoming' },
    { title: 'Shipped', status: 'upcoming' },
    { title: 'Delivered', status: 'upcoming' },
  ],
  paid: [
    { title: 'Shipped', detail: 'Being prepared', status: 'upcoming' },
    { title: 'Delivered', status: 'upcoming' },
  ],
  shipped: [{ title: 'Delivered', detail: 'On its way', status: 'upcoming' }],
};

/** Returns the order's past events, followed by the steps that remain until delivery. */
export function buildTimelineSteps(order: OrderHistory): TimelineStep[] {
  const pastSteps = order.timeline.map(({ status, occurredAt }) => ({
    ...STEP_BY_STATUS[status],
    title: getStepTitle(status, order),
    detail: formatDateTime(occurredAt),
  }));
  return [...pastSteps, ...(UPCOMING_STEPS_BY_STATUS[order.status] ?? [])];
}

function getStepTitle(
  status: OrderStatus,
  { paymentMethod, cancellationSource }: OrderHistory,
): string {
  if (status === 'paid' && paymentMethod) {
    return TITLE_BY_PAYMENT_METHOD[paymentMethod];
  }
  if (status === 'cancelled' && cancellationSource) {
    return TITLE_BY_CANCELLATION_SOURCE[cancellationSource];
  }
  return STEP_BY_STATUS[status].title;
}
