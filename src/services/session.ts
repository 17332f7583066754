import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from './device';

const STORAGE_KEY = 'session';
// The iOS keychain outlives the app. This entry does not, so a new installation starts signed out.
const INSTALLATION_KEY = 'hasSignedIn';

export interface StoredSession {
  token: string;
  userId: string;
}

export async function loadSession(secureStorage: SecureStorage): Promise<StoredSession | null> {
  if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) await deleteSession(secureStorage);
  // The keystore cannot decrypt an entry restored from another device; the user signs in again.
  const json = await secureStorage.getItem(STORAGE_KEY).catch(() => null);
  return json ? (JSON.parse(json) as StoredSession) : null;
}

export async function saveSession(
  secureStorage: SecureStorage,
  session: StoredSession,
): Promise<void> {
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
}

export function deleteSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}
