package model

import (
	"time"

	"gorm.io/gorm"
)

// NotDiscarded limits threads to those that are neither trashed nor spam.
func NotDiscarded(db *gorm.DB) *gorm.DB {
	return db.Where("status NOT IN ?", []ThreadStatus{ThreadStatusTrashed, ThreadStatusSpam})
}

// WithOpenFollowUp limits threads to those that the Follow-ups screen lists at now.
func WithOpenFollowUp(now time.Time) Scope {
	return func(db *gorm.DB) *gorm.DB {
		return NotDiscarded(db).Where("status <> ?", ThreadStatusSnoozed).
			Where("follow_up_state IN ?", []FollowUpState{FollowUpStateAwaitingMe, FollowUpStateAwaitingThem}).
			Where("follow_up_snooze_until IS NULL OR follow_up_snooze_until <= ?", now)
	}
}
