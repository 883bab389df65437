import { useNavigation } from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState } from 'react';

import type { InboundShipmentStatus } from '../../../data/api/generated/types';
import { getInboundBadge } from '../../../domain/inboundShipments';
import { joinDetails } from '../../../domain/text';
import {
  Button,
  PaginatedList,
  Screen,
  SearchableStatusFilter,
  StatusView,
} from '../../components/common';
import { InboundSummaryCard } from '../../components/fulfillment/InboundSummaryCard';
import { useStaffInboundShipments } from '../../hooks/inboundShipments';
import { useDebouncedText } from '../../hooks/useDebouncedText';

const EMPTY_MESSAGE_BY_STATUS: Record<InboundShipmentStatus, string> = {
  kit_requested: 'New requests from creators appear here, oldest first.',
  kit_sent: 'Kits wait here while their creators pack them.',
  in_transit:
    'If a parcel arrives without tracking, search for the kit number on its label.',
  received: 'Kits appear here once you have counted them.',
};

export function StaffInboundShipmentsScreen() {
  const navigation = useNavigation();
  const [status, setStatus] = useState<InboundShipmentStatus>('kit_requested');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedText(searchText.trim());
  const shipmentsQuery = useStaffInboundShipments(status, search);
  // The initial filter's query keeps the counts on the chips while another filter loads.
  const counts = useStaffInboundShipments('kit_requested', '').data?.pages[0]
    ?.counts;

  return (
    <Screen
      title="Inbound"
      headerAction={
        <Button
          label="Stock"
          variant="tonal"
          size="small"
          onPress={() => navigation.navigate('StaffWarehouseStock')}
        />
      }
    >
      <SearchableStatusFilter<InboundShipmentStatus>
        searchLabel="Search by kit number or shop"
        searchText={searchText}
        onChangeSearchText={setSearchText}
        statusOptions={[
          {
            value: 'kit_requested',
            label: 'To send',
            count: counts?.kitRequested,
          },
          {
            value: 'in_transit',
            label: 'To receive',
            count: counts?.inTransit,
          },
          { value: 'kit_sent', label: 'Kit sent', count: counts?.kitSent },
          { value: 'received', label: 'Received' },
        ]}
        status={status}
        onChangeStatus={setStatus}
      />
      <PaginatedList
        key={status}
        query={shipmentsQuery}
        renderItem={shipment => (
          <InboundSummaryCard
            title={joinDetails(`#${shipment.number}`, shipment.shopName)}
            shipment={shipment}
            badge={getInboundBadge('staff', shipment)}
            onPress={() =>
              navigation.navigate('StaffInboundShipment', {
                inboundShipmentId: shipment.id,
              })
            }
          />
        )}
        emptyView={
          <StatusView
            icon={PackageOpen}
            title={search ? 'No kit found' : 'No kits here'}
            message={
              search
                ? 'Check the number under the barcode on the label.'
                : EMPTY_MESSAGE_BY_STATUS[status]
            }
          />
        }
      />
    </Screen>
  );
}
