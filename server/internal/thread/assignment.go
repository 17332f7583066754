package thread

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

// lockAssignee checks that a new assignee is active in the team of the thread's mailbox, and blocks
// their removal until the commit. A removal also locks the membership before it locks threads.
func lockAssignee(tx *gorm.DB, userID, threadID uuid.UUID, update api.ThreadUpdate) error {
	assigneeUserID := getPointer(update.AssigneeUserID)
	if assigneeUserID == nil {
		return nil
	}
	thread, err := model.FindAccessibleThread(tx, userID, threadID)
	if err != nil {
		return err
	}
	mailbox, err := model.FindAccessibleMailbox(tx, userID, thread.MailboxID)
	if err != nil {
		return err
	}
	if mailbox.TeamID != nil {
		_, err = model.FindActiveMembership(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}), *assigneeUserID, *mailbox.TeamID)
	}
	if mailbox.TeamID == nil || errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.New(api.ErrorCodeAssigneeNotMember, "user %s is not an active member of a team that owns mailbox %s", assigneeUserID, mailbox.ID).
			WithField("assigneeUserId", api.ErrorCodeAssigneeNotMember)
	}
	return err
}

// isHandover reports whether update assigns thread to a teammate. The team shares the read state, so
// the thread would otherwise reach them as read.
func isHandover(thread model.Thread, update api.ThreadUpdate, actorUserID uuid.UUID) bool {
	assigneeUserID := getPointer(update.AssigneeUserID)
	return assigneeUserID != nil && *assigneeUserID != actorUserID &&
		(thread.AssigneeUserID == nil || *thread.AssigneeUserID != *assigneeUserID)
}

func (change threadChange) hasNewAssignee() bool {
	before, after := change.before.AssigneeUserID, change.after.AssigneeUserID
	if before == nil || after == nil {
		return before != after
	}
	return *before != *after
}

// recordAssignment adds a change of assignee to the timeline, and notifies an assignee who did not make it.
func recordAssignment(tx *gorm.DB, change threadChange) error {
	if !change.hasNewAssignee() {
		return nil
	}
	thread := change.after
	activity := model.Activity{
		ID: change.id, ThreadID: thread.ID, Kind: model.ActivityKindAssigned, ActorUserID: &change.actorUserID, AssigneeUserID: thread.AssigneeUserID,
	}
	if thread.AssigneeUserID == nil {
		activity.Kind, activity.AssigneeUserID = model.ActivityKindUnassigned, change.before.AssigneeUserID
	}
	if err := tx.Create(&activity).Error; err != nil {
		return fmt.Errorf("create %s activity: %w", activity.Kind, err)
	}
	if thread.AssigneeUserID == nil || *thread.AssigneeUserID == change.actorUserID {
		return nil
	}
	return model.CreateNotifications(tx, model.Notification{
		Kind: model.NotificationKindAssigned, CauseID: change.id, MailboxID: thread.MailboxID, ThreadID: &thread.ID, ActorUserID: &change.actorUserID,
	}, *thread.AssigneeUserID)
}
