import { z } from 'zod/v3';

import { constraints } from '../../data/api/generated/constraints';
import { createTextSchema } from './fieldSchemas';

export const returnRejectionFormSchema = z.object({
  reason: createTextSchema(constraints.RejectReturnRequest.reason),
});
