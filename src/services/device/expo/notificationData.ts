import { z } from 'zod';

import { NotificationKind } from '@/services/api/endpoints/api.schemas';

import type { NotificationTarget } from '../pushGateway';

/** The `data` of a notification, the same from the push relay as from the app itself. */
const notificationDataSchema = z.object({
  type: z.enum(NotificationKind),
  notificationId: z.string(),
  threadId: z.string().optional(),
  draftId: z.string().optional(),
  mailboxId: z.string().optional(),
});

type NotificationData = z.infer<typeof notificationDataSchema>;

export function toNotificationData(target: NotificationTarget): NotificationData {
  const { id, kind, threadId, draftId, mailboxId } = target;
  return { type: kind, notificationId: id, threadId, draftId, mailboxId };
}

export function parseNotificationData(data: unknown): NotificationTarget | undefined {
  const result = notificationDataSchema.safeParse(data);
  if (!result.success) return undefined;
  const { type, notificationId, ...ids } = result.data;
  return { id: notificationId, kind: type, ...ids };
}
