// Package app wires the services from a Config and Dependencies, and runs them.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/auth"
	"dunlin/server/internal/config"
	"dunlin/server/internal/httpapi"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/oauth"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
)

// PhoneLinkBase is the URL scheme that the phone app registers.
const PhoneLinkBase = "dunlin://"

const readinessTimeout = 2 * time.Second

// Dependencies are the parts that each entry point hands in.
type Dependencies struct {
	Clock              clockwork.Clock
	Logger             *slog.Logger
	AI                 ai.Provider
	SystemMailer       mail.SystemMailer
	GenerateSignInCode auth.CodeGenerator
	MailDialer         mail.Dialer
	OAuthProviders     oauth.Providers
	// UnsubscribeTransport reaches the URLs in List-Unsubscribe headers.
	UnsubscribeTransport http.RoundTripper
	// AppLinkBase is the prefix of links that open the app.
	AppLinkBase string
	// AllowedOrigins may call the API from a browser.
	AllowedOrigins []string
}

// App is one server process: the API and the workers.
type App struct {
	platform.Infrastructure
	Services httpapi.Services
	// Handler is what Run serves.
	Handler http.Handler

	metricsAddr string
	metrics     *prometheus.Registry
	redis       *redis.Client
	worker      *queue.Worker
}

// New connects to PostgreSQL and Redis, migrates the schema and wires the services.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	redisClient, err := openRedis(ctx, settings.RedisURL)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections, dependencies.Clock, dependencies.Logger)
	if err != nil {
		return nil, errors.Join(err, redisClient.Close())
	}
	app := &App{
		Infrastructure: platform.NewInfrastructure(db, redisClient, settings.Storage, dependencies.Clock, dependencies.Logger),
		metricsAddr:    settings.MetricsAddr,
		metrics:        prometheus.NewRegistry(),
		redis:          redisClient,
	}
	app.metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	if err := app.wireServices(settings, dependencies); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

func openRedis(ctx context.Context, redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to Redis at REDIS_URL: %w", err), client.Close())
	}
	return client, nil
}

// Run serves listener and runs the workers until ctx ends, then shuts both down gracefully.
func (app *App) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, listener, app.Handler, app.Logger) })
	group.Go(func() error { return app.worker.Run(ctx) })
	group.Go(func() error {
		app.Events.Run(ctx)
		return nil
	})
	if app.metricsAddr != "" {
		group.Go(func() error { return app.serveMetrics(ctx) })
	}
	return group.Wait()
}

// Close releases the connections after Run has returned.
func (app *App) Close() error {
	return errors.Join(app.redis.Close(), database.Close(app.DB))
}

func (app *App) serveMetrics(ctx context.Context) error {
	listener, err := net.Listen("tcp", app.metricsAddr)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDR: %w", err)
	}
	return serveHTTP(ctx, listener, promhttp.HandlerFor(app.metrics, promhttp.HandlerOpts{}), app.Logger)
}

func (app *App) checkReadiness(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	return errors.Join(app.DB.WithContext(ctx).Exec("SELECT 1").Error, app.redis.Ping(ctx).Err())
}
