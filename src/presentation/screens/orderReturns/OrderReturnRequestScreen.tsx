import { useState } from 'react';

import type { FanReturnOverview } from '../../../data/api/generated/types';
import { formatItem } from '../../../domain/orderItems';
import {
  type QuantityByItemId,
  selectWithdrawalItems,
} from '../../../domain/orderReturns';
import {
  Button,
  ConfirmSheet,
  Screen,
  ScrollingQueryView,
  useToast,
} from '../../components/common';
import { WithdrawalItems } from '../../components/orderReturns/WithdrawalItems';
import { useWithdrawFromOrder } from '../../hooks/orderReturns';
import { useFanOrderDetails } from '../../hooks/orders';
import type { StackScreenProps } from '../../navigation/routeParams';

export function OrderReturnRequestScreen({
  navigation,
  route,
}: StackScreenProps<'OrderReturnRequest'>) {
  const { orderId } = route.params;
  const detailsQuery = useFanOrderDetails(orderId);
  const withdrawFromOrder = useWithdrawFromOrder(orderId);
  const showToast = useToast();
  const [quantityByItemId, setQuantityByItemId] = useState<QuantityByItemId>(
    {},
  );
  // Set while the sheet is open, so that a refetch cannot change what the buyer is confirming.
  const [overviewSnapshot, setOverviewSnapshot] =
    useState<FanReturnOverview | null>(null);

  const overview = overviewSnapshot ?? detailsQuery.data?.returnOverview;
  const selectedItems = selectWithdrawalItems(
    overview?.returnableItems ?? [],
    quantityByItemId,
  );

  async function handleConfirm() {
    await withdrawFromOrder.mutateAsync({
      items: selectedItems.map(({ id, quantity }) => ({
        orderItemId: id,
        quantity,
      })),
    });
    showToast('Withdrawal confirmed');
    navigation.popTo('FanOrder', { orderId });
  }

  const footer = overview?.canWithdraw && (
    <Button
      label="Continue"
      disabled={selectedItems.length === 0}
      onPress={() => setOverviewSnapshot(overview)}
      requiresConnection
    />
  );

  return (
    <Screen
      title={overview?.isCancellation ? 'Cancel order' : 'Return items'}
      footer={footer}
    >
      <ScrollingQueryView query={detailsQuery}>
        {({ returnOverview }) => (
          <WithdrawalItems
            overview={overviewSnapshot ?? returnOverview}
            quantityByItemId={quantityByItemId}
            onChange={setQuantityByItemId}
          />
        )}
      </ScrollingQueryView>
      {overviewSnapshot && (
        <ConfirmSheet
          title="Withdraw from this purchase?"
          message={[
            'We email you a receipt for your withdrawal from:',
            ...selectedItems.map(formatItem),
          ].join('\n')}
          confirmLabel="Confirm withdrawal"
          variant="primary"
          onConfirm={handleConfirm}
          onClose={() => setOverviewSnapshot(null)}
        />
      )}
    </Screen>
  );
}
