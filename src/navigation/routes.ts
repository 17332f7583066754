import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { Address, ListThreadsParams, Suggestion } from '@/services/api/endpoints/api.schemas';

export type TabParamList = {
  Inbox: undefined;
  FollowUps: undefined;
  Team: undefined;
  Settings: undefined;
};

export type ComposerParams =
  | { mode: 'new'; to?: Address[]; mailboxId?: string }
  | {
      mode: 'reply' | 'replyAll' | 'forward';
      threadId: string;
      messageId?: string;
      suggestion?: Suggestion;
    }
  | { mode: 'mailto'; url: string }
  | { mode: 'draft'; draftId: string };

/** The routes of a signed-in user. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ThreadList: { title: string; filter: ListThreadsParams };
  Search: undefined;

  Thread: { threadId: string; openComments?: boolean };
  Contact: { mailboxId: string; address: string };
  ContactForm: { mailboxId: string; address: string };
  TeamSettings: { teamId: string };
  TeamForm: { teamId: string } | undefined;
  InviteMember: { teamId: string };

  Composer: ComposerParams;
  Drafts: undefined;

  Accounts: undefined;
  /** `teamId` connects a shared mailbox; `mailboxId` reconnects an existing one. */
  ImapForm: { teamId?: string; mailboxId?: string } | undefined;
  MailboxSettings: { mailboxId: string };

  Profile: undefined;
  NotificationSettings: undefined;
  Tone: undefined;
  SortingRules: undefined;
  Language: undefined;
  Privacy: undefined;
};

export type RootNavigation = StackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
