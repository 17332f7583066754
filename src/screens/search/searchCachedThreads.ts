import type { Thread } from '@/services/api/endpoints/api.schemas';
import { foldText } from '@/utils/foldText';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
// Thai, Lao, Myanmar, Khmer, kana and Han: scripts written without spaces between words.
const UNSPACED_RUN = /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u30FF\u3400-\u9FFF]+/g;

function splitWords(text: string): string[] {
  return foldText(text).replace(UNSPACED_RUN, ' $& ').match(WORD) ?? [];
}

function getSearchableText({ subject, summary, snippet, participants }: Thread): string {
  const people = participants.flatMap(({ name, address }) => [name, address]);
  return [subject, summary, snippet, ...people].join(' ');
}

/** Every word of `query` must start a word of the thread or, in an unspaced script, be inside one. */
export function searchCachedThreads(threads: Thread[], query: string): Thread[] {
  const substrings = splitWords(query).map((word) =>
    word.match(UNSPACED_RUN) ? word : ` ${word}`,
  );
  if (substrings.length === 0) return [];

  return threads.filter((thread) => {
    const text = ` ${splitWords(getSearchableText(thread)).join(' ')}`;
    return substrings.every((substring) => text.includes(substring));
  });
}
