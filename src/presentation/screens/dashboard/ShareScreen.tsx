import { QueryView, Screen } from '../../components/common';
import { ShareOptions } from '../../components/share/ShareOptions';
import { useOwnShop } from '../../hooks/shops';

const SKELETON_HEIGHTS = [328, 54, 44, 200];

export function ShareScreen() {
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
