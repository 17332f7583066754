// Package httpapi serves the OpenAPI contract with Echo. Each resource has one handler file, which
// calls a domain service and converts its models to the contract's types.
package httpapi

import (
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"github.com/prometheus/client_golang/prometheus"

	"dunlin/server/api"
)

const (
	eventsRoute = "/events"
	uploadRoute = "/drafts/:id/attachments/:attachmentId"
)

// Options configures the router.
type Options struct {
	// AppLinkBase is the prefix of links that open the app.
	AppLinkBase string
	// TrustedProxies may set X-Forwarded-For.
	TrustedProxies []netip.Prefix
	// AllowedOrigins may call the API from a browser. The phone app needs none.
	AllowedOrigins        []string
	AuthRequestsPerMinute int
	Logger                *slog.Logger
	Metrics               prometheus.Registerer
}

// NewRouter returns the handler for all routes.
func NewRouter(services Services, options Options) (http.Handler, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	router := echo.New()
	router.HTTPErrorHandler = writeError
	router.IPExtractor = newIPExtractor(options.TrustedProxies)

	router.Use(assignRequestID, observeRequests(options.Logger, options.Metrics), recoverPanics(), setSecurityHeaders)
	if len(options.AllowedOrigins) > 0 {
		router.Use(middleware.CORSWithConfig(middleware.CORSConfig{AllowOrigins: options.AllowedOrigins, MaxAge: 7200}))
	}
	// Authentication precedes validation, so an anonymous caller's body is never buffered.
	router.Use(limitAuthRequests(options.AuthRequestsPerMinute), limitJSONBodySize())
	router.Use(requireSession(services.Auth, listPublicRoutes(spec)))
	router.Use(newRequestValidators(spec)...)

	api.RegisterHandlers(router, api.NewStrictHandler(newHandlers(services, options.AppLinkBase), nil))
	router.GET(eventsRoute, eventHandler{auth: services.Auth, events: services.Events}.streamEvents)
	return router, nil
}
