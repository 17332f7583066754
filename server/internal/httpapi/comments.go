package httpapi

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/comment"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

type commentHandler struct {
	comments *comment.Service
}

func (handler commentHandler) ListComments(ctx context.Context, request api.ListCommentsRequestObject) (api.ListCommentsResponseObject, error) {
	comments, err := handler.comments.ListComments(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ListComments200JSONResponse{Items: sliceutil.Map(comments, convertComment)}, nil
}

func (handler commentHandler) CreateComment(ctx context.Context, request api.CreateCommentRequestObject) (api.CreateCommentResponseObject, error) {
	created, err := handler.comments.CreateComment(ctx, getUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateComment200JSONResponse(convertComment(created)), nil
}

func (handler commentHandler) ListActivities(ctx context.Context, request api.ListActivitiesRequestObject) (api.ListActivitiesResponseObject, error) {
	activities, err := handler.comments.ListActivities(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ListActivities200JSONResponse{Items: sliceutil.Map(activities, convertActivity)}, nil
}

func (handler commentHandler) AnnounceTyping(ctx context.Context, request api.AnnounceTypingRequestObject) (api.AnnounceTypingResponseObject, error) {
	return api.AnnounceTyping204Response{}, handler.comments.AnnounceTyping(ctx, getUserID(ctx), request.ID)
}

func convertComment(source comment.Comment) api.Comment {
	converted := api.Comment{
		ID:        source.ID,
		ThreadID:  source.ThreadID,
		Author:    convertTeammate(source.Author),
		Text:      source.Text,
		CreatedAt: source.CreatedAt,
	}
	if source.Author != nil {
		converted.AuthorUserID = &source.Author.ID
	}
	return converted
}

func convertActivity(source model.Activity) api.Activity {
	return api.Activity{
		ID:        source.ID,
		Kind:      api.ActivityKind(source.Kind),
		Actor:     convertTeammate(source.Actor),
		Assignee:  convertTeammate(source.Assignee),
		CreatedAt: source.CreatedAt,
	}
}

func convertTeammate(source *model.User) *api.Teammate {
	if source == nil {
		return nil
	}
	return &api.Teammate{UserID: source.ID, DisplayName: source.DisplayName, Email: source.Email}
}
