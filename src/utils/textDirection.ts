type TextDirection = 'ltr' | 'rtl';

// Hebrew to Arabic Extended-A, and the Hebrew and Arabic presentation forms.
const RTL_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the direction of the first letter of `text` (UAX #9, rules P2 and P3). */
export function getTextDirection(text: string): TextDirection {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? '';
  return RTL_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}
