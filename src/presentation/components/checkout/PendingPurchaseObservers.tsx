import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { invalidateResources } from '../../../data/cache/queryClient';
import { getPaymentStage, isOrderPlaced } from '../../../domain/payments';
import { usePaymentState } from '../../hooks/payments';
import { removePurchasedLines } from '../../redux/cartSlice';
import {
  type PendingPurchase,
  removePendingPurchase,
  selectPendingPurchases,
} from '../../redux/pendingPurchasesSlice';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Removes from the cart what each payment buys, whichever screen is open when its result arrives. */
export function PendingPurchaseObservers() {
  return useSelector(selectPendingPurchases).map(purchase => (
    <PendingPurchaseObserver key={purchase.orderId} {...purchase} />
  ));
}

function PendingPurchaseObserver({ orderId, lines }: PendingPurchase) {
  const { queryClient, store } = useRuntime();
  const payment = usePaymentState(orderId).data;
  const isPlaced = payment && isOrderPlaced(getPaymentStage(payment));
  const hasFailed = payment?.status === 'failed';

  useEffect(() => {
    if (isPlaced) {
      store.dispatch(removePurchasedLines(lines));
    }
    if (isPlaced || hasFailed) {
      store.dispatch(removePendingPurchase(orderId));
      void invalidateResources(queryClient, ['orders', 'products']);
    }
  }, [isPlaced, hasFailed, orderId, lines, queryClient, store]);

  return null;
}
