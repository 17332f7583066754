import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import type { ListThreadsParams } from '../api/endpoints/api.schemas';
import { queryKeys } from './queryKeys';

type DehydratedQuery = DehydratedState['queries'][number];

/** In order of importance: the last ones are dropped first when the cache is full. */
export const PERSISTED_QUERY_KEYS = [
  queryKeys.currentUser,
  queryKeys.mailboxes,
  queryKeys.teams,
  queryKeys.invitations,
  queryKeys.allCommentDrafts,
  queryKeys.allThreadCounts,
  queryKeys.threadLists,
  queryKeys.sortingRules,
  queryKeys.teamWorkloads,
  queryKeys.allComments,
  queryKeys.allActivities,
  queryKeys.contacts,
];

/** Android cannot read an entry over 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
const MAX_CACHE_LENGTH = 600_000;
const MAX_PAGE_COUNT = 2;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Increment when the shape of cached data changes. */
const CACHE_VERSION = '1';

function getRank(queryKey: QueryKey): number {
  return PERSISTED_QUERY_KEYS.findIndex(([prefix]) => prefix === queryKey[0]);
}

function isThreadList(queryKey: QueryKey): boolean {
  return queryKey[0] === queryKeys.threadLists[0];
}

function isSearch(queryKey: QueryKey): boolean {
  return isThreadList(queryKey) && (queryKey[1] as ListThreadsParams).query !== undefined;
}

function truncatePages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Keeps the data of a query whose last refetch failed, without the error. */
function compactQuery(query: DehydratedQuery): DehydratedQuery {
  const { state, queryKey } = query;
  const data = isThreadList(queryKey)
    ? truncatePages(state.data as InfiniteData<unknown>)
    : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function compareImportance(first: DehydratedQuery, second: DehydratedQuery): number {
  return (
    getRank(first.queryKey) - getRank(second.queryKey) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function serializeCache(client: PersistedClient): string {
  // Only paused mutations are resumed after a restart, so one in flight is stored as paused.
  const mutations = client.clientState.mutations.map((mutation) => ({
    ...mutation,
    state: { ...mutation.state, isPaused: true },
  }));
  const queries: DehydratedQuery[] = [];
  const boundedClient = { ...client, clientState: { mutations, queries } };

  let length = JSON.stringify(boundedClient).length;
  for (const query of client.clientState.queries.map(compactQuery).sort(compareImportance)) {
    const queryLength = JSON.stringify(query).length + ','.length;
    if (length + queryLength > MAX_CACHE_LENGTH) continue;
    length += queryLength;
    queries.push(query);
  }
  return JSON.stringify(boundedClient);
}

export function createPersistOptions(
  queryClient: QueryClient,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'queryCache',
      serialize: serializeCache,
    }),
    maxAge: MAX_AGE_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && getRank(queryKey) >= 0 && !isSearch(queryKey),
      // A restored mutation gets its function from the defaults registered for its key.
      shouldDehydrateMutation: ({ state, options: { mutationKey } }) =>
        state.status === 'pending' &&
        mutationKey !== undefined &&
        queryClient.getMutationDefaults(mutationKey).mutationFn !== undefined,
    },
  };
}
