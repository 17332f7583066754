import { screen, waitFor } from '@testing-library/react-native';

import { API_URL } from '@test/apiServer';
import { buildAttachment } from '@test/builders';
import { pressButton } from '@test/controls';
import { openMessage } from '@test/threadScreen';

const attachment = buildAttachment();

async function openAttachedMessage() {
  const { device } = await openMessage({ attachments: [attachment] });
  return device.fileStore;
}

test('shows the type and size of an attachment', async () => {
  await openAttachedMessage();

  expect(screen.getByText('PDF · 284 KB')).toBeOnTheScreen();
});

test('downloads with the session token and opens the file', async () => {
  const fileStore = await openAttachedMessage();

  await pressButton(/Scope\.pdf/);

  const path = expect.stringMatching(/\/Scope\.pdf$/);
  await waitFor(() => expect(fileStore.openFile).toHaveBeenCalledWith(path, 'application/pdf'));
  expect(fileStore.downloadFile.mock.lastCall?.[1]).toMatchObject({
    url: `${API_URL}/attachments/${attachment.id}`,
    headers: { Authorization: expect.stringMatching(/^Bearer /) },
  });
});

test('opens a downloaded file without downloading it again', async () => {
  const fileStore = await openAttachedMessage();
  await pressButton(/Scope\.pdf/);
  await waitFor(() => expect(fileStore.openFile).toHaveBeenCalledTimes(1));
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());

  await pressButton(/Scope\.pdf/);

  await waitFor(() => expect(fileStore.openFile).toHaveBeenCalledTimes(2));
  expect(fileStore.downloadFile).toHaveBeenCalledTimes(1);
});

test('shows the progress of a download', async () => {
  const fileStore = await openAttachedMessage();
  fileStore.downloadFile.mockImplementation(
    (_path, { onProgress }) => new Promise(() => onProgress?.(attachment.size / 4)),
  );

  await pressButton(/Scope\.pdf/);

  expect(await screen.findByRole('progressbar', { value: { now: 25 } })).toBeOnTheScreen();
});

test('cancels a download when the thread closes', async () => {
  const fileStore = await openAttachedMessage();
  fileStore.downloadFile.mockReturnValue(new Promise(jest.fn()));
  await pressButton(/Scope\.pdf/);
  await screen.findByRole('progressbar');

  await pressButton('Back');

  await waitFor(() => expect(fileStore.downloadFile.mock.lastCall?.[1].signal?.aborted).toBe(true));
});

test('reports a failed download', async () => {
  const fileStore = await openAttachedMessage();
  fileStore.downloadFile.mockRejectedValue(new Error('connection reset'));

  await pressButton(/Scope\.pdf/);

  expect(await screen.findByText(/Couldn’t download this file/)).toBeOnTheScreen();
});

test('reports a file that no installed app opens', async () => {
  const fileStore = await openAttachedMessage();
  fileStore.openFile.mockRejectedValue(new Error('no activity found'));

  await pressButton(/Scope\.pdf/);

  expect(await screen.findByText('No app on this phone can open this.')).toBeOnTheScreen();
});
