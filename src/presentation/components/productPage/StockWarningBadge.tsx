import { getStockWarning } from '../../../domain/purchaseSelection';
import {
  type PurchaseFormProps,
  usePurchaseSelection,
} from '../../hooks/usePurchaseSelection';
import { Badge } from '../common';

/** Shows low stock of the chosen variant or, before a choice, of the whole product. */
export function StockWarningBadge({ product, form }: PurchaseFormProps) {
  const { variant } = usePurchaseSelection({ product, form });
  const warning = getStockWarning(variant ? [variant] : product.variants);
  const isReleased = product.releaseAt === null;
  return (
    isReleased && warning !== null && <Badge label={warning} tone="warning" />
  );
}
