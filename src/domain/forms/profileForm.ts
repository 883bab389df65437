import { z } from 'zod/v3';

import { constraints } from '../../data/api/generated/constraints';
import { createTextSchema } from './fieldSchemas';

export const profileFormSchema = z.object({
  displayName: createTextSchema(constraints.UpdateAccountRequest.displayName),
});

/** The server names a new account "Fan" and four random digits. */
export function isGeneratedDisplayName(displayName: string): boolean {
  return /^Fan \d{4}$/.test(displayName);
}
