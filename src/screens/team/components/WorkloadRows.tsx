import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUserId } from '@/contexts/SessionContext';
import { Avatar, Icon, ListRow, Text, type ListRowProps } from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';
import type { ListThreadsParams, Team, TeamWorkload } from '@/services/api/endpoints/api.schemas';
import { getMemberName } from '@/utils/memberNames';

export function WorkloadRows({ team, workload }: { team: Team; workload: TeamWorkload }) {
  const { t } = useTranslation();
  const currentUserId = useUserId();
  const activeMembers = team.members.filter(({ status }) => status === 'active');

  return (
    <>
      <WorkloadRow
        title={t('inbox.tabs.unassigned')}
        leading={<Avatar address="" size={32} />}
        openCount={workload.unassignedCount}
        filter={{ teamId: team.id, tab: 'unassigned' }}
      />
      {activeMembers.map((member) => (
        <WorkloadRow
          key={member.id}
          title={member.userId === currentUserId ? t('inbox.tabs.assigned') : getMemberName(member)}
          leading={<Avatar address={member.email} name={member.displayName} size={32} />}
          openCount={workload.members.find(({ userId }) => userId === member.userId)?.openCount}
          filter={{ teamId: team.id, status: 'open', assigneeUserId: member.userId }}
        />
      ))}
    </>
  );
}

interface WorkloadRowProps extends Pick<ListRowProps, 'title' | 'leading'> {
  openCount: number | undefined;
  filter: ListThreadsParams;
}

function WorkloadRow({ title, leading, openCount = 0, filter }: WorkloadRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = useFormatters().formatNumber(openCount);

  return (
    <ListRow
      title={title}
      aria-label={t('team.openCount', { name: title, total })}
      leading={leading}
      trailing={
        <>
          <Text variant="strong" tone={openCount > 0 ? 'default' : 'secondary'}>
            {total}
          </Text>
          <Icon name="chevron-right" size={16} tone="secondary" />
        </>
      }
      onPress={() => navigation.navigate('ThreadList', { title, filter })}
    />
  );
}
