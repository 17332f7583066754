import { cleanEmailAddress, isValidEmailAddress } from '@/utils/emailAddress';

import type { Address } from '../api/endpoints/api.schemas';

// Also the commas and semicolons of Chinese, Japanese and Arabic keyboards.
const SEPARATORS = String.raw`,;\r\n\t，；、،؛`;
const QUOTED_TEXT = String.raw`"(?:\\.|[^"\\])*"|“[^”]*”`;
const BRACKETED_ADDRESS = String.raw`<[^<>]*>|\[mailto:[^\]]*\]`;

const ENTRY_PATTERN = new RegExp(`(?:${QUOTED_TEXT}|[^${SEPARATORS}])+`, 'g');
const WORD_PATTERN = new RegExp(
  String.raw`${QUOTED_TEXT}|${BRACKETED_ADDRESS}|\([^()]*\)|<?[^\s<]+`,
  'g',
);
/** Outlook's `Nair, Priya <p@example.com>`, whose comma separates nothing. */
const UNQUOTED_NAME_PATTERN = /(^|[;\n]|> ?,) ?(\p{L}[^,;\n@<>"]*,[^,;\n@<>"]*\p{L}\.?) ?(?=<)/gu;
const TRAILING_SEPARATOR_PATTERN = new RegExp(`[${SEPARATORS}]$`);
// A keyboard's ".com" key adds 4 characters at once.
const MIN_PASTE_LENGTH = 6;

/** Splits a list as people type or paste it. Text that is no address is kept, to be marked invalid. */
export function parseRecipients(text: string): Address[] {
  const entries = text.replace(UNQUOTED_NAME_PATTERN, '$1 "$2" ').match(ENTRY_PATTERN) ?? [];
  return mergeRecipients(entries.flatMap(parseEntry));
}

/** Keeps the first occurrence of each address, ignoring case. */
export function mergeRecipients(...lists: Address[][]): Address[] {
  const recipientsByAddress = new Map<string, Address>();
  for (const recipient of lists.flat()) {
    const key = recipient.address.toLowerCase();
    if (!recipientsByAddress.has(key)) recipientsByAddress.set(key, recipient);
  }
  return [...recipientsByAddress.values()];
}

export function excludeAddresses(recipients: Address[], addresses: string[]): Address[] {
  const excluded = new Set(addresses.map((address) => address.toLowerCase()));
  return recipients.filter(({ address }) => !excluded.has(address.toLowerCase()));
}

/** Reports whether an edit of a recipient field finished an address, by a separator or a paste. */
export function isRecipientTextComplete(previousText: string, text: string): boolean {
  if (!text.includes('@') || text.length <= previousText.length) return false;
  if (text.length - previousText.length >= MIN_PASTE_LENGTH) return true;
  if (text.endsWith(' ')) return isValidEmailAddress(cleanEmailAddress(text));
  return TRAILING_SEPARATOR_PATTERN.test(text);
}

function parseEntry(entry: string): Address[] {
  const words = entry.match(WORD_PATTERN) ?? [];
  const recipients: Address[] = [];
  let nameWords: string[] = [];

  words.forEach((word, index) => {
    if (isAddressWord(word, words[index + 1])) {
      recipients.push(createRecipient(nameWords.join(' '), word));
      nameWords = [];
    } else {
      nameWords.push(word);
    }
  });

  const remainder = nameWords.join(' ');
  const isTrailingComment = recipients.length > 0 && /^(\(.*\)|\p{P}*)$/u.test(remainder);
  const address = isTrailingComment ? '' : extractAddress(remainder);
  return address ? [...recipients, { address }] : recipients;
}

function isAddressWord(word: string, nextWord = ''): boolean {
  if (/^(<|\[mailto:)/.test(word)) return true;
  const isQuotedName = /^["“]/.test(word) && nextWord.startsWith('<');
  return /.[@＠]/.test(word) && !isQuotedName;
}

function createRecipient(nameText: string, addressWord: string): Address {
  const address = extractAddress(addressWord);
  // "priya nair@example.com" is a mistyped address, and must not go to nair@example.com.
  if (/^\p{Ll}/u.test(nameText) && !/^[<[(]/.test(addressWord)) {
    return { address: `${nameText} ${address}` };
  }
  const name = nameText.replace(/^["“']|["”']$/g, '').replace(/\\(.)/g, '$1');
  return name ? { name, address } : { address };
}

function extractAddress(word: string): string {
  const unwrapped = word.replace(/^[<[("“']+|[>\])"”'.]+$/g, '');
  return cleanEmailAddress(unwrapped.replace(/^(mailto:[^?]*)\?.*/i, '$1'));
}
