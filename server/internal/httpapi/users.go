package httpapi

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/deletion"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
	"dunlin/server/internal/user"
)

type userHandler struct {
	users     *user.Service
	deletions *deletion.Service
}

func (handler userHandler) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	currentUser, err := handler.users.GetUser(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetCurrentUser200JSONResponse(convertUser(currentUser)), nil
}

func (handler userHandler) UpdateCurrentUser(ctx context.Context, request api.UpdateCurrentUserRequestObject) (api.UpdateCurrentUserResponseObject, error) {
	updatedUser, err := handler.users.UpdateUser(ctx, getUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateCurrentUser200JSONResponse(convertUser(updatedUser)), nil
}

func (handler userHandler) DeleteCurrentUser(ctx context.Context, _ api.DeleteCurrentUserRequestObject) (api.DeleteCurrentUserResponseObject, error) {
	deletedUser, err := handler.deletions.RequestDeletion(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.DeleteCurrentUser200JSONResponse(convertUser(deletedUser)), nil
}

func convertUser(source model.User) api.User {
	return api.User{
		ID:               source.ID,
		Email:            source.Email,
		DisplayName:      source.DisplayName,
		Locale:           source.Locale,
		ToneProfile:      omitZero(source.ToneProfile),
		SummariesEnabled: source.SummariesEnabled,
		DefaultMailboxID: source.DefaultMailboxID,
		MutedNotificationKinds: sliceutil.Map(source.MutedNotificationKinds, func(kind model.NotificationKind) api.NotificationKind {
			return api.NotificationKind(kind)
		}),
		CreatedAt:           source.CreatedAt,
		DeletionRequestedAt: source.DeletionRequestedAt,
	}
}
