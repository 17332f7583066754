import type { Browser } from '@/services/device';

import { toAppUrl } from './browserLinks';

const POLL_INTERVAL_MS = 50;

export const popupBrowser: Browser = {
  openAuthSession(url) {
    const popup = window.open(url, '_blank', 'popup,width=390,height=844');
    return new Promise((resolve) => {
      const timer = setInterval(() => {
        const redirectUrl = popup ? readRedirectUrl(popup) : undefined;
        if (popup && !popup.closed && !redirectUrl) return;
        clearInterval(timer);
        popup?.close();
        resolve(redirectUrl);
      }, POLL_INTERVAL_MS);
    });
  },
  async openLink(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openAppSettings() {
    console.info(
      'A phone opens its Settings here. In the preview, use dunlinPreview.setPermission.',
    );
  },
};

function readRedirectUrl(popup: Window): string | undefined {
  try {
    return popup.location.pathname === '/oauth' ? toAppUrl(popup.location) : undefined;
  } catch {
    // The location is unreadable until the provider redirects back to this origin.
    return undefined;
  }
}
