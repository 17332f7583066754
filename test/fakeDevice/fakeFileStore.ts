import type { FileStore, StoredPath } from '@/services/device';

/** Files are strings. `sourceFiles` holds what pickers and other apps offer, by URI. */
export function createFakeFileStore() {
  const files = new Map<StoredPath, string>();
  const sourceFiles = new Map<string, string>();

  const listDescendants = (directory: StoredPath) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  const fileStore: FileStore = {
    readText: async (path) => files.get(path),
    writeText: async (path, text) => void files.set(path, text),
    deletePath: async (path) =>
      [path, ...listDescendants(path)].forEach((key) => files.delete(key)),
    async listNames(directory) {
      const names = listDescendants(directory).map((path) =>
        path.slice(directory.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    async importFile(sourceUri, path) {
      const content = sourceFiles.get(sourceUri);
      if (content === undefined) throw new Error(`import ${sourceUri}: no such file`);
      files.set(path, content);
      return content.length;
    },
    getUri: async (path) => (files.has(path) ? `file:///${path}` : undefined),
    uploadFile: async () => ({ status: 200, body: '{}' }),
    downloadFile: async (path, { url }) => void files.set(path, `content of ${url}`),
    openFile: async () => undefined,
  };

  return {
    ...fileStore,
    uploadFile: jest.fn(fileStore.uploadFile),
    downloadFile: jest.fn(fileStore.downloadFile),
    openFile: jest.fn(fileStore.openFile),
    files,
    sourceFiles,
  };
}
