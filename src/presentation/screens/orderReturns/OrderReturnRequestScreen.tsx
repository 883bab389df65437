import PackageX from 'lucide-react-native/icons/package-x';
import { useState } from 'react';

import type { OrderItemPreview } from '../../../data/api/generated/types';
import {
  Button,
  Card,
  Notice,
  Screen,
  StatusView,
  Typography,
} from '../../components/common';
import { ReturnItemCard } from '../../components/orderReturns/ReturnItemCard';
import { WithdrawalSheet } from '../../components/orderReturns/WithdrawalSheet';
import { OrderItemRow } from '../../components/orders/OrderItemRow';
import { OrderQueryView } from '../../components/orders/OrderQueryView';
import { useBuyerOrderDetails } from '../../hooks/orders';
import type { StackScreenProps } from '../../navigation/routeParams';

export function OrderReturnRequestScreen({
  navigation,
  route,
}: StackScreenProps<'OrderReturnRequest'>) {
  const { orderId } = route.params;
  const detailsQuery = useBuyerOrderDetails(orderId);
  const [quantityByItemId, setQuantityByItemId] = useState<
    Record<string, number>
  >({});
  // A copy of the selection, so that a refetch cannot change what the buyer is confirming.
  const [itemsToConfirm, setItemsToConfirm] = useState<
    OrderItemPreview[] | null
  >(null);

  const {
    canWithdraw,
    isCancellation,
    returnableItems = [],
  } = detailsQuery.data?.returnOverview ?? {};
  const getQuantity = (item: OrderItemPreview) =>
    quantityByItemId[item.id] ?? item.quantity;
  const selectedItems = returnableItems
    .map(item => ({ ...item, quantity: getQuantity(item) }))
    .filter(item => item.quantity > 0);

  function renderContent() {
    if (!canWithdraw) {
      return (
        <StatusView
          icon={PackageX}
          tone="neutral"
          title="Nothing left to return"
          action={{ label: 'Back to the order', onPress: navigation.goBack }}
        />
      );
    }
    return isCancellation ? (
      <CancellationSummary items={returnableItems} />
    ) : (
      <ReturnItemPicker
        items={returnableItems}
        getQuantity={getQuantity}
        onChange={(itemId, quantity) =>
          setQuantityByItemId({ ...quantityByItemId, [itemId]: quantity })
        }
      />
    );
  }

  return (
    <Screen
      title={isCancellation ? 'Cancel order' : 'Return items'}
      footer={
        canWithdraw && (
          <Button
            label="Continue"
            disabled={selectedItems.length === 0}
            onPress={() => setItemsToConfirm(selectedItems)}
            requiresConnection
          />
        )
      }
    >
      <OrderQueryView query={detailsQuery}>{renderContent}</OrderQueryView>
      {itemsToConfirm && (
        <WithdrawalSheet
          orderId={orderId}
          items={itemsToConfirm}
          onClose={() => setItemsToConfirm(null)}
        />
      )}
    </Screen>
  );
}

function CancellationSummary({ items }: { items: OrderItemPreview[] }) {
  return (
    <>
      <Typography color="textSecondary">
        This order has not shipped yet. If you withdraw now, we cancel all of it
        and refund everything that you paid.
      </Typography>
      <Card variant="rows">
        {items.map(item => (
          <OrderItemRow key={item.id} {...item} />
        ))}
      </Card>
    </>
  );
}

interface ReturnItemPickerProps {
  items: OrderItemPreview[];
  getQuantity(item: OrderItemPreview): number;
  onChange(itemId: string, quantity: number): void;
}

function ReturnItemPicker({
  items,
  getQuantity,
  onChange,
}: ReturnItemPickerProps) {
  return (
    <>
      <Typography color="textSecondary">
        Choose what to send back. You need no reason. Personalized items cannot
        be returned.
      </Typography>
      {items.map(item => (
        <ReturnItemCard
          key={item.id}
          item={item}
          quantity={getQuantity(item)}
          onChange={quantity => onChange(item.id, quantity)}
        />
      ))}
      <Notice
        title="What happens next"
        message="You get a label addressed to our warehouse, and buy the postage yourself. We refund the items once we have checked them, and shipping too if you return the whole order."
      />
    </>
  );
}
