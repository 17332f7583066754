import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/contexts/DeviceContext';
import { useToast } from '@/design-system';
import { useRefusedFilesToast } from '@/hooks/useRefusedFilesToast';
import type { FilePicker } from '@/services/device';
import { deleteAttachmentFiles, importAttachments, type DraftAttachment } from '@/services/outbox';

import type { ComposerForm } from './useComposerForm';

export function useAttachmentPicker({ fields, updateFields }: ComposerForm) {
  const { t } = useTranslation();
  const { filePicker, fileStore } = useDevice();
  const { showToast } = useToast();
  const reportRefusedFiles = useRefusedFilesToast();
  const [isAttaching, setIsAttaching] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickAndImport(method: keyof FilePicker) {
    const result = await filePicker[method]();
    setIsPermissionDenied(result.status === 'denied');
    if (result.status !== 'picked') return;

    const imported = await importAttachments(fileStore, result.files, fields.attachments);
    updateFields(({ attachments }) => ({ attachments: [...attachments, ...imported.attachments] }));
    reportRefusedFiles(imported.refusedFiles);
  }

  function attachFiles(method: keyof FilePicker) {
    setIsAttaching(true);
    void pickAndImport(method)
      .catch(() => showToast({ tone: 'error', message: t('composer.unreadable') }))
      .finally(() => setIsAttaching(false));
  }

  function removeAttachment(attachment: DraftAttachment) {
    updateFields(({ attachments }) => ({
      attachments: attachments.filter(({ id }) => id !== attachment.id),
    }));
    void deleteAttachmentFiles(fileStore, [attachment]);
  }

  return {
    attachFiles,
    removeAttachment,
    isAttaching,
    isPermissionDenied,
    dismissDenial: () => setIsPermissionDenied(false),
  };
}
