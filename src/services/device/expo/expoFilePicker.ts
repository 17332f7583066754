import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';

import { UNKNOWN_MIME, type FilePicker, type PickResult } from '../filePicker';

const CAMERA_JPEG_QUALITY = 0.8;

export const expoFilePicker: FilePicker = {
  // The system photo picker needs no permission: it grants access to the chosen items only.
  async pickPhotos() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      // JPEG instead of HEIC, which many recipients cannot open.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return toPickResult(result);
  },

  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return toPickResult(await launchCameraAsync({ quality: CAMERA_JPEG_QUALITY }));
  },

  async pickDocuments() {
    const result = await getDocumentAsync({ multiple: true });
    if (result.canceled) return { status: 'cancelled' };
    const files = result.assets.map(({ uri, name, mimeType, size }) => ({
      uri,
      name,
      mime: mimeType ?? UNKNOWN_MIME,
      size,
    }));
    return { status: 'picked', files };
  },
};

function toPickResult(result: ImagePickerResult): PickResult {
  if (result.canceled) return { status: 'cancelled' };
  const files = result.assets.map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    mime: mimeType ?? UNKNOWN_MIME,
    size: fileSize,
  }));
  return { status: 'picked', files };
}
