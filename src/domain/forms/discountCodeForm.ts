import { z } from 'zod/v3';

import { constraints } from '../../data/api/generated/constraints';
import {
  allowBlank,
  createIntegerSchema,
  createTextSchema,
} from './fieldSchemas';

const limits = constraints.CreateDiscountCodeRequest;

export const discountCodeFormSchema = z.object({
  code: createTextSchema(limits.code),
  percent: createIntegerSchema(limits.percent),
  expiresAt: z.string().nullable(),
  maxUseCount: allowBlank(createIntegerSchema(limits.maxUseCount)),
});
