import type {
  CreatorWarehouseProduct,
  StockCorrectionReason,
  WarehouseVariant,
} from '../data/api/generated/types';
import type { StatusBadge } from './orderStatus';
import { joinDetails } from './text';

/** A product with one row of data for each of its variants. */
export interface ProductGroup<Variant> {
  id: string;
  title: string;
  thumbnailUrl: string | null;
  variants: Variant[];
}

export const LABEL_BY_CORRECTION_REASON: Record<StockCorrectionReason, string> =
  {
    damaged: 'Damaged',
    lost: 'Lost',
    miscounted: 'Miscounted',
    other: 'Other reason',
  };

/** The only variant of a product without options has an empty label. */
export function getVariantName(label: string): string {
  return label || 'Standard';
}

/** Returns "12 in stock · 30 incoming". */
export function describeVariantStock({
  fulfillmentStock,
  incomingQuantity,
}: WarehouseVariant): string {
  return joinDetails(
    `${fulfillmentStock} in stock`,
    incomingQuantity > 0 && `${incomingQuantity} incoming`,
  );
}

export function findLowStockBadge({
  isLowStock,
  fulfillmentStock,
}: WarehouseVariant): StatusBadge | null {
  if (!isLowStock) {
    return null;
  }
  return fulfillmentStock === 0
    ? { label: 'Sold out', tone: 'error' }
    : { label: 'Low stock', tone: 'warning' };
}

/** Drops the variants that cannot go in a kit, and the products that have no other. */
export function filterKitProducts(
  products: CreatorWarehouseProduct[],
): CreatorWarehouseProduct[] {
  return products
    .map(product => ({
      ...product,
      variants: product.variants.filter(variant => variant.canRequestKit),
    }))
    .filter(product => product.variants.length > 0);
}
