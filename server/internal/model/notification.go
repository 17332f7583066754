package model

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// NotificationKind is the reason for an alert.
type NotificationKind string

// The values of NotificationKind.
const (
	NotificationKindAssigned              NotificationKind = "assigned"
	NotificationKindMentioned             NotificationKind = "mentioned"
	NotificationKindAssignedThreadMessage NotificationKind = "assignedThreadMessage"
	NotificationKindPriorityMail          NotificationKind = "priorityMail"
	NotificationKindSnoozeEnded           NotificationKind = "snoozeEnded"
	NotificationKindSendFailed            NotificationKind = "sendFailed"
	NotificationKindReconnectRequired     NotificationKind = "reconnectRequired"
)

// Notification is an alert for one user. It holds IDs only; its text is rendered when it is read.
type Notification struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Kind   NotificationKind
	// CauseID identifies the occurrence, such as a message or comment. A user is alerted once per cause.
	CauseID        uuid.UUID
	MailboxID      uuid.UUID
	ThreadID       *uuid.UUID
	DraftID        *uuid.UUID
	ActorUserID    *uuid.UUID
	CreatedAt      time.Time
	DeliveredAt    *time.Time
	AcknowledgedAt *time.Time
	// IsRelayed is true when the push relay has accepted it for the user's registered devices.
	IsRelayed bool
}

// CreateNotifications stores a copy of template for each user who has none for its CauseID.
// After the commit, the caller enqueues queue.DeliverNotifications with that CauseID.
func CreateNotifications(tx *gorm.DB, template Notification, userIDs ...uuid.UUID) error {
	for _, userID := range userIDs {
		notification := template
		notification.ID, notification.UserID = NewID(), userID
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&notification).Error; err != nil {
			return fmt.Errorf("create %s notification for user %s: %w", template.Kind, userID, err)
		}
	}
	return nil
}

// CreateThreadNotifications alerts the thread's assignee alone, or everybody when it has none.
func CreateThreadNotifications(tx *gorm.DB, thread Thread, kind NotificationKind, causeID uuid.UUID) error {
	template := Notification{Kind: kind, CauseID: causeID, MailboxID: thread.MailboxID, ThreadID: &thread.ID}
	if thread.AssigneeUserID != nil {
		return CreateNotifications(tx, template, *thread.AssigneeUserID)
	}
	userIDs, err := ListMailboxUserIDs(tx, thread.MailboxID)
	if err != nil {
		return err
	}
	return CreateNotifications(tx, template, userIDs...)
}
