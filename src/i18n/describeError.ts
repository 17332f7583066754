import type { TFunction } from 'i18next';

import { ApiError, type ApiErrorCode } from '@/services/api/core/apiError';

/** A code that only a newer server knows gets the generic text. */
export function describeErrorCode(t: TFunction, code: ApiErrorCode): string {
  return t([`errors.${code}`, 'errors.internal']);
}

/** Returns the text that users see for any thrown value. */
export function describeError(t: TFunction, error: unknown): string {
  return describeErrorCode(t, error instanceof ApiError ? error.code : 'internal');
}
