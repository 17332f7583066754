import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { getCorrespondentName } from '@/components/threadList/threadRowText';
import { ThreadLinkRow } from '@/components/ThreadLinkRow';
import { WaitingChip } from '@/components/WaitingChip';
import { Banner, ListRow, SectionHeader } from '@/design-system';
import type { Team } from '@/services/api/endpoints/api.schemas';
import { getTeamWorkload } from '@/services/api/endpoints/teams';
import { queryKeys } from '@/services/query/queryKeys';
import { getWaitingSince } from '@/utils/getWaitingSince';

import { useSharedMailboxes } from '../hooks/useSharedMailboxes';
import { WorkloadRows } from './WorkloadRows';

export function TeamOverview({ team }: { team: Team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mailboxes = useSharedMailboxes(team.id);
  const workloadQuery = useQuery({
    queryKey: queryKeys.teamWorkload(team.id),
    queryFn: () => getTeamWorkload(team.id),
  });
  const oldestThread = workloadQuery.data?.oldestUnansweredThread;

  return (
    <>
      <ListRow
        icon="users"
        title={team.name}
        subtitle={t('team.settings')}
        onPress={() => navigation.navigate('TeamSettings', { teamId: team.id })}
      />
      {mailboxes?.length === 0 && (
        <Banner
          icon="inbox"
          title={t('team.noMailbox')}
          message={t(`team.noMailboxHint.${team.role}`)}
        />
      )}
      {oldestThread && (
        <>
          <SectionHeader title={t('team.oldestUnanswered')} />
          <ThreadLinkRow
            thread={oldestThread}
            icon="clock"
            tint="orange"
            subtitle={getCorrespondentName(t, oldestThread)}
            trailing={<WaitingChip since={getWaitingSince(oldestThread)} />}
          />
        </>
      )}
      <SectionHeader title={t('team.openThreads')} />
      <QueryBoundary query={workloadQuery}>
        {(workload) => <WorkloadRows team={team} workload={workload} />}
      </QueryBoundary>
    </>
  );
}
