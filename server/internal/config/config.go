// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/ingest"
	"dunlin/server/internal/mail/oauth"
	"dunlin/server/internal/mail/smtp"
	"dunlin/server/internal/mailsync"
	"dunlin/server/internal/notification"
	"dunlin/server/internal/platform/encryption"
	"dunlin/server/internal/platform/queue"
	"dunlin/server/internal/platform/storage"
)

// Config holds every setting. docs/deployment.md describes each variable.
type Config struct {
	HTTPAddr       string         `env:"HTTP_ADDR,notEmpty"`
	MetricsAddr    string         `env:"METRICS_ADDR"`
	PublicURL      string         `env:"PUBLIC_URL,notEmpty"`
	TLSCertFile    string         `env:"TLS_CERT_FILE"`
	TLSKeyFile     string         `env:"TLS_KEY_FILE"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`

	DatabaseURL    string           `env:"DATABASE_URL,notEmpty"`
	RedisURL       string           `env:"REDIS_URL,notEmpty"`
	JWTSecret      string           `env:"JWT_SECRET,notEmpty"`
	EncryptionKeys []encryption.Key `env:"ENCRYPTION_KEYS,notEmpty"`

	MailAllowedNetworks []netip.Prefix `env:"MAIL_ALLOWED_NETWORKS"`
	PlaintextHosts      []string       `env:"PLAINTEXT_HOSTS"`

	Storage   storage.Config
	SMTP      smtp.Config
	AI        ai.Config
	OAuth     oauth.Config
	PushRelay notification.RelayConfig
	Tuning
}

// Tuning holds the settings that have a default in every environment.
type Tuning struct {
	AuthRequestsPerMinute  int `env:"AUTH_REQUESTS_PER_MINUTE" envDefault:"120"`
	DatabaseMaxConnections int `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`

	Worker queue.WorkerConfig
	Ingest ingest.Config
	Sync   mailsync.Config
}

// Load reads and validates the production configuration. Each error names its variable.
func Load(environment map[string]string) (Config, error) {
	config, err := ParseSection[Config](environment)
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, config.validate()
}

// ParseSection reads one part of Config, without the checks that span several variables.
func ParseSection[Section any](environment map[string]string) (Section, error) {
	section, err := env.ParseAsWithOptions[Section](env.Options{Environment: removeListSpaces(environment)})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		return section, fmt.Errorf("%s: %w", findVariableName(reflect.TypeFor[Section](), parseError), parseError.Err)
	}
	return section, err
}

// removeListSpaces accepts "a, b" for the variables that hold a list.
func removeListSpaces(environment map[string]string) map[string]string {
	cleaned := make(map[string]string, len(environment))
	for name, value := range environment {
		switch name {
		case "TRUSTED_PROXIES", "ENCRYPTION_KEYS", "MAIL_ALLOWED_NETWORKS", "PLAINTEXT_HOSTS":
			value = strings.Join(strings.Fields(value), "")
		}
		cleaned[name] = value
	}
	return cleaned
}

// findVariableName maps the Go field that env.ParseError names back to its variable.
func findVariableName(section reflect.Type, parseError env.ParseError) string {
	for field := range section.Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		if field.Type.Kind() == reflect.Struct {
			name = findVariableName(field.Type, parseError)
		} else if field.Name != parseError.Name {
			continue
		}
		if name != "" {
			return name
		}
	}
	return ""
}
