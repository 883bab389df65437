import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { usePaymentState } from '../../hooks/payments';
import { selectPendingPurchases } from '../../redux/pendingPurchasesSlice';
import { Button, Notice } from '../common';

/** Warns against paying again while the result of an earlier payment is unknown. */
export function PendingPurchaseNotices() {
  return useSelector(selectPendingPurchases).map(({ orderId }) => (
    <PendingPurchaseNotice key={orderId} orderId={orderId} />
  ));
}

function PendingPurchaseNotice({ orderId }: { orderId: string }) {
  const navigation = useNavigation();
  return (
    usePaymentState(orderId).data?.status === 'capturing' && (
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
