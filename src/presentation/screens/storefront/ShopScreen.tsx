import { useNavigation } from '@react-navigation/native';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { hasErrorStatus } from '../../../data/api/ApiError';
import { CartButton } from '../../components/cart/CartButton';
import { PaginatedList, Screen, StatusView } from '../../components/common';
import {
  OverlayHeader,
  useOverlayHeaderHeight,
} from '../../components/storefront/OverlayHeader';
import { ProductTile } from '../../components/storefront/ProductTile';
import { ShareLinkButton } from '../../components/storefront/ShareLinkButton';
import { ShopHeader } from '../../components/storefront/ShopHeader';
import { ShopMenuButton } from '../../components/storefront/ShopMenuButton';
import { StorefrontFallback } from '../../components/storefront/StorefrontFallback';
import {
  usePublicProducts,
  usePublicShop,
  useRecordShopView,
} from '../../hooks/storefront';
import type { StackScreenProps } from '../../navigation/routeParams';
import { selectCartItemCount } from '../../redux/cartSlice';
import { AccentThemeProvider } from '../../theme';

const BANNER_HEIGHT_BELOW_HEADER = 60;

export function ShopScreen({ route: { params } }: StackScreenProps<'Shop'>) {
  // A link to another shop changes the params of this screen. The key resets its state.
  return <ShopPage key={params.slug} slug={params.slug} linkRef={params.ref} />;
}

function ShopPage({ slug, linkRef }: { slug: string; linkRef?: string }) {
  const navigation = useNavigation();
  const shopQuery = usePublicShop(slug);
  const productsQuery = usePublicProducts(slug);
  const hasCartItems = useSelector(selectCartItemCount) > 0;
  const headerHeight = useOverlayHeaderHeight();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  useRecordShopView(slug, linkRef);

  const shop = shopQuery.data;
  const lastPage = productsQuery.data?.pages.at(-1);
  const error = shopQuery.error ?? productsQuery.error;
  const refetch = () =>
    Promise.all([shopQuery.refetch(), productsQuery.refetch()]);

  if (!shop || !lastPage || hasErrorStatus(error, 404)) {
    return (
      <StorefrontFallback
        query={{ error, refetch }}
        notFoundTitle="This shop isn't available"
        skeletonHeights={[120, 72, 200, 200]}
      />
    );
  }
  return (
    <AccentThemeProvider accentColor={shop.accentColor}>
      <Screen>
        <OverlayHeader title={shop.displayName} isOpaque={isHeaderOpaque}>
          <ShareLinkButton name={shop.displayName} url={shop.url} />
          {hasCartItems && <CartButton />}
          <ShopMenuButton shop={shop} />
        </OverlayHeader>
        <PaginatedList
          query={productsQuery}
          columnCount={shop.layout === 'grid' ? 2 : 1}
          onRefresh={refetch}
          onScroll={offset =>
            setIsHeaderOpaque(offset > BANNER_HEIGHT_BELOW_HEADER)
          }
          header={
            <ShopHeader
              shop={shop}
              bannerHeight={headerHeight + BANNER_HEIGHT_BELOW_HEADER}
              includesVat={lastPage.includesVat}
            />
          }
          renderItem={product => (
            <ProductTile
              product={product}
              currency={lastPage.currency}
              layout={shop.layout}
              clockOffsetMs={lastPage.clockOffsetMs}
              onPress={() =>
                navigation.navigate('Product', {
                  slug,
                  productId: product.id,
                  ref: linkRef,
                })
              }
            />
          )}
          emptyView={
            <StatusView
              icon={Shirt}
              title="Nothing for sale yet"
              message="Followers get an email when something is released."
            />
          }
        />
      </Screen>
    </AccentThemeProvider>
  );
}
