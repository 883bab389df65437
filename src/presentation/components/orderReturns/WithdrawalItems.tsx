import PackageX from 'lucide-react-native/icons/package-x';

import type { FanReturnOverview } from '../../../data/api/generated/types';
import {
  getWithdrawalQuantity,
  type QuantityByItemId,
} from '../../../domain/orderReturns';
import { Card, Notice, StatusView, Typography } from '../common';
import { OrderItemRow } from '../orders/OrderItemRow';
import { ReturnItemCard } from './ReturnItemCard';

interface WithdrawalItemsProps {
  overview: FanReturnOverview;
  quantityByItemId: QuantityByItemId;
  onChange(quantityByItemId: QuantityByItemId): void;
}

/** The first step of a withdrawal. The buyer can choose quantities only after shipping. */
export function WithdrawalItems({
  overview: { canWithdraw, isCancellation, returnableItems },
  quantityByItemId,
  onChange,
}: WithdrawalItemsProps) {
  if (!canWithdraw) {
    return (
      <StatusView
        icon={PackageX}
        tone="neutral"
        title="Nothing left to return"
        message="Go back to the order to see its status or to message the shop."
      />
    );
  }
  if (isCancellation) {
    return (
      <>
        <Card variant="rows">
          {returnableItems.map(item => (
            <OrderItemRow key={item.id} {...item} />
          ))}
        </Card>
        <Notice
          title="What happens next"
          message="This order hasn't shipped yet, so we cancel all of it and refund everything that you paid."
        />
      </>
    );
  }
  return (
    <>
      <Typography color="textSecondary">
        Choose what to send back. Personalized items cannot be returned.
      </Typography>
      {returnableItems.map(item => (
        <ReturnItemCard
          key={item.id}
          item={item}
          quantity={getWithdrawalQuantity(item, quantityByItemId)}
          onChange={quantity =>
            onChange({ ...quantityByItemId, [item.id]: quantity })
          }
        />
      ))}
      <Notice
        title="What happens next"
        message="You get a label addressed to our warehouse, and buy the postage yourself. We refund the items once we have checked them, and shipping too if you return the whole order."
      />
    </>
  );
}
