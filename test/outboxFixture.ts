import { ApiError } from '@/services/api/core/apiError';
import type { Draft, ErrorCode, SendState } from '@/services/api/endpoints/api.schemas';
import { importAttachments, Outbox, type DraftContent, type SendOutcome } from '@/services/outbox';

import { startApiServer } from './apiServer';
import { appendItem, findById } from './apiServer/route';
import { buildAttachment, buildDraft, USER_ID } from './builders';
import { buildDraftContent, createExternalFile, DRAFT_ID } from './drafts';
import { createFakeDevice } from './fakeDevice';

export type SendStep = 'save' | 'upload' | 'send' | 'retry';

/** `request`: the server never sees the step. `response`: it performs it, but its answer is lost. */
export type FaultPoint = 'request' | 'response';

/** An Outbox, under Jest's fake timers, against the server's draft state machine. */
export class OutboxFixture {
  readonly api = startApiServer();
  readonly fileStore = createFakeDevice().fileStore;
  /** One entry for each time that the server accepted a draft for delivery. */
  readonly acceptedIds: string[] = [];
  readonly outcomes: SendOutcome[] = [];
  outbox = new Outbox(USER_ID, this.fileStore);
  private fault: { step: SendStep; point: FaultPoint; onFault?: () => void } | undefined;

  constructor() {
    const { api } = this;
    api.overrideRoute('PUT /drafts/:id', ({ data, id, body }) =>
      this.runStep('save', () => {
        const draft = this.findServerDraft(id) ?? appendItem(data.drafts, buildDraft({ id }));
        return draft.sendState === 'editing' ? Object.assign(draft, body) : draft;
      }),
    );
    api.overrideRoute('POST /drafts/:id/send', ({ id, body }) =>
      this.runStep('send', () => this.acceptDraft(id, 'editing', (body as Draft).sendAt)),
    );
    api.overrideRoute('POST /drafts/:id/retry', ({ id }) =>
      this.runStep('retry', () => this.acceptDraft(id, 'failed')),
    );
    this.fileStore.uploadFile.mockImplementation(async (_path, { url }) =>
      this.runStep('upload', () => {
        const [, , draftId = '', , id] = new URL(url).pathname.split('/');
        findById(api.data.drafts, draftId).attachments.push(buildAttachment({ id, draftId }));
        return { status: 200, body: '{}' };
      }),
    );
  }

  /** Starts the app, after killing it when it is running. */
  async startApp({ isOnline = true, userId = USER_ID } = {}): Promise<void> {
    this.outbox.dispose();
    this.outbox = new Outbox(userId, this.fileStore);
    this.outbox.subscribeToOutcomes((outcome) => this.outcomes.push(outcome));
    await this.outbox.loadDrafts();
    if (isOnline) this.outbox.connect();
    await jest.advanceTimersByTimeAsync(0);
  }

  async tapSend(id = DRAFT_ID, content: Partial<DraftContent> = {}, sendAt?: Date): Promise<void> {
    await this.outbox.saveDraft(id, buildDraftContent(content));
    await this.outbox.sendDraft(id, sendAt);
  }

  /** Advances past the undo period and every retry delay. */
  async runQueue(): Promise<void> {
    await jest.advanceTimersByTimeAsync(60_000);
  }

  async importFiles(...names: string[]) {
    const files = names.map((name) => createExternalFile(this.fileStore, { name }));
    return (await importAttachments(this.fileStore, files)).attachments;
  }

  /** Fails the next `step` with a network error at `point`. */
  injectFault(step: SendStep, point: FaultPoint, onFault?: () => void): void {
    this.fault = { step, point, onFault };
  }

  /** Ends the server's delivery attempt, with a failure when `error` is given. */
  finishDelivery(error?: ErrorCode, rejectedRecipients?: string[]): void {
    Object.assign(findById(this.api.data.drafts, DRAFT_ID), {
      sendState: error ? 'failed' : 'sent',
      error,
      rejectedRecipients,
      updatedAt: new Date().toISOString(),
    });
  }

  getLocalDraft(id = DRAFT_ID) {
    return this.outbox.findDraft(id);
  }

  findServerDraft(id = DRAFT_ID): Draft | undefined {
    return this.api.data.drafts.find((draft) => draft.id === id);
  }

  private acceptDraft(id: string, requiredState: SendState, sendAt?: string): Draft {
    const draft = findById(this.api.data.drafts, id);
    if (draft.sendState !== requiredState) return draft;
    this.acceptedIds.push(id);
    return Object.assign(draft, { sendState: 'queued', sendAt, error: undefined });
  }

  private runStep<Result>(step: SendStep, handleRequest: () => Result): Result {
    const { fault } = this;
    if (fault?.step !== step) return handleRequest();
    this.fault = undefined;
    if (fault.point === 'response') handleRequest();
    fault.onFault?.();
    throw new ApiError('network');
  }
}
