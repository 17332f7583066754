import type { Tint } from '@/design-system';
import type { LocalDraft } from '@/services/outbox';

type DraftStatus = 'draft' | 'queued' | 'sending' | 'scheduled' | 'failed' | 'unconfirmed';

export const DRAFT_STATUS_TINTS: Record<DraftStatus, Tint> = {
  draft: 'gray',
  queued: 'orange',
  sending: 'green',
  scheduled: 'purple',
  failed: 'red',
  unconfirmed: 'red',
};

/** The state of a draft as the user sees it. */
export function getDraftStatus({ state, sendAt, failure }: LocalDraft): DraftStatus {
  switch (state) {
    case 'editing':
      return 'draft';
    case 'queued':
      return 'queued';
    case 'submitting':
      return sendAt ? 'queued' : 'sending';
    case 'submitted':
      return sendAt ? 'scheduled' : 'sending';
    case 'failed':
      return failure?.code === 'mayHaveBeenSent' ? 'unconfirmed' : 'failed';
  }
}
