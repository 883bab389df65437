import { QueryView, Screen } from '../../components/common';
import { ShareOptions } from '../../components/share/ShareOptions';
import { useOwnProduct } from '../../hooks/products';
import { useOwnShop } from '../../hooks/shops';
import type { StackScreenProps } from '../../navigation/routeParams';

const SKELETON_HEIGHTS = [328, 54, 44, 200];

export function ShareScreen({ route }: StackScreenProps<'Share'>) {
  return route.params ? (
    <ProductShare productId={route.params.productId} />
  ) : (
    <ShopShare />
  );
}

function ShopShare() {
  const shopQuery = useOwnShop();
  return (
    <Screen title="Share your shop">
      <QueryView query={shopQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {shop => (
          <ShareOptions
            name={shop.displayName}
            url={shop.url}
            shareLinks={shop.shareLinks}
            warning={
              shop.suspensionReason === null
                ? undefined
                : "Fans can't open this link while your shop is suspended."
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ProductShare({ productId }: { productId: string }) {
  const productQuery = useOwnProduct(productId);
  return (
    <Screen title="Share product">
      <QueryView query={productQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {product => (
          <ShareOptions
            name={product.title}
            url={product.url}
            shareLinks={product.shareLinks}
          />
        )}
      </QueryView>
    </Screen>
  );
}
