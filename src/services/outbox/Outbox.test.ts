import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildDraft } from '@test/builders';
import { buildDraftContent, DRAFT_ID, readStoredDrafts } from '@test/drafts';
import { OutboxFixture } from '@test/outboxFixture';

import { UNDO_SEND_DURATION_MS } from './Outbox';

const NEXT_YEAR = new Date(Date.now() + 365 * 24 * 3_600_000);

let fixture: OutboxFixture;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = new OutboxFixture();
  await fixture.startApp();
});

afterEach(() => {
  fixture.outbox.dispose();
  jest.useRealTimers();
});

describe('drafts', () => {
  test('survive a restart', async () => {
    await fixture.outbox.saveDraft(DRAFT_ID, buildDraftContent({ body: 'Half a thought' }));

    await fixture.startApp();

    expect(fixture.getLocalDraft()?.content.body).toBe('Half a thought');
  });

  test('are never sent without Send', async () => {
    await fixture.outbox.saveDraft(DRAFT_ID, buildDraftContent());

    await fixture.runQueue();

    expect(fixture.findServerDraft()).toBeUndefined();
  });

  test('ignore an autosave that arrives after Send', async () => {
    await fixture.tapSend(DRAFT_ID, { body: 'Final' });

    await fixture.outbox.saveDraft(DRAFT_ID, buildDraftContent({ body: 'Stale' }));

    expect(fixture.getLocalDraft()).toMatchObject({ state: 'queued', content: { body: 'Final' } });
  });

  test('are deleted with their files when discarded', async () => {
    const attachments = await fixture.importFiles('Quote.pdf');
    await fixture.outbox.saveDraft(DRAFT_ID, buildDraftContent({ attachments }));

    await fixture.outbox.discardDraft(DRAFT_ID);

    expect(await readStoredDrafts()).toEqual([]);
    expect(fixture.fileStore.files.size).toBe(0);
  });

  test('are all deleted at sign-out', async () => {
    await fixture.tapSend(DRAFT_ID, { attachments: await fixture.importFiles('Quote.pdf') });

    await fixture.outbox.deleteAllDrafts();

    expect(await readStoredDrafts()).toEqual([]);
    expect(fixture.fileStore.files.size).toBe(0);
  });
});

describe('sending', () => {
  test('contacts the server only after the undo period', async () => {
    await fixture.tapSend();

    await jest.advanceTimersByTimeAsync(UNDO_SEND_DURATION_MS - 1);
    expect(fixture.findServerDraft()).toBeUndefined();

    await jest.advanceTimersByTimeAsync(1);
    expect(fixture.acceptedIds).toEqual([DRAFT_ID]);
  });

  test('starts at once when the app is left during the undo period', async () => {
    await fixture.tapSend();

    fixture.outbox.clearDelays();
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.acceptedIds).toEqual([DRAFT_ID]);
  });

  test('happens once after a double tap', async () => {
    await Promise.all([fixture.tapSend(), fixture.tapSend()]);

    await fixture.runQueue();

    expect(fixture.api.getRequests('POST /drafts/:id/send')).toHaveLength(1);
  });

  test('keeps the order of emails queued offline, across a restart', async () => {
    await fixture.startApp({ isOnline: false });
    for (const id of ['c', 'a', 'b']) await fixture.tapSend(id);

    await fixture.startApp();

    expect(fixture.acceptedIds).toEqual(['c', 'a', 'b']);
  });

  test('does not submit another user’s queue', async () => {
    await fixture.startApp({ isOnline: false });
    await fixture.tapSend();

    await fixture.startApp({ userId: 'another-user' });
    await fixture.runQueue();

    expect(fixture.acceptedIds).toEqual([]);
    expect(await readStoredDrafts()).toMatchObject([{ state: 'queued' }]);
  });

  test('is refused, with the draft editable, when the queue cannot be written', async () => {
    await fixture.outbox.saveDraft(DRAFT_ID, buildDraftContent());
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

    await expect(fixture.outbox.sendDraft(DRAFT_ID)).rejects.toThrow('disk full');
    await fixture.runQueue();

    expect(fixture.getLocalDraft()?.state).toBe('editing');
  });

  test('names forwarded attachments instead of uploading them', async () => {
    const attachment = { id: 'scope', name: 'Scope.pdf', mime: 'application/pdf', size: 9 };
    await fixture.tapSend(DRAFT_ID, { attachments: [{ ...attachment, isForwarded: true }] });

    await fixture.runQueue();

    expect(fixture.findServerDraft()?.forwardedAttachmentIds).toEqual(['scope']);
    expect(fixture.fileStore.uploadFile).not.toHaveBeenCalled();
  });

  test('deletes an upload that the user has removed since', async () => {
    const attachments = await fixture.importFiles('Old.pdf');
    await fixture.tapSend(DRAFT_ID, { attachments }, NEXT_YEAR);
    await fixture.runQueue();
    await fixture.outbox.reopenDraft(DRAFT_ID);

    await fixture.tapSend(DRAFT_ID, { attachments: [] });
    await fixture.runQueue();

    expect(fixture.api.getRequests('DELETE /drafts/:id/attachments/:attachmentId')).toHaveLength(1);
  });

  test('removes a delivered draft and its files, also when the event is missed', async () => {
    await fixture.tapSend(DRAFT_ID, { attachments: await fixture.importFiles('Quote.pdf') });
    await fixture.runQueue();

    fixture.finishDelivery();
    await fixture.runQueue();

    expect(await readStoredDrafts()).toEqual([]);
    expect(fixture.fileStore.files.size).toBe(0);
  });
});

