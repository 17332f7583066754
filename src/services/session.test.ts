import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeDevice } from '@test/fakeDevice';

import { loadSession, saveSession } from './session';

const SESSION = { token: 'secret', userId: 'user' };

test('restores a saved session', async () => {
  const { secureStorage } = createFakeDevice();

  await saveSession(secureStorage, SESSION);

  expect(await loadSession(secureStorage)).toEqual(SESSION);
});

test('discards a session that the keychain kept from a previous installation', async () => {
  const { secureStorage } = createFakeDevice();
  await saveSession(secureStorage, SESSION);

  await AsyncStorage.clear();

  expect(await loadSession(secureStorage)).toBeNull();
});
