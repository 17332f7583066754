import { buildMessage } from '@test/builders';

import { getInitialLayout } from './messageLayout';

/** Maps r(ead) and u(nread) messages to E(xpanded), C(ollapsed) and "-" for hidden. */
function describeLayout(readStates: string): string {
  const messages = [...readStates].map((state, index) =>
    buildMessage({ id: `message-${index}`, isRead: state === 'r' }),
  );
  const { collapsedIds, hiddenIds } = getInitialLayout(messages);
  const describeVisible = (id: string) => (collapsedIds.has(id) ? 'C' : 'E');
  return messages.map(({ id }) => (hiddenIds.has(id) ? '-' : describeVisible(id))).join('');
}

test.each([
  ['accepts a thread without messages', '', ''],
  ['expands the newest message', 'rr', 'CE'],
  ['expands unread messages', 'ruu', 'CEE'],
  ['does not hide a single message', 'rrrrr', 'CCCCE'],
  ['hides the middle of a long thread', 'rrrrrrr', 'C---CCE'],
  ['does not hide a recent unread message', 'rrrrurrrr', 'C---ECCCE'],
  ['expands at most six messages', 'uuuuuuuuuu', 'C---EEEEEE'],
])('%s', (_name, readStates, expected) => {
  expect(describeLayout(readStates)).toBe(expected);
});
