package httpapi

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/contact"
	"dunlin/server/internal/platform/sliceutil"
)

type contactHandler struct {
	contacts *contact.Service
}

func (handler contactHandler) SuggestRecipients(ctx context.Context, request api.SuggestRecipientsRequestObject) (api.SuggestRecipientsResponseObject, error) {
	suggestions, err := handler.contacts.SuggestRecipients(ctx, getUserID(ctx), getOrZero(request.Params.Query))
	if err != nil {
		return nil, err
	}
	return api.SuggestRecipients200JSONResponse{Items: sliceutil.Map(suggestions, convertAddress)}, nil
}

func (handler contactHandler) GetContact(ctx context.Context, request api.GetContactRequestObject) (api.GetContactResponseObject, error) {
	overview, err := handler.contacts.GetOverview(ctx, getUserID(ctx), request.ID, request.Params.Address)
	if err != nil {
		return nil, err
	}
	return api.GetContact200JSONResponse(convertContactOverview(overview)), nil
}

func (handler contactHandler) UpdateContact(ctx context.Context, request api.UpdateContactRequestObject) (api.UpdateContactResponseObject, error) {
	overview, err := handler.contacts.UpdateContact(ctx, getUserID(ctx), request.ID, request.Params.Address, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateContact200JSONResponse(convertContactOverview(overview)), nil
}

func convertContactOverview(source contact.Overview) api.ContactOverview {
	return api.ContactOverview{
		Contact: api.Contact{
			ID:           source.Contact.ID,
			OwnerScope:   source.Contact.ScopeID(),
			Name:         omitZero(source.Contact.Name),
			Emails:       source.Contact.Emails,
			Organization: omitZero(source.Contact.Organization),
			Note:         omitZero(source.Contact.Note),
			FirstSeenAt:  source.History.FirstSeenAt,
			LastSeenAt:   source.History.LastSeenAt,
		},
		ThreadCount:     source.History.ThreadCount,
		RecentThreads:   sliceutil.Map(source.RecentThreads, convertThread),
		FollowUpThreads: sliceutil.Map(source.FollowUpThreads, convertThread),
		AssignedThreads: sliceutil.Map(source.AssignedThreads, convertThread),
	}
}
