import { useQuery } from '@tanstack/react-query';

import { listInvitations } from '@/services/api/endpoints/teams';
import { queryKeys } from '@/services/query/queryKeys';

/** The open team invitations for the user's address. */
export function useInvitations() {
  return useQuery({
    queryKey: queryKeys.invitations,
    queryFn: async () => (await listInvitations()).items,
  });
}
