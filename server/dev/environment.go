package main

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"

	"github.com/caarlos0/env/v11"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/jonboulle/clockwork"

	"dunlin/server/dev/mailserver"
	"dunlin/server/dev/oauthserver"
	"dunlin/server/dev/rulebased"
	"dunlin/server/dev/standin"
	"dunlin/server/internal/ai"
	"dunlin/server/internal/app"
	"dunlin/server/internal/config"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/platform/encryption"
	"dunlin/server/internal/platform/logging"
	"dunlin/server/internal/platform/ssrf"
	"dunlin/server/internal/platform/storage"
)

// environment is the running stand-ins, and the settings that hand them to the server.
type environment struct {
	options      options
	config       config.Config
	dependencies app.Dependencies
	mailServer   *mailserver.Server
	oauthServer  *oauthserver.Server
	systemMailer *standin.SystemMailer
}

func startEnvironment(ctx context.Context, options options) (*environment, error) {
	started := &environment{options: options, systemMailer: &standin.SystemMailer{OnSend: printSystemEmail}}
	started.config = config.Config{PublicURL: options.publicURL, DatabaseURL: options.databaseURL}
	started.dependencies = app.Dependencies{
		Clock:                clockwork.NewRealClock(),
		Logger:               logging.NewLogger(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		SystemMailer:         started.systemMailer,
		GenerateSignInCode:   newCodeGenerator(options),
		UnsubscribeTransport: standin.UnsubscribeTransport{Fallback: ssrf.NewTransport()},
		AppLinkBase:          options.appLinkBase,
		AllowedOrigins:       []string{options.previewOrigin},
	}

	var err error
	if started.config.Tuning, err = config.ParseSection[config.Tuning](env.ToMap(os.Environ())); err != nil {
		return nil, err
	}
	if started.config.RedisURL, err = startRedis(ctx); err != nil {
		return nil, err
	}
	if started.config.Storage, err = startS3(ctx, options); err != nil {
		return nil, err
	}
	if started.dependencies.AI, err = newAIProvider(); err != nil {
		return nil, err
	}
	return started, errors.Join(started.loadSecrets(), started.startMailProviders(ctx))
}

func (e *environment) loadSecrets() error {
	jwtSecret, jwtErr := loadOrCreateSecret("jwt-secret")
	encryptionSecret, encryptionErr := loadOrCreateSecret("encryption-secret")
	e.config.JWTSecret = jwtSecret
	e.config.EncryptionKeys = []encryption.Key{sha256.Sum256([]byte(encryptionSecret))}
	return errors.Join(jwtErr, encryptionErr)
}

func startRedis(ctx context.Context) (redisURL string, err error) {
	if redisURL := os.Getenv("REDIS_URL"); redisURL != "" {
		return redisURL, nil
	}
	server, err := standin.StartRedis(ctx)
	if err != nil {
		return "", err
	}
	return "redis://" + server.Addr(), nil
}

func startS3(ctx context.Context, options options) (storage.Config, error) {
	if options.isTemporary {
		return standin.StartS3(ctx, s3mem.New())
	}
	backend, err := standin.NewDiskS3Backend(filepath.Join(dataDirectory, "s3"))
	if err != nil {
		return storage.Config{}, err
	}
	return standin.StartS3(ctx, backend)
}

func newAIProvider() (ai.Provider, error) {
	if os.Getenv("AI_BASE_URL") == "" {
		return rulebased.NewProvider()
	}
	aiConfig, err := config.ParseSection[ai.Config](env.ToMap(os.Environ()))
	if err != nil {
		return nil, err
	}
	return ai.NewClient(aiConfig)
}

func printSystemEmail(email mail.SystemEmail) {
	fmt.Printf("Email to %s: %s %s\n", email.To, email.Subject, standin.ExtractMagicLink(email.Text))
}
