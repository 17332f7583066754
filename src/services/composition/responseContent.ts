import { listMailboxAddresses } from '@/utils/mailboxRules';

import type { Mailbox, Message, ThreadDetail } from '../api/endpoints/api.schemas';
import type { DraftContent } from '../outbox';
import { createNewContent } from './newContent';
import { excludeAddresses, mergeRecipients } from './parseRecipients';

export type ResponseMode = 'reply' | 'replyAll' | 'forward';

interface ResponseSource {
  mode: ResponseMode;
  thread: ThreadDetail;
  mailbox: Mailbox;
  /** Defaults to the last message that a person wrote. */
  messageId?: string;
}

export const MAX_SUBJECT_LENGTH = 998;

/** Builds a reply or a forward. The server adds the quote and the threading headers. */
export function createResponseContent(source: ResponseSource): DraftContent {
  const { mode, thread, mailbox, messageId } = source;
  const message =
    thread.messages.find(({ id }) => id === messageId) ?? findLatestWrittenMessage(thread.messages);
  if (!message) throw new Error(`thread ${thread.id} has no messages`);

  const ownAddresses = listMailboxAddresses(mailbox);
  return createNewContent(mailbox, {
    threadId: thread.id,
    sourceMessageId: message.id,
    lastSeenMessageId: thread.lastMessageId,
    fromAddress: findUsedAddress(message, ownAddresses) ?? mailbox.address,
    ...(mode === 'forward'
      ? getForwardFields(message)
      : getReplyFields(message, ownAddresses, mode === 'replyAll')),
  });
}

/** The last message that a person wrote or, when there is none, the last one. */
export function findLatestWrittenMessage(messages: Message[]): Message | undefined {
  return messages.findLast(({ isAutomatic }) => !isAutomatic) ?? messages.at(-1);
}

/** Returns the user's address that `message` was sent from or to. */
function findUsedAddress(message: Message, ownAddresses: string[]): string | undefined {
  const candidates = message.direction === 'out' ? [message.from] : [...message.to, ...message.cc];
  return candidates
    .map(({ address }) => ownAddresses.find((own) => own.toLowerCase() === address.toLowerCase()))
    .find(Boolean);
}

function getReplyFields(message: Message, ownAddresses: string[], includesAll: boolean) {
  const selectOthers = (recipients: Message['to']) =>
    includesAll ? excludeAddresses(recipients, ownAddresses) : [];
  const to = mergeRecipients(getReplyTargets(message), selectOthers(message.to));
  const toAddresses = to.map(({ address }) => address);
  return {
    kind: 'reply',
    subject: prefixSubject('Re:', message.subject, /^(re|aw|sv):/i),
    to,
    cc: excludeAddresses(mergeRecipients(selectOthers(message.cc)), toAddresses),
  } satisfies Partial<DraftContent>;
}

/** A reply to one's own message goes to that message's recipients again. */
function getReplyTargets({ direction, to, replyTo, from }: Message) {
  if (direction === 'out') return to;
  return (replyTo.length > 0 ? replyTo : [from]).filter(({ address }) => address);
}

function getForwardFields(message: Message) {
  return {
    kind: 'forward',
    subject: prefixSubject('Fwd:', message.subject, /^fwd?:/i),
    attachments: message.attachments.map(({ id, name, mime, size }) => ({
      id,
      name,
      mime,
      size,
      isForwarded: true,
    })),
  } satisfies Partial<DraftContent>;
}

function prefixSubject(prefix: string, subject: string, existingPrefix: RegExp): string {
  const prefixed = existingPrefix.test(subject) ? subject : `${prefix} ${subject}`;
  return prefixed.trim().slice(0, MAX_SUBJECT_LENGTH);
}
