export * from './attachmentFiles';
export type { SendOutcome } from './DraftStore';
export type { DraftAttachment, DraftContent, LocalDraft, SendFailure } from './localDraft';
export * from './Outbox';
