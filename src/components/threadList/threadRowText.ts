import type { TFunction } from 'i18next';

import type { Membership, Thread } from '@/services/api/endpoints/api.schemas';
import { getSummaryOrSnippet } from '@/utils/getSummaryOrSnippet';
import { getMemberName } from '@/utils/memberNames';

import type { DraftStatus } from '../DraftCard/draftStatus';

export interface ThreadRowData {
  thread: Thread;
  /** When the last message arrived, or when the thread returns or returned from a snooze. */
  timeText: string;
  draftStatus: DraftStatus | undefined;
  mailboxLabel: string | undefined;
  assignee: Membership | undefined;
  summariesEnabled: boolean;
  showsStatus: boolean;
}

export function getCorrespondentName(t: TFunction, { correspondent }: Thread): string {
  return correspondent.name || correspondent.address || t('inbox.row.unknownSender');
}

export function isSummarizing({ thread, summariesEnabled }: ThreadRowData): boolean {
  return summariesEnabled && thread.triageState === 'pending';
}

export function getPreviewText(t: TFunction, row: ThreadRowData): string {
  if (isSummarizing(row)) return t('inbox.row.summarizing');
  return getSummaryOrSnippet(row.thread, row.summariesEnabled);
}

/** Names the view that the thread is in, where its row shows that. */
export function getStatusLabel(t: TFunction, { thread, showsStatus }: ThreadRowData) {
  if (!showsStatus || thread.status === 'open') return undefined;
  // A thread of sent mail alone is archived without the user having archived it.
  const isSentOnly =
    thread.status === 'archived' && thread.isLastMessageOutgoing && thread.messageCount === 1;
  return t(`inbox.views.${isSentOnly ? 'sent' : thread.status}`);
}

/** False while `category` and `priority` hold the defaults of a thread that was never triaged. */
export function isClassified(thread: Thread): boolean {
  const isTriaged = thread.triageState === 'done' || thread.triageState === 'failed';
  return isTriaged || !!thread.summary || thread.isCategoryManual || thread.isPriorityManual;
}

/** Lists for screen readers everything that the row shows by text, colour or icon. */
export function describeRow(t: TFunction, row: ThreadRowData): string {
  const { thread, assignee } = row;
  const priority = t(`common.priority.${thread.priority}`);

  return [
    !thread.isRead && t('inbox.row.unread'),
    getCorrespondentName(t, thread),
    thread.subject || t('common.noSubject'),
    thread.isLastMessageOutgoing && t('inbox.views.sent'),
    getPreviewText(t, row),
    row.draftStatus && t(`drafts.status.${row.draftStatus}`),
    isClassified(thread) && t(`common.category.${thread.category}`),
    isClassified(thread) && t('inbox.row.priority', { priority }),
    assignee && t('inbox.row.assignee', { name: getMemberName(assignee) }),
    getStatusLabel(t, row),
    row.mailboxLabel,
    thread.hasAttachments && t('inbox.row.hasAttachments'),
    thread.returnedAt && t('settings.notifications.kind.snoozeEnded'),
    row.timeText,
  ]
    .filter(Boolean)
    .join(', ');
}
