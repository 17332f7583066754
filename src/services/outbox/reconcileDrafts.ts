import { isFuture } from 'date-fns/isFuture';

import { hasErrorCode } from '../api/core/apiError';
import type { Draft } from '../api/endpoints/api.schemas';
import { getDraft, listDrafts } from '../api/endpoints/drafts';
import { toDraftContent } from './draftMapping';
import type { DraftStore } from './DraftStore';
import { createLocalDraft, type LocalDraft } from './localDraft';

/** Learns what became of submitted drafts, and of those that another device or session sent. */
export async function reconcileDrafts(store: DraftStore, signal: AbortSignal): Promise<void> {
  const knownDrafts = store.getItems();
  const { items: serverDrafts } = await listDrafts({ signal });

  for (const draft of knownDrafts.filter(isServerAuthoritative)) {
    // The list omits sent drafts.
    const serverDraft =
      serverDrafts.find(({ id }) => id === draft.id) ??
      (await getDraft(draft.id, { signal }).catch(ignoreNotFound));
    // A response is stale for a draft that changed here while it was in flight.
    if (store.findItem(draft.id) !== draft) continue;
    if (serverDraft) await store.applyServerState(draft, serverDraft);
    else if (draft.state === 'submitted') await store.markFailed(draft, { code: 'notFound' });
  }

  const knownIds = new Set([...knownDrafts, ...store.getItems()].map(({ id }) => id));
  for (const serverDraft of serverDrafts) {
    if (knownIds.has(serverDraft.id) || serverDraft.sendState === 'editing') continue;
    await importServerDraft(store, serverDraft);
  }
}

export function ignoreNotFound(error: unknown): undefined {
  if (!hasErrorCode(error, 'notFound')) throw error;
}

/** The send queue reads the server's state itself for the drafts that it holds. */
function isServerAuthoritative({ state, serverStage }: LocalDraft): boolean {
  return serverStage !== 'none' && state !== 'queued' && state !== 'submitting';
}

async function importServerDraft(store: DraftStore, serverDraft: Draft): Promise<void> {
  const { id, sendAt, updatedAt } = serverDraft;
  const draft: LocalDraft = {
    ...createLocalDraft(id, toDraftContent(serverDraft)),
    state: 'submitted',
    serverStage: 'sendRequested',
    updatedAt: Date.parse(updatedAt),
    sendAt: sendAt && isFuture(sendAt) ? sendAt : undefined,
  };
  await store.saveItem(draft);
  await store.applyServerState(draft, serverDraft);
}
