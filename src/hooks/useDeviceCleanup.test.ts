import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createExternalFile } from '@test/drafts';
import { createFakeDevice } from '@test/fakeDevice';
import { renderAppHook } from '@test/render';

import { useDeviceCleanup } from './useDeviceCleanup';

const SHARE_KEY = expect.stringMatching(/^incomingShares\//);

test('a share that still waits for a mailbox is not left for the next user', async () => {
  const device = createFakeDevice();
  device.shareIntake.shareItem({ files: [createExternalFile(device.fileStore)] });
  const { result } = await renderAppHook(useDeviceCleanup, { device, data: { mailboxes: [] } });
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toContainEqual(SHARE_KEY));

  await result.current.deleteUnsentMail();

  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(SHARE_KEY);
  expect(device.fileStore.files.size).toBe(0);
});
