import { z } from 'zod/v3';

import { constraints } from '../../data/api/generated/constraints';
import type { Address } from '../../data/api/generated/types';
import { createTextSchema } from './fieldSchemas';

const limits = constraints.Address;

/** The rules that hold in every country. The server applies each country's own. */
export const addressSchema = z.object({
  name: createTextSchema(limits.name),
  line1: createTextSchema(limits.line1),
  line2: createTextSchema(limits.line2),
  city: createTextSchema(limits.city),
  region: createTextSchema(limits.region),
  postalCode: createTextSchema(limits.postalCode),
  country: z.string(),
});

export function createBlankAddress(country: string): Address {
  return {
    name: '',
    line1: '',
    line2: '',
    city: '',
    region: '',
    postalCode: '',
    country,
  };
}
