import { listMailboxAddresses } from '@/utils/mailboxRules';

import type { Mailbox, Message, ThreadDetail } from '../api/endpoints/api.schemas';
import type { DraftContent, LocalDraft } from '../outbox';
import { createNewContent } from './newContent';
import { addOtherRecipients, getReplyTargets, includesOtherRecipient } from './replyRecipients';

export type ResponseMode = 'reply' | 'replyAll' | 'forward';

interface ResponseSource {
  mode: ResponseMode;
  thread: ThreadDetail;
  mailbox: Mailbox;
  /** Defaults to the result of `findMessageToAnswer`. */
  messageId?: string;
}

export const MAX_SUBJECT_LENGTH = 998;

/** Builds a reply or a forward. The server adds the quote and the threading headers. */
export function createResponseContent(source: ResponseSource): DraftContent {
  const { mode, thread, mailbox, messageId } = source;
  const message = thread.messages.find(({ id }) => id === messageId) ?? findMessageToAnswer(thread);
  if (!message) throw new Error(`thread ${thread.id} has no messages`);

  return createNewContent(mailbox, {
    threadId: thread.id,
    sourceMessageId: message.id,
    lastSeenMessageId: thread.lastMessageId,
    fromAddress: findUsedAddress(message, listMailboxAddresses(mailbox)) ?? mailbox.address,
    ...(mode === 'forward'
      ? getForwardFields(message)
      : getReplyFields(message, mailbox, mode === 'replyAll')),
  });
}

/** Returns the unsent draft that responds to `message` in `mode`, if the user has started one. */
export function findResponseDraft(
  drafts: readonly LocalDraft[],
  mode: ResponseMode,
  message: Message,
  mailbox: Mailbox,
): LocalDraft | undefined {
  function getResponseMode(content: DraftContent): ResponseMode {
    if (content.kind === 'forward') return 'forward';
    return includesOtherRecipient(content, message, mailbox) ? 'replyAll' : 'reply';
  }

  return drafts.find(
    ({ state, content }) =>
      state === 'editing' &&
      content.sourceMessageId === message.id &&
      getResponseMode(content) === mode,
  );
}

/**
 * The last message that a person wrote or, when there is none, the last one. The user's own messages
 * after an open question are forwards, which are skipped.
 */
export function findMessageToAnswer({
  messages,
  followUpState,
  followUpSince,
}: Pick<ThreadDetail, 'messages' | 'followUpState' | 'followUpSince'>): Message | undefined {
  const askedAt = followUpSince && followUpState !== 'done' ? Date.parse(followUpSince) : Infinity;
  const isCandidate = ({ isAutomatic, direction, sentAt }: Message) =>
    !isAutomatic && (direction === 'in' || Date.parse(sentAt) <= askedAt);
  return messages.findLast(isCandidate) ?? messages.at(-1);
}

/** Returns the user's address that `message` was sent from or to. */
function findUsedAddress(message: Message, ownAddresses: string[]): string | undefined {
  const candidates = message.direction === 'out' ? [message.from] : [...message.to, ...message.cc];
  return candidates
    .map(({ address }) => ownAddresses.find((own) => own.toLowerCase() === address.toLowerCase()))
    .find(Boolean);
}

function getReplyFields(message: Message, mailbox: Mailbox, includesAll: boolean) {
  const recipients = { to: getReplyTargets(message), cc: [] };
  return {
    kind: 'reply',
    subject: prefixSubject('Re:', message.subject, /^(re|aw|sv):/i),
    ...(includesAll ? addOtherRecipients(recipients, message, mailbox) : recipients),
  } satisfies Partial<DraftContent>;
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
