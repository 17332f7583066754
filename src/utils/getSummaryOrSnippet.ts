import type { Thread } from '@/services/api/endpoints/api.schemas';

/** Until triage is done, and after a reply, the summary describes older mail than the first line. */
export function getSummaryOrSnippet(thread: Thread, summariesEnabled: boolean): string {
  const { summary, snippet, triageState } = thread;
  const isCurrent = triageState === 'done' && !thread.isLastMessageOutgoing;
  return summariesEnabled && isCurrent && summary ? summary : snippet;
}
