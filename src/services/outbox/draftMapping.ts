import type { Draft, DraftInput } from '../api/endpoints/api.schemas';
import type { DraftContent } from './localDraft';

/** The fields that the device's and the server's form of a draft have in common. */
function pickCommonFields(draft: DraftContent | Draft) {
  const { mailboxId, fromAddress, threadId, sourceMessageId, lastSeenMessageId } = draft;
  const { kind = 'new', origin, to, cc = [], bcc = [], subject, body } = draft;
  const references = { mailboxId, fromAddress, threadId, sourceMessageId, lastSeenMessageId };
  return { ...references, kind, origin, to, cc, bcc, subject, body };
}

export function toDraftInput(content: DraftContent): DraftInput {
  const forwardedAttachments = content.attachments.filter(({ isForwarded }) => isForwarded);
  return {
    ...pickCommonFields(content),
    forwardedAttachmentIds: forwardedAttachments.map(({ id }) => id),
  };
}

export function toDraftContent(draft: Draft): DraftContent {
  return {
    ...pickCommonFields(draft),
    attachments: draft.attachments.map(({ id, name, mime, size, messageId }) => ({
      id,
      name,
      mime,
      size,
      isForwarded: messageId !== undefined,
    })),
  };
}
