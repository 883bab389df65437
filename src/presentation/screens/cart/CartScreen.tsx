import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useSelector } from 'react-redux';

import { describeError } from '../../../data/api/ApiError';
import {
  type CartShop,
  getCartLineKey,
  getCartLineStatus,
  sumQuantities,
} from '../../../domain/cart';
import { pluralizeCount } from '../../../domain/text';
import { CartFooter } from '../../components/cart/CartFooter';
import { CartLineCard } from '../../components/cart/CartLineCard';
import { CartShopCard } from '../../components/cart/CartShopCard';
import {
  Button,
  Notice,
  Screen,
  ScrollContent,
  Section,
  StatusView,
} from '../../components/common';
import { RegionButton } from '../../components/storefront/RegionButton';
import { useCartQuote } from '../../hooks/quotes';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRegion } from '../../hooks/useRegion';
import { selectCartLines, selectCartShop } from '../../redux/cartSlice';
import { AccentThemeProvider } from '../../theme';

export function CartScreen() {
  const shop = useSelector(selectCartShop);
  return shop ? (
    <AccentThemeProvider accentColor={shop.accentColor}>
      <FilledCart key={shop.id} shop={shop} />
    </AccentThemeProvider>
  ) : (
    <EmptyCart />
  );
}

function FilledCart({ shop }: { shop: CartShop }) {
  const lines = useSelector(selectCartLines);
  const isOffline = useIsOffline();
  const quoteQuery = useCartQuote(useRegion());
  // Offline, no response will replace the quote of the cart's previous contents.
  const quote =
    isOffline && quoteQuery.isPlaceholderData ? undefined : quoteQuery.data;

  return (
    <Screen title="Cart" footer={<CartFooter quote={quote} />}>
      <ScrollContent onRefresh={quoteQuery.refetch}>
        {quoteQuery.error && !isOffline && (
          <Notice
            tone="error"
            title="Prices didn't load"
            message={describeError(quoteQuery.error)}
            action={
              <Button
                label="Retry"
                variant="link"
                size="small"
                onPress={() => quoteQuery.refetch()}
              />
            }
          />
        )}
        <Section
          title={pluralizeCount(sumQuantities(lines), 'item')}
          action={<RegionButton />}
        >
          {lines.map((line, index) => (
            <CartLineCard
              key={getCartLineKey(line)}
              line={line}
              shopSlug={shop.slug}
              {...getCartLineStatus(line, index, quote)}
            />
          ))}
        </Section>
        <CartShopCard shop={shop} />
      </ScrollContent>
    </Screen>
  );
}

function EmptyCart() {
  const openDiscover = useOpenTab('fan', 'Discover');
  return (
    <Screen title="Cart">
      <ScrollContent>
        <StatusView
          icon={ShoppingBag}
          title="Your cart is empty"
          message="Find a creator you love and add something from their shop."
          action={{ label: 'Discover shops', onPress: openDiscover }}
        />
      </ScrollContent>
    </Screen>
  );
}
