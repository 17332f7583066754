package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const minJWTSecretLength = 32

// AllowsPlaintext reports whether a backing service on host may be reached without TLS.
func (config Config) AllowsPlaintext(host string) bool {
	address, err := netip.ParseAddr(host)
	isUnixSocket := strings.HasPrefix(host, "/")
	return host == "localhost" || isUnixSocket || (err == nil && address.IsLoopback()) || slices.Contains(config.PlaintextHosts, host)
}

func (config Config) validate() error {
	problems := []error{
		config.validateListener(),
		config.validateDatabaseURL(),
		config.validateServiceURL("PUBLIC_URL", config.PublicURL, "https", "http"),
		config.validateServiceURL("REDIS_URL", config.RedisURL, "rediss", "redis"),
		config.validateServiceURL("S3_ENDPOINT", config.Storage.Endpoint, "https", "http"),
		config.validateServiceURL("AI_BASE_URL", config.AI.BaseURL, "https", "http"),
		config.AI.Validate(),
		requirePositive("AUTH_REQUESTS_PER_MINUTE", config.AuthRequestsPerMinute),
		requirePositive("DATABASE_MAX_CONNECTIONS", config.DatabaseMaxConnections),
		requirePositive("JOB_POLL_INTERVAL", config.Worker.JobPollInterval),
		requirePositive("WATCHER_CONCURRENCY", config.Worker.WatcherConcurrency),
		requirePositive("FIRST_SYNC_CONCURRENCY", config.Worker.FirstSyncConcurrency),
		requirePositive("TRIAGE_CONCURRENCY", config.Worker.TriageConcurrency),
		requirePositive("SYNC_POLL_INTERVAL", config.Sync.PollInterval),
		requirePositive("IMAP_RESPONSE_TIMEOUT", config.Sync.ResponseTimeout),
	}
	if config.PushRelay.URL != "" {
		problems = append(problems, config.validateServiceURL("PUSH_RELAY_URL", config.PushRelay.URL, "https", "http"))
	}
	if len(config.JWTSecret) < minJWTSecretLength {
		problems = append(problems, fmt.Errorf("JWT_SECRET has %d bytes; the minimum is %d", len(config.JWTSecret), minJWTSecretLength))
	}
	return errors.Join(problems...)
}

func requirePositive[Number ~int | ~int64](variable string, value Number) error {
	if value <= 0 {
		return fmt.Errorf("%s is %v; it must be positive", variable, value)
	}
	return nil
}

func (config Config) validateListener() error {
	if (config.TLSCertFile == "") != (config.TLSKeyFile == "") {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together")
	}
	if config.TLSCertFile == "" && len(config.TrustedProxies) == 0 {
		return errors.New("TLS_CERT_FILE and TLS_KEY_FILE are required unless TRUSTED_PROXIES lists a proxy that terminates TLS")
	}
	return nil
}

// validateServiceURL never quotes value, which can hold a password.
func (config Config) validateServiceURL(variable, value, tlsScheme, plaintextScheme string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != tlsScheme && parsed.Scheme != plaintextScheme) {
		return fmt.Errorf("%s must be a URL that starts with %s://", variable, tlsScheme)
	}
	if parsed.Scheme == plaintextScheme && !config.AllowsPlaintext(parsed.Hostname()) {
		return fmt.Errorf("%s must use %s://, or PLAINTEXT_HOSTS must list %q", variable, tlsScheme, parsed.Hostname())
	}
	return nil
}

func (config Config) validateDatabaseURL() error {
	parsed, err := pgconn.ParseConfig(config.DatabaseURL)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	// The default sslmode, prefer, adds a plaintext fallback for each host.
	for _, target := range append(parsed.Fallbacks, &pgconn.FallbackConfig{Host: parsed.Host, TLSConfig: parsed.TLSConfig}) {
		if target.TLSConfig == nil && !config.AllowsPlaintext(target.Host) {
			return fmt.Errorf("DATABASE_URL must set sslmode=verify-full, or PLAINTEXT_HOSTS must list %q", target.Host)
		}
	}
	return nil
}
