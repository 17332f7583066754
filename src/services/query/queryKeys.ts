import type { GetThreadCountsParams, ListThreadsParams } from '../api/endpoints/api.schemas';

/** Every React Query key. A constant beside a function is the prefix of that function's keys. */
export const queryKeys = {
  currentUser: ['currentUser'],
  mailboxes: ['mailboxes'],
  teams: ['teams'],
  invitations: ['invitations'],
  sortingRules: ['sortingRules'],
  oauthProviders: ['oauthProviders'],
  toneSamples: ['toneSamples'],

  threadLists: ['threadLists'],
  /** Holds `InfiniteData<ThreadList>`. */
  threadList: (params: ListThreadsParams) => ['threadLists', params] as const,

  allThreadCounts: ['threadCounts'],
  threadCounts: (params: GetThreadCountsParams = {}) => ['threadCounts', params] as const,

  threads: ['threads'],
  thread: (threadId: string) => ['threads', threadId] as const,

  allComments: ['comments'],
  comments: (threadId: string) => ['comments', threadId] as const,

  allCommentDrafts: ['commentDrafts'],
  commentDraft: (threadId: string) => ['commentDrafts', threadId] as const,

  allSuggestions: ['suggestions'],
  suggestions: (target: unknown, instruction: string) =>
    ['suggestions', target, instruction] as const,

  allActivities: ['activities'],
  activities: (threadId: string) => ['activities', threadId] as const,

  contacts: ['contacts'],
  contact: (mailboxId: string, address: string) => ['contacts', mailboxId, address] as const,

  teamWorkloads: ['teamWorkloads'],
  teamWorkload: (teamId: string) => ['teamWorkloads', teamId] as const,

  allRecipients: ['recipients'],
  recipients: (query: string) => ['recipients', query] as const,
} as const;
