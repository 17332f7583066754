import type { Mailbox, Suggestion } from '../api/endpoints/api.schemas';
import type { DraftContent } from '../outbox';
import { appendSignature } from './signature';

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
