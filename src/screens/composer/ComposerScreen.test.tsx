import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { ComposerParams } from '@/navigation/routes';
import { startApiServer } from '@test/apiServer';
import { buildMailbox, buildUser, THREAD_ID } from '@test/builders';
import { renderComposer } from '@test/composer';
import { fillField, pressButton, selectOption } from '@test/controls';
import { createExternalFile, readStoredDrafts } from '@test/drafts';
import { getCurrentRoute, renderScreen, type RenderOptions } from '@test/render';

import { ComposerScreen } from './ComposerScreen';

const PRIYA = { name: 'Priya Nair', address: 'priya@example.org' };
const TO_PRIYA = { mode: 'new' as const, to: [PRIYA] };
const HOME_MAILBOX = buildMailbox({ id: 'home', address: 'home@example.com', signature: 'M.' });

async function renderWithSubject(params: ComposerParams, options?: RenderOptions) {
  const context = await renderComposer(params, options);
  await fillField('Subject', 'Quote');
  return context;
}

describe('opening', () => {
  test('uses the default mailbox and its signature', async () => {
    const user = buildUser({ defaultMailboxId: HOME_MAILBOX.id });

    await renderComposer(TO_PRIYA, { data: { user, mailboxes: [buildMailbox(), HOME_MAILBOX] } });

    expect(screen.getByRole('button', { name: 'From: home@example.com' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('M.');
  });

  test('fills in a mailto: link', async () => {
    await renderComposer({ mode: 'mailto', url: 'mailto:?cc=sam@example.org&subject=Offer' });

    expect(screen.getByRole('button', { name: 'sam@example.org' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Offer');
  });

  test('leads to Accounts when there is no mailbox', async () => {
    await renderScreen('Composer', ComposerScreen, { params: TO_PRIYA, data: { mailboxes: [] } });

    await pressButton('Connect a mailbox');

    expect(getCurrentRoute().name).toBe('Accounts');
  });

  test('can be retried when the thread did not load', async () => {
    const api = startApiServer();
    api.failRoute('GET /threads/:id');
    const params = { mode: 'reply', threadId: THREAD_ID } as const;
    await renderScreen('Composer', ComposerScreen, { params, api });
    await screen.findByRole('button', { name: 'Retry' });
    api.restoreRoute('GET /threads/:id');

    await pressButton('Retry');

    expect(await screen.findByDisplayValue('Re: Revised scope')).toBeOnTheScreen();
  });
});

describe('addresses', () => {
  test('an alias can be chosen as the sender', async () => {
    const mailboxes = [buildMailbox({ aliases: ['hello@example.com'] })];
    await renderWithSubject(TO_PRIYA, { data: { mailboxes } });

    await pressButton(/^From/);
    await selectOption(/hello@example.com/);
    await pressButton('Send');

    expect(await readStoredDrafts()).toMatchObject([
      { content: { fromAddress: 'hello@example.com' } },
    ]);
  });

  test('a pasted list becomes chips, with the invalid one marked', async () => {
    await renderComposer({ mode: 'new' });

    await fillField('To', '"Nair, Priya" <priya@example.org>; sam@example');

    expect(screen.getByText('Nair, Priya')).toBeOnTheScreen();
    expect(screen.getByText('Invalid address: sam@example')).toBeOnTheScreen();
  });

  test('a tap on an invalid chip makes it editable', async () => {
    await renderComposer({ mode: 'new', to: [{ address: 'sam@example' }] });

    await pressButton('sam@example');

    expect(screen.getByLabelText('To')).toHaveDisplayValue('sam@example');
  });

  test('a suggestion from past mail replaces the typed text', async () => {
    await renderWithSubject({ mode: 'new' }, { data: { recipients: [PRIYA] } });

    await fillField('To', 'pri');
    await pressButton(/Priya Nair/);
    await pressButton('Send');

    expect(await readStoredDrafts()).toMatchObject([{ content: { to: [PRIYA] } }]);
  });

  test('backspace in an empty field removes the last chip', async () => {
    await renderComposer(TO_PRIYA);

    await fireEventAsync(screen.getByLabelText('To'), 'keyPress', {
      nativeEvent: { key: 'Backspace' },
    });

    expect(screen.queryByText('Priya Nair')).not.toBeOnTheScreen();
  });

  test('one that is typed but not yet a chip is sent too', async () => {
    await renderWithSubject(TO_PRIYA);
    await pressButton('Cc, Bcc');

    for (const text of ['s', 's@ex', 's@ex.org']) await fillField('Bcc', text);
    await pressButton('Send');

    expect(await readStoredDrafts()).toMatchObject([
      { content: { bcc: [{ address: 's@ex.org' }] } },
    ]);
  });
});

describe('a draft', () => {
  test('is saved while the user types', async () => {
    await renderComposer({ mode: 'new' });

    await fillField('Message', 'Half a thought');
    await screen.findByText('Draft saved');

    expect(await readStoredDrafts()).toMatchObject([{ content: { body: 'Half a thought' } }]);
  });

  test('keeps the last keystroke before closing', async () => {
    await renderComposer({ mode: 'new' });

    await fillField('Subject', 'Quote');
    await pressButton('Close');

    expect(await readStoredDrafts()).toMatchObject([{ content: { subject: 'Quote' } }]);
  });

  test('is not created by opening and closing', async () => {
    await renderComposer(TO_PRIYA);

    await pressButton('Close');

    expect(await readStoredDrafts()).toEqual([]);
  });

  test('can be discarded right after closing', async () => {
    await renderComposer({ mode: 'new' });
    await fillField('Subject', 'Quote');
    await pressButton('Close');

    await pressButton('Discard');

    await waitFor(async () => expect(await readStoredDrafts()).toEqual([]));
  });

  test('refuses a paste past the size limit and keeps its text', async () => {
    await renderComposer({ mode: 'new' });
    await fillField('Message', 'Hello');

    await fillField('Message', 'x'.repeat(1_000_000));

    expect(screen.getByText('This is too large to send.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });
});

describe('attaching', () => {
  test.each([
    ['Attach photos', 'pickPhotos'],
    ['Take a photo', 'takePhoto'],
    ['Attach files', 'pickDocuments'],
  ] as const)('with "%s" adds a tile', async (label, method) => {
    const { device } = await renderComposer({ mode: 'new' });
    const files = [createExternalFile(device.fileStore)];
    device.filePicker[method].mockResolvedValue({ status: 'picked', files });

    await pressButton(label);

    expect(await screen.findByRole('button', { name: 'Remove Quote.pdf' })).toBeOnTheScreen();
  });

  test('a file over 25 MB is refused by name', async () => {
    const { device } = await renderComposer({ mode: 'new' });
    const files = [createExternalFile(device.fileStore, { name: 'Film.mov', size: 25_000_001 })];
    device.filePicker.pickDocuments.mockResolvedValue({ status: 'picked', files });

    await pressButton('Attach files');

    expect(await screen.findByText(/Film.mov wasn’t attached.*25 MB/)).toBeOnTheScreen();
  });

  test('without camera permission offers Settings', async () => {
    const { device } = await renderComposer({ mode: 'new' });
    device.filePicker.takePhoto.mockResolvedValue({ status: 'denied' });

    await pressButton('Take a photo');
    await pressButton('Open Settings');

    expect(device.browser.openAppSettings).toHaveBeenCalled();
  });
});

describe('Send', () => {
  test.each([
    ['Add at least one recipient.', []],
    ['Enter a valid email address.', [{ address: 'sam@example' }]],
  ])('is refused with "%s"', async (message, to) => {
    await renderComposer({ mode: 'new', to });

    await pressButton('Send');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Composer');
  });

  test('queues the email and closes the screen', async () => {
    await renderWithSubject(TO_PRIYA);

    await pressButton('Send');

    expect(await readStoredDrafts()).toMatchObject([{ queuePosition: 1 }]);
    expect(getCurrentRoute().name).toBe('Tabs');
  });

  test('needs a confirmation when the subject is empty', async () => {
    await renderComposer(TO_PRIYA);
    await pressButton('Send');
    await screen.findByText('This email has no subject');

    await pressButton('Send anyway');

    expect(await readStoredDrafts()).toMatchObject([{ queuePosition: 1 }]);
  });

  test('is undone by Undo, which reopens the email', async () => {
    const { device } = await renderWithSubject(TO_PRIYA);
    await act(async () => device.connectivity.setState('offline'));
    await fillField('Message', 'Too hasty');
    await pressButton('Send');

    await pressButton('Undo');

    expect(await screen.findByDisplayValue('Too hasty')).toBeOnTheScreen();
    expect(await readStoredDrafts()).toMatchObject([{ state: 'editing' }]);
  });

  test('later hands the chosen time to the server', async () => {
    const { api } = await renderWithSubject(TO_PRIYA);

    await pressButton('Send later');
    await pressButton(/Tomorrow/);

    await waitFor(() =>
      expect(api.getRequestBodies('POST /drafts/:id/send')).toMatchObject([
        { sendAt: expect.any(String) },
      ]),
    );
  });
});

test('a line break pasted into the subject becomes a space', async () => {
  await renderComposer({ mode: 'new' });

  await fillField('Subject', 'Quote\r\nphase 2');

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Quote phase 2');
});

test('a mailbox whose sign-in has expired offers Reconnect', async () => {
  const mailboxes = [buildMailbox({ syncState: 'authError' })];

  await renderComposer({ mode: 'new' }, { data: { mailboxes } });

  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});
