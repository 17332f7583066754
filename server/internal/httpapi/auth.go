package httpapi

import (
	"context"
	"strings"

	"dunlin/server/api"
	"dunlin/server/internal/auth"
)

type authHandler struct {
	auth *auth.Service
}

func (handler authHandler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	return api.RequestSignInCode204Response{}, handler.auth.RequestCode(ctx, request.Body.Email, getOrZero(request.Body.Locale))
}

func (handler authHandler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	token, user, err := handler.auth.VerifyCode(ctx, request.Body.Email, request.Body.Code, getOrZero(request.Body.Locale))
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse{Token: token, User: convertUser(user)}, nil
}

func (handler authHandler) GetMagicLinkPage(_ context.Context, request api.GetMagicLinkPageRequestObject) (api.GetMagicLinkPageResponseObject, error) {
	page, err := handler.auth.RenderMagicLinkPage(request.Params.Email, request.Params.Code, getOrZero(request.Params.Locale))
	if err != nil {
		return nil, err
	}
	return api.GetMagicLinkPage200TextHTMLResponse{Body: strings.NewReader(page), ContentLength: int64(len(page))}, nil
}

func (handler authHandler) RevokeSession(ctx context.Context, _ api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	return api.RevokeSession204Response{}, handler.auth.RevokeSession(ctx, getSession(ctx))
}
