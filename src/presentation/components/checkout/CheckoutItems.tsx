import Boxes from 'lucide-react-native/icons/boxes';
import { useSelector } from 'react-redux';

import type { Quote, QuotedLine } from '../../../data/api/generated/types';
import { type CartLine, getCartLineKey } from '../../../domain/cart';
import { formatMoney } from '../../../domain/money';
import { selectCartLines } from '../../redux/cartSlice';
import { Card, Notice, Typography } from '../common';
import { OrderItemRow } from '../orders/OrderItemRow';

export function CheckoutItems({ quote }: { quote: Quote }) {
  const cartLines = useSelector(selectCartLines);
  return (
    <>
      <Card variant="rows">
        {cartLines.map((cartLine, index) => (
          <CheckoutItemRow
            key={getCartLineKey(cartLine)}
            cartLine={cartLine}
            quotedLine={quote.lines[index]}
            quote={quote}
          />
        ))}
      </Card>
      {quote.parcels.length > 1 && (
        <Notice
          icon={Boxes}
          title={`Ships in ${quote.parcels.length} parcels`}
          message="You pay once, and each has its own tracking."
        />
      )}
    </>
  );
}

interface CheckoutItemRowProps {
  cartLine: CartLine;
  quotedLine: QuotedLine | undefined;
  quote: Quote;
}

function CheckoutItemRow({
  cartLine,
  quotedLine,
  quote,
}: CheckoutItemRowProps) {
  const product = quotedLine?.product;
  const problem = quotedLine?.problem;
  const vatNote = quote.pricesIncludeVat ? 'incl. VAT' : null;
  return (
    <OrderItemRow
      title={product?.title ?? cartLine.title}
      variantLabel={product?.variantLabel ?? cartLine.variantLabel}
      imageUrl={product?.imageUrl ?? cartLine.thumbnailUrl}
      quantity={cartLine.quantity}
      note={problem?.message ?? vatNote}
      personalizationText={cartLine.personalizationText}
      trailing={
        product &&
        !problem && (
          <Typography variant="bodyStrong">
            {formatMoney(product.lineTotalMinor, quote.currency)}
          </Typography>
        )
      }
    />
  );
}
