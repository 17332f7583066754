// Package user reads and updates a user's profile and preferences.
package user

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/input"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform"
)

// Service implements the operations on the caller's own profile.
type Service struct {
	platform.Infrastructure
}

// NewService returns a Service.
func NewService(infrastructure platform.Infrastructure) *Service {
	return &Service{Infrastructure: infrastructure}
}

// GetUser returns the user with userID.
func (service *Service) GetUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return model.FindUser(service.DB.WithContext(ctx), userID)
}

// UpdateUser sets the fields that are present in update.
func (service *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update api.UserUpdate) (model.User, error) {
	db := service.DB.WithContext(ctx)
	columns, err := buildColumnUpdates(db, userID, update)
	if err != nil {
		return model.User{}, err
	}
	if err := db.Model(&model.User{ID: userID}).Updates(columns).Error; err != nil {
		return model.User{}, fmt.Errorf("update user %s: %w", userID, err)
	}
	service.Events.PublishUserChanged(ctx, userID)
	return model.FindUser(db, userID)
}

func buildColumnUpdates(db *gorm.DB, userID uuid.UUID, update api.UserUpdate) (map[string]any, error) {
	var err error
	columns := map[string]any{}
	if update.DisplayName != nil {
		if columns["display_name"], err = input.ParseName("displayName", *update.DisplayName); err != nil {
			return nil, err
		}
	}
	if update.Locale != nil {
		if columns["locale"], err = input.ParseLocale("locale", *update.Locale); err != nil {
			return nil, err
		}
	}
	if update.DefaultMailboxID != nil {
		if _, err := model.FindAccessibleMailbox(db, userID, *update.DefaultMailboxID); err != nil {
			return nil, err
		}
		columns["default_mailbox_id"] = update.DefaultMailboxID
	}
	if update.ToneProfile != nil {
		columns["tone_profile"] = strings.TrimSpace(*update.ToneProfile)
	}
	if update.SummariesEnabled != nil {
		columns["summaries_enabled"] = *update.SummariesEnabled
	}
	if update.MutedNotificationKinds != nil {
		columns["muted_notification_kinds"] = model.List[api.NotificationKind](update.MutedNotificationKinds)
	}
	return columns, nil
}
