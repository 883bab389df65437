import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatMoney } from '../../../domain/money';
import type { ProductPreview } from '../../hooks/useProductPreview';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Card, GradientView, Row, Touchable, Typography } from '../common';

// Extends a line of caption text to the minimum touch target.
const SHOP_LINK_HIT_SLOP = 14;

interface ProductTitleCardProps {
  product: ProductPreview;
  badge: ReactNode;
  linkRef?: string;
}

export function ProductTitleCard({
  product,
  badge,
  linkRef,
}: ProductTitleCardProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { shop } = product;
  const hasPrice = 'priceMinor' in product;

  function openShop() {
    navigation.navigate(
      'Shop',
      { slug: shop.slug, ref: linkRef },
      { pop: true },
    );
  }

  return (
    <Card style={[styles.card, { boxShadow: `0 4px 16px ${colors.shadow}` }]}>
      {hasPrice && (
        <Row wrap justify="space-between" gap="sm" style={styles.priceRow}>
          <GradientView style={styles.pricePill}>
            <Typography variant="heading" color="onGradient">
              {formatMoney(product.priceMinor, product.currency)}
            </Typography>
          </GradientView>
          {badge}
        </Row>
      )}
      <Typography variant="headline" role="heading">
        {product.title}
      </Typography>
      <Row
        wrap
        justify="space-between"
        hitSlop={SHOP_LINK_HIT_SLOP}
        style={styles.captionRow}
      >
        {hasPrice && (
          <Typography variant="caption" color="textSecondary">
            {product.includesVat ? 'Incl. VAT, plus shipping' : 'Plus shipping'}
          </Typography>
        )}
        <Touchable
          role="link"
          hitSlop={SHOP_LINK_HIT_SLOP}
          onPress={openShop}
          style={styles.shopLink}
        >
          <Typography variant="captionStrong" color="primaryText">
            by {shop.displayName}
          </Typography>
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  captionRow: { columnGap: spacing.sm },
  card: {
    borderWidth: 0,
    gap: spacing.xs,
    marginHorizontal: sizes.screenMargin,
  },
  pricePill: {
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  priceRow: { marginBottom: spacing.sm },
  shopLink: { flexShrink: 1 },
});
