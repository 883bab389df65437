import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import type { PublicProduct } from '../../data/api/generated/types';
import type { PurchaseValues } from '../../domain/forms/purchaseForm';
import {
  type PurchaseSelection,
  resolvePurchaseSelection,
} from '../../domain/purchaseSelection';
import { selectCartLines } from '../redux/cartSlice';

/** The props of the product page's parts that read or change what the fan is buying. */
export interface PurchaseFormProps {
  product: PublicProduct;
  form: UseFormReturn<PurchaseValues>;
}

export function usePurchaseSelection({
  product,
  form,
}: PurchaseFormProps): PurchaseSelection {
  const cartLines = useSelector(selectCartLines);
  const [variantId, quantity] = useWatch({
    control: form.control,
    name: ['variantId', 'quantity'],
  });
  return resolvePurchaseSelection(product, { variantId, quantity }, cartLines);
}
