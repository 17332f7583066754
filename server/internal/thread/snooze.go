package thread

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
	"dunlin/server/internal/platform/database"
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

func (service *Service) queryEndedSnoozes(ctx context.Context) *gorm.DB {
	return service.DB.WithContext(ctx).Where("status = ? AND snooze_until <= ?", model.ThreadStatusSnoozed, service.Clock.Now())
}

func (service *Service) findThreadIDsToUnsnooze(ctx context.Context) ([]uuid.UUID, error) {
	return database.PluckIDs(service.queryEndedSnoozes(ctx).Model(&model.Thread{}).Limit(maxDueThreadCount))
}

// unsnoozeThread changes nothing at the provider, where a snoozed thread stays in INBOX.
func (service *Service) unsnoozeThread(ctx context.Context, threadID uuid.UUID) error {
	thread := model.Thread{ID: threadID}
	result := service.queryEndedSnoozes(ctx).Model(&thread).Clauses(clause.Returning{}).
		Updates(map[string]any{"status": model.ThreadStatusOpen, "snooze_until": nil})
	if result.Error != nil {
		return fmt.Errorf("reopen snoozed thread %s: %w", threadID, result.Error)
	}
	if result.RowsAffected > 0 {
		service.Events.PublishThreadsChanged(ctx, thread.MailboxID, threadID)
	}
	return nil
}
