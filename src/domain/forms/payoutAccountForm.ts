import { z } from 'zod/v3';

import { constraints } from '../../data/api/generated/constraints';
import type { PayoutAccountRequest } from '../../data/api/generated/types';
import { createTextSchema, emailSchema } from './fieldSchemas';

const bankAccountLimits = constraints.PayoutBankAccountRequest;

/** Validates only the fields of the chosen method. The server checks the IBAN's check digits. */
export const payoutAccountFormSchema = z
  .discriminatedUnion('method', [
    z.object({
      method: z.literal('bank'),
      bankAccount: z.object({
        holderName: createTextSchema(bankAccountLimits.holderName),
        iban: createTextSchema({ ...bankAccountLimits.iban, minLength: 1 }),
      }),
      paypalEmail: z.string(),
    }),
    z.object({
      method: z.literal('paypal'),
      bankAccount: z.object({ holderName: z.string(), iban: z.string() }),
      paypalEmail: emailSchema,
    }),
  ])
  .transform(({ method, bankAccount, paypalEmail }): PayoutAccountRequest =>
    method === 'bank' ? { bankAccount } : { paypalEmail },
  );
