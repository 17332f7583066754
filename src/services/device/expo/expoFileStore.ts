import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform, Share } from 'react-native';

import type { FileStore, StoredPath } from '../fileStore';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const expoFileStore: FileStore = {
  async readText(path) {
    const file = new File(resolveUri(path));
    return file.exists ? file.text() : undefined;
  },

  async writeText(path, text) {
    await replaceAtomically(path, (partialFile) => partialFile.write(text));
  },

  async deletePath(path) {
    const uri = resolveUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  async listNames(path) {
    const directory = new Directory(resolveUri(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async importFile(sourceUri, path) {
    await replaceAtomically(path, (partialFile) =>
      new File(sourceUri).copy(partialFile, { overwrite: true }),
    );
    return new File(resolveUri(path)).size;
  },

  async getUri(path) {
    const file = new File(resolveUri(path));
    return file.exists ? file.uri : undefined;
  },

  async uploadFile(path, { url, headers, signal }) {
    const { status, body } = await new File(resolveUri(path)).upload(url, {
      httpMethod: 'PUT',
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      // On iOS the upload continues when the user leaves the app right after Send.
      sessionType: 'background',
      signal,
    });
    return { status, body };
  },

  async downloadFile(path, { url, headers, signal, onProgress }) {
    await replaceAtomically(path, (partialFile) =>
      File.downloadFileAsync(url, partialFile, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      }),
    );
  },

  async openFile(path, mime) {
    const file = new File(resolveUri(path));
    if (Platform.OS === 'ios') {
      await Share.share({ url: file.uri });
      return;
    }
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};

function resolveUri(path: StoredPath): string {
  const [root, ...segments] = path.split('/');
  return Paths.join(root === 'cache' ? Paths.cache : Paths.document, ...segments);
}

/** Writes beside the target and then renames, so that a killed app leaves no truncated file. */
async function replaceAtomically(path: StoredPath, write: (partialFile: File) => unknown) {
  const partialFile = new File(resolveUri(`${path}.partial`));
  partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
  await write(partialFile);
  await partialFile.move(new File(resolveUri(path)), { overwrite: true });
}
