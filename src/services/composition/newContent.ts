import type { Mailbox, Suggestion } from '../api/endpoints/api.schemas';
import type { DraftContent } from '../outbox';
import { appendSignature, replaceSignature } from './signature';

/** The chosen mailbox when it can send; otherwise the first that can, personal before shared. */
export function findDefaultMailbox(mailboxes: Mailbox[], chosenId?: string): Mailbox | undefined {
  const senders = mailboxes.filter(({ canSend }) => canSend);
  return (
    senders.find(({ id }) => id === chosenId) ??
    senders.find(({ teamId }) => !teamId) ??
    senders[0] ??
    mailboxes[0]
  );
}

export function createNewContent(mailbox: Mailbox, fields: Partial<DraftContent>): DraftContent {
  return {
    mailboxId: mailbox.id,
    fromAddress: mailbox.address,
    kind: 'new',
    origin: 'user',
    to: [],
    cc: [],
    bcc: [],
    subject: '',
    attachments: [],
    ...fields,
    body: appendSignature(fields.body ?? '', mailbox),
  };
}

/** The fields of a draft that picking an AI suggestion replaces. */
export function getSuggestionFields(
  { body, unverifiedDetails, unansweredQuestions }: Suggestion,
  mailbox: Mailbox | undefined,
) {
  return {
    origin: 'ai',
    body: appendSignature(body, mailbox),
    unverifiedDetails,
    unansweredQuestions,
  } satisfies Partial<DraftContent>;
}

/** In another mailbox a draft gets that one's signature, and no longer belongs to a thread. */
export function changeSender(
  content: DraftContent,
  previousMailbox: Mailbox | undefined,
  mailbox: Mailbox,
  fromAddress: string,
): DraftContent {
  if (mailbox.id === content.mailboxId) return { ...content, fromAddress };
  return {
    ...content,
    mailboxId: mailbox.id,
    fromAddress,
    body: replaceSignature(content.body, previousMailbox, mailbox),
    kind: 'new',
    threadId: undefined,
    sourceMessageId: undefined,
    lastSeenMessageId: undefined,
    attachments: content.attachments.filter(({ isForwarded }) => !isForwarded),
  };
}
