import type {
  Address,
  CartLineRequest,
  CreateOrderRequest,
  PaymentMethod,
  Quote,
} from '../data/api/generated/types';

interface CheckoutChoices {
  lines: CartLineRequest[];
  shippingAddress: Address | null;
  paymentMethod: PaymentMethod;
  ref: string | null;
}

export type CheckoutStep =
  | { name: 'enterAddress' }
  | { name: 'editCart' | 'changeMethod'; reason: string }
  | { name: 'pay'; request: CreateOrderRequest; mandateText: string | null };

/** Returns what the buyer has to do next. */
export function getCheckoutStep(
  quote: Quote,
  { shippingAddress, ...choices }: CheckoutChoices,
): CheckoutStep {
  if (shippingAddress === null) {
    return { name: 'enterAddress' };
  }
  if (quote.problem || quote.totals === null) {
    return { name: 'editCart', reason: quote.problem?.message ?? '' };
  }
  const methodOption = quote.paymentMethods.find(
    option => option.method === choices.paymentMethod,
  );
  if (methodOption?.unavailableReason) {
    return { name: 'changeMethod', reason: methodOption.unavailableReason };
  }
  return {
    name: 'pay',
    mandateText: methodOption?.mandateText ?? null,
    request: {
      ...choices,
      shippingAddress,
      currency: quote.currency,
      discountCode: quote.discount?.code,
      expectedTotalMinor: quote.totals.totalMinor,
    },
  };
}
