package httpapi

import (
	"context"
	"net/url"

	"dunlin/server/api"
	"dunlin/server/internal/mailbox"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

type oauthHandler struct {
	mailboxes *mailbox.Service
	// appLinkBase starts each link that opens the app, such as "dunlin://".
	appLinkBase string
}

func (handler oauthHandler) ListOAuthProviders(context.Context, api.ListOAuthProvidersRequestObject) (api.ListOAuthProvidersResponseObject, error) {
	items := sliceutil.Map(handler.mailboxes.ListOAuthProviders(), func(provider model.Provider) api.OAuthProvider {
		return api.OAuthProvider(provider)
	})
	return api.ListOAuthProviders200JSONResponse{Items: items}, nil
}

func (handler oauthHandler) StartOAuthAuthorization(ctx context.Context, request api.StartOAuthAuthorizationRequestObject) (api.StartOAuthAuthorizationResponseObject, error) {
	consentURL, err := handler.mailboxes.StartAuthorization(ctx, getUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.StartOAuthAuthorization200JSONResponse{URL: consentURL}, nil
}

// RedirectOAuthCallback consumes nothing. The app completes the flow with its own session, so a
// consent link that one user sends to another cannot connect the second user's mailbox to the first.
func (handler oauthHandler) RedirectOAuthCallback(_ context.Context, request api.RedirectOAuthCallbackRequestObject) (api.RedirectOAuthCallbackResponseObject, error) {
	params := request.Params
	query := url.Values{"state": {params.State}}
	for name, value := range map[string]*string{"code": params.Code, "error": params.Error, "errorDescription": params.ErrorDescription} {
		if value != nil {
			query.Set(name, *value)
		}
	}
	headers := api.RedirectOAuthCallback302ResponseHeaders{Location: handler.appLinkBase + "oauth?" + query.Encode()}
	return api.RedirectOAuthCallback302Response{Headers: headers}, nil
}

func (handler oauthHandler) CompleteOAuthAuthorization(ctx context.Context, request api.CompleteOAuthAuthorizationRequestObject) (api.CompleteOAuthAuthorizationResponseObject, error) {
	view, err := handler.mailboxes.CompleteAuthorization(ctx, getUserID(ctx), mailbox.AuthorizationResponse{
		State:            request.Body.State,
		Code:             getOrZero(request.Body.Code),
		Error:            getOrZero(request.Body.Error),
		ErrorDescription: getOrZero(request.Body.ErrorDescription),
	})
	if err != nil {
		return nil, err
	}
	return api.CompleteOAuthAuthorization200JSONResponse(convertMailbox(view)), nil
}
