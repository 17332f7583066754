import { ApiError } from '@/services/api/core/apiError';

import type { ApiData } from './data';

/** A route handler returns the response body, or throws an ApiError for an error response. */
export interface RouteRequest<Body = undefined, Query = undefined> {
  data: ApiData;
  /** The value of `:id` in the route's path. */
  id: string;
  body: Body;
  query: Query;
}

export function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ApiError('notFound', { status: 404, message: `no item with ID ${id}` });
  return item;
}

export function excludeById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function appendItem<Item>(items: Item[], item: Item): Item {
  items.push(item);
  return item;
}
