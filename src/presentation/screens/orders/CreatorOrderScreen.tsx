import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Warehouse from 'lucide-react-native/icons/warehouse';

import type { CreatorOrder } from '../../../data/api/generated/types';
import type { CreatorOrderDetails } from '../../../data/api/orders';
import { getCreatorOrderBadge } from '../../../domain/orderStatus';
import {
  Card,
  MenuRow,
  Notice,
  ScrollingQueryView,
  Timeline,
} from '../../components/common';
import { CreatorReturnSection } from '../../components/orderReturns/OrderReturnSections';
import { AddressSection } from '../../components/orders/AddressSection';
import { CancelOrderRow } from '../../components/orders/CancelOrderRow';
import { EarningsSection } from '../../components/orders/EarningsSection';
import { OrderItemsCard } from '../../components/orders/OrderItemsCard';
import { ShipperOrderLayout } from '../../components/orders/ShipperOrderLayout';
import { ShippingSections } from '../../components/orders/ShippingSections';
import { buildTimelineSteps } from '../../components/orders/timelineSteps';
import { useCreatorOrderDetails } from '../../hooks/orders';
import type { StackScreenProps } from '../../navigation/routeParams';

export function CreatorOrderScreen({
  route,
}: StackScreenProps<'CreatorOrder'>) {
  const { orderId } = route.params;
  const detailsQuery = useCreatorOrderDetails(orderId);
  return (
    <ShipperOrderLayout orderId={orderId} order={detailsQuery.data?.order}>
      <ScrollingQueryView query={detailsQuery}>
        {details => <CreatorOrderContent {...details} />}
      </ScrollingQueryView>
    </ShipperOrderLayout>
  );
}

function CreatorOrderContent({ order, returns }: CreatorOrderDetails) {
  const navigation = useNavigation();
  return (
    <>
      <OrderItemsCard
        title={`Destination: ${order.countryName}`}
        badge={getCreatorOrderBadge(order)}
        items={order.items}
      />
      {order.isPaymentReversed && (
        <Notice
          tone="warning"
          title="Payment reversed"
          message="The buyer's bank or PayPal took the payment back, so this order earns nothing."
        />
      )}
      {returns.map(orderReturn => (
        <CreatorReturnSection key={orderReturn.id} orderReturn={orderReturn} />
      ))}
      {order.tier === 'premium' ? (
        <PremiumShippingSections order={order} />
      ) : (
        <ShippingSections shipper="creator" order={order} />
      )}
      <EarningsSection earnings={order.earnings} />
      <Card>
        <Timeline steps={buildTimelineSteps(order)} />
      </Card>
      <Card variant="rows">
        <MenuRow
          icon={MessageCircle}
          title="Message the buyer"
          onPress={() =>
            navigation.navigate('Thread', {
              orderId: order.id,
              orderNumber: order.number,
            })
          }
        />
        {order.canCancel && <CancelOrderRow orderId={order.id} />}
      </Card>
    </>
  );
}

function PremiumShippingSections({ order }: { order: CreatorOrder }) {
  return (
    <>
      <Notice
        icon={Warehouse}
        title="Handled by our warehouse"
        message="There's nothing for you to do on a Premium order. The buyer's address stays with us."
      />
      <AddressSection
        title="Sender on the label"
        address={order.senderAddress}
      />
    </>
  );
}
