// Package notification delivers the alerts that other packages store: over the WebSocket to a
// running app, and through the deployer's optional push relay to a closed one.
package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/i18n"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/queue"
)

const (
	// retention is how long a notification is replayed, and how long it prevents a repeat.
	retention      = 7 * 24 * time.Hour
	maxReplayCount = 50
)

// Service implements the notification operations and their delivery job.
type Service struct {
	platform.Infrastructure
	catalog *i18n.Catalog
	relay   RelayConfig
}

// NewService returns a Service.
func NewService(infrastructure platform.Infrastructure, catalog *i18n.Catalog, relay RelayConfig) *Service {
	return &Service{Infrastructure: infrastructure, catalog: catalog, relay: relay}
}

// ListJobs returns the delivery job.
func (service *Service) ListJobs() []queue.Job {
	return []queue.Job{{Type: queue.DeliverNotifications, Handle: service.deliverNotifications, FindDue: service.findUndeliveredCauseIDs}}
}

// ListAlerts returns the newest unacknowledged notifications, oldest first. It leaves out those
// that the push relay has already brought to the session's device.
func (service *Service) ListAlerts(ctx context.Context, session model.Session) ([]Alert, error) {
	db := service.DB.WithContext(ctx)
	user, err := model.FindUser(db, session.UserID)
	if err != nil {
		return nil, err
	}
	query := db.Model(&model.Notification{}).Select(alertColumns).Scopes(model.InAccessibleMailbox(user.ID)).
		Where("user_id = ? AND delivered_at > ? AND acknowledged_at IS NULL", user.ID, service.Clock.Now().Add(-retention))
	if session.PushToken != "" {
		query = query.Where("NOT is_relayed")
	}
	var rows []alertRow
	if err := query.Order("id DESC").Limit(maxReplayCount).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list notifications of user %s: %w", user.ID, err)
	}

	translator := service.catalog.GetTranslator(user.Locale)
	alerts := make([]Alert, 0, len(rows))
	for _, row := range slices.Backward(rows) {
		alerts = append(alerts, renderAlert(translator, row))
	}
	return alerts, nil
}

// AcknowledgeNotification stops the replay of a notification that the app has shown.
func (service *Service) AcknowledgeNotification(ctx context.Context, userID, notificationID uuid.UUID) error {
	result := service.DB.WithContext(ctx).Model(&model.Notification{}).
		Where("id = ? AND user_id = ?", notificationID, userID).Update("acknowledged_at", service.Clock.Now())
	if result.Error != nil {
		return fmt.Errorf("acknowledge notification %s: %w", notificationID, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("acknowledge notification %s: %w", notificationID, gorm.ErrRecordNotFound)
	}
	return nil
}

// RegisterDevice binds a device token to a session. An earlier session on the same device, whose
// sign-out may not have reached the server, loses the token.
func (service *Service) RegisterDevice(ctx context.Context, sessionID uuid.UUID, registration api.PushRegistration) error {
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&model.Session{}).Where("push_token = ?", registration.DeviceToken).Update("push_token", "").Error; err != nil {
			return err
		}
		device := model.Session{PushToken: registration.DeviceToken, PushPlatform: string(registration.Platform)}
		return tx.Model(&model.Session{ID: sessionID}).Updates(device).Error
	})
	if err != nil {
		return fmt.Errorf("register device of session %s: %w", sessionID, err)
	}
	return nil
}

// UnregisterDevice removes a session's device token.
func (service *Service) UnregisterDevice(ctx context.Context, sessionID uuid.UUID) error {
	if err := service.DB.WithContext(ctx).Model(&model.Session{ID: sessionID}).Update("push_token", "").Error; err != nil {
		return fmt.Errorf("unregister device of session %s: %w", sessionID, err)
	}
	return nil
}
