import { fireEvent, screen } from '@testing-library/react-native';

import { buildTeam, TEAM_ID } from '@test/builders';
import { fillField, pressButton, selectOption } from '@test/controls';
import { renderScreen } from '@test/render';

import { InviteMemberScreen } from './InviteMemberScreen';

const INVITATION_ROUTE = 'POST /teams/:id/invitations';

function renderForm() {
  return renderScreen('InviteMember', InviteMemberScreen, {
    params: { teamId: TEAM_ID },
    data: { teams: [buildTeam()] },
  });
}

async function sendInvitation(email: string) {
  await fillField('Email address', email);
  await pressButton('Send invitation');
}

test('invites the normalized address in the selected role', async () => {
  const { api } = await renderForm();

  await selectOption(/^Admin/);
  await sendInvitation(' Noor@Example.com ');

  await screen.findByText('Invitation sent');
  const expected = [{ email: 'noor@example.com', role: 'admin' }];
  expect(api.getRequestBodies(INVITATION_ROUTE)).toEqual(expected);
});

test('refuses an invalid address without a request', async () => {
  const { api } = await renderForm();

  await sendInvitation('noor');

  expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
  expect(api.getRequests(INVITATION_ROUTE)).toEqual([]);
});

test('says when the person is already on the team', async () => {
  const { api } = await renderForm();
  api.failRoute(INVITATION_ROUTE, 'alreadyMember');

  await sendInvitation('theo@example.com');

  expect(await screen.findByText(/already invited or on the team/)).toBeOnTheScreen();
});

test('the return key sends the invitation', async () => {
  await renderForm();
  await fillField('Email address', 'noor@example.com');

  fireEvent(screen.getByLabelText('Email address'), 'submitEditing');

  expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
});
