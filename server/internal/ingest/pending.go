package ingest

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

// PendingMove is a user's move that the provider has not made yet. It overrides the message's locations.
type PendingMove struct {
	MessageID uuid.UUID `gorm:"primaryKey"`
	MailboxID uuid.UUID
	Role      imap.Role
}

// PendingFlag is a user's read state that the provider has not stored yet. It overrides \Seen.
type PendingFlag struct {
	MessageID uuid.UUID `gorm:"primaryKey"`
	MailboxID uuid.UUID
	IsSeen    bool
}

var rolesByStatus = map[model.ThreadStatus]imap.Role{
	model.ThreadStatusOpen:     imap.RoleInbox,
	model.ThreadStatusSnoozed:  imap.RoleInbox,
	model.ThreadStatusArchived: imap.RoleArchive,
	model.ThreadStatusTrashed:  imap.RoleTrash,
	model.ThreadStatusSpam:     imap.RoleJunk,
}

// RecordStatusChange sets the status of a thread that tx has locked, and records the moves that bring
// the provider in line. After the commit, the caller enqueues queue.SyncMailbox.
func RecordStatusChange(tx *gorm.DB, thread model.Thread, status model.ThreadStatus) error {
	messages, err := loadSummaries(tx, thread.ID)
	if err != nil {
		return err
	}
	moves := sliceutil.Map(selectMessagesToMove(messages, thread.Status, status), func(message messageSummary) PendingMove {
		role := rolesByStatus[status]
		if role == imap.RoleArchive && !message.isIncoming() && !message.hasRole(imap.RoleInbox) {
			role = imap.RoleSent
		}
		return PendingMove{MessageID: message.ID, MailboxID: thread.MailboxID, Role: role}
	})
	if err := insertRows(tx.Clauses(clause.OnConflict{UpdateAll: true}), moves); err != nil {
		return err
	}
	columns := map[string]any{"status": status}
	if status != model.ThreadStatusSnoozed {
		columns["snooze_until"] = nil
	}
	if err := tx.Model(&thread).Updates(columns).Error; err != nil {
		return fmt.Errorf("set status of thread %s to %s: %w", thread.ID, status, err)
	}
	return nil
}

func selectMessagesToMove(messages []messageSummary, oldStatus, newStatus model.ThreadStatus) []messageSummary {
	if len(messages) == 0 || rolesByStatus[oldStatus] == rolesByStatus[newStatus] {
		return nil
	}
	if !rolesByStatus[newStatus].IsDiscarded() {
		// Mail that the user has filed stays there, except for the one message that the inbox needs.
		listed := selectListedMessages(messages, oldStatus)
		isUnfiled := func(message messageSummary) bool {
			return oldStatus != model.ThreadStatusArchived || !message.hasRole(imap.RoleCustom)
		}
		if unfiled := sliceutil.Filter(listed, isUnfiled); unfiled != nil {
			return unfiled
		}
		return []messageSummary{findRepresentative(listed)}
	}
	// The user's own replies stay in Sent, unless the thread has nothing else.
	return filterOrKeepAll(messages, func(message messageSummary) bool {
		return message.isIncoming() || message.impliesStatus(oldStatus) || message.impliesStatus(model.ThreadStatusArchived)
	})
}

// RecordReadChange is RecordStatusChange for the read state. Read applies to every message of the
// thread, and unread to its newest incoming one.
func RecordReadChange(tx *gorm.DB, thread model.Thread, isRead bool) error {
	messages, err := loadSummaries(tx, thread.ID)
	if err != nil {
		return err
	}
	if !isRead && len(messages) > 0 {
		messages = []messageSummary{findRepresentative(selectListedMessages(messages, thread.Status))}
	}
	messages = sliceutil.Filter(messages, func(message messageSummary) bool { return message.IsRead != isRead })
	flags := sliceutil.Map(messages, func(message messageSummary) PendingFlag {
		return PendingFlag{MessageID: message.ID, MailboxID: thread.MailboxID, IsSeen: isRead}
	})
	if err := insertRows(tx.Clauses(clause.OnConflict{UpdateAll: true}), flags); err != nil {
		return err
	}
	messageIDs := sliceutil.Map(flags, func(flag PendingFlag) uuid.UUID { return flag.MessageID })
	if err := tx.Model(&model.Message{}).Where("id IN ?", messageIDs).Update("is_read", isRead).Error; err != nil {
		return fmt.Errorf("set is_read of the messages of thread %s: %w", thread.ID, err)
	}
	if err := tx.Model(&thread).Update("is_read", isRead).Error; err != nil {
		return fmt.Errorf("set is_read of thread %s: %w", thread.ID, err)
	}
	return nil
}

// CompleteMoves deletes the pending moves of messageIDs to role. A move that the user has changed
// to another role in the meantime stays pending.
func (service *Service) CompleteMoves(ctx context.Context, mailboxID uuid.UUID, role imap.Role, messageIDs []uuid.UUID) error {
	if len(messageIDs) == 0 {
		return nil
	}
	return service.updateConnectedMailbox(ctx, mailboxID, func(update *mailboxUpdate) error {
		if err := update.lockThreadsOfMessages(messageIDs); err != nil {
			return err
		}
		return update.tx.Delete(&PendingMove{}, "message_id IN ? AND role = ?", messageIDs, role).Error
	})
}
