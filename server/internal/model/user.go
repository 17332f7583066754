package model

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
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

// WithEmail selects the user who currently holds a normalized address.
func WithEmail(email string) Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("email = ? AND deletion_requested_at IS NULL", email)
	}
}

// FindUser returns the user with userID.
func FindUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	if err := db.Take(&user, "id = ?", userID).Error; err != nil {
		return User{}, fmt.Errorf("find user %s: %w", userID, err)
	}
	return user, nil
}

// Session is one signed-in device. Deleting the row revokes its token.
type Session struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	PushToken    string
	PushPlatform string
	CreatedAt    time.Time
}
