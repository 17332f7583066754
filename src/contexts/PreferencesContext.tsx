import { getLocales } from 'expo-localization';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

import { activateLocale } from '@/i18n/i18n';
import { resolveLocaleTag } from '@/i18n/resolveLocale';
import { loadPreferences, savePreferences, type Preferences } from '@/services/preferences';

interface PreferencesContextValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const PreferencesContext = createContext<PreferencesContextValue | undefined>(undefined);

/** Renders its children once the preferences are loaded and their locale is active. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const [preferences, setPreferences] = useState<Preferences>();

  useEffect(() => {
    void loadPreferences().then((stored) => {
      const deviceTags = getLocales().map((locale) => locale.languageTag);
      activateLocale(stored.localeTag ?? resolveLocaleTag(deviceTags));
      setPreferences(stored);
    });
  }, []);

  const updatePreferences = useCallback((changes: Partial<Preferences>) => {
    if (changes.localeTag) activateLocale(changes.localeTag);
    setPreferences((current) => current && { ...current, ...changes });
    void savePreferences(changes);
  }, []);

  const value = useMemo(
    () => preferences && { preferences, updatePreferences },
    [preferences, updatePreferences],
  );

  return value ? <PreferencesContext value={value}>{children}</PreferencesContext> : null;
}

export function usePreferences(): PreferencesContextValue {
  const value = useContext(PreferencesContext);
  if (!value) throw new Error('usePreferences must be called inside PreferencesProvider');
  return value;
}
