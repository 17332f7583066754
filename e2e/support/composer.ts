import type { Page } from '@playwright/test';

import type { ExternalFile } from '@/services/device';

import { getButton } from './threadScreen';

// A 2 × 2 PNG.
const PHOTO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAIAAAD91JpzAAAAFklEQVQI12NsP/eagYGBJfbjQgYGBgAkOwQ1RtKOBwAAAABJRU5ErkJggg==';

export const SHARED_PHOTO: ExternalFile = {
  uri: `data:image/png;base64,${PHOTO_BASE64}`,
  name: 'Shoreline.png',
  mime: 'image/png',
};

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function sharePhoto(page: Page): Promise<void> {
  return page.evaluate((photo) => window.dunlinPreview.shareItem({ files: [photo] }), SHARED_PHOTO);
}

/** Taps the button named `label` and picks a PDF file with `content`. */
export async function attachPdf(page: Page, label: string, name: string, content: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, label).tap();
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer: content });
}
