package ingest

import (
	"fmt"
	"maps"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

// messageSummary holds what a thread's fields are derived from.
type messageSummary struct {
	ID             uuid.UUID
	ThreadID       uuid.UUID
	Direction      model.Direction
	Sender         model.Address
	Recipients     model.List[model.Address]
	Subject        string
	Snippet        string
	IsRead         bool
	SentAt         time.Time
	HasAttachments bool
	// Roles says where the provider keeps the message, or will keep it after the user's pending move.
	Roles model.List[imap.Role]
}

func (message messageSummary) isIncoming() bool { return message.Direction == model.DirectionIn }

func (message messageSummary) hasRole(roles ...imap.Role) bool {
	return slices.ContainsFunc(roles, func(role imap.Role) bool { return slices.Contains(message.Roles, role) })
}

// loadSummaries returns the messages of the threads, oldest first.
func loadSummaries(tx *gorm.DB, threadIDs ...uuid.UUID) ([]messageSummary, error) {
	var messages []messageSummary
	err := tx.Raw(`
		SELECT id, thread_id, direction, sender, to_recipients || cc_recipients AS recipients,
			subject, snippet, is_read, sent_at,
			(SELECT bool_or(NOT is_inline) FROM attachments WHERE message_id = messages.id) AS has_attachments,
			COALESCE(
				(SELECT jsonb_agg(role) FROM pending_moves WHERE message_id = messages.id),
				(SELECT jsonb_agg((SELECT role FROM imap_mailboxes WHERE id = imap_mailbox_id))
					FROM locations WHERE message_id = messages.id),
				'[]'
			) AS roles
		FROM messages WHERE thread_id IN ? ORDER BY sent_at, id`, threadIDs,
	).Scan(&messages).Error
	if err != nil {
		return nil, fmt.Errorf("load messages of %d threads: %w", len(threadIDs), err)
	}
	return messages, nil
}

// refreshThreads derives the fields of the update's threads and writes the threads that changed.
func (update *mailboxUpdate) refreshThreads() error {
	if len(update.threads) == 0 {
		return nil
	}
	summaries, err := loadSummaries(update.tx, slices.Collect(maps.Keys(update.threads))...)
	if err != nil {
		return err
	}
	messagesByThreadID := sliceutil.GroupBy(summaries, func(message messageSummary) uuid.UUID { return message.ThreadID })
	for _, thread := range update.threads {
		deriveThreadFields(&thread.Thread, messagesByThreadID[thread.ID])
	}
	threads := slices.SortedFunc(maps.Values(update.threads), compareNewestFirst)
	if err := update.handleNewMessages(threads); err != nil {
		return err
	}

	var changedThreads []*model.Thread
	var participants []*model.ThreadParticipant
	for _, thread := range threads {
		if len(thread.newMessages) > 0 || !reflect.DeepEqual(thread.Thread, thread.stored) {
			changedThreads = append(changedThreads, &thread.Thread)
			participants = append(participants, deriveParticipants(update.mailbox, messagesByThreadID[thread.ID])...)
			update.changedThreadIDs = append(update.changedThreadIDs, thread.ID)
		}
	}
	// Writing every column is safe, because the rows have been locked since they were read.
	if err := insertRows(update.tx.Clauses(clause.OnConflict{UpdateAll: true}), changedThreads); err != nil {
		return err
	}
	return insertRows(update.tx.Clauses(clause.OnConflict{UpdateAll: true}), participants)
}
