import { randomUUID } from 'expo-crypto';

import type { DeviceServices, FileStore, SharedItem } from '../device';
import {
  deleteAttachmentFiles,
  importAttachments,
  type DraftContent,
  type RefusedFile,
} from '../outbox';
import { PersistedCollection } from '../PersistedCollection';
import { isMailtoUrl, parseMailto } from './parseMailto';
import { MAX_SUBJECT_LENGTH } from './responseContent';

/** A shared item or a mailto: link that waits for a signed-in user with a mailbox. */
export interface IncomingShare {
  /** Becomes the draft's ID, so that a share never opens as two drafts. */
  id: string;
  /** Absent when the other app's item could not be read. */
  fields?: Partial<DraftContent>;
  refusedFiles?: RefusedFile[];
}

export type IncomingShares = PersistedCollection<IncomingShare>;

export function createIncomingShares(): IncomingShares {
  return new PersistedCollection('incomingShares/');
}

/** Loads `shares`, then adds each new one as it arrives. Returns the unsubscribe function. */
export function collectIncomingShares(
  { shareIntake, links, fileStore }: DeviceServices,
  shares: IncomingShares,
): () => void {
  const loading = shares.loadItems();

  async function saveShare(share: Omit<IncomingShare, 'id'>) {
    await loading;
    await shares.saveItem({ id: randomUUID(), ...share });
  }

  function receiveUrl(url: string | null) {
    if (url && isMailtoUrl(url)) void saveShare({ fields: parseMailto(url) });
  }

  void links.getInitialUrl().then(receiveUrl);
  const unsubscribeFromLinks = links.subscribe(receiveUrl);
  const unsubscribeFromShares = shareIntake.subscribe({
    onShare: (item) => void importSharedItem(fileStore, item).then(saveShare),
    onError: () => void saveShare({}),
  });

  return () => {
    unsubscribeFromLinks();
    unsubscribeFromShares();
  };
}

/** Deletes the waiting shares and their files, so that the next user does not get them. */
export async function deleteIncomingShares(
  fileStore: FileStore,
  shares: IncomingShares,
): Promise<void> {
  for (const { id, fields } of shares.getItems()) {
    await shares.removeItem(id);
    await deleteAttachmentFiles(fileStore, fields?.attachments ?? []);
  }
}

/** Copies the files at once, because access to the other app's ends when this one is closed. */
async function importSharedItem(
  fileStore: FileStore,
  { files, text = '', title = '' }: SharedItem,
): Promise<Omit<IncomingShare, 'id'>> {
  const { attachments, refusedFiles } = await importAttachments(fileStore, files);
  const subject = title.slice(0, MAX_SUBJECT_LENGTH);
  return { fields: { origin: 'share', subject, body: text, attachments }, refusedFiles };
}
