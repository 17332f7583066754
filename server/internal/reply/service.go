// Package reply writes suggested replies, nudges and new emails in the user's tone. It reads only
// messages, so internal comments cannot enter a prompt, and it never sends mail.
package reply

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/ai"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/apperror"
)

// Service makes one model call per request. It does not retry, because the user is waiting.
type Service struct {
	platform.Infrastructure
	provider ai.Provider
}

// NewService returns a Service that validates provider's output.
func NewService(infrastructure platform.Infrastructure, provider ai.Provider) *Service {
	return &Service{Infrastructure: infrastructure, provider: ai.WithValidation(provider)}
}

// reportModelFailure logs the cause and keeps it from the client, since it can name the endpoint.
func (service *Service) reportModelFailure(ctx context.Context, err error) error {
	service.Logger.WarnContext(ctx, "model call failed", "error", err)
	return apperror.New(api.ErrorCodeAIUnavailable, "the language model is unavailable")
}
