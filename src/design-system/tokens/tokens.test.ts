import { darkColors, getAddressTint, lightColors } from './colors';
import { resolveTypography, typography } from './typography';

const MIN_TEXT_CONTRAST = 4.5;

// WCAG 2.2, "relative luminance".
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast({ text, fill }: { text: string; fill: string }): number {
  const luminances = [getLuminance(text), getLuminance(fill)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text colours have a contrast of 4.5:1 on their fills', (_scheme, colors) => {
  const foregrounds = [colors.text, colors.textSecondary, colors.accent, colors.danger];
  const fills = [colors.page, colors.surface, colors.raised, colors.noteFill, colors.dangerFill];
  const pairs = [
    ...foregrounds.flatMap((text) => fills.map((fill) => ({ text, fill }))),
    ...Object.values(colors.tints),
    { text: colors.onPrimary, fill: colors.primary },
    { text: colors.onAccent, fill: colors.accent },
    { text: colors.text, fill: colors.successFill },
  ];

  expect(pairs.filter((pair) => getContrast(pair) < MIN_TEXT_CONTRAST)).toEqual([]);
});

test('the tint of an address ignores its case', () => {
  expect(getAddressTint('Priya@Example.org')).toBe(getAddressTint('priya@example.org'));
});

describe('resolveTypography', () => {
  test.each(['Grüße', 'Привет', 'Tiếng Việt', 'Launch 🚀'])(
    'keeps the bundled font for %s',
    (text) => {
      expect(resolveTypography('title', text)).toBe(typography.title);
    },
  );

  test.each(['مرحبا', 'שלום', 'नमस्ते', 'வணக்கம்', 'สวัสดี', 'こんにちは', '안녕하세요'])(
    'uses the untracked system font of the same weight for %s',
    (text) => {
      const { fontFamily, letterSpacing, fontWeight } = resolveTypography('title', text);

      expect({ fontFamily, letterSpacing, fontWeight }).toEqual({ fontWeight: '600' });
    },
  );

  test('replaces Nunito for Greek, but not Inter', () => {
    const fonts = (['body', 'label'] as const).map(
      (variant) => resolveTypography(variant, 'Γειά').fontFamily,
    );

    expect(fonts).toEqual([undefined, typography.label.fontFamily]);
  });

  test.each(['ที่นี่', 'அஞ்சல்', 'البريد'])('raises the line height for %s', (text) => {
    expect(resolveTypography('display', text).lineHeight).toBeGreaterThan(
      typography.display.lineHeight,
    );
  });
});
