package thread

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/api"
	"dunlin/server/internal/ingest"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
)

const (
	maxSnoozeYearCount = 10
	maxDueThreadCount  = 1_000
)

func isSnoozing(update api.ThreadUpdate) bool {
	return update.Status != nil && *update.Status == api.ThreadStatusSnoozed
}

func validateSnoozeTimes(update api.ThreadUpdate, now time.Time) error {
	if isSnoozing(update) && update.SnoozeUntil == nil {
		return apperror.NewInvalidField("snoozeUntil", api.ErrorCodeRequired, "required when status is snoozed")
	}
	if err := validateSnoozeTime("snoozeUntil", update.SnoozeUntil, now); err != nil {
		return err
	}
	return validateSnoozeTime("followUpSnoozeUntil", getPointer(update.FollowUpSnoozeUntil), now)
}

// validateSnoozeTime accepts a time in the past, because a snooze made offline can arrive after its end.
func validateSnoozeTime(field string, value *time.Time, now time.Time) error {
	if value != nil && (value.After(now.AddDate(maxSnoozeYearCount, 0, 0)) || value.Before(now.AddDate(-maxSnoozeYearCount, 0, 0))) {
		return apperror.NewInvalidField(field, api.ErrorCodeOutOfRange, "%s is more than %d years from now", value.Format(time.RFC3339), maxSnoozeYearCount)
	}
	return nil
}

func withEndedSnooze(now time.Time) model.Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("status = ? AND snooze_until <= ?", model.ThreadStatusSnoozed, now)
	}
}

func (service *Service) findThreadIDsToUnsnooze(ctx context.Context) ([]uuid.UUID, error) {
	return database.PluckIDs(service.DB.WithContext(ctx).Model(&model.Thread{}).Scopes(withEndedSnooze(service.Clock.Now())).Limit(maxDueThreadCount))
}

// unsnoozeThread brings a thread back as new mail would: unread, first in its list, and with an
// alert. It moves nothing at the provider, where a snoozed thread stays in INBOX.
func (service *Service) unsnoozeThread(ctx context.Context, threadID uuid.UUID) error {
	now, causeID := service.Clock.Now(), model.NewID()
	thread := model.Thread{ID: threadID}
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&thread).Scopes(withEndedSnooze(now)).Clauses(clause.Returning{}).
			Updates(map[string]any{"status": model.ThreadStatusOpen, "snooze_until": nil, "returned_at": now})
		if result.RowsAffected == 0 {
			return cmp.Or(result.Error, gorm.ErrRecordNotFound)
		}
		if err := ingest.RecordReadChange(tx, thread, false); err != nil {
			return err
		}
		return model.CreateThreadNotifications(tx, thread, model.NotificationKindSnoozeEnded, causeID)
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("reopen snoozed thread %s: %w", threadID, err)
	}
	service.Events.PublishThreadsChanged(ctx, thread.MailboxID, threadID)
	service.Queue.Enqueue(ctx, queue.SyncMailbox, thread.MailboxID)
	service.Queue.Enqueue(ctx, queue.DeliverNotifications, causeID)
	return nil
}
