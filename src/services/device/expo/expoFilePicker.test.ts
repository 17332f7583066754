import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type CameraPermissionResponse,
} from 'expo-image-picker';

import { expoFilePicker } from './expoFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

const PHOTO = { uri: 'file:///cache/4F2A.jpg', width: 1, height: 1, mimeType: 'image/jpeg' };

function answerCameraPrompt(granted: boolean) {
  jest
    .mocked(requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as CameraPermissionResponse);
}

beforeEach(() => jest.clearAllMocks());

test('returns picked photos with their name, type and size', async () => {
  const assets = [{ ...PHOTO, fileName: 'Beach.jpg', fileSize: 2048 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await expoFilePicker.pickPhotos()).toEqual({
    status: 'picked',
    files: [{ uri: PHOTO.uri, name: 'Beach.jpg', mime: 'image/jpeg', size: 2048 }],
  });
});

test('reports a closed picker as cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFilePicker.pickPhotos()).toEqual({ status: 'cancelled' });
});

test('names a new photo after its file', async () => {
  answerCameraPrompt(true);
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [PHOTO] });

  expect(await expoFilePicker.takePhoto()).toMatchObject({ files: [{ name: '4F2A.jpg' }] });
});

test('does not open the camera without permission', async () => {
  answerCameraPrompt(false);

  expect(await expoFilePicker.takePhoto()).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('gives a document of unknown type the generic one', async () => {
  const assets = [{ uri: 'file:///cache/plan', name: 'plan.dwg', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await expoFilePicker.pickDocuments()).toMatchObject({
    files: [{ name: 'plan.dwg', mime: 'application/octet-stream' }],
  });
});
