import { Fragment, type ReactNode } from 'react';

import type { ProductGroup } from '../../../domain/warehouseStock';
import { Card, Divider, ListRow, Thumbnail } from '../common';

interface WarehouseProductCardProps<Variant> {
  product: ProductGroup<Variant>;
  subtitle?: string;
  renderVariant(variant: Variant): ReactNode;
}

export function WarehouseProductCard<Variant extends { id: string }>({
  product,
  subtitle,
  renderVariant,
}: WarehouseProductCardProps<Variant>) {
  return (
    <Card variant="rows">
      <ListRow
        title={product.title}
        subtitle={subtitle}
        leading={<Thumbnail url={product.thumbnailUrl} size={48} />}
      />
      {product.variants.map(variant => (
        <Fragment key={variant.id}>
          <Divider />
          {renderVariant(variant)}
        </Fragment>
      ))}
    </Card>
  );
}
