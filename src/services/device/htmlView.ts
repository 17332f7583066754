export interface HtmlViewProps {
  /**
   * A complete, sanitized HTML document with its CSP, a `width=device-width` viewport and no body
   * margin. Content wider than the view is scaled down to fit; the background is transparent.
   */
  html: string;
  accessibilityLabel: string;
  /** Called for http, https and mailto links. The view itself never navigates. */
  onLinkPress: (url: string) => void;
}

/** Reports whether a link in an email may be opened. */
export function isOpenableLink(url: string): boolean {
  return /^(https?:\/\/|mailto:)/i.test(url);
}
