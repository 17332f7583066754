import { isValidEmailAddress } from '@/utils/emailAddress';

import type { Comment } from '../api/endpoints/api.schemas';
import type { DraftContent } from '../outbox';

type RecipientProblem = 'noRecipients' | 'invalidEmail' | 'tooManyRecipients';

const MAX_RECIPIENT_COUNT = 100;
/** About five words. A shorter match, such as "let me know", is usually a coincidence. */
const PASSAGE_LENGTH = 24;
const CJK_PASSAGE_LENGTH = 12;
const CJK_CHARACTER = /[\u3040-\u9FFF\uAC00-\uD7AF]/;

export function findRecipientProblem({ to, cc, bcc }: DraftContent): RecipientProblem | undefined {
  const recipients = [...to, ...cc, ...bcc];
  if (recipients.length === 0) return 'noRecipients';
  if (recipients.length > MAX_RECIPIENT_COUNT) return 'tooManyRecipients';
  return recipients.every(({ address }) => isValidEmailAddress(address))
    ? undefined
    : 'invalidEmail';
}

/** The amounts, links and addresses that the model made up and that are still in the body. */
export function findUnverifiedDetails({ body, unverifiedDetails = [] }: DraftContent): string[] {
  return unverifiedDetails.filter((detail) => body.includes(detail));
}

/** The comments that share a passage with `text`, ignoring case, spacing and punctuation. */
export function findQuotedComments(text: string, comments: Comment[]): Comment[] {
  const normalizedText = normalizeText(text);
  return comments.filter((comment) =>
    listPassages(normalizeText(comment.text)).some((passage) => normalizedText.includes(passage)),
  );
}

/** A short comment counts only as a whole, and a very short one ("Thanks!") not at all. */
function listPassages(text: string): string[] {
  const length = CJK_CHARACTER.test(text) ? CJK_PASSAGE_LENGTH : PASSAGE_LENGTH;
  if (text.length < length) return text.length >= length / 2 ? [text] : [];
  return Array.from({ length: text.length - length + 1 }, (_, start) =>
    text.slice(start, start + length),
  );
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}
