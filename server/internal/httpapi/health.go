package httpapi

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/platform/apperror"
)

type healthHandler struct {
	checkReadiness func(context.Context) error
}

func (healthHandler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}

func (handler healthHandler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := handler.checkReadiness(ctx); err != nil {
		return nil, apperror.New(api.ErrorCodeUnavailable, "PostgreSQL or Redis does not answer").WithCause(err)
	}
	return api.GetReadiness200Response{}, nil
}
