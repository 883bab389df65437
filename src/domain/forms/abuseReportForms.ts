import { z } from 'zod/v3';

import { constraints } from '../../data/api/generated/constraints';
import type { AbuseReason } from '../../data/api/generated/types';
import { createTextSchema } from './fieldSchemas';

export const abuseReportFormSchema = z.object({
  reason: z
    .custom<AbuseReason | null>()
    .refine(reason => reason !== null, 'Choose a reason.'),
  details: createTextSchema(constraints.CreateAbuseReportRequest.details),
});

/** The input wraps over several lines, but the server accepts no line break in `reason`. */
export const moderationFormSchema = z.object({
  reason: z
    .string()
    .transform(text => text.replace(/\s+/g, ' '))
    .pipe(createTextSchema(constraints.ModerationRequest.reason)),
});
