import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet } from 'react-native';

import type { CreatorProductSummary } from '../../../data/api/generated/types';
import { formatMoney } from '../../../domain/money';
import {
  formatStockSummary,
  getProductStatusBadge,
  TIER_LABELS,
} from '../../../domain/products';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../theme';
import {
  Badge,
  Card,
  Column,
  IconButton,
  Row,
  Thumbnail,
  Touchable,
  Typography,
} from '../common';

interface ProductRowProps {
  product: CreatorProductSummary;
  onShowActions(): void;
}

export function ProductRow({ product, onShowActions }: ProductRowProps) {
  const navigation = useNavigation();
  const isLowStock = product.variants.some(variant => variant.isLowStock);
  const priceText =
    product.priceMinor > 0
      ? formatMoney(product.priceMinor, product.currency)
      : 'No price';

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Opens the editor"
        onPress={() =>
          navigation.navigate('ProductEditor', { productId: product.id })
        }
        style={styles.content}
      >
        <Thumbnail url={product.thumbnailUrl} size={68} />
        <Column fill gap="xs">
          <Typography variant="bodyStrong" numberOfLines={2}>
            {product.title}
          </Typography>
          <Row wrap style={styles.details}>
            <Badge {...getProductStatusBadge(product)} />
            <Typography variant="label">
              {joinDetails(priceText, TIER_LABELS[product.tier])}
            </Typography>
          </Row>
          <Typography
            variant="caption"
            color={isLowStock ? 'warning' : 'textSecondary'}
            numberOfLines={2}
          >
            {formatStockSummary(product)}
          </Typography>
        </Column>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={`Actions for ${product.title}`}
        onPress={onShowActions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: 0, padding: 0 },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  details: { columnGap: spacing.sm, rowGap: spacing.xs },
});
