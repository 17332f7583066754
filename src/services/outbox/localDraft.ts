import type { ApiErrorCode } from '../api/core/apiError';
import type { Address, DraftInput, DraftKind } from '../api/endpoints/api.schemas';
import type { StoredPath } from '../device';

export interface DraftAttachment {
  id: string;
  name: string;
  mime: string;
  size: number;
  /** The copy on this device. Absent when only the server has the file. */
  path?: StoredPath;
  /** The file belongs to the message being forwarded. */
  isForwarded?: boolean;
}

export interface DraftContent extends Omit<DraftInput, 'forwardedAttachmentIds'> {
  kind: DraftKind;
  cc: Address[];
  bcc: Address[];
  attachments: DraftAttachment[];
  /** Of the AI suggestion that the body started from. */
  unverifiedDetails?: string[];
  /** Of the AI suggestion that the body started from. */
  unansweredQuestions?: string[];
}

/**
 * `queued` waits on the device, `submitting` is being handed to the server, and `submitted` is the
 * server's to deliver, now or at `sendAt`. A delivered draft is removed.
 */
type LocalDraftState = 'editing' | 'queued' | 'submitting' | 'submitted' | 'failed';

export interface SendFailure {
  code: ApiErrorCode;
  rejectedRecipients?: string[];
  /** The server draft's `updatedAt`, when the server reported the failure. It identifies it. */
  reportedAt?: string;
}

export interface LocalDraft {
  /** Also the server's idempotency key: one ID is delivered at most once. */
  id: string;
  content: DraftContent;
  state: LocalDraftState;
  /** From `sendRequested` on, the server may be delivering the draft, whatever `state` says. */
  serverStage: 'none' | 'saved' | 'sendRequested';
  /** When the user last edited or sent it, in epoch milliseconds. */
  updatedAt: number;
  /** Queued drafts are submitted in ascending order of this. */
  queuePosition: number;
  failedAttemptCount: number;
  /** The time chosen with Send later. */
  sendAt?: string;
  /** Kept while a retry is queued. */
  failure?: SendFailure;
}

export function createLocalDraft(id: string, content: DraftContent): LocalDraft {
  return {
    id,
    content,
    state: 'editing',
    serverStage: 'none',
    updatedAt: Date.now(),
    queuePosition: 0,
    failedAttemptCount: 0,
  };
}
