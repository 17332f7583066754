// Package testinfra gives a test its own PostgreSQL database, Redis, bucket and clock.
package testinfra

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"dunlin/server/dev/mailserver"
	"dunlin/server/dev/standin"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/storage"
)

// MaxConnectionCount keeps parallel tests within PostgreSQL's default of 100 connections.
const MaxConnectionCount = 5

const (
	waitTimeout      = 60 * time.Second
	waitPollInterval = 25 * time.Millisecond
)

// New returns a migrated Infrastructure whose Clock is a *clockwork.FakeClock. No worker runs.
func New(t testing.TB) platform.Infrastructure {
	t.Helper()
	clock, logger := NewClock(), NewLogger(t)
	db, err := database.Open(t.Context(), CreateDatabase(t), MaxConnectionCount, clock, logger)
	require.NoError(t, err)
	t.Cleanup(func() { _ = database.Close(db) })
	redisClient := redis.NewClient(&redis.Options{Addr: StartRedis(t).Addr()})
	t.Cleanup(func() { _ = redisClient.Close() })
	return platform.NewInfrastructure(db, redisClient, StartS3(t), clock, logger)
}

// CreateDatabase returns the URL of an empty database that is dropped after the test.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, err := standin.NewTemporaryDatabaseURL()
	require.NoError(t, err)
	require.NoError(t, standin.CreateDatabase(t.Context(), databaseURL))
	t.Cleanup(func() { require.NoError(t, standin.DropDatabase(context.Background(), databaseURL)) })
	return databaseURL
}

// StartRedis runs an in-memory Redis for the test.
func StartRedis(t testing.TB) *miniredis.Miniredis {
	t.Helper()
	server, err := standin.StartRedis(newCleanupContext(t))
	require.NoError(t, err)
	return server
}

// StartS3 runs an in-memory S3 server for the test.
func StartS3(t testing.TB) storage.Config {
	t.Helper()
	config, err := standin.StartS3(newCleanupContext(t), s3mem.New())
	require.NoError(t, err)
	return config
}

// StartMailServer runs an in-memory IMAP and SMTP server for the test.
func StartMailServer(t testing.TB, config mailserver.Config) *mailserver.Server {
	t.Helper()
	server, err := mailserver.Start(config)
	require.NoError(t, err)
	t.Cleanup(func() { _ = server.Close() })
	return server
}

// newCleanupContext returns a context that ends in cleanup order, whereas t.Context ends before
// all cleanups. A backing service therefore outlives whatever is started after it.
func newCleanupContext(t testing.TB) context.Context {
	ctx, cancel := context.WithCancel(context.Background())
	t.Cleanup(cancel)
	return ctx
}

// NewClock returns a clock that stands at the current second until it is advanced.
func NewClock() *clockwork.FakeClock {
	return clockwork.NewFakeClockAt(time.Now().UTC().Truncate(time.Second))
}

// NewLogger writes warnings and errors to the test's output.
func NewLogger(t testing.TB) *slog.Logger {
	return slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
}

// WaitUntil polls condition on the calling goroutine and fails the test when it stays false.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !condition() {
		if time.Now().After(deadline) {
			t.Fatalf("timeout after %s waiting until %s", waitTimeout, description)
		}
		time.Sleep(waitPollInterval)
	}
}
