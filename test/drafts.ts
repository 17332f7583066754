import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ExternalFile } from '@/services/device';
import type { DraftContent, LocalDraft } from '@/services/outbox';
import { createLocalDraft } from '@/services/outbox/localDraft';

import { MAILBOX_ID, USER_ID } from './builders';
import type { FakeDevice } from './fakeDevice';

export const DRAFT_ID = 'draft-quote';

export function buildDraftContent(overrides: Partial<DraftContent> = {}): DraftContent {
  return {
    mailboxId: MAILBOX_ID,
    kind: 'new',
    origin: 'user',
    to: [{ name: 'Priya Nair', address: 'priya@example.org' }],
    cc: [],
    bcc: [],
    subject: 'Quote',
    body: 'Here is the quote.',
    attachments: [],
    ...overrides,
  };
}

/** Puts a draft on the device, as an earlier run of the app would have left it. */
export async function storeLocalDraft(overrides: Partial<LocalDraft> = {}): Promise<void> {
  const draft = { ...createLocalDraft(DRAFT_ID, buildDraftContent()), ...overrides };
  await AsyncStorage.setItem(`outbox/${USER_ID}/${draft.id}`, JSON.stringify(draft));
}

/** Returns the drafts that would survive a restart. */
export async function readStoredDrafts(): Promise<LocalDraft[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('outbox/'));
  const entries = await AsyncStorage.multiGet(keys);
  return entries.map(([, json]) => JSON.parse(json ?? '') as LocalDraft);
}

/** Creates a file that a picker or another app can hand to the app. */
export function createExternalFile(
  fileStore: FakeDevice['fileStore'],
  overrides: Partial<ExternalFile> = {},
): ExternalFile {
  const { name = 'Quote.pdf' } = overrides;
  const file = { uri: `content://${name}`, name, mime: 'application/pdf', ...overrides };
  fileStore.sourceFiles.set(file.uri, `content of ${name}`);
  return file;
}
