import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AddMailboxRows } from '@/components/AddMailboxRows';
import { MailboxCard } from '@/components/MailboxCard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState, IconTile, ListRow, ScrollTemplate, SectionHeader } from '@/design-system';
import { useTeam, useTeams } from '@/hooks/useTeams';
import type { RootScreenProps } from '@/navigation/routes';
import type { Team } from '@/services/api/endpoints/api.schemas';

import { LeaveTeamRow } from './components/LeaveTeamRow';
import { MemberRow } from './components/MemberRow';
import { useSharedMailboxes } from './hooks/useSharedMailboxes';

export function TeamSettingsScreen({ route, navigation }: RootScreenProps<'TeamSettings'>) {
  const { t } = useTranslation();
  const teamsQuery = useTeams();
  const team = useTeam(route.params.teamId);

  return (
    <ScrollTemplate title={t('team.settings')} onBack={navigation.goBack}>
      <QueryBoundary query={teamsQuery}>
        {() =>
          team ? (
            <TeamSettings team={team} />
          ) : (
            <EmptyState
              icon="users"
              title={t('team.gone')}
              action={{ label: t('common.close'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryBoundary>
    </ScrollTemplate>
  );
}

function TeamSettings({ team }: { team: Team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mailboxes = useSharedMailboxes(team.id);
  const isAdmin = team.role === 'admin';
  const teamId = team.id;

  return (
    <>
      <ListRow
        icon="users"
        title={team.name}
        subtitle={t('team.name')}
        onPress={isAdmin ? () => navigation.navigate('TeamForm', { teamId }) : undefined}
      />

      <SectionHeader title={t('team.members')} />
      {team.members.map((member) => (
        <MemberRow key={member.id} member={member} canManage={isAdmin} />
      ))}
      {isAdmin && (
        <ListRow
          leading={<IconTile icon="user-plus" tint="green" />}
          title={t('team.invite.title')}
          onPress={() => navigation.navigate('InviteMember', { teamId })}
        />
      )}

      {!!mailboxes?.length && <SectionHeader title={t('team.sharedMailboxes')} />}
      {mailboxes?.map((mailbox) => (
        <MailboxCard key={mailbox.id} mailbox={mailbox} />
      ))}
      {isAdmin && <SectionHeader title={t('team.addMailbox')} />}
      {isAdmin && <AddMailboxRows teamId={teamId} />}

      <LeaveTeamRow team={team} />
    </>
  );
}
