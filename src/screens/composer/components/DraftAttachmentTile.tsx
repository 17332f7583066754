import { useEffect, useState } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { AttachmentTile } from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';
import type { DraftAttachment } from '@/services/outbox';
import { describeAttachment } from '@/utils/describeAttachment';

interface DraftAttachmentTileProps {
  attachment: DraftAttachment;
  onRemove: () => void;
}

export function DraftAttachmentTile({ attachment, onRemove }: DraftAttachmentTileProps) {
  const { fileStore } = useDevice();
  const formatters = useFormatters();
  const [thumbnailUri, setThumbnailUri] = useState<string>();
  const { name, mime, path } = attachment;

  useEffect(() => {
    if (path && mime.startsWith('image/')) void fileStore.getUri(path).then(setThumbnailUri);
  }, [fileStore, path, mime]);

  return (
    <AttachmentTile
      name={name}
      mime={mime}
      detail={describeAttachment(formatters, attachment)}
      thumbnailUri={thumbnailUri}
      onRemove={onRemove}
    />
  );
}
