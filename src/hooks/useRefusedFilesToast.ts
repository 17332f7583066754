import { useTranslation } from 'react-i18next';

import { useToast } from '@/design-system';
import type { RefusedFile } from '@/services/outbox';

const TOAST_DURATION_MS = 8000;

/** Returns a function that names the files that could not be attached, and the reason. */
export function useRefusedFilesToast() {
  const { t } = useTranslation();
  const { showToast } = useToast();

  return (refusedFiles: RefusedFile[]) => {
    const [firstFile] = refusedFiles;
    if (!firstFile) return;
    const summary =
      refusedFiles.length === 1
        ? t('composer.fileRefused', { name: firstFile.name })
        : t('composer.filesRefused', { count: refusedFiles.length });
    const reason =
      firstFile.reason === 'tooLarge' ? t('errors.attachmentsTooLarge') : t('composer.unreadable');
    showToast({ tone: 'error', message: `${summary}\n${reason}`, durationMs: TOAST_DURATION_MS });
  };
}
