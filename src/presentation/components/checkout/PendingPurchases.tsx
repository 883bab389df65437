import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { invalidateResources } from '../../../data/cache/queryClient';
import { getPaymentStage, isOrderPlaced } from '../../../domain/payments';
import { usePayment } from '../../hooks/payments';
import { removePurchasedLines } from '../../redux/cartSlice';
import {
  type PendingPurchase,
  removePendingPurchase,
  selectPendingPurchases,
} from '../../redux/pendingPurchasesSlice';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Button, Notice } from '../common';

/** Removes from the cart what each payment buys, whichever screen is open when its result arrives. */
export function PendingPurchaseObservers() {
  return useSelector(selectPendingPurchases).map(purchase => (
    <PendingPurchaseObserver key={purchase.orderId} {...purchase} />
  ));
}

function PendingPurchaseObserver({ orderId, lines }: PendingPurchase) {
  const { queryClient, store } = useRuntime();
  const payment = usePayment(orderId).data;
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

/** Warns against paying again while the result of an earlier payment is unknown. */
export function PendingPurchaseNotices() {
  return useSelector(selectPendingPurchases).map(({ orderId }) => (
    <PendingPurchaseNotice key={orderId} orderId={orderId} />
  ));
}

function PendingPurchaseNotice({ orderId }: { orderId: string }) {
  const navigation = useNavigation();
  return (
    usePayment(orderId).data?.status === 'capturing' && (
      <Notice
        tone="warning"
        title="Your last payment is still being processed"
        message="Paying again would place a second order."
        action={
          <Button
            label="Check that payment"
            variant="link"
            size="small"
            onPress={() =>
              navigation.navigate('OrderConfirmation', { orderId })
            }
          />
        }
      />
    )
  );
}
