import type { TFunction } from 'i18next';

import type { Thread } from '@/services/api/endpoints/api.schemas';

/** The model's reason applies only while the priority is the model's own. */
export function describePriorityReason(t: TFunction, thread: Thread): string | undefined {
  if (thread.isPriorityManual) return t('thread.summary.manualPriority');
  if (thread.isPriorityFromRule) return t('thread.summary.rulePriority');
  return thread.priorityReason;
}
