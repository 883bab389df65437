import { z } from 'zod/v3';

import { constraints } from '../../data/api/generated/constraints';
import type {
  KitRequest,
  ReceiveInboundRequest,
} from '../../data/api/generated/types';
import {
  allowBlank,
  createIntegerSchema,
  createTextSchema,
} from './fieldSchemas';

/** The input of the kit request form and of the count form. */
export interface VariantQuantityValues {
  quantityByVariantId: Record<string, string>;
}

/** A variant whose quantity is blank or 0 is omitted from the request. */
export const kitRequestFormSchema = z
  .object({
    quantityByVariantId: z.record(
      allowBlank(
        createIntegerSchema({
          ...constraints.RequestedKitLine.quantity,
          minimum: 0,
        }),
      ),
    ),
  })
  .transform(({ quantityByVariantId }): KitRequest => ({
    lines: Object.entries(quantityByVariantId).flatMap(
      ([variantId, quantity]) => (quantity ? [{ variantId, quantity }] : []),
    ),
  }));

/** Returns the message for a line count out of bounds, which belongs to no single field. */
export function findKitSizeError({ lines }: KitRequest): string | null {
  const { maxItems } = constraints.KitRequest.lines;
  if (lines.length === 0) {
    return 'Enter a quantity for at least one item.';
  }
  return lines.length > maxItems
    ? `A kit holds up to ${maxItems} different items. Request another kit for the rest.`
    : null;
}

/** Every variant needs a count, so that a skipped line is not recorded as 0. */
export const inboundCountFormSchema = z
  .object({
    quantityByVariantId: z.record(
      createIntegerSchema(constraints.CountedKitLine.receivedQuantity),
    ),
  })
  .transform(({ quantityByVariantId }): ReceiveInboundRequest => ({
    lines: Object.entries(quantityByVariantId).map(
      ([variantId, receivedQuantity]) => ({ variantId, receivedQuantity }),
    ),
  }));

export const correctionReasonSchema = z.enum(
  ['damaged', 'lost', 'miscounted', 'other'],
  { message: 'Choose a reason.' },
);

/** The server checks `quantity` against the current stock, and requires `note` for "other". */
export const stockCorrectionFormSchema = z.object({
  quantity: createIntegerSchema(constraints.StockCorrectionRequest.quantity),
  reason: z.string().nullable().pipe(correctionReasonSchema),
  note: createTextSchema(constraints.StockCorrectionRequest.note),
});
