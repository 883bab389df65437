import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useSelector } from 'react-redux';

import { pluralizeCount } from '../../../domain/text';
import { useOpenCart } from '../../hooks/useOpenCart';
import { selectCartItemCount } from '../../redux/cartSlice';
import { IconButton } from '../common';

export function CartButton() {
  const openCart = useOpenCart();
  const itemCount = useSelector(selectCartItemCount);
  return (
    <IconButton
      icon={ShoppingBag}
      label={`Cart, ${pluralizeCount(itemCount, 'item')}`}
      variant="floating"
      badgeCount={itemCount}
      onPress={openCart}
    />
  );
}
