import { useQuery } from '@tanstack/react-query';

import type { Team } from '@/services/api/endpoints/api.schemas';
import { listTeams } from '@/services/api/endpoints/teams';
import { queryKeys } from '@/services/query/queryKeys';

/** The teams in which the user is active. */
export function useTeams() {
  return useQuery({ queryKey: queryKeys.teams, queryFn: async () => (await listTeams()).items });
}

export function useTeam(teamId: string | undefined): Team | undefined {
  return useTeams().data?.find((team) => team.id === teamId);
}
