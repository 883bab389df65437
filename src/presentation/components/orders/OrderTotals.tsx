import type { FanOrderTotals } from '../../../data/api/generated/types';
import { AmountSummary } from '../common';

export function OrderTotals({
  totals,
}: {
  totals: Omit<FanOrderTotals, 'fxRate'>;
}) {
  const { subtotalMinor, discountMinor, vatRate } = totals;
  const discountLines =
    discountMinor > 0
      ? [{ label: 'Discount', amountMinor: -discountMinor }]
      : [];
  return (
    <AmountSummary
      currency={totals.currency}
      lines={[
        {
          label: 'Items (before VAT)',
          amountMinor: subtotalMinor + discountMinor,
        },
        ...discountLines,
        { label: 'Shipping', amountMinor: totals.shippingMinor },
        {
          label: vatRate > 0 ? `VAT (${vatRate}%)` : 'VAT',
          amountMinor: totals.vatMinor,
        },
        { label: 'Duties estimate', amountMinor: totals.dutiesMinor },
      ]}
      total={{ label: 'Total', amountMinor: totals.totalMinor }}
    />
  );
}
