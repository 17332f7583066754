import { MailboxCard } from '@/components/MailboxCard';
import { SectionHeader } from '@/design-system';
import type { Mailbox } from '@/services/api/endpoints/api.schemas';

interface MailboxSectionProps {
  title: string;
  mailboxes: Mailbox[];
}

export function MailboxSection({ title, mailboxes }: MailboxSectionProps) {
  if (mailboxes.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {mailboxes.map((mailbox) => (
        <MailboxCard key={mailbox.id} mailbox={mailbox} />
      ))}
    </>
  );
}
