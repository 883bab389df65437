import { Image, StyleSheet, View } from 'react-native';

import type {
  Currency,
  PublicProductSummary,
  ShopLayout,
} from '../../../data/api/generated/types';
import { convertToDeviceTimeMs } from '../../../domain/countdown';
import { formatMoney } from '../../../domain/money';
import { radii, spacing, useTheme } from '../../theme';
import { Badge, Card, Column, Touchable, Typography } from '../common';
import { ReleaseBadge } from './ReleaseBadge';

interface ProductTileProps {
  product: PublicProductSummary;
  currency: Currency;
  layout: ShopLayout;
  clockOffsetMs: number;
  onPress(): void;
}

export function ProductTile({
  product,
  currency,
  layout,
  clockOffsetMs,
  onPress,
}: ProductTileProps) {
  const isSoldOut = product.isSoldOut && product.releaseAt === null;
  const cover = <CoverImage url={product.thumbnailUrl} isSoldOut={isSoldOut} />;
  const caption = (
    <View>
      <Typography variant="bodyStrong" numberOfLines={2}>
        {product.title}
      </Typography>
      <Typography
        variant="labelStrong"
        color={isSoldOut ? 'textSecondary' : 'primaryText'}
      >
        {formatMoney(product.priceMinor, currency)}
      </Typography>
    </View>
  );
  const badge =
    product.releaseAt === null ? (
      isSoldOut && <Badge label="Sold out" tone="inverse" />
    ) : (
      <ReleaseBadge
        releaseTimeMs={convertToDeviceTimeMs(product.releaseAt, clockOffsetMs)}
      />
    );

  return layout === 'grid' ? (
    <Touchable onPress={onPress} style={styles.gridTile}>
      {cover}
      {caption}
      <View style={styles.gridBadge}>{badge}</View>
    </Touchable>
  ) : (
    <Card onPress={onPress} style={styles.listTile}>
      <View style={styles.listCover}>{cover}</View>
      <Column fill align="flex-start" gap="sm">
        {caption}
        {badge}
      </Column>
    </Card>
  );
}

function CoverImage({ url, isSoldOut }: { url: string; isSoldOut: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        { backgroundColor: colors.surface },
        isSoldOut && styles.soldOut,
      ]}
    >
      <Image source={{ uri: url }} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 1, borderRadius: radii.card, overflow: 'hidden' },
  gridBadge: { left: spacing.sm, position: 'absolute', top: spacing.sm },
  gridTile: { gap: 6, paddingBottom: spacing.xs },
  listCover: { width: 104 },
  listTile: { alignItems: 'center', flexDirection: 'row', padding: spacing.sm },
  // iOS ignores the grayscale filter, so the opacity has to work alone.
  soldOut: { filter: 'grayscale(1)', opacity: 0.45 },
});
