import type { Thread } from '@/services/api/endpoints/api.schemas';

/** Until triage is done, a stored summary describes older mail, so the first line is shown. */
export function getSummaryOrSnippet(thread: Thread, summariesEnabled: boolean): string {
  const { summary, snippet, triageState } = thread;
  return summariesEnabled && triageState === 'done' && summary ? summary : snippet;
}
