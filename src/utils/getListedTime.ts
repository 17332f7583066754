import type { Thread } from '@/services/api/endpoints/api.schemas';

/** A thread that has returned from a snooze is listed as if it had arrived then. */
export function getListedTime({ returnedAt, lastMessageAt }: Thread): string {
  return returnedAt ?? lastMessageAt;
}
