import { useTranslation } from 'react-i18next';

import { ThreadLinkRow } from '@/components/ThreadLinkRow';
import { WaitingChip } from '@/components/WaitingChip';
import { Avatar, SectionHeader, Text } from '@/design-system';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMailbox } from '@/hooks/useMailboxes';
import { useTeam } from '@/hooks/useTeams';
import { useFormatters } from '@/i18n/useFormatters';
import type { ContactOverview, Thread } from '@/services/api/endpoints/api.schemas';
import { getSummaryOrSnippet } from '@/utils/getSummaryOrSnippet';
import { getWaitingSince } from '@/utils/getWaitingSince';
import { getFirstName } from '@/utils/memberNames';

export function ContactThreads({ overview }: { overview: ContactOverview }) {
  const { t } = useTranslation();
  const { followUpThreads, assignedThreads, recentThreads } = overview;

  return (
    <>
      {followUpThreads.length > 0 && <SectionHeader title={t('contact.followUps')} />}
      {followUpThreads.map((thread) => (
        <FollowUpRow key={thread.id} thread={thread} />
      ))}

      {assignedThreads.length > 0 && <SectionHeader title={t('contact.assigned')} />}
      {assignedThreads.map((thread) => (
        <AssignedRow key={thread.id} thread={thread} />
      ))}

      <SectionHeader title={t('contact.recent')} />
      {recentThreads.map((thread) => (
        <RecentRow key={thread.id} thread={thread} />
      ))}
      {recentThreads.length === 0 && (
        <Text variant="smallBody" tone="secondary">
          {t('inbox.empty.title')}
        </Text>
      )}
    </>
  );
}

function FollowUpRow({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const state = thread.followUpState === 'awaitingThem' ? 'awaitingThem' : 'awaitingMe';

  return (
    <ThreadLinkRow
      thread={thread}
      icon="clock"
      tint="orange"
      subtitle={t(`followUps.state.${state}`)}
      trailing={<WaitingChip since={getWaitingSince(thread)} />}
    />
  );
}

function AssignedRow({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const team = useTeam(useMailbox(thread.mailboxId)?.teamId);
  const assignee = team?.members.find(({ userId }) => userId === thread.assigneeUserId);

  return (
    <ThreadLinkRow
      thread={thread}
      icon="user-check"
      tint="purple"
      subtitle={assignee && t('inbox.row.assignee', { name: getFirstName(assignee) })}
      trailing={
        assignee && <Avatar address={assignee.email} name={assignee.displayName} size={24} />
      }
    />
  );
}

function RecentRow({ thread }: { thread: Thread }) {
  const { formatListTime } = useFormatters();
  const summariesEnabled = useCurrentUser().data?.summariesEnabled ?? true;

  return (
    <ThreadLinkRow
      thread={thread}
      icon="mail"
      subtitle={getSummaryOrSnippet(thread, summariesEnabled)}
      value={formatListTime(thread.lastMessageAt)}
      trailing={null}
    />
  );
}
