import { notifyManager, replaceEqualDeep, type MutationCache } from '@tanstack/react-query';

import { UPDATE_THREAD_MUTATION_KEY, type ThreadChange } from './threadMutation';

/**
 * The pending thread changes, for `useSyncExternalStore`. Unlike `useMutationState`, which waits for
 * a timer, it reports a new change at once, so that it renders in the frame of the tap.
 */
export function createPendingChangeStore(mutationCache: MutationCache) {
  let changes: ThreadChange[] = [];

  function getChanges(): ThreadChange[] {
    const currentChanges = mutationCache
      .findAll({ status: 'pending', mutationKey: UPDATE_THREAD_MUTATION_KEY })
      .map(({ state }) => state.variables as ThreadChange);
    changes = replaceEqualDeep(changes, currentChanges);
    return changes;
  }

  function subscribe(listener: () => void): () => void {
    return mutationCache.subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'pending') listener();
      else notifyManager.schedule(listener);
    });
  }

  return { getChanges, subscribe };
}
