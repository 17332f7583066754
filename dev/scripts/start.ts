import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { getDevPorts, readPortOffset } from '../ports';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

const POLL_INTERVAL_MS = 500;

async function assertPortIsFree(port: number, serviceName: string): Promise<void> {
  const server = createServer().listen(port, 'localhost');
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port}, which ${serviceName} needs, is in use. Stop the process that listens on it, ` +
        'or set DEV_PORT_OFFSET (for example to 100) to move all dev ports.',
    );
  }
  await once(server.close(), 'close');
}

async function waitUntilServing(url: string): Promise<void> {
  const fetchStatus = () =>
    fetch(url).then(
      ({ status }) => status,
      () => undefined,
    );
  while ((await fetchStatus()) !== 200) await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
}

async function startDevServers(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const ports = getDevPorts(readPortOffset());
  await assertPortIsFree(ports.api, 'the API server');
  await assertPortIsFree(ports.preview, 'Metro');

  console.log('Starting the API server and Metro. The first build of each takes a few minutes.');
  const { result } = concurrently(
    [
      { name: 'server', command: `go -C server run ./dev ${isLan ? '-lan' : ''}` },
      {
        name: 'app',
        command: `expo start dev --port ${ports.preview} ${isLan ? '--lan' : '--localhost'}`,
        env: EXPO_ENVIRONMENT,
      },
    ],
    {
      killOthersOn: ['success', 'failure'],
      successCondition: 'first',
      prefixColors: ['cyan', 'magenta'],
    },
  );

  const previewUrl = `http://localhost:${ports.preview}`;
  void Promise.all([
    waitUntilServing(`http://localhost:${ports.api}/readyz`),
    waitUntilServing(`${previewUrl}/status`),
  ]).then(() => console.log(`\nDunlin is ready. Preview: ${previewUrl} (Ctrl-C stops it)\n`));

  // The process that failed has already printed the cause.
  await result.catch(() => (process.exitCode = 1));
}

startDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
