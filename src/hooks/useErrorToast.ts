import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/design-system';
import { describeError } from '@/i18n/describeError';

/** Returns an `onError` handler that tells the user what failed. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useCallback(
    (error) => showToast({ tone: 'error', message: describeError(t, error) }),
    [showToast, t],
  );
}
