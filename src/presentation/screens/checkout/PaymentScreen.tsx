import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { convertToDeviceTimeMs } from '../../../domain/countdown';
import { ApprovalPage } from '../../components/checkout/ApprovalPage';
import { ReservationTimer } from '../../components/checkout/ReservationTimer';
import { ConfirmSheet, QueryView, Screen } from '../../components/common';
import { useAbandonPayment, usePaymentState } from '../../hooks/payments';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { StackScreenProps } from '../../navigation/routeParams';

export function PaymentScreen({
  route,
  navigation,
}: StackScreenProps<'Payment'>) {
  const { orderId } = route.params;
  const isFocused = useIsFocused();
  const paymentQuery = usePaymentState(orderId);
  const abandonPayment = useAbandonPayment(orderId);
  const cancelSheet = useDisclosure();
  const [isApproved, setIsApproved] = useState(false);

  // The buyer may leave even if the request fails, because the reservation expires anyway.
  const isCancelled =
    abandonPayment.isError || abandonPayment.data?.status === 'failed';
  const isAwaitingApproval =
    Boolean(paymentQuery.data?.approvalUrl) && !isApproved && !isCancelled;
  const isFinished =
    paymentQuery.data !== undefined &&
    !isAwaitingApproval &&
    !abandonPayment.isPending;

  usePreventRemove(isAwaitingApproval, cancelSheet.open);

  useEffect(() => {
    if (!isFinished || !isFocused) {
      return;
    }
    if (isCancelled) {
      navigation.goBack();
    } else {
      navigation.replace('OrderConfirmation', { orderId });
    }
  }, [isFinished, isFocused, isCancelled, navigation, orderId]);

  function handleApprove() {
    void paymentQuery.refetch();
    setIsApproved(true);
  }

  return (
    <Screen title="Payment">
      <QueryView query={paymentQuery} skeletonHeights={[44, 320]}>
        {payment =>
          payment.approvalUrl !== null && (
            <ApprovalPage
              payment={payment}
              url={payment.approvalUrl}
              timer={
                <ReservationTimer
                  deadlineMs={convertToDeviceTimeMs(
                    payment.expiresAt,
                    payment.clockOffsetMs,
                  )}
                  onExpire={paymentQuery.refetch}
                />
              }
              onApprove={handleApprove}
              onCancel={abandonPayment.mutate}
            />
          )
        }
      </QueryView>
      {cancelSheet.isOpen && (
        <ConfirmSheet
          title="Cancel this payment?"
          message="The items stay in your cart, but they're no longer held for you."
          confirmLabel="Cancel payment"
          cancelLabel="Keep paying"
          onConfirm={() => abandonPayment.mutateAsync()}
          onClose={cancelSheet.close}
        />
      )}
    </Screen>
  );
}
