import type { LocalDraft } from '@/services/outbox';

export type DraftStatus = 'draft' | 'queued' | 'sending' | 'scheduled' | 'failed' | 'unconfirmed';

/** The state of a draft as the user sees it. While connected, a queued one only waits out Undo. */
export function getDraftStatus(
  { state, sendAt, failure }: LocalDraft,
  isConnected = false,
): DraftStatus {
  switch (state) {
    case 'editing':
      return 'draft';
    case 'queued':
      return isConnected && !sendAt ? 'sending' : 'queued';
    case 'submitting':
      return sendAt ? 'queued' : 'sending';
    case 'submitted':
      return sendAt ? 'scheduled' : 'sending';
    case 'failed':
      return failure?.code === 'mayHaveBeenSent' ? 'unconfirmed' : 'failed';
  }
}
