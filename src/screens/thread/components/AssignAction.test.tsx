import { screen, waitFor } from '@testing-library/react-native';

import { buildMembership, buildTeam, TEAMMATE_ID } from '@test/builders';
import { pressButton, selectOption } from '@test/controls';
import { buildSharedMailboxData, openThread } from '@test/threadScreen';

test('assigns the thread to a teammate', async () => {
  const { api } = await openThread({}, buildSharedMailboxData());

  await pressButton('Assign');
  await selectOption(/Theo Olsen/);

  expect(await screen.findByText('Assigned to Theo')).toBeOnTheScreen();
  await waitFor(() => expect(api.data.threads[0]?.assigneeUserId).toBe(TEAMMATE_ID));
});

test('unassigns the thread', async () => {
  const { api } = await openThread({ assigneeUserId: TEAMMATE_ID }, buildSharedMailboxData());

  await pressButton('Assign');
  await selectOption('Unassigned');

  await waitFor(() => expect(api.data.threads[0]?.assigneeUserId).toBeUndefined());
});

test('does not offer a member who has not accepted the invitation', async () => {
  const teams = [buildTeam({ members: [buildMembership({ status: 'invited' })] })];
  await openThread({}, { ...buildSharedMailboxData(), teams });

  await pressButton('Assign');

  expect(screen.queryByRole('radio', { name: /Theo Olsen/ })).not.toBeOnTheScreen();
});

test('a personal thread has no team actions', async () => {
  await openThread({}, { teams: [buildTeam()] });

  expect(screen.queryByRole('button', { name: /^(Assign|Comments)$/ })).not.toBeOnTheScreen();
});
