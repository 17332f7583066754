import { createReadStream, readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { PORTS, PREVIEW_URL } from './environment';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');
const CONTENT_TYPES: Partial<Record<string, string>> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

const exportedPaths = new Set(
  readdirSync(EXPORT_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name)),
);

// Any other path, such as /sign-in, stands for a deep link and gets the app's page.
createServer((request, response) => {
  const { pathname } = new URL(request.url ?? '/', PREVIEW_URL);
  const requestedPath = path.join(EXPORT_DIRECTORY, decodeURIComponent(pathname));
  const filePath = exportedPaths.has(requestedPath)
    ? requestedPath
    : path.join(EXPORT_DIRECTORY, 'index.html');
  response.setHeader(
    'Content-Type',
    CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
  );
  createReadStream(filePath).pipe(response);
}).listen(PORTS.preview, 'localhost');
