import { screen } from '@testing-library/react-native';

import { ThreadScreen } from '@/screens/thread/ThreadScreen';
import type { Message, ThreadDetail } from '@/services/api/endpoints/api.schemas';

import type { ApiData } from './apiServer/data';
import { buildMailbox, buildMessage, buildTeam, buildThread, TEAM_ID, THREAD_ID } from './builders';
import { renderScreen, type RenderOptions } from './render';

export function renderThreadScreen(options?: RenderOptions) {
  return renderScreen('Thread', ThreadScreen, { params: { threadId: THREAD_ID }, ...options });
}

/** Renders the screen for one thread and waits until its messages and mailbox have loaded. */
export async function openThread(thread: Partial<ThreadDetail> = {}, data: Partial<ApiData> = {}) {
  // An unread thread is marked read from a timer, which would update state outside act().
  const threads = [buildThread({ isRead: true, ...thread })];
  const context = await renderThreadScreen({ data: { threads, ...data } });
  await screen.findByRole('button', { name: 'Forward' });
  await screen.findByText('Studio');
  return context;
}

export function openMessage(message: Partial<Message>) {
  return openThread({ messages: [buildMessage(message)] });
}

export function buildSharedMailboxData(): Partial<ApiData> {
  return { mailboxes: [buildMailbox({ teamId: TEAM_ID })], teams: [buildTeam()] };
}
