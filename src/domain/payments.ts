import type { PaymentState } from '../data/api/generated/types';

type PaymentStage =
  'awaitingApproval' | 'awaitingDebit' | 'capturing' | 'paid' | 'failed';

type PaymentUrlKind = 'return' | 'cancel' | 'trusted' | 'untrusted';

// React Native's URL class misreads hosts, so origins are compared as text.
const ORIGIN = /^https?:\/\/[^/?#]+/;
const PAYPAL_ORIGIN = /^https:\/\/([a-z0-9-]+\.)*paypal\.com$/;

export function getPaymentStage({
  method,
  status,
}: Pick<PaymentState, 'method' | 'status'>): PaymentStage {
  if (status !== 'pending') {
    return status;
  }
  return method === 'sepa' ? 'awaitingDebit' : 'awaitingApproval';
}

/** A direct debit counts before its money arrives, because the buyer has nothing left to do. */
export function isOrderPlaced(stage: PaymentStage): boolean {
  return stage === 'paid' || stage === 'awaitingDebit';
}

/** Trusts PayPal over https, and the origins to which the server sends the buyer. */
export function classifyPaymentUrl(
  url: string,
  payment: Pick<PaymentState, 'approvalUrl' | 'returnUrl' | 'cancelUrl'>,
): PaymentUrlKind {
  if (url.startsWith(payment.returnUrl)) {
    return 'return';
  }
  if (url.startsWith(payment.cancelUrl)) {
    return 'cancel';
  }
  const origin = ORIGIN.exec(url)?.[0] ?? '';
  const isServerOrigin = [payment.approvalUrl, payment.returnUrl].some(
    serverUrl => serverUrl?.startsWith(`${origin}/`),
  );
  return isServerOrigin || PAYPAL_ORIGIN.test(origin) ? 'trusted' : 'untrusted';
}