describe('undo', () => {
  test('keeps the email from the server', async () => {
    await fixture.tapSend();

    await fixture.outbox.reopenDraft(DRAFT_ID);
    await fixture.runQueue();

    expect(fixture.getLocalDraft()?.state).toBe('editing');
    expect(fixture.findServerDraft()).toBeUndefined();
  });

  test('stops an email whose attachment is still uploading', async () => {
    fixture.fileStore.uploadFile.mockImplementation(async () => {
      await fixture.outbox.reopenDraft(DRAFT_ID);
      return { status: 200, body: '{}' };
    });

    await fixture.tapSend(DRAFT_ID, { attachments: await fixture.importFiles('Quote.pdf') });
    await fixture.runQueue();

    expect(fixture.getLocalDraft()?.state).toBe('editing');
    expect(fixture.acceptedIds).toEqual([]);
  });

  test('is refused once the server is delivering', async () => {
    await fixture.tapSend();
    await fixture.runQueue();
    fixture.api.failRoute('POST /drafts/:id/cancel', 'draftNotEditable', { status: 409 });

    await expect(fixture.outbox.reopenDraft(DRAFT_ID)).rejects.toMatchObject({
      code: 'draftNotEditable',
    });
  });
});

describe('send later', () => {
  beforeEach(async () => {
    await fixture.tapSend(DRAFT_ID, {}, NEXT_YEAR);
    await jest.advanceTimersByTimeAsync(0);
  });

  test('hands the email to the server at once', () => {
    expect(fixture.findServerDraft()).toMatchObject({
      sendState: 'queued',
      sendAt: NEXT_YEAR.toISOString(),
    });
  });

  test('is cancelled on the server by an edit', async () => {
    await fixture.outbox.reopenDraft(DRAFT_ID);

    expect(fixture.findServerDraft()?.sendState).toBe('editing');
  });

  test('cannot be discarded while the server is unreachable', async () => {
    fixture.api.isReachable = false;

    await expect(fixture.outbox.discardDraft(DRAFT_ID)).rejects.toMatchObject({ code: 'network' });

    expect(fixture.getLocalDraft()?.state).toBe('submitted');
  });

  test('becomes a draft when another device cancels it', async () => {
    fixture.api.data.drafts = [buildDraft({ sendState: 'editing' })];

    await fixture.outbox.refreshDrafts();

    expect(fixture.getLocalDraft()?.state).toBe('editing');
  });

  test('is listed again after signing out and in', async () => {
    await fixture.outbox.deleteAllDrafts();

    await fixture.startApp();

    expect(fixture.getLocalDraft()).toMatchObject({
      state: 'submitted',
      sendAt: NEXT_YEAR.toISOString(),
      content: { subject: 'Quote' },
    });
  });
});
