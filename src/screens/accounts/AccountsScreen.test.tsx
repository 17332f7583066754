import { screen, userEvent } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import type { Mailbox } from '@/services/api/endpoints/api.schemas';
import { startApiServer } from '@test/apiServer';
import { CONSENT_URL } from '@test/apiServer/routes/mailboxes';
import { buildMailbox, MAILBOX_ID, TEAM_ID } from '@test/builders';
import { pressButton } from '@test/controls';
import { emitServerEvent } from '@test/events';
import { getCurrentRoute, renderScreen } from '@test/render';

import { AccountsScreen } from './AccountsScreen';

async function renderAccounts(...overrides: Partial<Mailbox>[]) {
  const mailboxes = overrides.map((override) => buildMailbox(override));
  const context = await renderScreen('Accounts', AccountsScreen, { data: { mailboxes } });
  await screen.findByText('Add a mailbox');
  return context;
}

function getTimeBefore(minuteCount: number): string {
  return subMinutes(new Date(), minuteCount).toISOString();
}

describe('the mailbox list', () => {
  test('invites a user without mailboxes to connect one', async () => {
    await renderAccounts();

    expect(screen.getByText('Connect your first mailbox')).toBeOnTheScreen();
  });

  test('leads an invited newcomer to the Team tab', async () => {
    await renderScreen('Accounts', AccountsScreen, {
      data: {
        mailboxes: [],
        invitations: [{ membershipId: 'm1', teamId: TEAM_ID, teamName: 'Studio', role: 'member' }],
      },
    });

    await pressButton(/You’re invited/);

    expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Team' } });
  });

  test('shows the progress of a first sync', async () => {
    const syncProgress = { syncedCount: 1240, totalCount: 3100 };
    await renderAccounts({ syncState: 'syncing', syncProgress });

    expect(screen.getByText('IMAP · Syncing 1,240 of 3,100')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test('follows the sync state live', async () => {
    const { api } = await renderAccounts({ syncState: 'syncing' });

    api.data.mailboxes = [buildMailbox({ syncState: 'ok' })];
    await emitServerEvent({ type: 'mailboxChanged', mailboxId: MAILBOX_ID });

    expect(await screen.findByText('IMAP · Up to date')).toBeOnTheScreen();
  });

  test.each([
    [59, 'IMAP · Up to date'],
    [61, 'IMAP · Last synced 1 hour ago'],
  ])('%i minutes after the last sync says "%s"', async (minuteCount, expected) => {
    await renderAccounts({ lastSyncAt: getTimeBefore(minuteCount) });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('offers no Reconnect for a throttled mailbox', async () => {
    await renderAccounts({ syncState: 'error', syncErrorCode: 'providerThrottled' });

    expect(screen.getByText(/Your mail provider is busy/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reconnect' })).not.toBeOnTheScreen();
  });

  test('says when the provider has disabled sending', async () => {
    await renderAccounts({ canSend: false });

    expect(screen.getByText(/Sending is turned off/)).toBeOnTheScreen();
  });

  test('replaces the provider rows at the limit of 10 mailboxes', async () => {
    await renderAccounts(...Array.from({ length: 10 }, (_, index) => ({ id: `mailbox-${index}` })));

    expect(screen.getByText(/up to 10 mailboxes/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Other \(IMAP\)/ })).not.toBeOnTheScreen();
  });

  test('does not count shared mailboxes towards the limit', async () => {
    await renderAccounts({}, { id: 'mailbox-shared', teamId: TEAM_ID });

    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  test('loads again after a failure', async () => {
    const api = startApiServer();
    api.failRoute('GET /mailboxes');
    await renderScreen('Accounts', AccountsScreen, { api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    api.restoreRoute('GET /mailboxes');
    await userEvent.press(retryButton);

    expect(await screen.findByText('mara@example.com')).toBeOnTheScreen();
  });
});

describe('Reconnect', () => {
  test('opens the IMAP form of an IMAP mailbox', async () => {
    await renderAccounts({ syncState: 'authError' });

    await pressButton('Reconnect');

    expect(getCurrentRoute()).toEqual({ name: 'ImapForm', params: { mailboxId: MAILBOX_ID } });
  });

  test('authorizes a Gmail mailbox again', async () => {
    const { api } = await renderAccounts({ syncState: 'authError', provider: 'gmail' });

    await pressButton('Reconnect');
    await screen.findByText(/Sign-in was cancelled/);

    expect(api.getRequestBodies('POST /oauth/authorizations')).toEqual([
      { provider: 'gmail', mailboxId: MAILBOX_ID },
    ]);
  });

  test('refers a team member to an admin', async () => {
    await renderAccounts({ syncState: 'authError', teamId: TEAM_ID, canManage: false });

    expect(screen.getByText(/Ask a team admin/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reconnect' })).not.toBeOnTheScreen();
  });
});

describe('OAuth', () => {
  test('connects the mailbox that the consent page redirects back with', async () => {
    const { api, device } = await renderAccounts();
    device.browser.openAuthSession.mockResolvedValue('dunlin://oauth?state=s1&code=4%2Fabc');

    await pressButton(/Gmail/);

    expect(await screen.findByText('mara@gmail.example')).toBeOnTheScreen();
    expect(device.browser.openAuthSession).toHaveBeenCalledWith(CONSENT_URL);
    expect(api.getRequestBodies('POST /oauth/completions')).toEqual([
      { state: 's1', code: '4/abc' },
    ]);
  });

  test('connects nothing when the browser sheet is closed', async () => {
    const { api } = await renderAccounts();

    await pressButton(/Gmail/);

    expect(await screen.findByText(/Nothing was connected/)).toBeOnTheScreen();
    expect(api.getRequests('POST /oauth/completions')).toEqual([]);
  });

  test.each([
    ['oauthScopeMissing', /needs permission to read and send/],
    ['oauthAdminApprovalRequired', /administrator needs to approve/],
  ] as const)('explains %s', async (code, expected) => {
    const { api, device } = await renderAccounts();
    device.browser.openAuthSession.mockResolvedValue('dunlin://oauth?state=s1&error=denied');
    api.failRoute('POST /oauth/completions', code);

    await pressButton(/Outlook/);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('marks a provider that the server has not configured', async () => {
    await renderScreen('Accounts', AccountsScreen, { data: { oauthProviders: ['gmail'] } });

    expect(await screen.findByText('Not set up on this server')).toBeOnTheScreen();
  });
});
