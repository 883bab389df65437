import type { FanOrder } from '../../../data/api/generated/types';
import { Notice } from '../common';

/** Explains a state of the order that its timeline does not. Renders nothing for the usual ones. */
export function FanOrderNotice({ order }: { order: FanOrder }) {
  if (order.status === 'failed' && order.paymentFailureReason) {
    return <Notice tone="error" message={order.paymentFailureReason} />;
  }
  if (order.isPaymentReversed) {
    return (
      <Notice
        tone="warning"
        message="Your bank or PayPal reversed the payment for this order."
      />
    );
  }
  if (order.status === 'pending_payment' && order.paymentMethod === 'sepa') {
    return (
      <Notice message="A direct debit takes up to 5 business days. Your items are reserved, and ship once it arrives." />
    );
  }
  if (order.status === 'paid' && !order.canCancel) {
    return (
      <Notice message="This order is personalized for you, so only the shop can cancel it." />
    );
  }
  return null;
}
