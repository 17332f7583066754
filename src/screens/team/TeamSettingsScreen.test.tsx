import { screen, waitFor } from '@testing-library/react-native';

import type { Membership, Team } from '@/services/api/endpoints/api.schemas';
import { buildMailbox, buildTeam, TEAM_ID, TEAMMATE_ID } from '@test/builders';
import { pressButton } from '@test/controls';
import { emitServerEvent } from '@test/events';
import { getCurrentRoute, renderScreen } from '@test/render';

import { TeamSettingsScreen } from './TeamSettingsScreen';

async function renderSettings(team: Team = buildTeam()) {
  const sharedMailbox = buildMailbox({
    id: 'mailbox-support',
    teamId: TEAM_ID,
    address: 'support@example.com',
    canManage: team.role === 'admin',
  });
  const context = await renderScreen('TeamSettings', TeamSettingsScreen, {
    params: { teamId: TEAM_ID },
    data: {
      teams: [team],
      mailboxes: [buildMailbox({ address: 'home@example.com' }), sharedMailbox],
    },
  });
  await screen.findByText(/support@example\.com/);
  return context;
}

function buildTeamWithTeammate(overrides: Partial<Membership>): Team {
  const members = buildTeam().members.map((member) =>
    member.userId === TEAMMATE_ID ? { ...member, ...overrides } : member,
  );
  return buildTeam({ members });
}

test('lists no personal mailbox', async () => {
  await renderSettings();

  expect(screen.queryByText(/home@example\.com/)).not.toBeOnTheScreen();
});

test('connects an IMAP mailbox for the team', async () => {
  await renderSettings();

  await pressButton(/Other \(IMAP\)/);

  expect(getCurrentRoute()).toEqual({ name: 'ImapForm', params: { teamId: TEAM_ID } });
});

test('hides the admin controls from a member', async () => {
  await renderSettings(buildTeam({ role: 'member' }));

  const name = /Team name|Invite someone|Theo Olsen|Gmail/;
  expect(screen.queryAllByRole('button', { name })).toEqual([]);
});

test('makes a member an admin', async () => {
  const { api } = await renderSettings();

  await pressButton(/Theo Olsen/);
  await pressButton('Make admin');

  const expected = [{ id: 'membership-theo', body: { role: 'admin' } }];
  await waitFor(() => expect(api.getRequests('PATCH /memberships/:id')).toMatchObject(expected));
});

test('explains why the last admin cannot step down', async () => {
  const { api } = await renderSettings();
  api.failRoute('PATCH /memberships/:id', 'lastAdmin');

  await pressButton(/Mara Keller/);
  await pressButton('Make member');

  expect(await screen.findByText(/A team needs an admin/)).toBeOnTheScreen();
});

test('removes a member after a confirmation', async () => {
  await renderSettings();

  await pressButton(/Theo Olsen/);
  await pressButton('Remove from team');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Theo Olsen')).not.toBeOnTheScreen());
});

test('revokes an invitation', async () => {
  await renderSettings(buildTeamWithTeammate({ status: 'invited' }));

  await pressButton(/Theo Olsen/);
  await pressButton('Revoke invitation');

  await waitFor(() => expect(screen.queryByText('Theo Olsen')).not.toBeOnTheScreen());
});

test('leaves the team and closes', async () => {
  const { api } = await renderSettings();

  await pressButton('Leave team');
  await screen.findByRole('heading', { name: 'Leave Studio?' });
  await pressButton('Leave team');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(api.getRequests('DELETE /memberships/:id')).toMatchObject([{ id: 'membership-mara' }]);
});

test.each([
  [{ role: 'admin' }, /your conversations become unassigned/],
  [{ role: 'member' }, /Theo Olsen, the longest-standing member, becomes admin/],
  [{ status: 'invited' }, /the team, its mail and its comments are deleted/],
] as const)('with a teammate of %j, leaving warns %p', async (teammate, expected) => {
  await renderSettings(buildTeamWithTeammate(teammate));

  await pressButton('Leave team');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('tells a user who is removed while the screen is open', async () => {
  const { api } = await renderSettings();
  api.data.teams = [];

  await emitServerEvent({ type: 'teamChanged', teamId: TEAM_ID });

  expect(await screen.findByText('You’re no longer on this team.')).toBeOnTheScreen();
});
