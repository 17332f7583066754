const MAX_ADDRESS_LENGTH = 254;
const ATOM = String.raw`[^\s"(),.:;<>@[\\\]]+`;
const DOMAIN_LABEL = String.raw`[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]*[\p{L}\p{M}\p{N}])?`;
const ADDRESS_PATTERN = new RegExp(
  String.raw`^${ATOM}(?:\.${ATOM})*@${DOMAIN_LABEL}(?:\.${DOMAIN_LABEL})+$`,
  'u',
);

/** Removes what typing and copying add: spaces, invisible marks, full-width forms and "mailto:". */
export function cleanEmailAddress(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^mailto:/i, '');
}

/** Accepts a dot-atom local part (RFC 5322 section 3.4.1) and international domains. */
export function isValidEmailAddress(address: string): boolean {
  return address.length <= MAX_ADDRESS_LENGTH && ADDRESS_PATTERN.test(address);
}
