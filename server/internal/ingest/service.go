// Package ingest stores, threads and indexes raw messages, and derives each thread's fields from its
// messages and from where the provider keeps them.
//
// Rows are locked in one order: the mailbox, then its threads, then everything else.
package ingest

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/internal/model"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
)

// ErrMailboxDisconnected reports a mailbox that was removed or whose credentials were erased.
var ErrMailboxDisconnected = errors.New("mailbox is removed or disconnected")

// Config holds the settings of the package.
type Config struct {
	// BackfillLimit is the number of inbox threads that a first sync triages.
	BackfillLimit int `env:"AI_BACKFILL_LIMIT" envDefault:"1000"`
}

// Service stores mail.
type Service struct {
	platform.Infrastructure
	config Config
}

// NewService returns a Service.
func NewService(infrastructure platform.Infrastructure, config Config) *Service {
	return &Service{Infrastructure: infrastructure, config: config}
}

// mailboxUpdate is one transaction on a locked mailbox.
type mailboxUpdate struct {
	tx            *gorm.DB
	connection    *sql.Conn
	mailbox       model.Mailbox
	now           time.Time
	backfillLimit int
	isBacklog     bool
	// threads are new or locked. Their derived fields are recomputed before the commit.
	threads map[uuid.UUID]*threadUpdate

	changedThreadIDs []uuid.UUID
	tasks            map[queue.TaskType][]uuid.UUID
}

// threadUpdate is a thread and what a mailboxUpdate adds to it.
type threadUpdate struct {
	model.Thread
	// stored is the row before the update; it is zero for a new thread.
	stored      model.Thread
	newMessages []*preparedMessage
}

// updateMailbox runs apply in a transaction, then publishes the changes and starts their follow-up work.
func (service *Service) updateMailbox(ctx context.Context, mailboxID uuid.UUID, apply func(*mailboxUpdate) error) error {
	update := &mailboxUpdate{
		now:           service.Clock.Now().UTC(),
		backfillLimit: service.config.BackfillLimit,
		threads:       map[uuid.UUID]*threadUpdate{},
		tasks:         map[queue.TaskType][]uuid.UUID{},
	}
	err := runTransaction(ctx, service.DB, func(tx *gorm.DB, connection *sql.Conn) error {
		update.tx, update.connection = tx, connection
		if err := tx.Exec(transactionSettings).Error; err != nil {
			return err
		}
		if err := update.lockMailbox(mailboxID); err != nil {
			return err
		}
		if err := apply(update); err != nil {
			return err
		}
		return update.refreshThreads()
	})
	if err != nil {
		return fmt.Errorf("update mailbox %s: %w", mailboxID, err)
	}
	service.Events.PublishThreadsChanged(ctx, mailboxID, update.changedThreadIDs...)
	for taskType, ids := range update.tasks {
		service.Queue.Enqueue(ctx, taskType, ids...)
	}
	return nil
}

// updateConnectedMailbox is updateMailbox for data that comes from the provider.
func (service *Service) updateConnectedMailbox(ctx context.Context, mailboxID uuid.UUID, apply func(*mailboxUpdate) error) error {
	return service.updateMailbox(ctx, mailboxID, func(update *mailboxUpdate) error {
		if update.mailbox.EncryptedCredentials == nil {
			return ErrMailboxDisconnected
		}
		return apply(update)
	})
}

func (update *mailboxUpdate) lockMailbox(mailboxID uuid.UUID) error {
	err := update.tx.Scopes(database.ForUpdate).Take(&update.mailbox, "id = ? AND removed_at IS NULL", mailboxID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrMailboxDisconnected
	}
	return err
}

// lockThreads adds the stored threads that condition selects to the update.
func (update *mailboxUpdate) lockThreads(condition string, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	var threads []model.Thread
	if err := update.tx.Scopes(database.ForUpdate).Where(condition, ids).Order("id").Find(&threads).Error; err != nil {
		return fmt.Errorf("lock threads: %w", err)
	}
	for _, thread := range threads {
		if update.threads[thread.ID] == nil {
			update.threads[thread.ID] = &threadUpdate{Thread: thread, stored: thread}
		}
	}
	return nil
}

func (update *mailboxUpdate) lockThreadsOfMessages(messageIDs []uuid.UUID) error {
	return update.lockThreads("id = ANY(ARRAY(SELECT thread_id FROM messages WHERE id IN ?))", messageIDs)
}

func (update *mailboxUpdate) enqueueAfterCommit(taskType queue.TaskType, id uuid.UUID) {
	update.tasks[taskType] = append(update.tasks[taskType], id)
}
