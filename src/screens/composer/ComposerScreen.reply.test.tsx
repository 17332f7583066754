import { act, screen, waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/services/query/queryKeys';
import { startApiServer } from '@test/apiServer';
import {
  buildComment,
  buildMailbox,
  buildMessage,
  buildSuggestion,
  buildTeam,
  buildThread,
  TEAM_ID,
  TEAMMATE_ID,
  THREAD_ID,
} from '@test/builders';
import { renderComposer } from '@test/composer';
import { fillField, pressButton } from '@test/controls';
import { readStoredDrafts } from '@test/drafts';
import { emitServerEvent } from '@test/events';
import { getCurrentRoute, renderScreen } from '@test/render';

import { ComposerScreen } from './ComposerScreen';

const REPLY = { mode: 'reply', threadId: THREAD_ID } as const;
const QUESTIONS = ['Can you send a quote?', 'Could we start on 1 February?'];

test('a forward shows the original', async () => {
  await renderComposer({ mode: 'forward', threadId: THREAD_ID });

  expect(screen.getByText('Can you send a revised quote by Friday?')).toBeOnTheScreen();
});

test('a picked suggestion is kept as a draft without any typing', async () => {
  const suggestion = buildSuggestion();
  await renderComposer({ ...REPLY, suggestion });

  await pressButton('Close');

  expect(await readStoredDrafts()).toMatchObject([
    { state: 'editing', content: { body: suggestion.body } },
  ]);
});

test('a suggestion replies to the newest message, not to the stored copy’s', async () => {
  const messages = [buildMessage(), buildMessage({ id: 'newest', subject: 'New dates' })];
  const api = startApiServer({ threads: [buildThread({ messages })] });
  const releaseResponse = api.deferRoute('GET /threads/:id');
  const params = { ...REPLY, suggestion: buildSuggestion() };
  const { queryClient } = await renderScreen('Composer', ComposerScreen, { params, api });
  await waitFor(() => expect(queryClient.getQueryData(queryKeys.mailboxes)).toBeDefined());
  await act(async () => queryClient.setQueryData(queryKeys.thread(THREAD_ID), buildThread()));

  releaseResponse();

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Re: New dates');
});

describe('a reply that leaves a recipient out', () => {
  const createData = () => {
    const message = buildMessage({ cc: [{ name: 'Dev Shah', address: 'dev@example.org' }] });
    return { threads: [buildThread({ messages: [message] })] };
  };

  test('adds that recipient on Reply all', async () => {
    await renderComposer({ ...REPLY, suggestion: buildSuggestion() }, { data: createData() });

    await pressButton('Reply all: Dev Shah');
    await pressButton('Close');

    expect(await readStoredDrafts()).toMatchObject([
      { content: { cc: [{ address: 'dev@example.org' }] } },
    ]);
  });

  test('shows the added recipient in place of the offer', async () => {
    await renderComposer(REPLY, { data: createData() });

    await pressButton(/Reply all/);

    expect(screen.getByText('Dev Shah')).toBeOnTheScreen();
    expect(screen.queryByText('Reply all')).not.toBeOnTheScreen();
  });
});

describe('open questions', () => {
  const createData = () => ({ threads: [buildThread({ openQuestions: QUESTIONS })] });

  test('show while replying', async () => {
    await renderComposer(REPLY, { data: createData() });

    expect(screen.getByText(QUESTIONS.join(' '))).toBeOnTheScreen();
  });

  test('that a suggestion leaves unanswered remain', async () => {
    const suggestion = buildSuggestion({ unansweredQuestions: QUESTIONS.slice(1) });

    await renderComposer({ ...REPLY, suggestion }, { data: createData() });

    expect(screen.getByText('Priya also asked')).toBeOnTheScreen();
    expect(screen.getByText('Could we start on 1 February?')).toBeOnTheScreen();
  });
});

describe('AI draft', () => {
  test('puts the picked suggestion in the body', async () => {
    await renderComposer(REPLY);

    await pressButton('AI draft');
    await pressButton(/Could we start a week later/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Could we start a week later?');
  });

  test('can give back the text that it replaced', async () => {
    await renderComposer(REPLY);
    await fillField('Message', 'My own words');
    await pressButton('AI draft');
    await pressButton(/Could we start a week later/);

    await pressButton('Undo');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('My own words');
  });
});

describe('an amount that the model made up', () => {
  const suggestion = buildSuggestion({ body: 'It costs €450.', unverifiedDetails: ['€450'] });

  beforeEach(() => renderComposer({ ...REPLY, suggestion }));

  test('is pointed out before Send', async () => {
    await pressButton('Send');

    expect(screen.getByLabelText('Check before sending')).toHaveTextContent(/€450/);
    expect(getCurrentRoute().name).toBe('Composer');
  });

  test('is sent once the user confirms it', async () => {
    await pressButton('Send');
    await pressButton('Send anyway');

    expect(await readStoredDrafts()).toMatchObject([
      { queuePosition: 1, content: { origin: 'ai' } },
    ]);
  });

  test('needs no confirmation after the user has corrected it', async () => {
    await fillField('Message', 'It costs €500.');

    await pressButton('Send');

    expect(getCurrentRoute().name).toBe('Tabs');
  });
});

describe('in a shared mailbox', () => {
  const COMMENT_TEXT = 'She always pays late, so ask for a deposit.';

  function renderTeamReply() {
    return renderComposer(REPLY, {
      data: {
        teams: [buildTeam()],
        mailboxes: [buildMailbox({ teamId: TEAM_ID })],
        comments: [buildComment({ text: COMMENT_TEXT })],
      },
    });
  }

  test('a passage from a comment stops Send', async () => {
    await renderTeamReply();
    await fillField('Message', `Hi Priya,\n${COMMENT_TEXT}`);
    await screen.findByText('This email contains text from a team comment');

    await pressButton('Send');

    expect(screen.getByText('Check before sending')).toBeOnTheScreen();
  });

  test('typing is announced to the team', async () => {
    const { api } = await renderTeamReply();

    await fillField('Message', 'Hi');

    await waitFor(() =>
      expect(api.getRequests('POST /threads/:id/typing')).toMatchObject([{ id: THREAD_ID }]),
    );
  });

  test('a reply that a teammate sends meanwhile is pointed out', async () => {
    const { api } = await renderTeamReply();
    const messages = [buildMessage(), buildMessage({ id: 'message-reply', direction: 'out' })];
    const actor = { userId: TEAMMATE_ID, displayName: 'Theo', email: 'theo@example.com' };
    api.data.threads = [buildThread({ messages, isLastMessageOutgoing: true })];
    api.data.activities = [
      { id: 'reply', kind: 'replied', actor, createdAt: buildMessage().sentAt },
    ];

    await emitServerEvent({ type: 'threadsChanged', threadIds: [THREAD_ID] });
    await emitServerEvent({ type: 'commentsChanged', threadId: THREAD_ID });

    expect(await screen.findByText('Someone else has already replied.')).toBeOnTheScreen();
  });

  test('a teammate who is also writing is named', async () => {
    await renderTeamReply();

    await emitServerEvent({ type: 'typing', threadId: THREAD_ID, userId: TEAMMATE_ID });

    expect(await screen.findByText('Theo is writing a reply…')).toBeOnTheScreen();
  });
});
