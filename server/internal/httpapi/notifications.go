package httpapi

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/notification"
	"dunlin/server/internal/platform/sliceutil"
)

type notificationHandler struct {
	notifications *notification.Service
}

func (handler notificationHandler) ListNotifications(ctx context.Context, _ api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	alerts, err := handler.notifications.ListAlerts(ctx, getSession(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse{Items: sliceutil.Map(alerts, convertAlert)}, nil
}

func (handler notificationHandler) AcknowledgeNotification(ctx context.Context, request api.AcknowledgeNotificationRequestObject) (api.AcknowledgeNotificationResponseObject, error) {
	return api.AcknowledgeNotification204Response{}, handler.notifications.AcknowledgeNotification(ctx, getUserID(ctx), request.ID)
}

func (handler notificationHandler) RegisterPushDevice(ctx context.Context, request api.RegisterPushDeviceRequestObject) (api.RegisterPushDeviceResponseObject, error) {
	return api.RegisterPushDevice204Response{}, handler.notifications.RegisterDevice(ctx, getSession(ctx).ID, *request.Body)
}

func (handler notificationHandler) UnregisterPushDevice(ctx context.Context, _ api.UnregisterPushDeviceRequestObject) (api.UnregisterPushDeviceResponseObject, error) {
	return api.UnregisterPushDevice204Response{}, handler.notifications.UnregisterDevice(ctx, getSession(ctx).ID)
}

func convertAlert(source notification.Alert) api.UserNotification {
	return api.UserNotification{
		ID:        source.ID,
		Kind:      api.NotificationKind(source.Kind),
		Title:     source.Title,
		Body:      source.Body,
		ThreadID:  source.ThreadID,
		DraftID:   source.DraftID,
		MailboxID: &source.MailboxID,
		CreatedAt: source.CreatedAt,
	}
}
