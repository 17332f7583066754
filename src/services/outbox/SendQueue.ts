import { ApiError, hasErrorCode, isConnectionError, isTemporaryError } from '../api/core/apiError';
import { getHealth } from '../api/endpoints/health';
import type { FileStore } from '../device';
import type { DraftStore } from './DraftStore';
import type { LocalDraft } from './localDraft';
import { submitDraft } from './submitDraft';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 3000;
const UNREACHABLE_RETRY_DELAY_MS = 10_000;

/** Submits queued drafts one at a time, in order, while it is enabled. */
export class SendQueue {
  private isEnabled = false;
  private pauseCount = 0;
  private attempt: { draftId: string; controller: AbortController } | undefined;
  /** The timers of drafts that wait for an undo period or a retry delay. A restart ends both. */
  private readonly delays = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly store: DraftStore,
    private readonly fileStore: FileStore,
    private readonly onAttemptEnd: () => void,
  ) {}

  enable(): void {
    this.isEnabled = true;
    this.submitNext();
  }

  /** Also aborts the running attempt, which then does not count as failed. */
  disable(): void {
    this.isEnabled = false;
    this.attempt?.controller.abort();
  }

  /** Keeps a draft, and so each one behind it, from being submitted for `delayMs`. */
  delayDraft(draftId: string, delayMs: number): void {
    clearTimeout(this.delays.get(draftId));
    const timer = setTimeout(() => {
      this.delays.delete(draftId);
      this.submitNext();
    }, delayMs);
    this.delays.set(draftId, timer);
  }

  clearDelays(): void {
    this.delays.forEach((timer) => clearTimeout(timer));
    this.delays.clear();
    this.submitNext();
  }

  abortAttempt(draftId: string): void {
    if (this.attempt?.draftId === draftId) this.attempt.controller.abort();
  }

  /** Starts no attempt until `operation` has settled. */
  async runPaused(operation: () => Promise<void>): Promise<void> {
    this.pauseCount += 1;
    try {
      await operation();
    } finally {
      this.pauseCount -= 1;
      this.submitNext();
    }
  }

  submitNext(): void {
    if (!this.isEnabled || this.pauseCount > 0 || this.attempt) return;
    const draft = this.findFirstQueued();
    if (!draft || this.delays.has(draft.id)) return;

    const controller = new AbortController();
    this.attempt = { draftId: draft.id, controller };
    void this.runAttempt(draft, controller.signal).finally(() => {
      this.attempt = undefined;
      this.onAttemptEnd();
      this.submitNext();
    });
  }

  /** A draft that is `submitting` outside an attempt was interrupted by a restart. */
  private findFirstQueued(): LocalDraft | undefined {
    return this.store
      .getItems()
      .filter(({ state }) => state === 'queued' || state === 'submitting')
      .sort((first, second) => first.queuePosition - second.queuePosition)[0];
  }

  private async runAttempt(draft: LocalDraft, signal: AbortSignal): Promise<void> {
    const { store, fileStore } = this;
    try {
      await store.updateItem(draft.id, { state: 'submitting' });
      await store.applyServerState(draft, await submitDraft(draft, { store, fileStore, signal }));
    } catch (error) {
      const isCounted = !signal.aborted && (await countsAsFailedAttempt(error));
      // The user may have reopened or discarded the draft in the meantime.
      if (store.findItem(draft.id)?.state !== 'submitting') return;
      if (isCounted) return this.recordFailedAttempt(draft, error);
      if (!signal.aborted) this.delayDraft(draft.id, UNREACHABLE_RETRY_DELAY_MS);
      await store.updateItem(draft.id, { state: 'queued' });
    }
  }

  private recordFailedAttempt(draft: LocalDraft, error: unknown): Promise<void> {
    const failedAttemptCount = draft.failedAttemptCount + 1;
    const isRetryable = isTemporaryError(error) || hasErrorCode(error, 'rateLimited');
    if (!isRetryable || failedAttemptCount >= MAX_ATTEMPT_COUNT) {
      const code = error instanceof ApiError ? error.code : 'internal';
      return this.store.markFailed(draft, { code });
    }
    this.delayDraft(draft.id, RETRY_DELAY_MS * failedAttemptCount);
    return this.store.updateItem(draft.id, { state: 'queued', failedAttemptCount });
  }
}

/**
 * Being offline or signed out is not the draft's fault. A connection that breaks while the server
 * answers other requests counts, or one bad upload would block the queue forever.
 */
async function countsAsFailedAttempt(error: unknown): Promise<boolean> {
  if (!isConnectionError(error)) return !hasErrorCode(error, 'unauthorized');
  return getHealth().then(
    () => true,
    () => false,
  );
}
