import type * as Api from '@/services/api/endpoints/api.schemas';

import { buildMailbox, buildSuggestion, buildThread, buildUser } from '../builders';

/** What the routes serve. A test may read and change it at any time. */
export interface ApiData {
  user: Api.User;
  mailboxes: Api.Mailbox[];
  oauthProviders: Api.OauthProvider[];
  threads: Api.ThreadDetail[];
  suggestions: Api.Suggestion[];
  sortingRules: Api.SortingRule[];
  toneSamples: Api.ToneSample[];
  drafts: Api.Draft[];
  recipients: Api.Address[];
  contacts: Api.Contact[];
  teams: Api.Team[];
  invitations: Api.Invitation[];
  comments: Api.Comment[];
  activities: Api.Activity[];
  notifications: Api.UserNotification[];
}

export function createDefaultData(): ApiData {
  return {
    user: buildUser(),
    mailboxes: [buildMailbox()],
    oauthProviders: ['gmail', 'outlook'],
    threads: [buildThread()],
    suggestions: [
      buildSuggestion(),
      buildSuggestion({ label: 'Ask first', body: 'How many formats should we plan for?' }),
      buildSuggestion({ label: 'Propose later', body: 'Could we start a week later?' }),
    ],
    sortingRules: [],
    toneSamples: [],
    drafts: [],
    recipients: [],
    contacts: [],
    teams: [],
    invitations: [],
    comments: [],
    activities: [],
    notifications: [],
  };
}
