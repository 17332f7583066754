import type { Thread } from '@/services/api/endpoints/api.schemas';

export function getWaitingSince(thread: Thread): string {
  return thread.followUpSince ?? thread.lastMessageAt;
}
