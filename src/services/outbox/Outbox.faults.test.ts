import { DRAFT_ID, storeLocalDraft } from '@test/drafts';
import { OutboxFixture, type FaultPoint, type SendStep } from '@test/outboxFixture';

const FAULTS = (['save', 'upload', 'send'] as const).flatMap((step): [SendStep, FaultPoint][] => [
  [step, 'request'],
  [step, 'response'],
]);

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

async function sendWithAttachment() {
  await fixture.tapSend(DRAFT_ID, { attachments: await fixture.importFiles('Quote.pdf') });
  await fixture.runQueue();
}

async function sendAndFail(...failure: Parameters<OutboxFixture['finishDelivery']>) {
  await fixture.tapSend();
  await fixture.runQueue();
  fixture.finishDelivery(...failure);
  await fixture.runQueue();
}

describe.each(FAULTS)('a lost %s %s', (step, point) => {
  test('still gives one complete delivery', async () => {
    fixture.injectFault(step, point);

    await sendWithAttachment();

    expect(fixture.acceptedIds).toEqual([DRAFT_ID]);
    expect(fixture.findServerDraft()?.attachments).toHaveLength(1);
  });

  test('followed by a restart still gives one complete delivery', async () => {
    fixture.injectFault(step, point, () => fixture.outbox.dispose());
    await sendWithAttachment();

    await fixture.startApp();

    expect(fixture.acceptedIds).toEqual([DRAFT_ID]);
    expect(fixture.findServerDraft()?.attachments).toHaveLength(1);
  });
});

describe('an interrupted send', () => {
  test('resumes when the app was killed in the middle of an attempt', async () => {
    await storeLocalDraft({ state: 'submitting' });

    await fixture.startApp();

    expect(fixture.acceptedIds).toEqual([DRAFT_ID]);
  });

  test('is reported as sent when the server delivered it in the meantime', async () => {
    fixture.injectFault('send', 'response', () => fixture.finishDelivery());

    await sendWithAttachment();

    expect(fixture.outcomes).toMatchObject([{ type: 'sent' }]);
  });

  test('cannot be edited offline, since the server may have it', async () => {
    fixture.injectFault('send', 'response', () => (fixture.api.isReachable = false));
    await sendWithAttachment();

    await expect(fixture.outbox.reopenDraft(DRAFT_ID)).rejects.toMatchObject({ code: 'network' });
  });
});

describe('attempts', () => {
  test('are not counted while the server is unreachable', async () => {
    fixture.api.isReachable = false;

    await sendWithAttachment();

    expect(fixture.getLocalDraft()).toMatchObject({ state: 'queued', failedAttemptCount: 0 });
  });

  test('are not counted when the session has expired', async () => {
    fixture.api.failRoute('PUT /drafts/:id', 'unauthorized', { status: 401 });

    await sendWithAttachment();

    expect(fixture.getLocalDraft()).toMatchObject({ state: 'queued', failedAttemptCount: 0 });
  });

  test('end after the third failure, with its cause', async () => {
    fixture.api.failRoute('PUT /drafts/:id', 'unavailable', { status: 503 });

    await sendWithAttachment();

    expect(fixture.api.getRequests('PUT /drafts/:id')).toHaveLength(3);
    expect(fixture.outcomes).toMatchObject([{ type: 'failed', failure: { code: 'unavailable' } }]);
  });

  test('end when only this upload keeps breaking', async () => {
    fixture.fileStore.uploadFile.mockRejectedValue(new Error('connection reset'));

    await sendWithAttachment();

    expect(fixture.getLocalDraft()?.state).toBe('failed');
  });

  test('end at once on a refusal that would only repeat', async () => {
    const body = JSON.stringify({ code: 'attachmentsTooLarge', message: 'over the limit' });
    fixture.fileStore.uploadFile.mockResolvedValue({ status: 413, body });

    await sendWithAttachment();

    expect(fixture.fileStore.uploadFile).toHaveBeenCalledTimes(1);
    expect(fixture.getLocalDraft()?.failure?.code).toBe('attachmentsTooLarge');
  });

  test('never send an email without an attachment whose file is gone', async () => {
    await fixture.tapSend(DRAFT_ID, { attachments: await fixture.importFiles('Quote.pdf') });
    fixture.fileStore.files.clear();

    await fixture.runQueue();

    expect(fixture.getLocalDraft()?.failure?.code).toBe('attachmentMissing');
  });
});

describe('the queue', () => {
  beforeEach(async () => {
    await fixture.tapSend('first', { attachments: await fixture.importFiles('Quote.pdf') });
    await fixture.tapSend('second');
  });

  test('keeps its order while the first draft is retried', async () => {
    fixture.injectFault('upload', 'request');

    await fixture.runQueue();

    expect(fixture.acceptedIds).toEqual(['first', 'second']);
  });

  test('is not blocked by a failed draft', async () => {
    fixture.fileStore.uploadFile.mockResolvedValue({ status: 500, body: '<html>Error</html>' });

    await fixture.runQueue();

    expect(fixture.acceptedIds).toEqual(['second']);
  });
});

describe('a failure on the server', () => {
  test('is reported once, with the rejected recipients', async () => {
    await sendAndFail('recipientRejected', ['priya@example.org']);

    await fixture.startApp();

    expect(fixture.outcomes).toMatchObject([
      { failure: { code: 'recipientRejected', rejectedRecipients: ['priya@example.org'] } },
    ]);
  });

  test('is never retried automatically', async () => {
    await sendAndFail('mayHaveBeenSent');

    await fixture.startApp();
    await fixture.runQueue();

    expect(fixture.acceptedIds).toHaveLength(1);
  });

  test('is retried when the user asks, also if that request is lost', async () => {
    await sendAndFail('smtpUnreachable');
    fixture.injectFault('retry', 'request');

    await fixture.outbox.retryDraft(DRAFT_ID);
    await fixture.runQueue();

    expect(fixture.acceptedIds).toHaveLength(2);
  });

  test('that follows the user’s retry is not retried by the same tap', async () => {
    await sendAndFail('smtpUnreachable');
    fixture.injectFault('retry', 'response', () => fixture.finishDelivery('mayHaveBeenSent'));

    await fixture.outbox.retryDraft(DRAFT_ID);
    await fixture.runQueue();

    expect(fixture.acceptedIds).toHaveLength(2);
    expect(fixture.getLocalDraft()?.failure?.code).toBe('mayHaveBeenSent');
  });

  test('is reported when the server no longer has the draft', async () => {
    await sendWithAttachment();
    fixture.api.data.drafts = [];

    await fixture.runQueue();

    expect(fixture.outcomes).toMatchObject([{ type: 'failed', failure: { code: 'notFound' } }]);
  });
});
