import { createEmitter } from '@/utils/createEmitter';

import type { Draft } from '../api/endpoints/api.schemas';
import type { FileStore } from '../device';
import { PersistedCollection } from '../PersistedCollection';
import { deleteAttachmentFiles } from './attachmentFiles';
import type { LocalDraft, SendFailure } from './localDraft';

export type SendOutcome =
  { type: 'sent'; draft: LocalDraft } | { type: 'failed'; draft: LocalDraft; failure: SendFailure };

/** One user's drafts on this device, with the transitions that end a send. */
export class DraftStore extends PersistedCollection<LocalDraft> {
  readonly outcomes = createEmitter<SendOutcome>();

  constructor(
    userId: string,
    private readonly fileStore: FileStore,
  ) {
    super(`outbox/${userId}/`);
  }

  async removeDraft({ id, content }: LocalDraft): Promise<void> {
    await this.removeItem(id);
    await deleteAttachmentFiles(this.fileStore, content.attachments);
  }

  async markFailed(draft: LocalDraft, failure: SendFailure): Promise<void> {
    this.outcomes.emit({ type: 'failed', draft, failure });
    await this.updateItem(draft.id, { state: 'failed', failure });
  }

  /** Makes `draft` follow the server, whose state is the truth once a send has been requested. */
  async applyServerState(draft: LocalDraft, serverDraft: Draft): Promise<void> {
    const { sendState, sendAt, error = 'internal', rejectedRecipients, updatedAt } = serverDraft;
    switch (sendState) {
      case 'editing':
        // Another device cancelled the send.
        if (draft.state === 'submitted') await this.markEditable(draft.id, 'saved');
        return;
      case 'queued':
      case 'sending':
        return this.updateItem(draft.id, {
          state: 'submitted',
          serverStage: 'sendRequested',
          sendAt: draft.sendAt && sendAt,
          failure: undefined,
        });
      case 'failed':
        if (draft.state === 'failed' && draft.failure?.reportedAt === updatedAt) return;
        await this.updateItem(draft.id, { serverStage: 'sendRequested' });
        return this.markFailed(draft, { code: error, rejectedRecipients, reportedAt: updatedAt });
      case 'sent':
        await this.removeDraft(draft);
        return this.outcomes.emit({ type: 'sent', draft });
    }
  }

  markEditable(id: string, serverStage: 'none' | 'saved'): Promise<void> {
    return this.updateItem(id, {
      state: 'editing',
      serverStage,
      sendAt: undefined,
      failure: undefined,
    });
  }
}
