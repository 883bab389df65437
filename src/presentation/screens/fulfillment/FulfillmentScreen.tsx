import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useState } from 'react';

import { Button, FilterChips, Screen } from '../../components/common';
import { FulfillmentGuideButton } from '../../components/fulfillment/FulfillmentGuide';
import {
  InboundShipmentList,
  StockCorrectionList,
  WarehouseStockList,
} from '../../components/fulfillment/FulfillmentLists';
import type { StackScreenProps } from '../../navigation/routeParams';

const LIST_OPTIONS = [
  { value: 'shipments', label: 'Kits' },
  { value: 'stock', label: 'Stock' },
  { value: 'corrections', label: 'Corrections' },
] as const;

type ListName = (typeof LIST_OPTIONS)[number]['value'];

export function FulfillmentScreen({
  navigation,
}: StackScreenProps<'Fulfillment'>) {
  const [listName, setListName] = useState<ListName>('shipments');
  return (
    <Screen
      title="Fulfillment"
      headerAction={<FulfillmentGuideButton />}
      footer={
        <Button
          label="Request a kit"
          icon={PackagePlus}
          onPress={() => navigation.navigate('KitRequest')}
          requiresConnection
        />
      }
    >
      <FilterChips<ListName>
        options={LIST_OPTIONS}
        value={listName}
        onChange={setListName}
      />
      {listName === 'shipments' && <InboundShipmentList />}
      {listName === 'stock' && <WarehouseStockList />}
      {listName === 'corrections' && <StockCorrectionList />}
    </Screen>
  );
}
