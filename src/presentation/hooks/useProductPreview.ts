import {
  type InfiniteData,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';

import type {
  PublicProduct,
  PublicProductPage,
  PublicShop,
  UpcomingReleasePage,
} from '../../data/api/generated/types';
import type { Region } from '../../domain/regions';
import { followKeys } from './follows';
import { storefrontKeys } from './storefront';
import { useRegion } from './useRegion';

type UnpricedPreview = Pick<PublicProduct, 'title' | 'thumbnailUrl' | 'shop'>;
type PricedPreview = UnpricedPreview &
  Pick<PublicProduct, 'priceMinor' | 'currency' | 'includesVat'>;

export type ProductPreview = UnpricedPreview | PricedPreview;

/** Returns what the cached lists hold of a product, to show while its details load. */
export function useProductPreview(
  slug: string,
  productId: string,
): ProductPreview | undefined {
  const queryClient = useQueryClient();
  const region = useRegion();
  return (
    findShopProduct(queryClient, slug, region, productId) ??
    findUpcomingRelease(queryClient, productId)
  );
}

function findShopProduct(
  queryClient: QueryClient,
  slug: string,
  region: Region,
  productId: string,
): PricedPreview | undefined {
  const shop = queryClient.getQueryData<PublicShop>(storefrontKeys.shop(slug));
  const product = queryClient
    .getQueryData<InfiniteData<PublicProductPage>>(
      storefrontKeys.productList(slug, region),
    )
    ?.pages.flatMap(({ items, currency, includesVat }) =>
      items.map(item => ({ ...item, currency, includesVat })),
    )
    .find(item => item.id === productId);
  return shop && product && { ...product, shop };
}

function findUpcomingRelease(
  queryClient: QueryClient,
  productId: string,
): UnpricedPreview | undefined {
  return queryClient
    .getQueryData<InfiniteData<UpcomingReleasePage>>(
      followKeys.upcomingReleases,
    )
    ?.pages.flatMap(page => page.items)
    .find(release => release.productId === productId);
}
