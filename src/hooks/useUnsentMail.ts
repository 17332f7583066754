import type { LocalDraft } from '@/services/outbox';

import { useDrafts } from './useDrafts';

interface UnsentMail {
  /** Emails that the user sent and that are still on this phone. */
  queuedCount: number;
  failedCount: number;
  /** Those and the drafts: what signing out deletes. Scheduled emails are on the server. */
  unsentCount: number;
}

export function useUnsentMail(): UnsentMail {
  const drafts = useDrafts();
  const countDrafts = (...states: LocalDraft['state'][]) =>
    drafts.filter(({ state }) => states.includes(state)).length;

  return {
    queuedCount: countDrafts('queued', 'submitting'),
    failedCount: countDrafts('failed'),
    unsentCount: drafts.length - countDrafts('submitted'),
  };
}
