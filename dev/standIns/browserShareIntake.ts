import type { SharedItem, ShareIntake } from '@/services/device';
import { createEmitter } from '@/utils/createEmitter';

import { toExternalFiles } from './browserFilePicker';

/** Files dropped on the preview count as shared from another app. */
export function createBrowserShareIntake(): ShareIntake & {
  shareItem: (item: Partial<SharedItem>) => void;
} {
  const { subscribe, emit } = createEmitter<SharedItem>();

  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    const files = toExternalFiles(event.dataTransfer?.files ?? null);
    if (files.length === 0) return;
    event.preventDefault();
    emit({ files });
  });

  return {
    subscribe: ({ onShare }) => subscribe(onShare),
    shareItem: (item) => emit({ files: [], ...item }),
  };
}
