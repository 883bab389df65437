import type { PublicProduct, PublicVariant } from '../data/api/generated/types';
import { type CartLine, MAX_LINE_QUANTITY, sumQuantities } from './cart';
import type { PurchaseValues } from './forms/purchaseForm';

const MAX_DISPLAYED_STOCK = 5;
const SIZE_LABEL = /^(\d?X*[SL]|M)$/i;

interface QuantityLimit {
  /** How many more units the cart can take. */
  remainingQuantity: number;
  message: string;
}

export interface PurchaseSelection {
  /** Undefined until the fan has chosen one of several. */
  variant: PublicVariant | undefined;
  /** The requested quantity, capped but at least 1. */
  quantity: number;
  /** Why `quantity` is less than requested. */
  limitMessage: string | undefined;
  canAddToCart: boolean;
}

export function resolvePurchaseSelection(
  product: PublicProduct,
  request: Pick<PurchaseValues, 'variantId' | 'quantity'>,
  cartLines: readonly CartLine[],
): PurchaseSelection {
  const variant =
    product.variants.length === 1
      ? product.variants[0]
      : product.variants.find(({ id }) => id === request.variantId);
  const limit = findLowestLimit(product, variant, cartLines);
  const quantity = Math.max(
    1,
    Math.min(request.quantity, limit.remainingQuantity),
  );
  return {
    variant,
    quantity,
    limitMessage: quantity < request.quantity ? limit.message : undefined,
    canAddToCart: limit.remainingQuantity > 0,
  };
}

function findLowestLimit(
  { id: productId, purchaseLimit }: PublicProduct,
  variant: PublicVariant | undefined,
  cartLines: readonly CartLine[],
): QuantityLimit {
  const productLines = cartLines.filter(line => line.productId === productId);
  const productLimit = {
    remainingQuantity:
      (purchaseLimit ?? MAX_LINE_QUANTITY) - sumQuantities(productLines),
    message: purchaseLimit
      ? formatPurchaseLimit(purchaseLimit)
      : `Limit of ${MAX_LINE_QUANTITY} per order`,
  };
  if (!variant) {
    return productLimit;
  }
  const variantLines = cartLines.filter(line => line.variantId === variant.id);
  const stockLimit = {
    remainingQuantity: variant.availableQuantity - sumQuantities(variantLines),
    message: formatRemainingStock(variant.availableQuantity),
  };
  return stockLimit.remainingQuantity < productLimit.remainingQuantity
    ? stockLimit
    : productLimit;
}

export function formatPurchaseLimit(purchaseLimit: number): string {
  return `Limit of ${purchaseLimit} per fan`;
}

function formatRemainingStock(quantity: number): string {
  return quantity === 0 ? 'Sold out' : `Only ${quantity} left`;
}

/** Returns "Sold out" or "Only 3 left" for the variants together, or null if stock is not low. */
export function getStockWarning(
  variants: readonly PublicVariant[],
): string | null {
  const quantity = variants.reduce(
    (sum, variant) => sum + variant.availableQuantity,
    0,
  );
  return quantity <= MAX_DISPLAYED_STOCK
    ? formatRemainingStock(quantity)
    : null;
}

/** Variant labels are free text, so the picker says "Size" only if all are clothing sizes. */
export function getVariantPickerLabel(
  variants: readonly PublicVariant[],
): string {
  return variants.every(({ label }) => SIZE_LABEL.test(label))
    ? 'Size'
    : 'Option';
}
