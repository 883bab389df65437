import type { UseFormReturn } from 'react-hook-form';

import type {
  ProductStatus,
  SaveProductRequest,
} from '../../../data/api/generated/types';
import { getConflictingStock } from '../../../data/api/products';
import type { ProductFormValues } from '../../../domain/forms/productForm';
import { useSaveProduct } from '../../hooks/products';
import { useToast } from '../common';
import { submitForm } from '../forms';

/** Returns the function that validates `form` for a status and saves the product with it. */
export function useSubmitProduct(
  form: UseFormReturn<ProductFormValues, unknown, SaveProductRequest>,
  productId: string | undefined,
  onSaved: () => void,
): (status: ProductStatus) => Promise<void> {
  const saveProduct = useSaveProduct(productId);
  const showToast = useToast();

  /** After a stock conflict the creator has seen the current stock, so the next save may replace it. */
  function updateLoadedStock(error: unknown) {
    const stockByVariantId = getConflictingStock(error);
    form.getValues('variants').forEach(({ variantId }, index) => {
      const stock = variantId ? stockByVariantId[variantId] : undefined;
      if (stock !== undefined) {
        form.setValue(`variants.${index}.loadedStock`, stock);
      }
    });
  }

  async function handleValid(request: SaveProductRequest) {
    await saveProduct.mutateAsync(request, { onError: updateLoadedStock });
    if (request.imageIds.length < form.getValues('imageIds').length) {
      showToast("Saved without the photos that didn't upload.");
    }
    onSaved();
  }

  return status => {
    form.setValue('status', status);
    return submitForm(form, handleValid);
  };
}
