import { z } from 'zod/v3';

import { constraints } from '../../data/api/generated/constraints';
import type { Carrier } from '../../data/api/generated/types';
import { createTextSchema } from './fieldSchemas';

/** The server normalizes `trackingNumber` and validates its format. */
export const trackingFormSchema = z.object({
  carrier: z
    .custom<Carrier | null>()
    .refine(carrier => carrier !== null, 'Choose a carrier.'),
  trackingNumber: createTextSchema({
    ...constraints.TrackingRequest.trackingNumber,
    minLength: 1,
  }),
});
