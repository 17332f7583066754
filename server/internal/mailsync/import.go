package mailsync

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/time/rate"
	"gorm.io/gorm"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/platform/queue"
)

const (
	progressInterval = time.Second
	// minVacuumMessageCount is the size of import from which stale statistics slow a mailbox's queries.
	minVacuumMessageCount = 1_000
)

// ImportMailbox downloads the mail that is not stored yet, newest first. It keeps no cursor: what
// remains is whatever the provider lists and no location records.
func (service *Service) ImportMailbox(ctx context.Context, mailboxID uuid.UUID) error {
	return service.runTask(ctx, queue.ImportMailbox, mailboxID, (*session).importBacklog)
}

func (session *session) importBacklog(ctx context.Context) error {
	if session.mailbox.SyncedCount == 0 {
		if err := session.importNewestMail(ctx); err != nil {
			return err
		}
	}
	for _, source := range session.imapMailboxes {
		if source.IsImported {
			continue
		}
		err := session.importIMAPMailbox(ctx, source)
		if source.Role != imap.RoleInbox {
			err = session.ignoreRejection(ctx, err)
		}
		if err != nil {
			return err
		}
		if err := session.completeIMAPMailbox(ctx, source); err != nil {
			return err
		}
	}
	err := session.queryConnection(ctx, session.mailbox).Where("first_sync_completed_at IS NULL").
		Update("first_sync_completed_at", session.Clock.Now()).Error
	if err != nil {
		return fmt.Errorf("complete first sync: %w", err)
	}
	if err := session.recordProgress(ctx); err != nil {
		return err
	}
	// Changes made during the import may concern messages that had no location yet.
	session.wakeWatcher(ctx, session.mailbox.ID)
	return session.optimizeImportedRows(ctx)
}

func (session *session) optimizeImportedRows(ctx context.Context) error {
	if err := session.ingest.FlushSearchIndex(ctx); err != nil {
		return err
	}
	messageCount := 0
	for _, source := range session.imapMailboxes {
		messageCount += source.BacklogCount
	}
	if messageCount < minVacuumMessageCount {
		return nil
	}
	return session.ingest.VacuumThreadTables(ctx)
}

func (session *session) importIMAPMailbox(ctx context.Context, source *imapMailbox) error {
	uids, err := session.listBacklog(ctx, source)
	if err != nil {
		return err
	}
	progressLimiter := rate.Sometimes{Interval: progressInterval}
	backlog := session.newDownload(source)
	backlog.afterBatch = func() (err error) {
		progressLimiter.Do(func() { err = session.recordProgress(ctx) })
		return err
	}
	return backlog.run(ctx, uids)
}

// listBacklog returns the UIDs that remain to be imported, newest first.
func (session *session) listBacklog(ctx context.Context, source *imapMailbox) ([]imap.UID, error) {
	if err := session.selectIMAPMailbox(ctx, source); err != nil {
		return nil, err
	}
	uids, err := session.listUnknownUIDs(ctx, source, 1)
	uids = slices.DeleteFunc(uids, func(uid imap.UID) bool { return uid >= source.BacklogUID })
	slices.Reverse(uids)
	return uids, err
}

func (session *session) completeIMAPMailbox(ctx context.Context, source *imapMailbox) error {
	if err := session.removeLocationsWhere(ctx, "imap_mailbox_id = ? AND uid_validity <> ?", source.ID, source.UIDValidity); err != nil {
		return err
	}
	if err := session.queryIMAPMailbox(ctx, source).Where("uid_validity = ?", source.UIDValidity).Update("is_imported", true).Error; err != nil {
		return fmt.Errorf("mark %s mailbox as imported: %w", source.Role, err)
	}
	return nil
}

func (session *session) recordProgress(ctx context.Context) error {
	err := session.queryConnection(ctx, session.mailbox).Updates(map[string]any{
		"last_sync_at": session.Clock.Now(),
		"total_count":  gorm.Expr("(SELECT sum(backlog_count) FROM imap_mailboxes WHERE mailbox_id = mailboxes.id)"),
		"synced_count": gorm.Expr(`(
			SELECT sum((
				SELECT count(*) FROM locations
				WHERE imap_mailbox_id = source.id AND uid_validity = source.uid_validity AND uid < source.backlog_uid
			))
			FROM imap_mailboxes AS source WHERE mailbox_id = mailboxes.id)`),
	}).Error
	if err != nil {
		return fmt.Errorf("record progress: %w", err)
	}
	session.Events.PublishMailboxChanged(ctx, session.mailbox.ID)
	return session.clearFailures(ctx, queue.ImportMailbox, session.mailbox)
}
