import { useEffect } from 'react';

import { usePreferences } from '@/contexts/PreferencesContext';
import { matchLocaleTag } from '@/i18n/resolveLocale';

import { useCurrentUser } from './useCurrentUser';

/** Keeps the interface in the account's language, wherever that was changed. */
export function useAccountLocale(): void {
  const { updatePreferences } = usePreferences();
  const localeTag = matchLocaleTag(useCurrentUser().data?.locale ?? '');

  useEffect(() => {
    if (localeTag) updatePreferences({ localeTag });
  }, [localeTag, updatePreferences]);
}
