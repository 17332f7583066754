import type { SecureStorage } from './device';

const STORAGE_KEY = 'session';

export interface StoredSession {
  token: string;
  userId: string;
}

export async function loadSession(secureStorage: SecureStorage): Promise<StoredSession | null> {
  // The keystore cannot decrypt an entry restored from another device; the user signs in again.
  const json = await secureStorage.getItem(STORAGE_KEY).catch(() => null);
  return json ? (JSON.parse(json) as StoredSession) : null;
}

export function saveSession(secureStorage: SecureStorage, session: StoredSession): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function deleteSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}
