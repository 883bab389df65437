import Weight from 'lucide-react-native/icons/weight';

import type { StaffOrder } from '../../../data/api/generated/types';
import { formatMoney } from '../../../domain/money';
import { getShipperOrderBadge } from '../../../domain/orderStatus';
import {
  Card,
  IconCircle,
  ListRow,
  ScrollingQueryView,
  Timeline,
} from '../../components/common';
import { CancelOrderRow } from '../../components/orders/CancelOrderRow';
import { OrderItemsCard } from '../../components/orders/OrderItemsCard';
import { ShipperOrderLayout } from '../../components/orders/ShipperOrderLayout';
import { ShippingSections } from '../../components/orders/ShippingSections';
import { buildTimelineSteps } from '../../components/orders/timelineSteps';
import { useStaffOrder } from '../../hooks/orders';
import type { StackScreenProps } from '../../navigation/routeParams';

export function StaffOrderScreen({ route }: StackScreenProps<'StaffOrder'>) {
  const { orderId } = route.params;
  const orderQuery = useStaffOrder(orderId);
  return (
    <ShipperOrderLayout orderId={orderId} order={orderQuery.data}>
      <ScrollingQueryView query={orderQuery}>
        {order => <StaffOrderContent order={order} />}
      </ScrollingQueryView>
    </ShipperOrderLayout>
  );
}

function StaffOrderContent({ order }: { order: StaffOrder }) {
  return (
    <>
      <OrderItemsCard
        title={order.shopName}
        badge={getShipperOrderBadge(order.status)}
        items={order.items}
      />
      <Card variant="rows">
        <ListRow
          title={`${order.weightGrams.toLocaleString('en')} g of goods`}
          subtitle={`Order total ${formatMoney(order.totalMinor, order.currency)}`}
          leading={<IconCircle icon={Weight} />}
        />
      </Card>
      <ShippingSections shipper="staff" order={order} />
      <Card>
        <Timeline steps={buildTimelineSteps(order)} />
      </Card>
      {order.canCancel && (
        <Card variant="rows">
          <CancelOrderRow orderId={order.id} />
        </Card>
      )}
    </>
  );
}
