import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderInApp } from '@test/render';

test('recovers from a render error on Retry', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function UnstableScreen() {
    if (isBroken) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  await renderInApp(<UnstableScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  isBroken = false;
  await userEvent.press(retryButton);

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
