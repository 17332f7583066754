import type { TFunction } from 'i18next';

import type { Address, Mailbox, Message } from '@/services/api/endpoints/api.schemas';
import { listMailboxAddresses } from '@/utils/mailboxRules';

// More names than fit on one line.
const MAX_SUMMARIZED_RECIPIENT_COUNT = 8;

export function isMailboxAddress(mailbox: Mailbox | undefined, { address }: Address): boolean {
  const ownAddresses = mailbox ? listMailboxAddresses(mailbox) : [];
  return ownAddresses.some((ownAddress) => ownAddress.toLowerCase() === address.toLowerCase());
}

/** Mail from a shared mailbox may be a teammate's, so it is never from "You". */
export function describeSender(t: TFunction, message: Message, mailbox: Mailbox | undefined) {
  if (message.direction === 'out' && !mailbox?.teamId) return t('common.you');
  return message.from.name || message.from.address || t('inbox.row.unknownSender');
}

export function describeRecipients(t: TFunction, message: Message, mailbox: Mailbox | undefined) {
  const recipients = [...message.to, ...message.cc].slice(0, MAX_SUMMARIZED_RECIPIENT_COUNT);
  if (recipients.length === 0) return t('thread.message.undisclosed');

  const names = recipients.map((recipient) =>
    isMailboxAddress(mailbox, recipient) && !mailbox?.teamId
      ? t('thread.message.me')
      : recipient.name || recipient.address,
  );
  return t('thread.message.recipients', { names: names.join(', ') });
}
