import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { fillField } from '@test/controls';
import { renderScreen } from '@test/render';

import { LanguageScreen } from './LanguageScreen';

test('lists the active language first', async () => {
  await renderScreen('Language', LanguageScreen);

  const [firstRow] = await screen.findAllByRole('radio');

  expect(firstRow).toBeChecked();
});

test.each([
  ['cestina', /Čeština/],
  [' GERMAN ', /Deutsch/],
  ['日本', /日本語/],
])('finds by %j only %p', async (query, expected) => {
  await renderScreen('Language', LanguageScreen);

  await fillField('Search languages', query);

  expect(screen.getByRole('radio')).toHaveTextContent(expected);
});

test('says when no language matches', async () => {
  await renderScreen('Language', LanguageScreen);

  await fillField('Search languages', 'klingon');

  expect(screen.getByText('No matching language')).toBeOnTheScreen();
});

test('saves the chosen language to the account', async () => {
  const { api } = await renderScreen('Language', LanguageScreen);

  await userEvent.press(await screen.findByText('Deutsch'));

  await waitFor(() => expect(api.data.user.locale).toBe('de'));
});
