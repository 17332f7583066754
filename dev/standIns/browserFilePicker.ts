import {
  UNKNOWN_MIME,
  type ExternalFile,
  type FilePicker,
  type PickResult,
} from '@/services/device';

import { requestPreviewPermission } from './previewPermissions';

export const browserFilePicker: FilePicker = {
  pickPhotos: () => showFileChooser({ accept: 'image/*,video/*', multiple: true }),
  takePhoto: async () =>
    requestPreviewPermission('camera') === 'granted'
      ? showFileChooser({ accept: 'image/*', multiple: false })
      : { status: 'denied' },
  pickDocuments: () => showFileChooser({ accept: '', multiple: true }),
};

export function toExternalFiles(files: FileList | null): ExternalFile[] {
  return Array.from(files ?? [], (file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type || UNKNOWN_MIME,
    size: file.size,
  }));
}

function showFileChooser(options: { accept: string; multiple: boolean }): Promise<PickResult> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.onchange = () => resolve({ status: 'picked', files: toExternalFiles(input.files) });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.click();
  });
}
