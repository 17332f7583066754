import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState, IconButton, ScrollTemplate, TabStrip } from '@/design-system';
import { useInvitations } from '@/hooks/useInvitations';
import { useTeams } from '@/hooks/useTeams';
import type { TabScreenProps } from '@/navigation/routes';

import { InvitationCard } from './components/InvitationCard';
import { TeamOverview } from './components/TeamOverview';
import { useSelectedTeam } from './hooks/useSelectedTeam';

export function TeamScreen({ navigation }: TabScreenProps<'Team'>) {
  const { t } = useTranslation();
  const teamsQuery = useTeams();
  const teams = teamsQuery.data ?? [];
  const { team, selectTeam } = useSelectedTeam(teamsQuery.data);
  const { data: invitations } = useInvitations();
  const createAction = {
    icon: 'plus',
    label: t('team.create'),
    onPress: () => navigation.navigate('TeamForm'),
  } as const;

  return (
    <ScrollTemplate
      title={t('common.tabs.team')}
      actions={team && <IconButton {...createAction} />}
      subheader={
        team &&
        teams.length > 1 && (
          <TabStrip
            tabs={teams.map(({ id, name }) => ({ value: id, label: name }))}
            value={team.id}
            onChange={selectTeam}
          />
        )
      }
    >
      {invitations?.map((invitation) => (
        <InvitationCard key={invitation.membershipId} invitation={invitation} />
      ))}
      <QueryBoundary query={teamsQuery}>
        {() =>
          team ? (
            <TeamOverview team={team} />
          ) : (
            <EmptyState
              icon="users"
              title={t('team.empty.title')}
              message={t('team.empty.message')}
              action={createAction}
            />
          )
        }
      </QueryBoundary>
    </ScrollTemplate>
  );
}
