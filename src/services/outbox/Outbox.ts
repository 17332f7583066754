import { isFuture } from 'date-fns/isFuture';

import { ApiError } from '../api/core/apiError';
import { cancelDraft, deleteDraft } from '../api/endpoints/drafts';
import type { FileStore } from '../device';
import { DraftStore, type SendOutcome } from './DraftStore';
import { createLocalDraft, type DraftContent } from './localDraft';
import { ignoreNotFound, reconcileDrafts } from './reconcileDrafts';
import { SendQueue } from './SendQueue';

export const UNDO_SEND_DURATION_MS = 5000;
const POLL_INTERVAL_MS = 15_000;

/** One user's drafts, from the first keystroke until the server has delivered them. */
export class Outbox {
  private readonly store: DraftStore;
  private readonly queue: SendQueue;
  /** Defined between `connect` and `disconnect`. */
  private connection: AbortController | undefined;
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private lastRefresh = Promise.resolve();

  constructor(userId: string, fileStore: FileStore) {
    this.store = new DraftStore(userId, fileStore);
    // The server's event may arrive before the response to the send request, and be ignored.
    this.queue = new SendQueue(this.store, fileStore, () => void this.refreshDrafts());
  }

  readonly getDrafts = () => this.store.getItems();

  readonly subscribe = (listener: () => void) => this.store.subscribe(listener);

  subscribeToOutcomes(listener: (outcome: SendOutcome) => void) {
    return this.store.outcomes.subscribe(listener);
  }

  findDraft(id: string) {
    return this.store.findItem(id);
  }

  loadDrafts(): Promise<void> {
    return this.store.loadItems();
  }

  /** Starts talking to the server. Call it only while online and signed in as this user. */
  connect(): void {
    this.connection = new AbortController();
    this.pollTimer = setInterval(() => this.pollDueDrafts(), POLL_INTERVAL_MS);
    this.queue.enable();
    void this.refreshDrafts();
  }

  disconnect(): void {
    this.connection?.abort();
    this.connection = undefined;
    clearInterval(this.pollTimer);
    this.queue.disable();
  }

  /** Stops every request and timer. The drafts stay on the device. */
  dispose(): void {
    this.disconnect();
    this.queue.clearDelays();
  }

  /** Ends each undo period and retry delay now. */
  clearDelays(): void {
    this.queue.clearDelays();
  }

  /** Creates or updates a draft. Does nothing once the draft has been queued. */
  async saveDraft(id: string, content: DraftContent): Promise<void> {
    const draft = this.store.findItem(id) ?? createLocalDraft(id, content);
    if (draft.state !== 'editing') return;
    await this.store.saveItem({ ...draft, content, updatedAt: Date.now() });
  }

  /**
   * Queues a saved draft. With `sendAt` it goes to the server at once, which holds it until then.
   * Rejects, leaving the draft editable, when the queue cannot be written.
   */
  async sendDraft(id: string, sendAt?: Date): Promise<void> {
    const draft = this.store.findItem(id);
    if (draft?.state !== 'editing') return;
    // The delay also covers the write, so that nothing is submitted before it is on disk.
    this.queue.delayDraft(id, UNDO_SEND_DURATION_MS);
    try {
      await this.enqueueDraft(id, sendAt?.toISOString());
    } catch (error) {
      await this.store.saveItem(draft);
      throw error;
    }
    this.queue.delayDraft(id, sendAt ? 0 : UNDO_SEND_DURATION_MS);
  }

  /** Queues a failed draft again. After `alreadyAnswered` this is "Send anyway". */
  async retryDraft(id: string): Promise<void> {
    const draft = this.store.findItem(id);
    if (draft?.state !== 'failed') return;
    await this.enqueueDraft(id, draft.sendAt);
    this.queue.submitNext();
  }

  /**
   * Takes a draft out of the queue so that it can be edited. Rejects when the server may have it
   * and does not confirm that it will not be sent.
   */
  async reopenDraft(id: string): Promise<void> {
    const draft = this.store.findItem(id);
    if (!draft || (draft.state === 'submitting' && draft.serverStage === 'sendRequested')) {
      throw new ApiError('draftNotEditable', { message: `draft ${id} is being sent or was sent` });
    }
    if (draft.serverStage === 'sendRequested') {
      await this.cancelOnServer(id);
    } else {
      this.queue.abortAttempt(id);
      await this.store.markEditable(id, draft.serverStage);
    }
    this.queue.submitNext();
  }

  /** Rejects in the same cases as `reopenDraft`. */
  async discardDraft(id: string): Promise<void> {
    await this.reopenDraft(id);
    const draft = this.store.findItem(id);
    if (!draft) return;
    await this.store.removeDraft(draft);
    // The server never sends an `editing` draft, so failing to delete its copy is harmless.
    if (draft.serverStage !== 'none') deleteDraft(id).catch(() => undefined);
  }

  /** Never rejects: the next event, poll or reconnect repeats a failed refresh. */
  refreshDrafts(): Promise<void> {
    this.lastRefresh = this.lastRefresh
      .then(() => this.connection && reconcileDrafts(this.store, this.connection.signal))
      .catch(() => undefined);
    return this.lastRefresh;
  }

  /** Deletes the user's drafts and their files from this device. The server keeps what it has. */
  async deleteAllDrafts(): Promise<void> {
    this.disconnect();
    await Promise.all(this.getDrafts().map((draft) => this.store.removeDraft(draft)));
  }

  /** Covers a missed server event, and networks that block the WebSocket. */
  private pollDueDrafts(): void {
    const isAnyDue = this.getDrafts().some(
      ({ state, sendAt }) => state === 'submitted' && !(sendAt && isFuture(sendAt)),
    );
    if (isAnyDue) void this.refreshDrafts();
  }

  private enqueueDraft(id: string, sendAt: string | undefined): Promise<void> {
    const lastPosition = Math.max(...this.getDrafts().map((draft) => draft.queuePosition));
    return this.store.updateItem(id, {
      state: 'queued',
      queuePosition: lastPosition + 1,
      failedAttemptCount: 0,
      updatedAt: Date.now(),
      sendAt,
    });
  }

  /** The queue pauses meanwhile, or its next attempt could send the cancelled draft again. */
  private cancelOnServer(id: string): Promise<void> {
    return this.queue.runPaused(async () => {
      await cancelDraft(id).catch(ignoreNotFound);
      await this.store.markEditable(id, 'saved');
    });
  }
}
