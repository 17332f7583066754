package model

import (
	"time"

	"github.com/google/uuid"
)

// User is an account. Email is normalized by mail.NormalizeAddress.
type User struct {
	ID                     uuid.UUID
	Email                  string
	DisplayName            string
	Locale                 string
	ToneProfile            string
	SummariesEnabled       bool
	DefaultMailboxID       *uuid.UUID
	MutedNotificationKinds List[NotificationKind]
	CreatedAt              time.Time
	DeletionRequestedAt    *time.Time
}

// Session is one signed-in device. Deleting the row revokes its token.
type Session struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	PushToken    string
	PushPlatform string
	CreatedAt    time.Time
}
