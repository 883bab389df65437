import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { StyleSheet } from 'react-native';

import type { WarehouseVariant } from '../../../data/api/generated/types';
import {
  formatKitTitle,
  getInboundBadge,
} from '../../../domain/inboundShipments';
import {
  describeVariantStock,
  findLowStockBadge,
  getVariantName,
} from '../../../domain/warehouseStock';
import { useInboundShipments } from '../../hooks/inboundShipments';
import {
  useStockCorrections,
  useWarehouseStock,
} from '../../hooks/warehouseStock';
import { spacing } from '../../theme';
import {
  Badge,
  Column,
  ListRow,
  PaginatedList,
  StatusView,
  Typography,
} from '../common';
import { FulfillmentGuide } from './FulfillmentGuide';
import { InboundSummaryCard } from './InboundSummaryCard';
import { NoPremiumProductsView } from './NoPremiumProductsView';
import { StockCorrectionCard } from './StockCorrectionCard';
import { WarehouseProductCard } from './WarehouseProductCard';

export function InboundShipmentList() {
  const navigation = useNavigation();
  return (
    <PaginatedList
      query={useInboundShipments()}
      renderItem={shipment => (
        <InboundSummaryCard
          title={formatKitTitle(shipment)}
          shipment={shipment}
          badge={getInboundBadge('creator', shipment)}
          onPress={() =>
            navigation.navigate('InboundShipment', {
              inboundShipmentId: shipment.id,
            })
          }
        />
      )}
      emptyView={
        <Column gap="md" style={styles.guide}>
          <Typography variant="headline" role="heading">
            Send it once. We ship the rest.
          </Typography>
          <FulfillmentGuide />
        </Column>
      }
    />
  );
}

export function WarehouseStockList() {
  return (
    <PaginatedList
      query={useWarehouseStock()}
      renderItem={product => (
        <WarehouseProductCard
          product={product}
          renderVariant={variant => <VariantStockRow variant={variant} />}
        />
      )}
      emptyView={<NoPremiumProductsView />}
    />
  );
}

function VariantStockRow({ variant }: { variant: WarehouseVariant }) {
  const badge = findLowStockBadge(variant);
  return (
    <ListRow
      title={getVariantName(variant.label)}
      subtitle={describeVariantStock(variant)}
      trailing={badge && <Badge {...badge} />}
    />
  );
}

export function StockCorrectionList() {
  return (
    <PaginatedList
      query={useStockCorrections()}
      renderItem={correction => <StockCorrectionCard correction={correction} />}
      emptyView={
        <StatusView
          icon={ClipboardCheck}
          tone="success"
          title="No corrections"
          message="If we ever remove damaged or lost items from your stock, you'll see how many and why."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  guide: { paddingHorizontal: spacing.md / 2, paddingTop: spacing.md },
});
