import { replaceEqualDeep } from '@tanstack/react-query';

import { getListedTime } from '@/utils/getListedTime';

import type { ListThreadsParams, Thread, ThreadList } from '../api/endpoints/api.schemas';
import { matchesFilter, type FilterContext } from './threadFilter';

/** The server's order: the listed time, then `id`, both descending. */
export function compareNewestFirst(first: Thread, second: Thread): number {
  const ageDifference = Date.parse(getListedTime(second)) - Date.parse(getListedTime(first));
  return ageDifference || (first.id < second.id ? 1 : -1);
}

/** A thread that moved between two page requests is in both pages; its first occurrence is kept. */
export function flattenPages(pages: ThreadList[]): Thread[] {
  const threadsById = new Map<string, Thread>();
  for (const thread of pages.flatMap((page) => page.items)) {
    if (!threadsById.has(thread.id)) threadsById.set(thread.id, thread);
  }
  return [...threadsById.values()];
}

export function findThread(pages: ThreadList[], threadId: string): Thread | undefined {
  for (const page of pages) {
    const thread = page.items.find(({ id }) => id === threadId);
    if (thread) return thread;
  }
  return undefined;
}

function mapItems(pages: ThreadList[], transform: (items: Thread[]) => Thread[]): ThreadList[] {
  return pages.map((page) => ({ ...page, items: transform(page.items) }));
}

/** A thread older than every loaded page is left for the page that will contain it. */
function insertThread(pages: ThreadList[], thread: Thread): ThreadList[] {
  const targetPage = pages.find(
    ({ items, nextCursor }) =>
      !nextCursor || items.some((item) => compareNewestFirst(thread, item) < 0),
  );
  return pages.map((page) =>
    page === targetPage
      ? { ...page, items: [...page.items, thread].sort(compareNewestFirst) }
      : page,
  );
}

/** Replaces, inserts or removes `thread`, so that `pages` stay the result of `filter`. */
export function reconcileThread(
  pages: ThreadList[],
  thread: Thread,
  filter: ListThreadsParams,
  context: FilterContext,
): ThreadList[] {
  const isListed = !!findThread(pages, thread.id);

  if (!matchesFilter(thread, filter, context)) {
    return isListed
      ? mapItems(pages, (items) => items.filter(({ id }) => id !== thread.id))
      : pages;
  }
  if (isListed) {
    return mapItems(pages, (items) => items.map((item) => (item.id === thread.id ? thread : item)));
  }
  // Only the server can tell whether a thread matches a search.
  return filter.query === undefined ? insertThread(pages, thread) : pages;
}

/**
 * Reuses each unchanged thread object of `previousPages`, so that its memoized row does not render.
 * React Query compares by index instead, which one new thread shifts for all the others.
 */
export function shareUnchangedThreads(
  previousPages: ThreadList[],
  pages: ThreadList[],
): ThreadList[] {
  const previousById = new Map(flattenPages(previousPages).map((thread) => [thread.id, thread]));
  return mapItems(pages, (items) =>
    items.map((item) => replaceEqualDeep(previousById.get(item.id), item)),
  );
}
