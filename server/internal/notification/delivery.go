package notification

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/model"
)

func (service *Service) queryUndelivered(ctx context.Context) *gorm.DB {
	return service.DB.WithContext(ctx).Model(&model.Notification{}).Where("delivered_at IS NULL")
}

func (service *Service) findUndeliveredCauseIDs(ctx context.Context) ([]uuid.UUID, error) {
	var causeIDs []uuid.UUID
	if err := service.queryUndelivered(ctx).Distinct().Pluck("cause_id", &causeIDs).Error; err != nil {
		return nil, fmt.Errorf("find undelivered notifications: %w", err)
	}
	return causeIDs, nil
}

func (service *Service) deliverNotifications(ctx context.Context, causeID uuid.UUID) error {
	var notifications []model.Notification
	if err := service.queryUndelivered(ctx).Find(&notifications, "cause_id = ?", causeID).Error; err != nil {
		return fmt.Errorf("list notifications of cause %s: %w", causeID, err)
	}
	for _, notification := range notifications {
		if err := service.deliverNotification(ctx, notification); err != nil {
			return fmt.Errorf("deliver notification %s: %w", notification.ID, err)
		}
	}
	return nil
}

func (service *Service) deliverNotification(ctx context.Context, notification model.Notification) error {
	db := service.DB.WithContext(ctx)
	user, err := model.FindUser(db, notification.UserID)
	if err != nil {
		return err
	}
	_, err = model.FindAccessibleMailbox(db, user.ID, notification.MailboxID)
	if errors.Is(err, gorm.ErrRecordNotFound) || slices.Contains(user.MutedNotificationKinds, notification.Kind) {
		return db.Delete(&notification).Error
	}
	if err != nil {
		return err
	}

	// is_relayed is set ahead of the push, so that a concurrent replay does not show the alert too.
	claim := service.queryUndelivered(ctx).Where("id = ?", notification.ID).
		Updates(map[string]any{"delivered_at": service.Clock.Now(), "is_relayed": service.relay.URL != ""})
	if claim.RowsAffected == 0 {
		return claim.Error
	}
	if service.relay.URL != "" && !service.pushToDevices(ctx, user, notification) {
		if err := db.Model(&notification).Update("is_relayed", false).Error; err != nil {
			return err
		}
	}
	event := api.ServerEvent{Type: api.ServerEventTypeNotificationCreated, NotificationID: &notification.ID, ThreadID: notification.ThreadID}
	service.Events.Publish(ctx, event, user.ID)
	return db.Delete(&model.Notification{}, "user_id = ? AND delivered_at < ?", user.ID, service.Clock.Now().Add(-retention)).Error
}

// pushToDevices reports whether the relay accepted the notification for the user's devices.
func (service *Service) pushToDevices(ctx context.Context, user model.User, notification model.Notification) bool {
	var devices []model.Session
	err := service.DB.WithContext(ctx).Find(&devices, "user_id = ? AND push_token <> ''", user.ID).Error
	if err == nil && len(devices) > 0 {
		err = postToRelay(ctx, service.relay, service.catalog.GetTranslator(user.Locale), notification, devices)
	}
	if err != nil {
		service.Logger.WarnContext(ctx, "push notification", "notificationId", notification.ID, "error", err)
	}
	return err == nil && len(devices) > 0
}
