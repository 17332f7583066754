import type { IconName, Tint } from '@/design-system';
import type { ThreadStatus } from '@/services/api/endpoints/api.schemas';

export const STATUS_ICONS: Record<ThreadStatus, { icon: IconName; tint: Tint }> = {
  open: { icon: 'inbox', tint: 'blue' },
  archived: { icon: 'archive', tint: 'green' },
  snoozed: { icon: 'clock', tint: 'orange' },
  trashed: { icon: 'trash-2', tint: 'red' },
  spam: { icon: 'alert-octagon', tint: 'pink' },
};

/** Maps a thread's status to the target status of the swipe action at each edge of its row. */
export const SWIPE_TARGETS: Record<ThreadStatus, { start?: ThreadStatus; end: ThreadStatus }> = {
  open: { start: 'snoozed', end: 'archived' },
  snoozed: { start: 'snoozed', end: 'open' },
  archived: { start: 'trashed', end: 'open' },
  spam: { start: 'trashed', end: 'open' },
  trashed: { end: 'open' },
};
