import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/contexts/DeviceContext';
import { useToast } from '@/design-system';
import { buildApiUrl, getAuthorizationHeaders } from '@/services/api/core/client';
import type { Attachment } from '@/services/api/endpoints/api.schemas';
import { buildAttachmentPath } from '@/services/threads/threadFiles';

/** Downloads the attachment once and hands it to another app. Unmounting cancels the download. */
export function useOpenAttachment(mailboxId: string, attachment: Attachment) {
  const { t } = useTranslation();
  const { fileStore } = useDevice();
  const { showToast } = useToast();
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  const path = buildAttachmentPath(mailboxId, attachment);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const download = useMutation({
    mutationFn: async (signal: AbortSignal) => {
      if (await fileStore.getUri(path)) return;
      await fileStore.downloadFile(path, {
        url: buildApiUrl(`/attachments/${attachment.id}`),
        headers: getAuthorizationHeaders(),
        signal,
        onProgress: setReceivedByteCount,
      });
    },
    onSettled: () => setReceivedByteCount(0),
  });

  function openFile() {
    fileStore
      .openFile(path, attachment.mime)
      .catch(() => showToast({ tone: 'error', message: t('thread.openFailed') }));
  }

  function openAttachment() {
    if (download.isPending) return;
    abortControllerRef.current = new AbortController();
    download.mutate(abortControllerRef.current.signal, {
      onSuccess: openFile,
      onError: () => showToast({ tone: 'error', message: t('thread.downloadFailed') }),
    });
  }

  const progress = download.isPending ? receivedByteCount / attachment.size : undefined;
  return { openAttachment, progress };
}
