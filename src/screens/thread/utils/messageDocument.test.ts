import { darkColors } from '@/design-system';
import { buildMessage } from '@test/builders';

import { buildMessageDocument } from './messageDocument';

const DEFAULT_OPTIONS = { isDark: false, allowsRemoteImages: false, showsQuotedHistory: false };
const DARK_OPTIONS = { ...DEFAULT_OPTIONS, isDark: true };

function getPolicy(html: string): string[] | undefined {
  const leadingPolicy = /<head>\s*<meta http-equiv="Content-Security-Policy" content="([^"]+)"/;
  return leadingPolicy.exec(html)?.[1]?.split('; ');
}

test('starts with a policy that allows no script and nothing remote', () => {
  expect(getPolicy(buildMessageDocument(buildMessage(), DEFAULT_OPTIONS))).toEqual([
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    'upgrade-insecure-requests',
  ]);
});

test('relaxes only the image directive when the user loads images', () => {
  const strictPolicy = getPolicy(buildMessageDocument(buildMessage(), DEFAULT_OPTIONS));
  const options = { ...DEFAULT_OPTIONS, allowsRemoteImages: true };

  const policy = getPolicy(buildMessageDocument(buildMessage(), options));

  const changedDirectives = policy?.filter((directive) => !strictPolicy?.includes(directive));
  expect(changedDirectives).toEqual(['img-src data: https:']);
});

test('lightens the text of an email without a background in dark mode', () => {
  const html = buildMessageDocument(buildMessage(), DARK_OPTIONS);

  expect(html).toContain(`color: ${darkColors.text} !important`);
});

test('keeps the colours of a designed email in dark mode', () => {
  const message = buildMessage({ hasOwnColors: true });

  expect(buildMessageDocument(message, DARK_OPTIONS)).toBe(
    buildMessageDocument(message, DEFAULT_OPTIONS),
  );
});
