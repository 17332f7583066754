const VISIBLE_DURATION_MS = 6000;
const BANNER_ID = 'system-notification';
const BANNER_STYLE = `position: fixed; top: 8px; inset-inline: 8px; z-index: 10000; display: grid;
  gap: 2px; padding: 12px 16px; border: 0; border-radius: 20px; background: #2c2c2e; color: #fff;
  box-shadow: 0 8px 24px #0004; font: 14px/19px system-ui, sans-serif; text-align: start;
  cursor: pointer`;

/** Imitates the banner that a phone's system draws above every app. A new one replaces the last. */
export function showNotificationBanner(
  content: { title: string; body: string },
  onTap: () => void,
) {
  const title = Object.assign(document.createElement('strong'), { textContent: content.title });
  const banner = Object.assign(document.createElement('button'), { id: BANNER_ID });
  banner.style.cssText = BANNER_STYLE;
  banner.ariaLabel = `Notification: ${content.title}. ${content.body}`;
  banner.append(title, content.body);
  banner.onclick = () => {
    banner.remove();
    onTap();
  };

  document.getElementById(BANNER_ID)?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}
