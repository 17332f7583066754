/** Usage: npm run dev:deliver-mail -- [--to ADDRESS] [FILE.eml] */
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { getDevPorts, readPortOffset } from '../ports';

const apiUrl = `http://127.0.0.1:${getDevPorts(readPortOffset()).api}`;

function buildSampleEmail(recipient: string): string {
  return [
    'From: Priya Nair <priya@northwind.example>',
    `To: ${recipient}`,
    'Subject: Launch date moved up',
    `Date: ${new Date().toUTCString()}`,
    `Message-ID: <${randomUUID()}@northwind.example>`,
    'Content-Type: text/plain; charset=utf-8',
    '',
    'Hi,',
    '',
    'The launch has moved up to next Tuesday. Can you send the final files by tomorrow?',
    '',
    'Priya',
  ].join('\r\n');
}

async function deliverMail(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { to: { type: 'string', default: 'mara@studio.example' } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  const body = filePath ? new Uint8Array(await readFile(filePath)) : buildSampleEmail(values.to);
  const response = await fetch(
    `${apiUrl}/dev/mail-accounts/${encodeURIComponent(values.to)}/messages`,
    { method: 'POST', body },
  ).catch(() => {
    throw new Error(`No dev server answers at ${apiUrl}. Start it with npm run dev.`);
  });
  if (!response.ok) {
    throw new Error(`Delivery failed with status ${response.status}: ${await response.text()}`);
  }
  console.log(`Delivered to ${values.to}.`);
}

deliverMail().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
