import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform, Share } from 'react-native';

import { expoFileStore } from './expoFileStore';

// jest-expo replaces the native file system with an in-memory one.
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

const PATH = 'cache/test/nested/Quote 2.pdf';
const REQUEST = { url: 'https://api.example/file', headers: { Authorization: 'Bearer token' } };

afterEach(async () => {
  jest.restoreAllMocks();
  await expoFileStore.deletePath('cache/test');
});

test('replaces a file’s text', async () => {
  await expoFileStore.writeText(PATH, 'first');
  await expoFileStore.writeText(PATH, 'second');

  expect(await expoFileStore.readText(PATH)).toBe('second');
});

test('reads a missing file as undefined', async () => {
  expect(await expoFileStore.readText(PATH)).toBeUndefined();
});

test('lists a directory, with no partial file left in it', async () => {
  await expoFileStore.writeText(PATH, 'text');

  expect(await expoFileStore.listNames('cache/test/nested')).toEqual(['Quote 2.pdf']);
});

test('deletes a directory with its contents', async () => {
  await expoFileStore.writeText(PATH, 'text');

  await expoFileStore.deletePath('cache/test');

  expect(await expoFileStore.getUri(PATH)).toBeUndefined();
});

test('copies a file and returns its size', async () => {
  await expoFileStore.writeText('cache/test/picked', '12345');
  const sourceUri = (await expoFileStore.getUri('cache/test/picked')) ?? '';

  expect(await expoFileStore.importFile(sourceUri, PATH)).toBe(5);
});

test('uploads with PUT and returns an error response instead of rejecting', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 413, body: 'too large', headers: {} });

  const response = await expoFileStore.uploadFile(PATH, REQUEST);

  expect(upload.mock.lastCall).toMatchObject([
    REQUEST.url,
    { httpMethod: 'PUT', headers: REQUEST.headers },
  ]);
  expect(response).toEqual({ status: 413, body: 'too large' });
});

test('reports the progress of a download', async () => {
  const onProgress = jest.fn();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination, options) => {
    (destination as File).write('1234');
    options?.onProgress?.({ bytesWritten: 4, totalBytes: -1 });
    return destination as File;
  });

  await expoFileStore.downloadFile(PATH, { ...REQUEST, onProgress });

  expect(onProgress).toHaveBeenCalledWith(4);
});

test('leaves no truncated file when a download breaks', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    (destination as File).write('12');
    throw new Error('connection reset');
  });

  await expect(expoFileStore.downloadFile(PATH, REQUEST)).rejects.toThrow('connection reset');

  expect(await expoFileStore.getUri(PATH)).toBeUndefined();
});

test('opens a file in the iOS share sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await expoFileStore.writeText(PATH, 'text');

  await expoFileStore.openFile(PATH, 'application/pdf');

  expect(share).toHaveBeenCalledWith({ url: await expoFileStore.getUri(PATH) });
});

test('grants an Android viewer read access to the file', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await expoFileStore.writeText(PATH, 'text');

  await expoFileStore.openFile(PATH, 'application/pdf');

  expect(startActivityAsync).toHaveBeenCalledWith(
    'android.intent.action.VIEW',
    expect.objectContaining({ type: 'application/pdf', flags: 1 }),
  );
});
