package triage

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/internal/followup"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/database"
)

// UpdateFollowUp applies what time alone changes: an unanswered outgoing question becomes
// awaitingThem, and a snoozed follow-up returns.
func (service *Service) UpdateFollowUp(ctx context.Context, threadID uuid.UUID) error {
	now := service.Clock.Now()
	var thread model.Thread
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Scopes(database.ForUpdate, model.WithThreadID(threadID)).Take(&thread).Error; err != nil {
			return err
		}
		if dueAt := thread.FollowUpDueAt; dueAt != nil && !dueAt.After(now) {
			thread.FollowUpDueAt = nil
			if thread.FollowUpState == model.FollowUpStateNone {
				thread.FollowUpState = model.FollowUpStateAwaitingThem
				thread.FollowUpSince = new(dueAt.Add(-followup.ReplyTimeout))
			}
		}
		if snoozeUntil := thread.FollowUpSnoozeUntil; snoozeUntil != nil && !snoozeUntil.After(now) {
			thread.FollowUpSnoozeUntil = nil
		}
		return tx.Select("follow_up_state", "follow_up_since", "follow_up_due_at", "follow_up_snooze_until").Updates(&thread).Error
	})
	if err != nil {
		return ignoreNotFound(fmt.Errorf("update follow-up of thread %s: %w", threadID, err))
	}
	service.Events.PublishThreadsChanged(ctx, thread.MailboxID, thread.ID)
	return nil
}

func (service *Service) findDueFollowUpThreadIDs(ctx context.Context) ([]uuid.UUID, error) {
	now := service.Clock.Now()
	return database.PluckIDs(service.DB.WithContext(ctx).Model(&model.Thread{}).
		Where("follow_up_due_at <= ? OR follow_up_snooze_until <= ?", now, now).Limit(maxDueThreadCount))
}
