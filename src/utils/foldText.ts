const DIACRITICS = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F]/g;
// Letters that Unicode does not decompose, and the Greek final sigma.
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTER = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/** Removes the differences that a search ignores: case, accents and character width. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(FOLDED_LETTER, (letter) => LETTER_FOLDS[letter] ?? letter);
}
