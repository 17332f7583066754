import type { InfiniteData } from '@tanstack/react-query';

import type {
  Attachment,
  Comment,
  Draft,
  Mailbox,
  Membership,
  Message,
  Suggestion,
  Team,
  Thread,
  ThreadDetail,
  ThreadList,
  User,
} from '@/services/api/endpoints/api.schemas';

export const USER_ID = 'user-mara';
export const TEAMMATE_ID = 'user-theo';
export const TEAM_ID = 'team-studio';
export const MAILBOX_ID = 'mailbox-studio';
export const THREAD_ID = 'thread-scope';
export const TIMESTAMP = '2025-01-10T09:32:00Z';

const MARA = { name: 'Mara Keller', address: 'mara@example.com' };
const PRIYA = { name: 'Priya Nair', address: 'priya@example.org' };

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: MARA.address,
    displayName: MARA.name,
    locale: 'en',
    summariesEnabled: true,
    mutedNotificationKinds: [],
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildMailbox(overrides: Partial<Mailbox> = {}): Mailbox {
  return {
    id: MAILBOX_ID,
    ownerUserId: overrides.teamId ? undefined : USER_ID,
    provider: 'imap',
    address: MARA.address,
    label: 'Studio',
    aliases: [],
    aiEnabled: true,
    canSend: true,
    canManage: true,
    useTls: true,
    syncState: 'ok',
    lastSyncAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: 'attachment-scope',
    name: 'Scope.pdf',
    mime: 'application/pdf',
    size: 284_000,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  const bodyText = overrides.bodyText ?? 'Can you send a revised quote by Friday?';
  return {
    id: 'message-scope',
    threadId: THREAD_ID,
    from: PRIYA,
    to: [MARA],
    cc: [],
    replyTo: [],
    subject: 'Revised scope',
    sentAt: TIMESTAMP,
    direction: 'in',
    isRead: false,
    isAutomatic: false,
    snippet: bodyText,
    bodyText,
    bodyHtml: `<p>${bodyText}</p>`,
    isPlainText: true,
    hasQuotedHistory: false,
    hasRemoteImages: false,
    hasOwnColors: false,
    trackerCount: 0,
    attachments: [],
    ...overrides,
  };
}

export function buildThread(overrides: Partial<ThreadDetail> = {}): ThreadDetail {
  const id = overrides.id ?? THREAD_ID;
  const messages = overrides.messages ?? [buildMessage({ threadId: id })];
  const lastMessage = messages.at(-1) ?? buildMessage();
  return {
    id,
    mailboxId: MAILBOX_ID,
    subject: lastMessage.subject,
    correspondent: PRIYA,
    participants: [PRIYA, MARA],
    snippet: lastMessage.snippet,
    lastMessageId: lastMessage.id,
    lastMessageAt: lastMessage.sentAt,
    messageCount: messages.length,
    hasAttachments: false,
    hasOutgoing: false,
    isRead: false,
    category: 'work',
    priority: 'high',
    isCategoryManual: false,
    isPriorityManual: false,
    summary: 'Needs a quote by Friday.',
    summaryLang: 'en',
    openQuestions: [],
    triageState: 'done',
    status: 'open',
    followUpState: 'none',
    canUnsubscribe: false,
    messages,
    ...overrides,
  };
}

/** The cached form of a thread list, with one argument per page. */
export function buildThreadPages(...pages: Thread[][]): InfiniteData<ThreadList> {
  return { pages: pages.map((items) => ({ items })), pageParams: pages.map(() => null) };
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    id: 'membership-theo',
    teamId: TEAM_ID,
    userId: TEAMMATE_ID,
    email: 'theo@example.com',
    displayName: 'Theo Olsen',
    role: 'member',
    status: 'active',
    ...overrides,
  };
}

/** The signed-in user, with the team's `role`, and one teammate. */
export function buildTeam(overrides: Partial<Team> = {}): Team {
  const role = overrides.role ?? 'admin';
  const ownMembership = buildMembership({
    id: 'membership-mara',
    userId: USER_ID,
    email: MARA.address,
    displayName: MARA.name,
    role,
  });
  const members = [ownMembership, buildMembership()];
  return { id: TEAM_ID, name: 'Studio', role, members, ...overrides };
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: 'comment-refund',
    threadId: THREAD_ID,
    authorUserId: TEAMMATE_ID,
    author: { userId: TEAMMATE_ID, displayName: 'Theo Olsen', email: 'theo@example.com' },
    text: 'I can take this one.',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildSuggestion(overrides: Partial<Suggestion> = {}): Suggestion {
  return {
    label: 'Agree',
    body: 'You will have the quote by Friday.',
    unverifiedDetails: [],
    unansweredQuestions: [],
    ...overrides,
  };
}

export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    id: 'draft-quote',
    mailboxId: MAILBOX_ID,
    to: [PRIYA],
    subject: 'Quote',
    body: 'Here is the quote.',
    origin: 'user',
    attachments: [],
    sendState: 'editing',
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
