import { Fragment, type ReactNode } from 'react';

import type {
  CreatorWarehouseProduct,
  WarehouseVariant,
} from '../../../data/api/generated/types';
import { Card, Divider, ListRow, Thumbnail } from '../common';

interface WarehouseProductCardProps {
  product: CreatorWarehouseProduct;
  subtitle?: string;
  renderVariant(variant: WarehouseVariant): ReactNode;
}

export function WarehouseProductCard({
  product,
  subtitle,
  renderVariant,
}: WarehouseProductCardProps) {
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
