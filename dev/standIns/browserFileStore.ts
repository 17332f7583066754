import type { FileStore, StoredPath } from '@/services/device';

/** Keeps files in Cache Storage, which survives a reload as the phone's files survive a restart. */
export const browserFileStore: FileStore = {
  readText: async (path) => (await readBlob(path))?.text(),

  writeText: (path, text) => writeBlob(path, new Blob([text])),

  async deletePath(path) {
    const cache = await openCache();
    const childPaths = (await listDescendants(path)).map((child) => `${path}/${child}`);
    await Promise.all([path, ...childPaths].map((target) => cache.delete(toCacheKey(target))));
  },

  async listNames(directory) {
    const descendants = await listDescendants(directory);
    return [...new Set(descendants.map((descendant) => descendant.replace(/\/.*/, '')))];
  },

  async importFile(sourceUri, path) {
    const blob = await (await fetch(sourceUri)).blob();
    await writeBlob(path, blob);
    return blob.size;
  },

  async getUri(path) {
    const blob = await readBlob(path);
    return blob && URL.createObjectURL(blob);
  },

  async uploadFile(path, { url, headers, signal }) {
    const response = await fetch(url, {
      method: 'PUT',
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      body: await readBlob(path),
      signal,
    });
    return { status: response.status, body: await response.text() };
  },

  async downloadFile(path, { url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`download ${url}: status ${response.status}`);
    const blob = await response.blob();
    onProgress?.(blob.size);
    await writeBlob(path, blob);
  },

  // Saves instead of displaying, so that an HTML attachment never runs on the preview's origin.
  async openFile(path) {
    const uri = await browserFileStore.getUri(path);
    if (!uri) throw new Error(`open ${path}: no such file`);
    const link = document.createElement('a');
    link.href = uri;
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  },
};

const openCache = () => caches.open('dunlin-files');

const toCacheKey = (path: string) => `/${encodeURIComponent(path)}`;

async function readBlob(path: StoredPath): Promise<Blob | undefined> {
  const response = await (await openCache()).match(toCacheKey(path));
  return response?.blob();
}

async function writeBlob(path: StoredPath, blob: Blob): Promise<void> {
  await (await openCache()).put(toCacheKey(path), new Response(blob));
}

/** Returns the paths below `directory`, relative to it. */
async function listDescendants(directory: StoredPath): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests
    .map((request) => decodeURIComponent(new URL(request.url).pathname.slice(1)))
    .filter((path) => path.startsWith(`${directory}/`))
    .map((path) => path.slice(directory.length + 1));
}
