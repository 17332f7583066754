import { useTranslation } from 'react-i18next';

import { useMailbox } from '@/hooks/useMailboxes';

/** The label says who can read the note: a contact belongs to the owner of the mailbox. */
export function useNoteLabel(mailboxId: string): string {
  const { t } = useTranslation();
  return useMailbox(mailboxId)?.teamId ? t('contact.teamNote') : t('contact.privateNote');
}
