import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorStatus } from '../../../data/api/ApiError';
import { convertToDeviceTimeMs } from '../../../domain/countdown';
import {
  DEFAULT_PURCHASE_VALUES,
  purchaseSchema,
} from '../../../domain/forms/purchaseForm';
import { CartButton } from '../../components/cart/CartButton';
import {
  Column,
  OfflineBanner,
  QueryView,
  Screen,
  ScrollContent,
} from '../../components/common';
import { useSchemaForm } from '../../components/forms';
import {
  ImageCarousel,
  useCarouselHeight,
} from '../../components/productPage/ImageCarousel';
import { ProductDetails } from '../../components/productPage/ProductDetails';
import { ProductFooter } from '../../components/productPage/ProductFooter';
import { ProductTitleCard } from '../../components/productPage/ProductTitleCard';
import { PurchaseFields } from '../../components/productPage/PurchaseFields';
import { ReleaseCountdown } from '../../components/productPage/ReleaseCountdown';
import { StockWarningBadge } from '../../components/productPage/StockWarningBadge';
import {
  OverlayHeader,
  useOverlayHeaderHeight,
} from '../../components/storefront/OverlayHeader';
import { ShareLinkButton } from '../../components/storefront/ShareLinkButton';
import { StorefrontFallback } from '../../components/storefront/StorefrontFallback';
import { usePublicProduct, useRecordShopView } from '../../hooks/storefront';
import { useProductPreview } from '../../hooks/useProductPreview';
import type { StackScreenProps } from '../../navigation/routeParams';
import { AccentThemeProvider, sizes } from '../../theme';

const TITLE_CARD_OVERLAP = 40;

export function ProductScreen({ route }: StackScreenProps<'Product'>) {
  const { slug, productId, ref: linkRef } = route.params;
  // A link to another product changes the params of this screen. The key resets its state.
  return (
    <ProductPage
      key={productId}
      slug={slug}
      productId={productId}
      linkRef={linkRef}
    />
  );
}

interface ProductPageProps {
  slug: string;
  productId: string;
  linkRef?: string;
}

function ProductPage({ slug, productId, linkRef }: ProductPageProps) {
  const productQuery = usePublicProduct(slug, productId);
  const cachedPreview = useProductPreview(slug, productId);
  const form = useSchemaForm(purchaseSchema, DEFAULT_PURCHASE_VALUES);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const titleCardOffset =
    useCarouselHeight() - TITLE_CARD_OVERLAP - useOverlayHeaderHeight();
  useRecordShopView(slug, linkRef);

  const product = productQuery.data;
  const preview = product ?? cachedPreview;

  if (!preview || hasErrorStatus(productQuery.error, 404)) {
    return (
      <StorefrontFallback
        query={productQuery}
        notFoundTitle="This product isn't available"
        skeletonHeights={[300, 120, 52]}
      />
    );
  }
  const releaseTimeMs = product?.releaseAt
    ? convertToDeviceTimeMs(product.releaseAt, product.clockOffsetMs)
    : null;
  return (
    <AccentThemeProvider accentColor={preview.shop.accentColor}>
      <Screen
        footer={
          product && (
            <ProductFooter
              product={product}
              form={form}
              releaseTimeMs={releaseTimeMs}
              linkRef={linkRef}
            />
          )
        }
      >
        <OverlayHeader title={preview.title} isOpaque={isHeaderOpaque}>
          {product && (
            <ShareLinkButton name={product.title} url={product.url} />
          )}
          <CartButton />
        </OverlayHeader>
        <ScrollContent
          isFullWidth
          onRefresh={productQuery.refetch}
          onScroll={offset => setIsHeaderOpaque(offset > titleCardOffset)}
        >
          <ImageCarousel
            images={product?.images ?? [{ thumbnailUrl: preview.thumbnailUrl }]}
          />
          <Column gap="lg" style={styles.content}>
            <ProductTitleCard
              product={preview}
              linkRef={linkRef}
              badge={
                product && <StockWarningBadge product={product} form={form} />
              }
            />
            <OfflineBanner />
            <QueryView query={productQuery} skeletonHeights={[72, 96]}>
              {loadedProduct => (
                <Column gap="lg" style={styles.details}>
                  {releaseTimeMs !== null && (
                    <ReleaseCountdown
                      slug={slug}
                      releaseTimeMs={releaseTimeMs}
                    />
                  )}
                  <PurchaseFields product={loadedProduct} form={form} />
                  <ProductDetails product={loadedProduct} />
                </Column>
              )}
            </QueryView>
          </Column>
        </ScrollContent>
      </Screen>
    </AccentThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -TITLE_CARD_OVERLAP },
  details: { paddingHorizontal: sizes.screenMargin },
});
