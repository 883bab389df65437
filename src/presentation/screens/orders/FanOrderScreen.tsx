import type { FanOrderDetails } from '../../../data/api/orders';
import { getOrderBadge } from '../../../domain/orderStatus';
import {
  Button,
  Card,
  Screen,
  ScrollingQueryView,
  Timeline,
} from '../../components/common';
import { FanReturnSection } from '../../components/orderReturns/OrderReturnSections';
import { AddressSection } from '../../components/orders/AddressSection';
import { FanOrderMenu } from '../../components/orders/FanOrderMenu';
import { FanOrderNotice } from '../../components/orders/FanOrderNotice';
import { OrderItemsCard } from '../../components/orders/OrderItemsCard';
import { OrderTotals } from '../../components/orders/OrderTotals';
import { RefundsSection } from '../../components/orders/RefundsSection';
import { buildTimelineSteps } from '../../components/orders/timelineSteps';
import { TrackingCard } from '../../components/orders/TrackingCard';
import { useFanOrderDetails } from '../../hooks/orders';
import type { StackScreenProps } from '../../navigation/routeParams';

export function FanOrderScreen({
  navigation,
  route,
}: StackScreenProps<'FanOrder'>) {
  const { orderId } = route.params;
  const detailsQuery = useFanOrderDetails(orderId);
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
        {details => <FanOrderContent {...details} />}
      </ScrollingQueryView>
    </Screen>
  );
}

function FanOrderContent(details: FanOrderDetails) {
  const { order, returnOverview } = details;
  return (
    <>
      <OrderItemsCard
        title={order.shopName}
        badge={getOrderBadge(order.status)}
        items={order.items}
      />
      <FanOrderNotice order={order} />
      {returnOverview.returns.map(orderReturn => (
        <FanReturnSection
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
      <FanOrderMenu {...details} />
      {order.shippingAddress && (
        <AddressSection title="Ship to" address={order.shippingAddress} />
      )}
      <OrderTotals totals={order.totals} />
    </>
  );
}
