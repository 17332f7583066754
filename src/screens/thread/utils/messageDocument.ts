import { darkColors, lightColors, spacing } from '@/design-system';
import type { Message } from '@/services/api/endpoints/api.schemas';

interface MessageDocumentOptions {
  isDark: boolean;
  allowsRemoteImages: boolean;
  showsQuotedHistory: boolean;
}

function buildContentSecurityPolicy(allowsRemoteImages: boolean): string {
  return [
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    allowsRemoteImages ? 'img-src data: https:' : 'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    'upgrade-insecure-requests',
  ].join('; ');
}

// An email that sets no background chose its text colours for a white one.
const DARK_TEXT_STYLE = `
  body, body * { color: ${darkColors.text} !important; }
  body a, body a * { color: ${darkColors.accent} !important; }`;

// The view scales a designed email as a whole. In any other, a wide table must not shrink the text.
const SCROLLING_TABLE_STYLE = `
  table:not([width$="%"]):not([style*="%"]) {
    display: block;
    box-sizing: border-box;
    width: fit-content;
    max-width: 100%;
    overflow-x: auto;
  }`;

const HIDDEN_IMAGE_STYLE = 'img:not([src^="data:"]) { display: none !important; }';
const HIDDEN_QUOTE_STYLE = '.dunlin-quote { display: none !important; }';

function buildStyleSheet(message: Message, options: MessageDocumentOptions): string {
  const hasDarkCanvas = options.isDark && !message.hasOwnColors;
  const colors = hasDarkCanvas ? darkColors : lightColors;

  // -apple-system-body follows the text size setting on iOS; Android scales a web view by itself.
  return `
    html { -webkit-text-size-adjust: 100%; }
    body {
      margin: 0;
      font: 15px system-ui, sans-serif;
      font: -apple-system-body;
      line-height: 1.5;
      color: ${colors.text};
      overflow-wrap: break-word;
    }
    a { color: ${colors.accent}; }
    p { margin: 0 0 0.7em; }
    img { max-width: 100%; height: auto; }
    pre { white-space: pre-wrap; }
    blockquote {
      margin-inline: 0;
      padding-inline-start: ${spacing.md}px;
      border-inline-start: 2px solid ${colors.border};
    }
    ${hasDarkCanvas ? DARK_TEXT_STYLE : ''}
    ${message.hasOwnColors ? '' : SCROLLING_TABLE_STYLE}
    ${options.allowsRemoteImages ? '' : HIDDEN_IMAGE_STYLE}
    ${options.showsQuotedHistory ? '' : HIDDEN_QUOTE_STYLE}`;
}

/** Wraps the sanitized body. The policy comes first because it applies only to what follows it. */
export function buildMessageDocument(message: Message, options: MessageDocumentOptions): string {
  const policy = buildContentSecurityPolicy(options.allowsRemoteImages);

  return `<!doctype html><html><head>
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<meta http-equiv="x-dns-prefetch-control" content="off">
<style>${buildStyleSheet(message, options)}</style>
</head><body dir="auto">${message.bodyHtml}</body></html>`;
}
