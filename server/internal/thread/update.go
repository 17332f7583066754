package thread

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/ingest"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
)

// UpdateThread applies all of update or none of it, and returns the thread as it is afterwards.
func (service *Service) UpdateThread(ctx context.Context, userID, threadID uuid.UUID, update api.ThreadUpdate) (model.Thread, error) {
	if update.Status == nil && update.SnoozeUntil != nil {
		update.Status = new(api.ThreadStatusSnoozed)
	}
	if err := validateSnoozeTimes(update, service.Clock.Now()); err != nil {
		return model.Thread{}, err
	}
	change := threadChange{id: model.NewID(), actorUserID: userID}
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockAssignee(tx, userID, threadID, update); err != nil {
			return err
		}
		if change.before, err = lockThread(tx, userID, threadID); err != nil {
			return err
		}
		if update.IsRead == nil && isHandover(change.before, update, userID) {
			update.IsRead = new(false)
		}
		if change.after, err = applyUpdate(tx, change.before, update); err != nil {
			return err
		}
		return recordAssignment(tx, change)
	})
	if err != nil {
		return model.Thread{}, fmt.Errorf("update thread %s: %w", threadID, err)
	}
	service.publishChange(ctx, change)
	return change.after, nil
}

// lockThread reads twice when it finds nothing: if it waited for a merge that deleted the thread,
// only a later statement sees the alias that the merge left.
func lockThread(tx *gorm.DB, userID, threadID uuid.UUID) (model.Thread, error) {
	thread, err := model.FindAccessibleThread(database.ForUpdate(tx), userID, threadID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.FindAccessibleThread(database.ForUpdate(tx), userID, threadID)
	}
	return thread, err
}

// threadChange is one user's update of a thread.
type threadChange struct {
	id            uuid.UUID
	actorUserID   uuid.UUID
	before, after model.Thread
}

func (service *Service) publishChange(ctx context.Context, change threadChange) {
	thread := change.after
	service.Events.PublishThreadsChanged(ctx, thread.MailboxID, thread.ID)
	if thread.Status != change.before.Status || thread.IsRead != change.before.IsRead {
		service.Queue.Enqueue(ctx, queue.SyncMailbox, thread.MailboxID)
	}
	if change.hasNewAssignee() {
		service.Events.PublishCommentsChanged(ctx, thread)
		service.Queue.Enqueue(ctx, queue.DeliverNotifications, change.id)
	}
}

func applyUpdate(tx *gorm.DB, thread model.Thread, update api.ThreadUpdate) (updated model.Thread, err error) {
	isStale, err := hasUnseenMail(tx, thread, update.LastSeenMessageID)
	if err != nil {
		return model.Thread{}, err
	}
	if isStale {
		update.Status, update.IsRead, update.FollowUpState, update.FollowUpSnoozeUntil = nil, nil, nil, nil
	}
	if update.Status != nil {
		if err := ingest.RecordStatusChange(tx, thread, model.ThreadStatus(*update.Status)); err != nil {
			return model.Thread{}, err
		}
	}
	if update.IsRead != nil && *update.IsRead != thread.IsRead {
		if err := ingest.RecordReadChange(tx, thread, *update.IsRead); err != nil {
			return model.Thread{}, err
		}
	}
	if columns := buildColumnUpdates(update); len(columns) > 0 {
		if err := tx.Model(&model.Thread{ID: thread.ID}).Updates(columns).Error; err != nil {
			return model.Thread{}, err
		}
	}
	err = tx.Take(&updated, "id = ?", thread.ID).Error
	return updated, err
}

// hasUnseenMail reports whether an incoming message follows the one that the user last saw. The
// user's own reply does not count, so that sending and then archiving works offline.
func hasUnseenMail(tx *gorm.DB, thread model.Thread, lastSeenMessageID *uuid.UUID) (hasUnseen bool, err error) {
	if lastSeenMessageID == nil || *lastSeenMessageID == thread.LastMessageID {
		return false, nil
	}
	err = tx.Raw(`
		SELECT NOT EXISTS (
			SELECT FROM messages AS seen WHERE id = ? AND thread_id = ? AND NOT EXISTS (
				SELECT FROM messages WHERE thread_id = seen.thread_id AND direction = ? AND (sent_at, id) > (seen.sent_at, seen.id)
			)
		)`,
		lastSeenMessageID, thread.ID, model.DirectionIn,
	).Scan(&hasUnseen).Error
	return hasUnseen, err
}

// buildColumnUpdates returns the changes that do not reach the mail provider.
func buildColumnUpdates(update api.ThreadUpdate) map[string]any {
	columns := map[string]any{}
	if update.Category != nil {
		columns["category"], columns["is_category_manual"] = *update.Category, true
	}
	if update.Priority != nil {
		columns["priority"], columns["is_priority_manual"] = *update.Priority, true
		columns["priority_reason"], columns["is_priority_from_rule"] = "", false
	}
	if isSnoozing(update) {
		columns["snooze_until"] = *update.SnoozeUntil
	}
	if update.AssigneeUserID.IsSpecified() {
		columns["assignee_user_id"] = getPointer(update.AssigneeUserID)
	}
	if update.FollowUpState != nil {
		columns["follow_up_state"], columns["follow_up_due_at"], columns["follow_up_snooze_until"] = *update.FollowUpState, nil, nil
		// Marking a follow-up done keeps follow_up_since, so that Undo restores the days waiting.
		if isAwaiting(*update.FollowUpState) {
			columns["follow_up_since"] = gorm.Expr("COALESCE(follow_up_since, last_message_at)")
		}
	}
	if update.FollowUpSnoozeUntil.IsSpecified() {
		columns["follow_up_snooze_until"] = getPointer(update.FollowUpSnoozeUntil)
	}
	return columns
}

// getPointer returns nil for a field that is null or absent.
func getPointer[T any](field nullable.Nullable[T]) *T {
	if value, err := field.Get(); err == nil {
		return &value
	}
	return nil
}
