import { z } from 'zod/v3';

import { emailSchema } from './fieldSchemas';

export const signInFormSchema = z.object({
  email: emailSchema,
  role: z.enum(['creator', 'fan']),
});

export type SignUpRole = z.output<typeof signInFormSchema>['role'];

/** Asks for an email code. `role` is set when signing up and null when signing in. */
export interface CodeRequest {
  email: string;
  role: SignUpRole | null;
}
