import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { useIsConnected } from '@/hooks/useConnectionStatus';
import type { Address, ThreadList } from '@/services/api/endpoints/api.schemas';
import { suggestRecipients } from '@/services/api/endpoints/contacts';
import { excludeAddresses, mergeRecipients } from '@/services/composition/parseRecipients';
import { queryKeys } from '@/services/query/queryKeys';
import { flattenPages } from '@/services/threads/threadPages';

const MAX_SUGGESTION_COUNT = 5;
const MAX_QUERY_LENGTH = 320;

/** People from past mail who match `text`. Offline they come from the cached thread lists. */
export function useRecipientSuggestions(text: string, chosenRecipients: Address[]): Address[] {
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();
  const query = text.trim().toLowerCase().slice(0, MAX_QUERY_LENGTH);
  const { data: serverMatches = [] } = useQuery({
    queryKey: queryKeys.recipients(query),
    queryFn: async ({ signal }) => (await suggestRecipients({ query }, { signal })).items,
    placeholderData: keepPreviousData,
    enabled: isConnected,
  });

  const findCachedMatches = () =>
    queryClient
      .getQueriesData<InfiniteData<ThreadList>>({ queryKey: queryKeys.threadLists })
      .flatMap(([, list]) => flattenPages(list?.pages ?? []))
      .flatMap((thread) => thread.participants)
      .filter(({ name = '', address }) => `${name} ${address}`.toLowerCase().includes(query));

  const matches = isConnected ? serverMatches : mergeRecipients(findCachedMatches());
  const chosenAddresses = chosenRecipients.map(({ address }) => address);
  return excludeAddresses(matches, chosenAddresses).slice(0, MAX_SUGGESTION_COUNT);
}
