import { normalizeDigits } from '@/utils/normalizeDigits';

export const CODE_LENGTH = 6;

const COMPLETE_CODE = /\b\d{3}[\s-]?\d{3}\b/;

/** Returns the code's digits from typed input, or from a pasted sentence that contains the code. */
export function extractSignInCode(input: string): string {
  const text = normalizeDigits(input);
  const candidate = COMPLETE_CODE.exec(text)?.[0] ?? text;
  return candidate.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
