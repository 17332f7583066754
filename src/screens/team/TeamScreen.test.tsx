import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { Invitation } from '@/services/api/endpoints/api.schemas';
import { startApiServer } from '@test/apiServer';
import { buildTeam, buildThread, TEAM_ID, TEAMMATE_ID, THREAD_ID } from '@test/builders';
import { pressButton } from '@test/controls';
import { getCurrentRoute, renderScreen } from '@test/render';

import { TeamScreen } from './TeamScreen';

const invitation: Invitation = {
  membershipId: 'membership-invited',
  teamId: TEAM_ID,
  teamName: 'Studio',
  inviterName: 'Theo Olsen',
  role: 'member',
};

function buildOtherTeam() {
  return buildTeam({ id: 'team-harbor', name: 'Harbor' });
}

function renderWorkload() {
  const api = startApiServer({ teams: [buildTeam()] });
  api.overrideRoute('GET /teams/:id/workload', () => ({
    members: [{ userId: TEAMMATE_ID, openCount: 4 }],
    unassignedCount: 2,
    oldestUnansweredThread: buildThread(),
  }));
  return renderScreen('Team', TeamScreen, { api });
}

test('offers to create a team when there is none', async () => {
  await renderScreen('Team', TeamScreen);

  await pressButton('Create a team');

  expect(getCurrentRoute().name).toBe('TeamForm');
});

test('selects the team whose invitation the user accepts', async () => {
  const data = { teams: [buildOtherTeam()], invitations: [invitation] };
  await renderScreen('Team', TeamScreen, { data });

  await pressButton('Accept');

  expect(await screen.findByRole('tab', { name: 'Studio' })).toBeSelected();
});

test('removes a declined invitation', async () => {
  const { api } = await renderScreen('Team', TeamScreen, { data: { invitations: [invitation] } });

  await pressButton('Decline');

  await waitFor(() => expect(screen.queryByText('Join Studio')).not.toBeOnTheScreen());
  expect(api.data.teams).toEqual([]);
});

test('switches between teams', async () => {
  await renderScreen('Team', TeamScreen, { data: { teams: [buildTeam(), buildOtherTeam()] } });

  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Harbor' }));
  await pressButton(/Team settings/);

  expect(getCurrentRoute()).toEqual({ name: 'TeamSettings', params: { teamId: 'team-harbor' } });
});

test.each([
  ['Theo Olsen, open: 4', { teamId: TEAM_ID, status: 'open', assigneeUserId: TEAMMATE_ID }],
  ['Unassigned, open: 2', { teamId: TEAM_ID, tab: 'unassigned' }],
])('the row %j opens its threads', async (name, filter) => {
  await renderWorkload();

  await pressButton(name);

  expect(getCurrentRoute()).toMatchObject({ name: 'ThreadList', params: { filter } });
});

test('opens the oldest unanswered thread', async () => {
  await renderWorkload();

  await pressButton(/Revised scope/);

  expect(getCurrentRoute()).toEqual({ name: 'Thread', params: { threadId: THREAD_ID } });
});
