import { z } from 'zod';

import { cleanEmailAddress, isValidEmailAddress } from './emailAddress';

// The error message of each rule is a key of `errors`, which FormField translates.

const addressTextSchema = z.string().overwrite(cleanEmailAddress).toLowerCase();

export const emailSchema = addressTextSchema.refine(isValidEmailAddress, 'invalidEmail');

export const optionalEmailSchema = addressTextSchema.refine(
  (address) => address === '' || isValidEmailAddress(address),
  'invalidEmail',
);

/** Parses addresses separated by commas, semicolons, spaces or line breaks. */
export const emailListSchema = addressTextSchema
  .transform((text) => [...new Set(text.split(/[\s,;،、]+/).filter(Boolean))])
  .refine((addresses) => addresses.every(isValidEmailAddress), 'invalidEmail');

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, 'tooLong');
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'required');
}
