package httpapi

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
	"dunlin/server/internal/reply"
)

type suggestionHandler struct {
	replies *reply.Service
}

func (handler suggestionHandler) SuggestReplies(ctx context.Context, request api.SuggestRepliesRequestObject) (api.SuggestRepliesResponseObject, error) {
	instruction := getOrZero(getOrZero(request.Body).Instruction)
	suggestions, err := handler.replies.SuggestReplies(ctx, getUserID(ctx), request.ID, instruction)
	if err != nil {
		return nil, err
	}
	return api.SuggestReplies200JSONResponse{Items: sliceutil.Map(suggestions, convertSuggestion)}, nil
}

func (handler suggestionHandler) SuggestDrafts(ctx context.Context, request api.SuggestDraftsRequestObject) (api.SuggestDraftsResponseObject, error) {
	suggestions, err := handler.replies.SuggestDrafts(ctx, getUserID(ctx), reply.DraftRequest{
		MailboxID:   request.Body.MailboxID,
		Instruction: request.Body.Instruction,
		Subject:     getOrZero(request.Body.Subject),
		To: sliceutil.Map(request.Body.To, func(recipient api.Address) model.Address {
			return model.Address{Name: getOrZero(recipient.Name), Address: recipient.Address}
		}),
	})
	if err != nil {
		return nil, err
	}
	return api.SuggestDrafts200JSONResponse{Items: sliceutil.Map(suggestions, convertSuggestion)}, nil
}

func (handler suggestionHandler) LearnTone(ctx context.Context, request api.LearnToneRequestObject) (api.LearnToneResponseObject, error) {
	updatedUser, err := handler.replies.LearnTone(ctx, getUserID(ctx), request.Body.Samples)
	if err != nil {
		return nil, err
	}
	return api.LearnTone200JSONResponse(convertUser(updatedUser)), nil
}

func (handler suggestionHandler) ListToneSamples(ctx context.Context, _ api.ListToneSamplesRequestObject) (api.ListToneSamplesResponseObject, error) {
	samples, err := handler.replies.ListToneSamples(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListToneSamples200JSONResponse{Items: sliceutil.Map(samples, convertToneSample)}, nil
}

func convertSuggestion(source reply.Suggestion) api.Suggestion {
	return api.Suggestion{
		Label:               source.Label,
		Body:                source.Body,
		UnverifiedDetails:   source.UnverifiedDetails,
		UnansweredQuestions: source.UnansweredQuestions,
	}
}

func convertToneSample(source reply.ToneSample) api.ToneSample {
	return api.ToneSample{
		MessageID: source.Message.ID,
		Subject:   source.Message.Subject,
		To:        sliceutil.Map(source.Message.ToRecipients, convertAddress),
		Text:      source.Text,
		SentAt:    source.Message.SentAt,
	}
}
