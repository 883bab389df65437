import type { CartLine } from '../../../domain/cart';
import { joinDetails } from '../../../domain/text';
import { useOpenCart } from '../../hooks/useOpenCart';
import { Button, ListRow, Sheet, Thumbnail } from '../common';

interface AddedToCartSheetProps {
  line: CartLine;
  onClose(): void;
}

export function AddedToCartSheet({ line, onClose }: AddedToCartSheetProps) {
  const openCart = useOpenCart();
  return (
    <Sheet title="Added to your cart" onClose={onClose}>
      <ListRow
        title={line.title}
        subtitle={joinDetails(line.variantLabel, `Quantity ${line.quantity}`)}
        leading={<Thumbnail url={line.thumbnailUrl} />}
      />
      <Button
        label="View cart"
        onPress={() => {
          onClose();
          openCart();
        }}
      />
      <Button label="Keep shopping" variant="tonal" onPress={onClose} />
    </Sheet>
  );
}
