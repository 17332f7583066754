import { listMailboxAddresses } from '@/utils/mailboxRules';

import type { Address, Mailbox, Message } from '../api/endpoints/api.schemas';
import type { DraftContent } from '../outbox';
import { excludeAddresses, mergeRecipients } from './parseRecipients';

type Recipients = Pick<DraftContent, 'to' | 'cc'>;

const listAddresses = (recipients: Address[]) => recipients.map(({ address }) => address);

/** A reply to one's own message goes to that message's recipients again. */
export function getReplyTargets({ direction, to, replyTo, from }: Message): Address[] {
  if (direction === 'out') return mergeRecipients(to);
  return mergeRecipients(replyTo.length > 0 ? replyTo : [from]).filter(({ address }) => address);
}

/** The recipients that "Reply all" reaches and "Reply" does not. */
export function listOtherRecipients(message: Message, mailbox: Mailbox): Address[] {
  return excludeAddresses(mergeRecipients(message.to, message.cc), [
    ...listMailboxAddresses(mailbox),
    ...listAddresses(getReplyTargets(message)),
  ]);
}

/** Adds each of the other recipients to the field that `message` has it in. */
export function addOtherRecipients(
  { to, cc }: Recipients,
  message: Message,
  mailbox: Mailbox,
): Recipients {
  const others = listOtherRecipients(message, mailbox);
  const otherCc = excludeAddresses(others, listAddresses(message.to));
  const otherTo = excludeAddresses(others, listAddresses(otherCc));
  return { to: mergeRecipients(to, otherTo), cc: mergeRecipients(cc, otherCc) };
}

export function includesOtherRecipient(
  { to, cc, bcc }: DraftContent,
  message: Message,
  mailbox: Mailbox,
): boolean {
  const others = listOtherRecipients(message, mailbox);
  return excludeAddresses(others, listAddresses([...to, ...cc, ...bcc])).length < others.length;
}
