import type { TFunction } from 'i18next';

import { getErrorCode } from '@/services/api/core/apiError';

import type { Translation } from './translations';

/** The API's error codes, and those of the app's own validation. */
export type DescribedErrorCode = keyof Translation['errors'];

/** A code that only a newer server knows gets the generic text. */
export function describeErrorCode(t: TFunction, code: DescribedErrorCode): string {
  return t([`errors.${code}`, 'errors.internal']);
}

/** Returns the text that users see for any thrown value. */
export function describeError(t: TFunction, error: unknown): string {
  return describeErrorCode(t, getErrorCode(error));
}
