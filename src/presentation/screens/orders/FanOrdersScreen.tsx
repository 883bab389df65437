import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';

import { formatShortDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { getOrderBadge } from '../../../domain/orderStatus';
import { joinDetails } from '../../../domain/text';
import { PaginatedList, Screen, StatusView } from '../../components/common';
import { OrderSummaryCard } from '../../components/orders/OrderSummaryCard';
import { useFanOrders } from '../../hooks/orders';

export function FanOrdersScreen() {
  const navigation = useNavigation();
  const ordersQuery = useFanOrders();
  return (
    <Screen title="My Orders">
      <PaginatedList
        query={ordersQuery}
        renderItem={order => (
          <OrderSummaryCard
            title={order.shopName}
            amount={formatMoney(order.totalMinor, order.currency)}
            items={order.items}
            caption={joinDetails(
              `#${order.number}`,
              formatShortDate(order.createdAt),
            )}
            badge={getOrderBadge(order.status)}
            tracking={order.tracking}
            onPress={() =>
              navigation.navigate('FanOrder', { orderId: order.id })
            }
          />
        )}
        emptyView={
          <StatusView
            icon={Package}
            title="No orders yet"
            message="When you buy something, you can follow it here all the way to your door."
            action={{
              label: 'Discover shops',
              onPress: () =>
                navigation.navigate('Home', { screen: 'Discover' }),
            }}
          />
        }
      />
    </Screen>
  );
}
