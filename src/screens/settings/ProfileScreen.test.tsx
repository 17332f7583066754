import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/controls';
import { getCurrentRoute, renderScreen } from '@test/render';

import { ProfileScreen } from './ProfileScreen';

test('saves the name and closes', async () => {
  const { api } = await renderScreen('Profile', ProfileScreen);
  await fillField('Your name', ' Mara Lind ');

  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  await waitFor(() => expect(api.data.user.displayName).toBe('Mara Lind'));
});

test('refuses a blank name', async () => {
  await renderScreen('Profile', ProfileScreen);
  await fillField('Your name', '  ');

  await pressButton('Save');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});
