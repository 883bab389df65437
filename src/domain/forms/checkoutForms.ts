import { z } from 'zod/v3';

import { constraints } from '../../data/api/generated/constraints';
import { addressSchema } from './addressForm';
import { createTextSchema } from './fieldSchemas';

const mandateLimits = constraints.SepaMandateRequest;

export const shippingAddressFormSchema = z.object({
  shippingAddress: addressSchema,
});

export const discountEntryFormSchema = z.object({
  discountCode: createTextSchema({
    ...constraints.QuoteRequest.discountCode,
    minLength: 1,
  }),
});

/** The server checks the IBAN's country and check digits. */
export const sepaMandateFormSchema = z.object({
  sepaMandate: z.object({
    holderName: createTextSchema(mandateLimits.holderName),
    iban: createTextSchema({ ...mandateLimits.iban, minLength: 1 }),
    isAccepted: z
      .boolean()
      .refine(Boolean, 'Accept the mandate to pay by direct debit.'),
  }),
});
