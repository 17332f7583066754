package httpapi

import (
	"log/slog"
	"net/http"
	"strconv"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"dunlin/server/internal/platform/logging"
)

func assignRequestID(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		requestID := uuid.NewString()
		c.Response().Header().Set(echo.HeaderXRequestID, requestID)
		c.SetRequest(c.Request().WithContext(logging.WithRequestID(c.Request().Context(), requestID)))
		return next(c)
	}
}

// observeRequests logs and times each request. It records the route and never the URL, whose query
// can hold a sign-in code or search text, and only a server error's message, because a client
// error's can quote the request.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) echo.MiddlewareFunc {
	requestDuration := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "dunlin_http_request_duration_seconds",
		Help: "Duration of HTTP requests by route and status.",
	}, []string{"route", "status"})

	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError:  true,
		LogError:     true,
		LogLatency:   true,
		LogMethod:    true,
		LogRoutePath: true,
		LogStatus:    true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			requestDuration.WithLabelValues(values.RoutePath, strconv.Itoa(values.Status)).Observe(values.Latency.Seconds())
			ctx := c.Request().Context()
			attributes := []any{"method", values.Method, "route", values.RoutePath, "status", values.Status, "durationMs", values.Latency.Milliseconds()}
			if values.Status >= http.StatusInternalServerError && ctx.Err() == nil {
				logger.ErrorContext(ctx, "request failed", append(attributes, "error", values.Error)...)
			} else {
				logger.InfoContext(ctx, "request", attributes...)
			}
			return nil
		},
	})
}
