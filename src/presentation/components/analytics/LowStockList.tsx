import { useNavigation } from '@react-navigation/native';

import type { LowStock, LowStockItem } from '../../../data/api/generated/types';
import { joinDetails } from '../../../domain/text';
import { Button, Card, ListRow, MenuRow, Thumbnail } from '../common';

/** Renders nothing if no variant has low stock. */
export function LowStockList({ lowStock }: { lowStock: LowStock }) {
  const navigation = useNavigation();
  const { items, totalCount } = lowStock;
  if (totalCount === 0) {
    return null;
  }
  return (
    <Card variant="rows">
      {items.map(item => (
        <LowStockRow key={item.variantId} item={item} />
      ))}
      {totalCount > items.length && (
        <MenuRow
          title={`See all ${totalCount}`}
          onPress={() =>
            navigation.navigate(
              'Home',
              { screen: 'Products', params: { filter: 'lowStock' } },
              { pop: true },
            )
          }
        />
      )}
    </Card>
  );
}

function LowStockRow({ item }: { item: LowStockItem }) {
  const navigation = useNavigation();
  const title = joinDetails(item.title, item.variantLabel);
  const isPremium = item.tier === 'premium';

  // Premium stock rises only when the warehouse receives a shipment.
  const openRestockScreen = () =>
    isPremium
      ? navigation.navigate('KitRequest', { variantId: item.variantId })
      : navigation.navigate('ProductEditor', { productId: item.productId });

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        item.stock === 0 ? 'Sold out' : `${item.stock} left`,
        isPremium && 'Premium',
      )}
      leading={<Thumbnail url={item.thumbnailUrl} size={48} />}
      trailing={
        <Button
          label="Restock"
          accessibilityLabel={`Restock ${title}`}
          variant="link"
          size="small"
          requiresConnection
          onPress={openRestockScreen}
        />
      }
    />
  );
}
