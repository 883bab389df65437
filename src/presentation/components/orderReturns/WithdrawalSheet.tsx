import { useNavigation } from '@react-navigation/native';

import type { OrderItemPreview } from '../../../data/api/generated/types';
import { formatItem } from '../../../domain/orderItems';
import { useWithdrawFromOrder } from '../../hooks/orderReturns';
import { ConfirmSheet, useToast } from '../common';

interface WithdrawalSheetProps {
  orderId: string;
  items: OrderItemPreview[];
  onClose(): void;
}

/** The second step of a withdrawal. It leaves the screen once the server has accepted it. */
export function WithdrawalSheet({
  orderId,
  items,
  onClose,
}: WithdrawalSheetProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const withdrawFromOrder = useWithdrawFromOrder(orderId);

  async function handleConfirm() {
    await withdrawFromOrder.mutateAsync({
      items: items.map(({ id, quantity }) => ({ orderItemId: id, quantity })),
    });
    showToast('Withdrawal confirmed. Your receipt comes by email.');
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      title="Withdraw from this purchase?"
      message={items.map(formatItem).join('\n')}
      confirmLabel="Confirm withdrawal"
      variant="primary"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
