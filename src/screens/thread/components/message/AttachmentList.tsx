import { AttachmentTile } from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';
import type { Attachment } from '@/services/api/endpoints/api.schemas';
import { describeAttachment } from '@/utils/describeAttachment';

import { useOpenAttachment } from '../../hooks/useOpenAttachment';
import { TruncatedList } from './TruncatedList';

interface AttachmentListProps {
  mailboxId: string;
  attachments: Attachment[];
}

export function AttachmentList({ mailboxId, attachments }: AttachmentListProps) {
  return (
    <TruncatedList>
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} mailboxId={mailboxId} attachment={attachment} />
      ))}
    </TruncatedList>
  );
}

function AttachmentRow({ mailboxId, attachment }: { mailboxId: string; attachment: Attachment }) {
  const formatters = useFormatters();
  const { openAttachment, progress } = useOpenAttachment(mailboxId, attachment);

  return (
    <AttachmentTile
      name={attachment.name}
      mime={attachment.mime}
      detail={describeAttachment(formatters, attachment)}
      progress={progress}
      onPress={openAttachment}
    />
  );
}
