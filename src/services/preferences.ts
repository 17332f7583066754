import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LocaleTag } from '@/i18n/localeTable';

const STORAGE_KEY = 'preferences';

export interface CodeRequest {
  email: string;
  /** Milliseconds since the Unix epoch. */
  requestedAt: number;
}

/** Settings of this device, which outlast a session. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  hasSeenOnboarding: boolean;
  hasDismissedNotificationPrompt?: boolean;
  /** The locale of the last signed-in account. Absent means the device's language. */
  localeTag?: LocaleTag;
  /** Stored because the system may end the app while the user fetches the code. */
  codeRequest?: CodeRequest | null;
}

const DEFAULT_PREFERENCES: Preferences = { appearance: 'system', hasSeenOnboarding: false };

export async function loadPreferences(): Promise<Preferences> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return { ...DEFAULT_PREFERENCES, ...(JSON.parse(json ?? '{}') as Partial<Preferences>) };
}

export function savePreferences(changes: Partial<Preferences>): Promise<void> {
  return AsyncStorage.mergeItem(STORAGE_KEY, JSON.stringify(changes));
}
