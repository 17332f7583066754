import { waitFor } from '@testing-library/react-native';

import { TEAM_ID } from '@test/builders';
import { fillField, pressButton } from '@test/controls';
import { getCurrentRoute, renderComponent } from '@test/render';

import { AddMailboxRows } from './AddMailboxRows';

test('passes the team to the IMAP form', async () => {
  await renderComponent(<AddMailboxRows teamId={TEAM_ID} />);

  await pressButton(/Other \(IMAP\)/);

  expect(getCurrentRoute()).toEqual({ name: 'ImapForm', params: { teamId: TEAM_ID } });
});

test('authorizes a Microsoft 365 shared mailbox for the team', async () => {
  const { api } = await renderComponent(<AddMailboxRows teamId={TEAM_ID} />);

  await pressButton(/Outlook/);
  await fillField(/Shared mailbox address/, 'Support@example.com');
  await pressButton('Continue');

  await waitFor(() =>
    expect(api.getRequestBodies('POST /oauth/authorizations')).toEqual([
      { provider: 'outlook', teamId: TEAM_ID, sharedAddress: 'support@example.com' },
    ]),
  );
});
