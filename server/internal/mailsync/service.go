// Package mailsync keeps each mailbox in step with its provider, in both directions.
//
// Two tasks share the work, each on its own connection and under its own lease. The import downloads
// the mail that an IMAP mailbox held when it was first seen. The watcher handles everything after
// that: new mail, other clients' changes and the user's pending changes.
package mailsync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/time/rate"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/ingest"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/queue"
)

// Config holds the settings of the package.
type Config struct {
	// PollInterval is how often the watcher looks for the changes that IDLE does not report.
	PollInterval time.Duration `env:"SYNC_POLL_INTERVAL" envDefault:"30s"`
	// ResponseTimeout is how long an IMAP server may stay silent during a command.
	ResponseTimeout time.Duration `env:"IMAP_RESPONSE_TIMEOUT" envDefault:"60s"`
}

// Service syncs mailboxes.
type Service struct {
	platform.Infrastructure
	config      Config
	dialer      mail.Dialer
	credentials *credential.Store
	ingest      *ingest.Service
	// indexFlushLimiter counts the batches of all mailboxes, which share one search index.
	indexFlushLimiter *rate.Sometimes
}

// NewService returns a Service.
func NewService(infrastructure platform.Infrastructure, config Config, dialer mail.Dialer, credentials *credential.Store, ingestService *ingest.Service) *Service {
	return &Service{
		Infrastructure:    infrastructure,
		config:            config,
		dialer:            dialer,
		credentials:       credentials,
		ingest:            ingestService,
		indexFlushLimiter: &rate.Sometimes{Every: batchesPerIndexFlush},
	}
}

// ListJobs returns the package's background work.
func (service *Service) ListJobs() []queue.Job {
	findDue := func(taskType queue.TaskType) func(context.Context) ([]uuid.UUID, error) {
		return func(ctx context.Context) ([]uuid.UUID, error) {
			return service.findDueMailboxIDs(ctx, taskType, "TRUE")
		}
	}
	return []queue.Job{
		{Type: queue.SyncMailbox, Handle: service.SyncMailbox},
		{Type: queue.WatchMailbox, Handle: service.WatchMailbox, FindDue: findDue(queue.WatchMailbox)},
		{Type: queue.ImportMailbox, Handle: service.ImportMailbox, FindDue: findDue(queue.ImportMailbox)},
		{Type: queue.FlushSearchIndex, Handle: func(ctx context.Context, _ uuid.UUID) error { return service.ingest.FlushSearchIndex(ctx) }},
	}
}

// SyncMailbox wakes the mailbox's watcher, and starts its tasks without waiting for their backoff.
func (service *Service) SyncMailbox(ctx context.Context, mailboxID uuid.UUID) error {
	service.wakeWatcher(ctx, mailboxID)
	if err := service.skipBackoff(ctx, mailboxID); err != nil {
		return err
	}
	return errors.Join(
		service.enqueueIfDue(ctx, queue.WatchMailbox, mailboxID),
		service.importFirstPage(ctx, mailboxID),
		service.enqueueIfDue(ctx, queue.ImportMailbox, mailboxID),
	)
}

func (service *Service) enqueueIfDue(ctx context.Context, taskType queue.TaskType, mailboxID uuid.UUID) error {
	dueIDs, err := service.findDueMailboxIDs(ctx, taskType, "id = ?", mailboxID)
	service.Queue.Enqueue(ctx, taskType, dueIDs...)
	return err
}

func (service *Service) wakeWatcher(ctx context.Context, mailboxID uuid.UUID) {
	service.Events.Publish(ctx, api.ServerEvent{Type: api.ServerEventTypeMailboxChanged}, mailboxID)
}

// findDueMailboxIDs returns the mailboxes that meet condition and for which taskType is due but not running.
func (service *Service) findDueMailboxIDs(ctx context.Context, taskType queue.TaskType, condition string, arguments ...any) ([]uuid.UUID, error) {
	var mailboxIDs []uuid.UUID
	err := service.querySyncedMailboxes(ctx).Scopes(withDueTask(taskType), queue.WithoutLease(taskType, "mailboxes.id")).
		Where(condition, arguments...).Pluck("id", &mailboxIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find mailboxes that are due for %s: %w", taskType.Name, err)
	}
	return mailboxIDs, nil
}

// querySyncedMailboxes leaves out authError, because repeating a rejected login can lock the account.
func (service *Service) querySyncedMailboxes(ctx context.Context) *gorm.DB {
	return service.DB.WithContext(ctx).Model(&model.Mailbox{}).
		Where("removed_at IS NULL AND encrypted_credentials IS NOT NULL AND sync_state <> ?", model.SyncStateAuthError)
}

// queryConnection selects mailbox unless it was removed, disconnected or reconnected since it was loaded.
func (service *Service) queryConnection(ctx context.Context, mailbox model.Mailbox) *gorm.DB {
	return service.querySyncedMailboxes(ctx).Where("id = ? AND connection_id = ?", mailbox.ID, mailbox.ConnectionID)
}

func withDueTask(taskType queue.TaskType) model.Scope {
	return func(db *gorm.DB) *gorm.DB {
		db = db.Where("id NOT IN (SELECT mailbox_id FROM sync_failures WHERE task_name = ? AND retry_at > now())", taskType.Name)
		if taskType != queue.ImportMailbox {
			return db
		}
		return db.Where(`(
			first_sync_completed_at IS NULL
			OR id IN (SELECT mailbox_id FROM imap_mailboxes WHERE NOT is_imported)
			OR id IN (SELECT mailbox_id FROM sync_failures WHERE task_name = ?))`, taskType.Name)
	}
}
