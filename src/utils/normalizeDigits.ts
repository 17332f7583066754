// The code point of zero in Arabic, Persian, Devanagari, Bengali, Tamil, Telugu, Thai and
// full-width digits. Unicode encodes each set from 0 to 9 consecutively.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0be6, 0x0c66, 0x0e50, 0xff10];

/** Replaces the digits of the supported scripts with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/\D/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}
