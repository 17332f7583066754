package mailsync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dunlin/server/internal/ingest"
	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/platform/queue"
	"dunlin/server/internal/platform/sliceutil"
)

// WatchMailbox syncs in both directions until ctx ends, the connection fails or the task's time is up.
func (service *Service) WatchMailbox(ctx context.Context, mailboxID uuid.UUID) error {
	return service.runTask(ctx, queue.WatchMailbox, mailboxID, (*session).watch)
}

func (session *session) watch(ctx context.Context) error {
	requests := session.Events.Subscribe(ctx, session.mailbox.ID)
	pollTicker := time.NewTicker(session.config.PollInterval)
	defer pollTicker.Stop()

	if err := session.syncBothWays(ctx); err != nil {
		return err
	}
	if err := session.clearError(ctx, queue.WatchMailbox, session.mailbox); err != nil {
		return err
	}
	// Once per task is often enough to keep an open app from showing lastSyncAt as stale.
	session.Events.PublishMailboxChanged(ctx, session.mailbox.ID)

	for {
		syncNext := session.syncInbox
		wait := func(changed, closed <-chan struct{}) {
			select {
			case <-changed:
			case <-closed:
			case <-requests:
				// One sync serves all the requests so far.
				for len(requests) > 0 {
					<-requests
				}
				syncNext = session.poll
			case <-pollTicker.C:
				syncNext = session.poll
			}
		}
		// IDLE needs INBOX selected, and nothing reports what happened there while it was not.
		if session.selected == session.findIMAPMailbox(imap.RoleInbox) {
			if err := session.client.Idle(wait); err != nil {
				return err
			}
		}
		if err := syncNext(ctx); err != nil {
			return err
		}
	}
}

func (session *session) poll(ctx context.Context) error {
	if err := session.syncBothWays(ctx); err != nil {
		return err
	}
	return session.clearFailures(ctx, queue.WatchMailbox, session.mailbox)
}

func (session *session) syncBothWays(ctx context.Context) error {
	var connectionCount int64
	if err := session.queryConnection(ctx, session.mailbox).Count(&connectionCount).Error; err != nil {
		return fmt.Errorf("check that the mailbox is connected: %w", err)
	}
	if connectionCount == 0 {
		return ingest.ErrMailboxDisconnected
	}
	// New mail comes first, so that a change which keeps failing cannot hold it up.
	inbox := session.findIMAPMailbox(imap.RoleInbox)
	if err := session.fetchNewMail(ctx, inbox); err != nil {
		return err
	}
	hadChanges, err := session.applyPendingChanges(ctx)
	if err != nil {
		return err
	}
	vanished, err := session.syncIMAPMailbox(ctx, inbox)
	if err != nil {
		return err
	}
	if err := session.syncOtherIMAPMailboxes(ctx, vanished); err != nil {
		return err
	}
	// A change to a message that another client had moved can be applied now that it is found again.
	if hadChanges {
		if _, err := session.applyPendingChanges(ctx); err != nil {
			return err
		}
	}
	if err := session.queryConnection(ctx, session.mailbox).Update("last_sync_at", session.Clock.Now()).Error; err != nil {
		return fmt.Errorf("record time of sync: %w", err)
	}
	return nil
}

// syncInbox looks at the other IMAP mailboxes only to find the messages that have left INBOX.
func (session *session) syncInbox(ctx context.Context) error {
	vanished, err := session.syncIMAPMailbox(ctx, session.findIMAPMailbox(imap.RoleInbox))
	if err != nil || len(vanished) == 0 {
		return err
	}
	return session.syncOtherIMAPMailboxes(ctx, vanished)
}

// syncOtherIMAPMailboxes removes vanished locations last, so that a thread which another client
// deleted goes to Trash directly and does not pass through the archive.
func (session *session) syncOtherIMAPMailboxes(ctx context.Context, vanished []ingest.Location) error {
	deletedIMAPMailboxes, err := session.listIMAPMailboxes(ctx)
	if err != nil {
		return err
	}
	others := session.imapMailboxes[1:]
	names := sliceutil.Map(others, func(source *imapMailbox) string { return source.Name })
	statuses, err := session.client.GetStatuses(names)
	if err != nil {
		return err
	}
	for _, source := range others {
		status, hasStatus := statuses[source.Name]
		if hasStatus && status == source.syncedStatus && source.syncedGapCount > 0 {
			continue
		}
		vanishedHere, err := session.syncIMAPMailbox(ctx, source)
		if err == nil {
			source.syncedStatus = status
		} else if err := session.ignoreRejection(ctx, err); err != nil {
			return err
		}
		vanished = append(vanished, vanishedHere...)
	}
	if err := session.ingest.RemoveLocations(ctx, session.mailbox.ID, vanished); err != nil {
		return err
	}
	return session.deleteIMAPMailboxes(ctx, deletedIMAPMailboxes)
}

func (session *session) deleteIMAPMailboxes(ctx context.Context, rows []ingest.IMAPMailbox) error {
	for _, row := range rows {
		if err := session.removeLocationsWhere(ctx, "imap_mailbox_id = ?", row.ID); err != nil {
			return err
		}
		if err := session.DB.WithContext(ctx).Delete(&row).Error; err != nil {
			return fmt.Errorf("delete row of %s mailbox: %w", row.Role, err)
		}
	}
	return nil
}

func (session *session) removeLocationsWhere(ctx context.Context, condition string, arguments ...any) error {
	var locations []ingest.Location
	if err := session.DB.WithContext(ctx).Where(condition, arguments...).Find(&locations).Error; err != nil {
		return fmt.Errorf("load locations where %s: %w", condition, err)
	}
	return session.ingest.RemoveLocations(ctx, session.mailbox.ID, locations)
}
