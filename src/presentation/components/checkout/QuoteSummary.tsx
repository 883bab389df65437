import { useSelector } from 'react-redux';

import type { Quote } from '../../../data/api/generated/types';
import { pluralizeCount } from '../../../domain/text';
import { selectCartLines } from '../../redux/cartSlice';
import { Column, Notice, Typography } from '../common';
import { OrderTotals } from '../orders/OrderTotals';

export function QuoteSummary({ quote }: { quote: Quote }) {
  const { currency, discountError, totals } = quote;
  const isPersonalized = useSelector(selectCartLines).some(
    line => line.personalizationText,
  );
  const terms = [
    `Sold by ${quote.sellerName}. You can return it within ${pluralizeCount(quote.returnWindowDays, 'day')}.`,
  ];
  if (isPersonalized) {
    terms.push("Personalized items can't be returned.");
  }
  if (quote.parcels.some(parcel => parcel.crossesCustomsBorder)) {
    terms.push('Your order ships with its duties paid.');
  }

  return (
    <>
      {discountError ? <Notice tone="warning" message={discountError} /> : null}
      {totals && <OrderTotals totals={{ ...totals, currency }} />}
      <Column>
        {terms.map(term => (
          <Typography
            key={term}
            variant="caption"
            color="textSecondary"
            align="center"
          >
            {term}
          </Typography>
        ))}
      </Column>
    </>
  );
}
