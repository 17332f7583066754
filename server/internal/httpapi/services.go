package httpapi

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/auth"
	"dunlin/server/internal/platform/events"
	"dunlin/server/internal/user"
)

// Services are the domain services behind the routes.
type Services struct {
	CheckReadiness func(context.Context) error
	Events         *events.Bus
	Auth           *auth.Service
	Users          *user.Service
}

type unroutedOperations struct{ api.StrictServerInterface }

// handlers implements the generated interface by embedding one handler per resource.
type handlers struct {
	unroutedOperations
	healthHandler
	authHandler
	userHandler
}

func newHandlers(services Services) api.StrictServerInterface {
	return handlers{
		healthHandler: healthHandler{checkReadiness: services.CheckReadiness},
		authHandler:   authHandler{auth: services.Auth},
		userHandler:   userHandler{users: services.Users},
	}
}
