import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { API_URL, connectMailbox, createUser, expect, test, waitForThread } from './support';
import { getThreadRow } from './support/threadRows';
import { getButton, openEmail, openInboxTab, readDeviceStorage } from './support/threadScreen';

const REMOTE_ORIGIN = 'https://remote.example';

const ACTIVE_HTML = `<p id="status">Untouched</p>
<script>document.getElementById('status').textContent = 'Script ran'</script>
<img src="data:," onerror="document.getElementById('status').textContent = 'Handler ran'">
<script src="${REMOTE_ORIGIN}/script.js"></script>
<link rel="stylesheet" href="${REMOTE_ORIGIN}/style.css">
<img src="${REMOTE_ORIGIN}/photo.svg" width="200" height="100" alt="Photo">`;

const TRACKER_HTML = `<img src="${REMOTE_ORIGIN}/pixel.gif" width="1" height="1">`;

function openHtmlEmail(page: Page, body: string) {
  const headers = { 'Content-Type': 'text/html; charset=utf-8' };
  return openEmail(page, { subject: 'Spring catalogue', body, headers });
}

function getMessageFrame(page: Page) {
  return page.getByTitle('Email from Priya Nair').contentFrame();
}

/** Answers each request for the remote origin itself, and returns the live list of their paths. */
async function interceptRemoteRequests(page: Page): Promise<string[]> {
  const paths: string[] = [];
  await page.context().route(`${REMOTE_ORIGIN}/**`, (route) => {
    paths.push(new URL(route.request().url()).pathname);
    const body = '<svg xmlns="http://www.w3.org/2000/svg" width="200" height="100"/>';
    return route.fulfill({ contentType: 'image/svg+xml', body });
  });
  return paths;
}

async function waitUntilMessageLoaded(page: Page): Promise<void> {
  const paragraph = getMessageFrame(page).locator('p');
  await expect.poll(() => paragraph.evaluate(() => document.readyState)).toBe('complete');
}

test('scripts never run and nothing remote loads by itself', async ({ page }) => {
  const requestedPaths = await interceptRemoteRequests(page);

  await openHtmlEmail(page, ACTIVE_HTML + TRACKER_HTML);

  await waitUntilMessageLoaded(page);
  await expect(getMessageFrame(page).locator('p')).toHaveText('Untouched');
  await expect(getMessageFrame(page).locator('script, [onerror]')).toHaveCount(0);
  expect(requestedPaths).toEqual([]);
});

test('"Load images" requests the images but not the tracker', async ({ page }) => {
  const requestedPaths = await interceptRemoteRequests(page);
  await openHtmlEmail(page, ACTIVE_HTML + TRACKER_HTML);
  await expect(page.getByText('1 tracker blocked')).toBeVisible();

  await getButton(page, 'Load images').tap();

  await expect(getMessageFrame(page).getByAltText('Photo')).toBeVisible();
  await waitUntilMessageLoaded(page);
  expect(requestedPaths).toEqual(['/photo.svg']);
});

// A phone's web view has no sandbox, so the document is tested as a page of its own.
test('the document policy alone stops unsanitized content', async ({ page, consoleErrors }) => {
  const requestedPaths = await interceptRemoteRequests(page);
  await openHtmlEmail(page, '<p>Placeholder</p>');
  const html = (await getMessageFrame(page).owner().getAttribute('srcdoc')) ?? '';

  await page.goto('about:blank');
  await page.setContent(html.replace('<p>Placeholder</p>', ACTIVE_HTML));

  await expect(page.locator('p')).toHaveText('Untouched');
  expect(requestedPaths).toEqual([]);
  // Chromium logs an error for everything that the policy blocks.
  for (const error of consoleErrors.splice(0)) expect(error).toContain('Content Security Policy');
});

test('a designed email is scaled to the width of the screen', async ({ page }) => {
  await openHtmlEmail(
    page,
    '<table width="640" bgcolor="#fbf3e4"><tr><td>First</td><td align="right">Last</td></tr></table>',
  );

  await expect(getMessageFrame(page).getByText('Last')).toBeInViewport({ ratio: 0.99 });
});

test('a wide table does not shrink the text around it', async ({ page }) => {
  const cells = '<td>Uncoated</td>'.repeat(20);
  await openHtmlEmail(page, `<p>Figures</p><table width="2000"><tr>${cells}</tr></table>`);

  await expect(getMessageFrame(page).locator('body')).toHaveAttribute('style', /scale\(1\)/);
});

test('black text is readable in dark mode', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await openHtmlEmail(page, '<p style="color: black">Dear Ines</p>');

  await expect(getMessageFrame(page).locator('p')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a mailto link opens the Composer', async ({ page }) => {
  await openHtmlEmail(page, '<a href="mailto:orders@client.example?subject=Order">Order now</a>');

  await getMessageFrame(page).getByRole('link', { name: 'Order now' }).tap();

  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue('Order');
});

test('an attachment downloads intact', async ({ page }) => {
  const part = 'Content-Type: text/csv\nContent-Disposition: attachment; filename="prices.csv"';
  await openEmail(page, {
    subject: 'Prices',
    headers: { 'Content-Type': 'multipart/mixed; boundary=part' },
    body: `--part\n\nAttached.\n--part\n${part}\n\nposter,12\n--part--`,
  });
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'prices.csv' }).tap();

  expect(await readFile(await (await download).path(), 'utf8')).toBe('poster,12');
});

test('a prefetched thread opens after a restart without the server', async ({ page }) => {
  const user = await createUser();
  const email = { subject: 'Directions', body: 'Hello.\n\nTake the second door.' };
  await connectMailbox(user, { emails: [email] });
  await openInboxTab(page, user, await waitForThread(user, email.subject));
  await expect.poll(() => readDeviceStorage(page)).toContain('bodyHtml');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('queryCache')))
    .toContain(email.subject);

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'Other' }).tap();
  await getThreadRow(page, email.subject).tap();

  await expect(getButton(page, 'About Priya Nair')).toBeVisible();
  await expect(page.getByText('Hello.', { exact: true })).toBeVisible();
});
