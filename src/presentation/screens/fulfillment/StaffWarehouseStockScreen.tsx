import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';

import { joinDetails } from '../../../domain/text';
import {
  describeVariantStock,
  getVariantName,
} from '../../../domain/warehouseStock';
import {
  Button,
  ListRow,
  PaginatedList,
  Screen,
  SearchInput,
  StatusView,
} from '../../components/common';
import {
  type CorrectionTarget,
  StockCorrectionSheet,
} from '../../components/fulfillment/StockCorrectionSheet';
import { WarehouseProductCard } from '../../components/fulfillment/WarehouseProductCard';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { useStaffWarehouseStock } from '../../hooks/warehouseStock';

export function StaffWarehouseStockScreen() {
  const [searchText, setSearchText] = useState('');
  const [target, setTarget] = useState<CorrectionTarget | null>(null);
  const search = useDebouncedText(searchText.trim());
  const stockQuery = useStaffWarehouseStock(search);

  function renderVariant({ productTitle, variant }: CorrectionTarget) {
    const removeButton = variant.fulfillmentStock > 0 && (
      <Button
        label="Remove"
        accessibilityLabel={`Remove stock of ${joinDetails(productTitle, variant.label)}`}
        variant="link"
        size="small"
        onPress={() => setTarget({ productTitle, variant })}
        requiresConnection
      />
    );
    return (
      <ListRow
        title={getVariantName(variant.label)}
        subtitle={describeVariantStock(variant)}
        trailing={removeButton}
      />
    );
  }

  return (
    <Screen title="Warehouse stock">
      <SearchInput
        label="Search by product or shop"
        value={searchText}
        onChangeText={setSearchText}
      />
      <PaginatedList
        query={stockQuery}
        renderItem={product => (
          <WarehouseProductCard
            product={product}
            subtitle={product.shopName}
            renderVariant={variant =>
              renderVariant({ productTitle: product.title, variant })
            }
          />
        )}
        emptyView={
          <StatusView
            icon={Warehouse}
            title={search ? 'No product found' : 'The warehouse is empty'}
            message="Products are listed here while they have units in stock."
          />
        }
      />
      {target && (
        <StockCorrectionSheet {...target} onClose={() => setTarget(null)} />
      )}
    </Screen>
  );
}
