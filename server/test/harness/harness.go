// Package harness runs the whole server in the test's process, on its own database, with stand-ins
// for Redis, S3, the mail provider, the model and the clock.
package harness

import (
	"context"
	"net"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/dev/mailserver"
	"dunlin/server/dev/standin"
	"dunlin/server/internal/app"
	"dunlin/server/internal/auth"
	"dunlin/server/internal/config"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/platform/encryption"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/fakeai"
	"dunlin/server/test/testinfra"
)

// Harness is a running server and its stand-ins.
type Harness struct {
	*app.App
	T            testing.TB
	URL          string
	Config       config.Config
	Dependencies app.Dependencies

	Clock        *clockwork.FakeClock
	AI           *fakeai.Provider
	MailServer   *mailserver.Server
	Redis        *miniredis.Miniredis
	SystemMailer *standin.SystemMailer

	stopApp func()
}

// Option changes Config or Dependencies before the server starts.
type Option func(*Harness)

// WithMailServer replaces the default mail provider.
func WithMailServer(mailConfig mailserver.Config) Option {
	return func(h *Harness) {
		server := testinfra.StartMailServer(h.T, mailConfig)
		h.MailServer, h.Dependencies.MailDialer = server, server.NewDialer()
	}
}

// Start runs a server until the test ends.
func Start(t testing.TB, options ...Option) *Harness {
	t.Helper()
	h := &Harness{
		T:            t,
		Clock:        testinfra.NewClock(),
		AI:           fakeai.NewProvider(),
		Redis:        testinfra.StartRedis(t),
		SystemMailer: &standin.SystemMailer{},
	}
	tuning, err := config.ParseSection[config.Tuning](map[string]string{"JOB_POLL_INTERVAL": "200ms"})
	require.NoError(t, err)
	tuning.DatabaseMaxConnections = testinfra.MaxConnectionCount
	h.Config = config.Config{
		HTTPAddr:       "127.0.0.1:0",
		PublicURL:      "https://dunlin.example",
		DatabaseURL:    testinfra.CreateDatabase(t),
		RedisURL:       "redis://" + h.Redis.Addr(),
		JWTSecret:      "a JWT secret that is only for tests",
		EncryptionKeys: []encryption.Key{{1}},
		Storage:        testinfra.StartS3(t),
		Tuning:         tuning,
	}
	h.Dependencies = app.Dependencies{
		Clock:                h.Clock,
		Logger:               testinfra.NewLogger(t),
		AI:                   h.AI,
		SystemMailer:         h.SystemMailer,
		GenerateSignInCode:   auth.GenerateRandomCode,
		UnsubscribeTransport: standin.UnsubscribeTransport{},
		AppLinkBase:          app.PhoneLinkBase,
	}
	WithMailServer(mailserver.Config{})(h)
	for _, option := range options {
		option(h)
	}
	h.StartServer()
	t.Cleanup(h.StopServer)
	return h
}

// StartServer starts the server with the current Config and Dependencies, on its earlier address.
func (h *Harness) StartServer() {
	h.T.Helper()
	listener, err := net.Listen("tcp", h.Config.HTTPAddr)
	require.NoError(h.T, err)
	h.Config.HTTPAddr = listener.Addr().String()
	h.URL = "http://" + h.Config.HTTPAddr
	server, err := app.New(h.T.Context(), h.Config, h.Dependencies)
	require.NoError(h.T, err)

	ctx, cancel := context.WithCancel(context.Background())
	runResult := make(chan error, 1)
	go func() { runResult <- server.Run(ctx, listener) }()
	h.App = server
	h.stopApp = func() {
		cancel()
		assert.NoError(h.T, <-runResult)
		assert.NoError(h.T, server.Close())
	}
}

// StopServer shuts the server down gracefully; its database and stand-ins remain.
func (h *Harness) StopServer() {
	if h.stopApp != nil {
		h.stopApp()
		h.stopApp = nil
	}
}

// NewClient returns an anonymous client.
func (h *Harness) NewClient() *apiclient.Client { return apiclient.New(h.T, h.URL, nil) }

// SignIn returns a client with a new session for email.
func (h *Harness) SignIn(email string) *apiclient.Client {
	h.T.Helper()
	return h.NewClient().SignIn(email, func() string { return h.ReadSignInCode(email) })
}

// ReadSignInCode returns the code in the newest email to address.
func (h *Harness) ReadSignInCode(address string) string {
	h.T.Helper()
	return standin.ExtractSignInCode(h.ReadSystemEmail(address).Text)
}

// ReadSystemEmail returns the newest system email to address.
func (h *Harness) ReadSystemEmail(address string) mail.SystemEmail {
	h.T.Helper()
	normalized, err := mail.NormalizeAddress(address)
	require.NoError(h.T, err)
	email, isFound := h.SystemMailer.FindLastEmail(normalized)
	require.True(h.T, isFound, "no system email was sent to %s", address)
	return email
}
