import { useNavigation } from '@react-navigation/native';

import type { CartShop } from '../../../domain/cart';
import { Avatar, Card, MenuRow } from '../common';

export function CartShopCard({ shop }: { shop: CartShop }) {
  const navigation = useNavigation();
  return (
    <Card variant="rows">
      <MenuRow
        title={shop.displayName}
        subtitle="Add more from this shop"
        leading={
          <Avatar name={shop.displayName} url={shop.avatarUrl} size={40} />
        }
        onPress={() =>
          navigation.navigate('Shop', { slug: shop.slug }, { pop: true })
        }
      />
    </Card>
  );
}
