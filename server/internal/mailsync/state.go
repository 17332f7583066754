package mailsync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/queue"
)

const (
	// maxBackoffExponent caps a delay at 32 times its base.
	maxBackoffExponent = 5
	baseRetryDelay     = time.Second
	baseThrottleDelay  = time.Minute
)

// syncFailure counts the consecutive failures of one task. A non-empty ErrorCode is shown to the user.
type syncFailure struct {
	MailboxID    uuid.UUID
	TaskName     string
	FailureCount int
	ErrorCode    api.ErrorCode
}

// getRetryDelay retries a first failure at once, because providers end sessions as a matter of routine.
func getRetryDelay(cause mail.Cause, earlierFailureCount int) time.Duration {
	exponent := min(earlierFailureCount, maxBackoffExponent)
	switch {
	case cause == mail.CauseThrottled:
		return baseThrottleDelay << exponent
	case earlierFailureCount == 0:
		return 0
	default:
		return baseRetryDelay << exponent
	}
}

func getErrorCode(err error) api.ErrorCode {
	if _, isProviderError := errors.AsType[*mail.ConnectionError](err); isProviderError {
		return credential.GetIMAPErrorCode(err)
	}
	return api.ErrorCodeUnavailable
}

func (service *Service) recordFailure(ctx context.Context, taskType queue.TaskType, mailbox model.Mailbox, cause error) error {
	errorCode := getErrorCode(cause)
	if mail.GetCause(cause) == mail.CauseAuthentication {
		if err := service.credentials.RecordAuthError(ctx, mailbox, errorCode); err != nil {
			service.Logger.WarnContext(ctx, "record rejected login", "mailboxId", mailbox.ID, "error", err)
		}
	}
	var earlier syncFailure
	if err := service.queryFailure(ctx, taskType, mailbox.ID).Find(&earlier).Error; err != nil {
		return fmt.Errorf("load failure count: %w", err)
	}
	delay := getRetryDelay(mail.GetCause(cause), earlier.FailureCount)
	if delay == 0 {
		errorCode = ""
	}
	// Like a lease, the backoff runs on PostgreSQL's clock, which all processes share.
	err := service.DB.WithContext(ctx).Exec(`
		INSERT INTO sync_failures (mailbox_id, task_name, failure_count, error_code, retry_at)
		VALUES (?, ?, ?, ?, now() + make_interval(secs => ?))
		ON CONFLICT (mailbox_id, task_name) DO UPDATE
		SET failure_count = excluded.failure_count, error_code = excluded.error_code, retry_at = excluded.retry_at`,
		mailbox.ID, taskType.Name, earlier.FailureCount+1, errorCode, delay.Seconds(),
	).Error
	if err != nil {
		return fmt.Errorf("record failure: %w", err)
	}
	return service.updateSyncState(ctx, mailbox)
}

// clearError shows the task as working, but keeps its backoff growing if it fails again right away.
func (service *Service) clearError(ctx context.Context, taskType queue.TaskType, mailbox model.Mailbox) error {
	if err := service.queryFailure(ctx, taskType, mailbox.ID).Update("error_code", "").Error; err != nil {
		return fmt.Errorf("clear error code: %w", err)
	}
	return service.updateSyncState(ctx, mailbox)
}

func (service *Service) clearFailures(ctx context.Context, taskType queue.TaskType, mailbox model.Mailbox) error {
	if err := service.queryFailure(ctx, taskType, mailbox.ID).Delete(&syncFailure{}).Error; err != nil {
		return fmt.Errorf("clear failures: %w", err)
	}
	return service.updateSyncState(ctx, mailbox)
}

// skipBackoff spares a throttled mailbox, where each further login prolongs the block.
func (service *Service) skipBackoff(ctx context.Context, mailboxID uuid.UUID) error {
	err := service.DB.WithContext(ctx).Model(&syncFailure{}).
		Where("mailbox_id = ? AND error_code <> ?", mailboxID, api.ErrorCodeProviderThrottled).Update("retry_at", gorm.Expr("now()")).Error
	if err != nil {
		return fmt.Errorf("skip backoff of mailbox %s: %w", mailboxID, err)
	}
	return nil
}

func (service *Service) queryFailure(ctx context.Context, taskType queue.TaskType, mailboxID uuid.UUID) *gorm.DB {
	return service.DB.WithContext(ctx).Model(&syncFailure{}).Where("mailbox_id = ? AND task_name = ?", mailboxID, taskType.Name)
}

// updateSyncState derives the state from both tasks, so that the success of one hides no failure of the other.
func (service *Service) updateSyncState(ctx context.Context, mailbox model.Mailbox) error {
	errorCode := gorm.Expr("(SELECT COALESCE(max(error_code), '') FROM sync_failures WHERE mailbox_id = mailboxes.id)")
	state := gorm.Expr(
		"CASE WHEN ? <> '' THEN ? WHEN first_sync_completed_at IS NULL THEN ? ELSE ? END",
		errorCode, model.SyncStateError, model.SyncStateSyncing, model.SyncStateOK,
	)
	result := service.queryConnection(ctx, mailbox).Where("(sync_state, sync_error_code) <> (?, ?)", state, errorCode).
		Updates(map[string]any{"sync_state": state, "sync_error_code": errorCode})
	if result.Error != nil {
		return fmt.Errorf("update sync state: %w", result.Error)
	}
	if result.RowsAffected > 0 {
		service.Events.PublishMailboxChanged(ctx, mailbox.ID)
	}
	return nil
}
