import { screen } from '@testing-library/react-native';

import { buildMailbox, TEAM_ID, TEAMMATE_ID, USER_ID } from '@test/builders';
import { renderComponent } from '@test/render';

import { DisconnectionWarnings } from './DisconnectionWarnings';

test('names only the shared mailboxes that the user connected', async () => {
  const mailboxes = [
    { address: 'personal@example.com', connectedByUserId: USER_ID },
    { address: 'support@example.com', connectedByUserId: USER_ID, teamId: TEAM_ID },
    { address: 'sales@example.com', connectedByUserId: TEAMMATE_ID, teamId: TEAM_ID },
  ].map((fields) => buildMailbox({ id: fields.address, ...fields }));

  await renderComponent(<DisconnectionWarnings userId={USER_ID} />, { data: { mailboxes } });

  expect(await screen.findByText(/stops syncing/)).toHaveTextContent(/^support@example.com/);
});
