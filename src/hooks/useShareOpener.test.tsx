import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { SharedItem } from '@/services/device';
import { buildMailbox, MAILBOX_ID } from '@test/builders';
import { createExternalFile, readStoredDrafts } from '@test/drafts';
import { emitServerEvent } from '@test/events';
import { createFakeDevice, type FakeDevice } from '@test/fakeDevice';
import { getCurrentRoute, renderAppHook, renderInApp } from '@test/render';

import { useShareOpener } from './useShareOpener';

let device: FakeDevice;

beforeEach(() => {
  device = createFakeDevice();
});

function sharePhotos(...names: string[]) {
  const files = names.map((name) => createExternalFile(device.fileStore, { name }));
  return shareItem({ files });
}

const shareItem = (item: SharedItem | Error) => act(async () => device.shareIntake.shareItem(item));

async function waitForComposerContent() {
  await waitFor(() => expect(getCurrentRoute().name).toBe('Composer'));
  const [draft] = await readStoredDrafts();
  expect(getCurrentRoute().params).toEqual({ mode: 'draft', draftId: draft?.id });
  return draft?.content;
}

async function countStoredShares() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith('incomingShares/')).length;
}

test('photos that launch the app open attached, with the default From and no recipients', async () => {
  await sharePhotos('One.jpg', 'Two.jpg');

  await renderAppHook(useShareOpener, { device });

  expect(await waitForComposerContent()).toMatchObject({
    origin: 'share',
    mailboxId: MAILBOX_ID,
    to: [],
    attachments: [{ name: 'One.jpg' }, { name: 'Two.jpg' }],
  });
});

test('a link shared with the running app goes into the body', async () => {
  await renderAppHook(useShareOpener, { device });

  await shareItem({ files: [], text: 'https://birds.example', title: 'Waders' });

  expect(await waitForComposerContent()).toMatchObject({
    subject: 'Waders',
    body: 'https://birds.example',
  });
});

test('a share survives a restart during sign-in', async () => {
  await sharePhotos('One.jpg');
  await renderInApp(<></>, { device, isSignedIn: false });
  await waitFor(async () => expect(await countStoredShares()).toBe(1));
  await screen.unmountAsync();
  device.fileStore.sourceFiles.clear();

  await renderAppHook(useShareOpener, { device });

  expect(await waitForComposerContent()).toMatchObject({ attachments: [{ name: 'One.jpg' }] });
});

test('a share waits for the first mailbox', async () => {
  await sharePhotos('One.jpg');
  const { api } = await renderAppHook(useShareOpener, { device, data: { mailboxes: [] } });
  await screen.findByText(/^Connect a mailbox/);

  api.data.mailboxes = [buildMailbox()];
  await emitServerEvent({ type: 'mailboxChanged' });

  expect(await waitForComposerContent()).toMatchObject({ attachments: [{ name: 'One.jpg' }] });
});

test('an opened share is not kept for the next start', async () => {
  await sharePhotos('One.jpg');

  await renderAppHook(useShareOpener, { device });
  await waitForComposerContent();

  await waitFor(async () => expect(await countStoredShares()).toBe(0));
});

test('a share that cannot be read is reported', async () => {
  await renderAppHook(useShareOpener, { device });

  await shareItem(new Error('empty uri'));

  expect(await screen.findByText(/couldn’t read/)).toBeOnTheScreen();
});

test('a mailto: link opens the Composer', async () => {
  device.links.setInitialUrl('mailto:sam@example.org');

  await renderAppHook(useShareOpener, { device });

  expect(await waitForComposerContent()).toMatchObject({ to: [{ address: 'sam@example.org' }] });
});
