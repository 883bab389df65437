import { useSelector } from 'react-redux';

import { selectCartItemCount } from '../../redux/cartSlice';
import { CountBadge } from '../common';

export function CartCountBadge() {
  return <CountBadge count={useSelector(selectCartItemCount)} />;
}
