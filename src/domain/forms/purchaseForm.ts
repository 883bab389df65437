import { z } from 'zod/v3';

import { constraints } from '../../data/api/generated/constraints';
import { createTextSchema } from './fieldSchemas';

export const purchaseSchema = z.object({
  variantId: z.string().nullable(),
  /** The requested selection. `resolvePurchaseSelection` caps it. */
  quantity: z.number(),
  personalizationText: createTextSchema(
    constraints.CartLineRequest.personalizationText,
  ),
});

export type PurchaseValues = z.infer<typeof purchaseSchema>;

export const DEFAULT_PURCHASE_VALUES: PurchaseValues = {
  variantId: null,
  quantity: 1,
  personalizationText: '',
};
