import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import type { Activity } from '@/services/api/endpoints/api.schemas';
import type { ApiData } from '@test/apiServer/data';
import { buildComment, TEAMMATE_ID, THREAD_ID, USER_ID } from '@test/builders';
import { fillField, pressButton } from '@test/controls';
import { emitServerEvent } from '@test/events';
import { buildSharedMailboxData, openThread } from '@test/threadScreen';

const FIELD_LABEL = 'Comment for your team…';
const POST_ROUTE = 'POST /threads/:id/comments';

async function openComments(data: Partial<ApiData> = {}) {
  const context = await openThread({ isRead: true }, { ...buildSharedMailboxData(), ...data });
  await pressButton(/^Comments/);
  return context;
}

async function postComment(text: string) {
  await fillField(FIELD_LABEL, text);
  await pressButton('Post comment');
}

test('orders comments, assignments and replies by time', async () => {
  const mara = { userId: USER_ID, displayName: 'Mara Keller', email: 'mara@example.com' };
  const comment = buildComment({ text: 'On it.', createdAt: '2025-01-10T09:10:00Z' });
  const theo = comment.author;
  const activities: Activity[] = [
    { id: '1', kind: 'assigned', actor: mara, assignee: theo, createdAt: '2025-01-10T09:00:00Z' },
    { id: '2', kind: 'replied', actor: theo, createdAt: '2025-01-10T09:20:00Z' },
  ];

  await openComments({ comments: [comment], activities });

  await screen.findByText(/Theo replied/);
  expect(screen.getByLabelText('Comments')).toHaveTextContent(
    /Mara assigned this to Theo.*On it\..*Theo replied/,
  );
});

test('attributes the comment of a deleted account to "Former member"', async () => {
  await openComments({ comments: [buildComment({ author: undefined, authorUserId: undefined })] });

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
});

test('shows the comment of a teammate live', async () => {
  const { api } = await openComments();
  await screen.findByText(/No comments yet/);
  api.data.comments = [buildComment({ text: 'Refund started.' })];

  await emitServerEvent({ type: 'commentsChanged', threadId: THREAD_ID });

  expect(await screen.findByText('Refund started.')).toBeOnTheScreen();
});

test('moves a posted comment from the field to the timeline', async () => {
  await openComments();

  await postComment('Looks like a double charge.');

  expect(await screen.findByText('Looks like a double charge.')).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
});

test('mentions the teammate picked from the list', async () => {
  const { api } = await openComments();

  await fillField(FIELD_LABEL, 'Over to @th');
  await pressButton('Mention Theo Olsen');
  await pressButton('Post comment');

  const expected = [{ text: 'Over to @Theo', mentionedUserIds: [TEAMMATE_ID] }];
  await waitFor(() => expect(api.getRequestBodies(POST_ROUTE)).toMatchObject(expected));
});

test('keeps the text when posting fails', async () => {
  const { api } = await openComments();
  api.failRoute(POST_ROUTE);

  await postComment('Do not lose this.');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Do not lose this.');
});

test('repeats the comment ID after a lost response', async () => {
  const { api } = await openComments();
  api.failRoute(POST_ROUTE, 'network');
  await postComment('Only once.');
  await screen.findByText(/Check your connection/);

  await pressButton('Post comment');

  await waitFor(() => expect(api.getRequests(POST_ROUTE)).toHaveLength(2));
  const [firstBody, secondBody] = api.getRequestBodies(POST_ROUTE);
  expect(firstBody?.id).toBeDefined();
  expect(secondBody?.id).toBe(firstBody?.id);
});

test('keeps unposted text when the panel closes', async () => {
  await openComments();
  await fillField(FIELD_LABEL, 'Half a thought');
  await act(async () => navigationRef.setParams({ openComments: false }));
  expect(screen.queryByLabelText(FIELD_LABEL)).not.toBeOnTheScreen();

  await pressButton('Comments');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Half a thought');
});

test('refuses a blank comment', async () => {
  await openComments();

  await fillField(FIELD_LABEL, ' \n ');

  expect(screen.getByRole('button', { name: 'Post comment' })).toBeDisabled();
});

test('refuses a comment over 2,000 characters', async () => {
  await openComments();

  await fillField(FIELD_LABEL, 'x'.repeat(2_001));

  expect(screen.getByText('A comment can have up to 2,000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post comment' })).toBeDisabled();
});
