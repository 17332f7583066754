import { screen, waitFor } from '@testing-library/react-native';

import { buildTeam, TEAM_ID } from '@test/builders';
import { fillField, pressButton } from '@test/controls';
import { getCurrentRoute, renderScreen } from '@test/render';

import { TeamFormScreen } from './TeamFormScreen';

async function saveName(name: string) {
  await fillField('Team name', name);
  await pressButton(/^(Create a team|Save)$/);
}

test('creates a team with the trimmed name and closes', async () => {
  const { api } = await renderScreen('TeamForm', TeamFormScreen);

  await saveName(' Harbor ');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(api.getRequestBodies('POST /teams')).toEqual([{ name: 'Harbor' }]);
});

test('renames a team', async () => {
  const { api } = await renderScreen('TeamForm', TeamFormScreen, {
    params: { teamId: TEAM_ID },
    data: { teams: [buildTeam()] },
  });

  await saveName('Harbor');

  await waitFor(() => expect(api.data.teams).toMatchObject([{ id: TEAM_ID, name: 'Harbor' }]));
});

test.each([
  ['a blank name', '  ', 'Fill in this field.'],
  ['a name over 60 characters', 'x'.repeat(61), 'This is too long.'],
])('refuses %s', async (_description, name, expected) => {
  await renderScreen('TeamForm', TeamFormScreen);

  await saveName(name);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
