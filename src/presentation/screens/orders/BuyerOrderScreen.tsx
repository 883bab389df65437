import type { BuyerOrderDetails } from '../../../data/api/orders';
import { getOrderBadge } from '../../../domain/orderStatus';
import {
  Button,
  Card,
  Screen,
  ScrollingQueryView,
  Timeline,
} from '../../components/common';
import { BuyerReturnSection } from '../../components/orderReturns/OrderReturnSections';
import { AddressSection } from '../../components/orders/AddressSection';
import { BuyerOrderMenu } from '../../components/orders/BuyerOrderMenu';
import { BuyerOrderNotice } from '../../components/orders/BuyerOrderNotice';
import { OrderItemsCard } from '../../components/orders/OrderItemsCard';
import { OrderTotals } from '../../components/orders/OrderTotals';
import { RefundsSection } from '../../components/orders/RefundsSection';
import { buildTimelineSteps } from '../../components/orders/timelineSteps';
import { TrackingCard } from '../../components/orders/TrackingCard';
import { useBuyerOrderDetails } from '../../hooks/orders';
import type { StackScreenProps } from '../../navigation/routeParams';

export function BuyerOrderScreen({
  navigation,
  route,
}: StackScreenProps<'BuyerOrder'>) {
  const { orderId } = route.params;
  const detailsQuery = useBuyerOrderDetails(orderId);
  const order = detailsQuery.data?.order;
  // A direct debit waits for the bank and needs nothing more from the buyer.
  const canContinuePayment =
    order?.status === 'pending_payment' && order.paymentMethod !== 'sepa';

  return (
    <Screen
      title={order ? `Order #${order.number}` : 'Order'}
      footer={
        canContinuePayment && (
          <Button
            label="Continue payment"
            onPress={() => navigation.navigate('Payment', { orderId })}
            requiresConnection
          />
        )
      }
    >
      <ScrollingQueryView query={detailsQuery}>
        {details => <BuyerOrderContent {...details} />}
      </ScrollingQueryView>
    </Screen>
  );
}

function BuyerOrderContent(details: BuyerOrderDetails) {
  const { order, returnOverview } = details;
  return (
    <>
      <OrderItemsCard
        title={order.shopName}
        badge={getOrderBadge(order.status)}
        items={order.items}
      />
      <BuyerOrderNotice order={order} />
      {returnOverview.returns.map(orderReturn => (
        <BuyerReturnSection
          key={orderReturn.id}
          orderReturn={orderReturn}
          warehouseAddress={returnOverview.warehouseAddress}
        />
      ))}
      {order.refunds.length > 0 && (
        <RefundsSection
          refunds={order.refunds}
          currency={order.totals.currency}
        />
      )}
      <Card>
        <Timeline steps={buildTimelineSteps(order)} />
      </Card>
      {order.tracking && <TrackingCard tracking={order.tracking} />}
      <BuyerOrderMenu {...details} />
      {order.shippingAddress && (
        <AddressSection title="Ship to" address={order.shippingAddress} />
      )}
      <OrderTotals totals={order.totals} />
    </>
  );
}
