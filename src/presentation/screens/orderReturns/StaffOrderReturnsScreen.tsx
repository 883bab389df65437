import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import type { StaffReturnFilter } from '../../../data/api/generated/types';
import { formatElapsedTime } from '../../../domain/dates';
import { getStaffReturnBadge } from '../../../domain/orderReturns';
import { joinDetails } from '../../../domain/text';
import {
  PaginatedList,
  Screen,
  SearchableStatusFilter,
  StatusView,
} from '../../components/common';
import { OrderSummaryCard } from '../../components/orders/OrderSummaryCard';
import { useStaffOrderReturns } from '../../hooks/orderReturns';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import type { StackScreenProps } from '../../navigation/routeParams';

export function StaffOrderReturnsScreen({
  navigation,
}: StackScreenProps<'StaffOrderReturns'>) {
  const [status, setStatus] = useState<StaffReturnFilter>('requested');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedText(searchText.trim());
  const returnsQuery = useStaffOrderReturns(status, search);
  // The initial filter's query keeps the counts on the chips while another filter loads.
  const counts = useStaffOrderReturns('requested', '').data?.pages[0];

  return (
    <Screen title="Returns">
      <SearchableStatusFilter<StaffReturnFilter>
        searchLabel="Search by order number"
        searchText={searchText}
        onChangeSearchText={setSearchText}
        statusOptions={[
          { value: 'requested', label: 'Open', count: counts?.requestedCount },
          {
            value: 'awaiting_forwarding',
            label: 'To forward',
            count: counts?.awaitingForwardingCount,
          },
          { value: 'refunded', label: 'Refunded' },
          { value: 'rejected', label: 'Rejected' },
        ]}
        status={status}
        onChangeStatus={setStatus}
      />
      <PaginatedList
        key={status}
        query={returnsQuery}
        renderItem={orderReturn => (
          <OrderSummaryCard
            title={joinDetails(
              `#${orderReturn.orderNumber}`,
              orderReturn.shopName,
            )}
            items={orderReturn.items}
            caption={formatElapsedTime(orderReturn.createdAt)}
            badge={getStaffReturnBadge(orderReturn)}
            onPress={() =>
              navigation.navigate('StaffOrderReturn', {
                orderReturnId: orderReturn.id,
              })
            }
          />
        )}
        emptyView={
          <StatusView
            icon={Undo2}
            title={search ? 'No return for this number' : 'No returns here'}
            message="When a parcel comes back, search for the order number under its barcode."
          />
        }
      />
    </Screen>
  );
}
