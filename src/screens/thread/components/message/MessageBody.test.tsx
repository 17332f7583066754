import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from '@test/controls';
import { getCurrentRoute } from '@test/render';
import { openMessage } from '@test/threadScreen';

function getHtmlView() {
  return screen.getByLabelText('Email from Priya Nair');
}

test('opens a web link in plain text outside the app', async () => {
  const { device } = await openMessage({ bodyText: 'See www.example.org/brief.' });

  await fireEventAsync.press(screen.getByRole('link', { name: 'www.example.org/brief' }));

  expect(device.browser.openLink).toHaveBeenCalledWith('https://www.example.org/brief');
});

test('opens an address in plain text in the Composer', async () => {
  await openMessage({ bodyText: 'Ask dev@example.org.' });

  await fireEventAsync.press(screen.getByRole('link', { name: 'dev@example.org' }));

  const params = { mode: 'mailto', url: 'mailto:dev@example.org' };
  expect(getCurrentRoute()).toEqual({ name: 'Composer', params });
});

test('does not link a file URL', async () => {
  await openMessage({ bodyText: 'file:///documents/brief.pdf' });

  expect(screen.queryByRole('link', { name: /brief/ })).not.toBeOnTheScreen();
});

test('aligns each paragraph by its own direction', async () => {
  await openMessage({ bodyText: 'مرحبا يا مارا\n\nBest, Layla' });

  expect(screen.getByText('مرحبا يا مارا')).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('Best, Layla')).toHaveStyle({ writingDirection: 'ltr' });
});

test('shows the quoted history of plain text only on request', async () => {
  await openMessage({ bodyText: 'Yes.\n\n> Friday?', newText: 'Yes.', hasQuotedHistory: true });
  expect(screen.queryByText('> Friday?')).not.toBeOnTheScreen();

  await pressButton('Show quoted text');

  expect(screen.getByText('> Friday?')).toBeOnTheScreen();
});

test('shows the quoted history of HTML only on request', async () => {
  await openMessage({ isPlainText: false, hasQuotedHistory: true });
  expect(getHtmlView().props.html).toMatch(/\.dunlin-quote { display: none/);

  await pressButton('Show quoted text');

  expect(getHtmlView().props.html).not.toMatch(/\.dunlin-quote/);
});

test('allows remote images only on request', async () => {
  await openMessage({ isPlainText: false, hasRemoteImages: true });
  expect(getHtmlView().props.html).toMatch(/img-src data:;/);

  await pressButton('Load images');

  expect(getHtmlView().props.html).toMatch(/img-src data: https:;/);
});

test('renders very long plain text in the HTML view', async () => {
  await openMessage({ bodyText: 'log line\n'.repeat(5_000), snippet: 'log line' });

  expect(getHtmlView()).toBeOnTheScreen();
});

test('counts the blocked trackers', async () => {
  await openMessage({ isPlainText: false, trackerCount: 2 });

  expect(screen.getByText('2 trackers blocked')).toBeOnTheScreen();
});
