import { useWatch } from 'react-hook-form';

import type { ProductFormValues } from '../../../domain/forms/productForm';

/** Returns whether the enclosing product form has the Basic tier selected. */
export function useIsBasicTier(): boolean {
  return useWatch<ProductFormValues, 'tier'>({ name: 'tier' }) === 'basic';
}
