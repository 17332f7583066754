import { getDockLayout } from './dockLayout';

const CONTENT = { fontScale: 1, aiLabel: 'Reply with AI', replyLabel: 'Reply', canReplyAll: true };

test.each([
  [430, true, true],
  [390, false, true],
  [320, false, false],
])('at %d pt, Reply label: %s, Reply all: %s', (width, showsReplyLabel, showsReplyAll) => {
  expect(getDockLayout({ ...CONTENT, width })).toEqual({ showsReplyLabel, showsReplyAll });
});

test('large text drops the Reply label', () => {
  const layout = getDockLayout({ ...CONTENT, width: 390, fontScale: 2, canReplyAll: false });

  expect(layout.showsReplyLabel).toBe(false);
});

test('Reply all stays in a narrow dock without the AI button', () => {
  expect(getDockLayout({ ...CONTENT, width: 320, aiLabel: undefined }).showsReplyAll).toBe(true);
});
