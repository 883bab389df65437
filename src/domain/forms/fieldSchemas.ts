/** Schemas of text inputs. Their limits come from the server, through generated/constraints.ts. */
import { z } from 'zod/v3';

import { countCodePoints } from '../text';

const REQUIRED_MESSAGE = 'This field is required.';
export const EMAIL_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .regex(/^\S+@\S+\.\S+$/, 'Enter an email address like you@example.com.');

export function createTextSchema({
  minLength = 0,
  maxLength,
}: {
  minLength?: number;
  maxLength: number;
}): z.ZodType<string, z.ZodTypeDef, string> {
  return z
    .string()
    .trim()
    .refine(
      text => countCodePoints(text) >= minLength,
      minLength === 1
        ? REQUIRED_MESSAGE
        : `Use at least ${minLength} characters.`,
    )
    .refine(
      text => countCodePoints(text) <= maxLength,
      `Use at most ${maxLength} characters.`,
    );
}

export function createIntegerSchema({
  minimum,
  maximum,
}: {
  minimum: number;
  maximum: number;
}): z.ZodType<number, z.ZodTypeDef, string> {
  return z
    .string()
    .transform(text => text.normalize('NFKC').replace(/\s/g, ''))
    .pipe(
      z
        .string()
        .min(1, REQUIRED_MESSAGE)
        .regex(/^\d*$/, 'Enter a whole number, in digits only.'),
    )
    .pipe(
      z.coerce
        .number()
        .min(minimum, `Enter ${minimum} or more.`)
        .max(maximum, `Enter ${maximum} or less.`),
    );
}

/** Parses a blank input as null, and any other with `schema`. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, string>,
): z.ZodType<Output | null, z.ZodTypeDef, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}
