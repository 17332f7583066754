import { addHours } from 'date-fns/addHours';

import type { Mailbox, SyncState } from '@/services/api/endpoints/api.schemas';

export const MAX_MAILBOX_COUNT = 10;

/** Brand and protocol names, which no locale translates. */
export const PROVIDER_NAMES = { gmail: 'Gmail', outlook: 'Outlook', imap: 'IMAP' } as const;

/** Returns the mailboxes of the team, or without `teamId` the user's own. */
export function filterByOwner(mailboxes: Mailbox[], teamId?: string): Mailbox[] {
  return mailboxes.filter((mailbox) => mailbox.teamId === teamId);
}

/** Returns the time of the last successful sync when it is more than an hour before `now`. */
export function getStaleSyncTime({ lastSyncAt }: Mailbox, now: Date): string | undefined {
  return lastSyncAt && addHours(lastSyncAt, 1) < now ? lastSyncAt : undefined;
}

export function isSyncError(syncState: SyncState): syncState is 'authError' | 'error' {
  return syncState === 'authError' || syncState === 'error';
}

/** Returns the mailbox's own address, then its aliases. */
export function listMailboxAddresses({ address, aliases }: Mailbox): string[] {
  return [address, ...aliases];
}
