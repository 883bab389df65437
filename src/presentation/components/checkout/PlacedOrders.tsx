import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import type { PaymentState } from '../../../data/api/generated/types';
import { formatShortDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { joinDetails } from '../../../domain/text';
import { Card, Divider, MenuRow, Notice } from '../common';
import { OrderItemRow } from '../orders/OrderItemRow';

export function PlacedOrders({ payment }: { payment: PaymentState }) {
  const navigation = useNavigation();
  const { currency, orders, sepaDebit } = payment;
  return (
    <>
      {sepaDebit && payment.status === 'pending' && (
        <Notice
          icon={CalendarClock}
          title={`We'll debit ${formatMoney(payment.totalMinor, currency)} on or after ${formatShortDate(sepaDebit.collectionDate)}`}
          message={`Account ${sepaDebit.maskedIban}\nMandate ${sepaDebit.mandateReference}`}
        />
      )}
      {orders.map((order, orderIndex) => (
        <Card key={order.id} variant="rows">
          <MenuRow
            title={`Order #${order.number}`}
            subtitle={joinDetails(
              orders.length > 1 &&
                `Parcel ${orderIndex + 1} of ${orders.length}`,
              formatMoney(order.totalMinor, currency),
            )}
            onPress={() =>
              navigation.navigate('FanOrder', { orderId: order.id })
            }
          />
          <Divider />
          {order.items.map((item, itemIndex) => (
            <OrderItemRow key={itemIndex} {...item} />
          ))}
        </Card>
      ))}
    </>
  );
}
