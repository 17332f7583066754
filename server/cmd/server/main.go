// Command server migrates the database, serves Dunlin's API and runs its workers.
package main

import (
	"context"
	"crypto/tls"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/app"
	"dunlin/server/internal/auth"
	"dunlin/server/internal/config"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/oauth"
	"dunlin/server/internal/mail/smtp"
	"dunlin/server/internal/platform/logging"
	"dunlin/server/internal/platform/ssrf"
)

func main() {
	logger := logging.NewLogger(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	dependencies, err := newDependencies(settings, logger)
	if err != nil {
		return err
	}
	listener, err := openListener(settings)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	defer server.Close()

	logger.Info("server started", "address", listener.Addr().String())
	return server.Run(ctx, listener)
}

func newDependencies(settings config.Config, logger *slog.Logger) (app.Dependencies, error) {
	aiClient, err := ai.NewClient(settings.AI)
	if err != nil {
		return app.Dependencies{}, err
	}
	systemMailer, err := smtp.NewSystemMailer(settings.SMTP, settings.AllowsPlaintext, nil)
	if err != nil {
		return app.Dependencies{}, err
	}
	return app.Dependencies{
		Clock:                clockwork.NewRealClock(),
		Logger:               logger,
		AI:                   aiClient,
		SystemMailer:         systemMailer,
		GenerateSignInCode:   auth.GenerateRandomCode,
		MailDialer:           mail.Dialer{AllowedNetworks: settings.MailAllowedNetworks},
		OAuthProviders:       oauth.NewProviders(settings.OAuth, settings.PublicURL),
		UnsubscribeTransport: ssrf.NewTransport(),
		AppLinkBase:          app.PhoneLinkBase,
	}, nil
}

func openListener(settings config.Config) (net.Listener, error) {
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return nil, fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	if settings.TLSCertFile == "" {
		return listener, nil
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return tls.NewListener(listener, &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}), nil
}
