import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderComposer } from '@test/composer';

function getAiButton() {
  return screen.getByRole('button', { name: 'AI draft' });
}

function setAiButtonWidth(width: number) {
  fireEvent(getAiButton(), 'layout', { nativeEvent: { layout: { width } } });
}

test('the AI button keeps a label that fits', async () => {
  await renderComposer({ mode: 'new' });

  setAiButtonWidth(100);

  expect(getAiButton()).toHaveTextContent(/AI draft/);
});

test('the AI button drops a label that does not fit', async () => {
  await renderComposer({ mode: 'new' });

  setAiButtonWidth(Dimensions.get('window').width);

  expect(getAiButton()).not.toHaveTextContent(/AI draft/);
});
