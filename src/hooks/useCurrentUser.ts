import { useQuery } from '@tanstack/react-query';

import { getCurrentUser } from '@/services/api/endpoints/user';
import { queryKeys } from '@/services/query/queryKeys';

export function useCurrentUser() {
  return useQuery({ queryKey: queryKeys.currentUser, queryFn: () => getCurrentUser() });
}
