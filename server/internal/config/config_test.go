package config_test

import (
	"encoding/base64"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/config"
)

var encodedKey = base64.StdEncoding.EncodeToString(make([]byte, 32))

func buildEnvironment(overrides map[string]string) map[string]string {
	environment := map[string]string{
		"HTTP_ADDR":             ":8443",
		"PUBLIC_URL":            "https://dunlin.example",
		"TLS_CERT_FILE":         "cert.pem",
		"TLS_KEY_FILE":          "key.pem",
		"DATABASE_URL":          "postgres://db.example/dunlin?sslmode=verify-full",
		"REDIS_URL":             "redis://127.0.0.1:6379",
		"JWT_SECRET":            strings.Repeat("s", 32),
		"ENCRYPTION_KEYS":       encodedKey,
		"SMTP_URL":              "smtps://smtp.example:465",
		"SMTP_FROM":             "no-reply@dunlin.example",
		"S3_ENDPOINT":           "https://s3.example",
		"S3_BUCKET":             "dunlin",
		"AWS_REGION":            "local",
		"AWS_ACCESS_KEY_ID":     "id",
		"AWS_SECRET_ACCESS_KEY": "secret",
		"AI_BASE_URL":           "https://model.example/v1",
		"AI_MODEL":              "model",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestLoadNamesMissingVariable(t *testing.T) {
	for variable := range buildEnvironment(nil) {
		_, err := config.Load(buildEnvironment(map[string]string{variable: ""}))
		assert.ErrorContains(t, err, variable)
	}
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"JWT_SECRET":          "short",
		"ENCRYPTION_KEYS":     "c2hvcnQ=",
		"TRUSTED_PROXIES":     "proxy",
		"PUBLIC_URL":          "dunlin.example",
		"AI_TIMEOUT":          "45",
		"SYNC_POLL_INTERVAL":  "often",
		"WATCHER_CONCURRENCY": "0",
	} {
		_, err := config.Load(buildEnvironment(map[string]string{variable: value}))
		assert.ErrorContains(t, err, variable)
	}
}

var plaintextURLs = map[string]string{
	"DATABASE_URL":   "postgres://internal.example/dunlin",
	"REDIS_URL":      "redis://internal.example",
	"S3_ENDPOINT":    "http://internal.example",
	"AI_BASE_URL":    "http://internal.example",
	"PUSH_RELAY_URL": "http://internal.example",
}

func TestLoadRefusesPlaintextToRemoteHost(t *testing.T) {
	for variable, value := range plaintextURLs {
		_, err := config.Load(buildEnvironment(map[string]string{variable: value}))
		assert.ErrorContains(t, err, variable)
	}
}

func TestLoadAcceptsPlaintextToListedHost(t *testing.T) {
	environment := buildEnvironment(plaintextURLs)
	environment["PLAINTEXT_HOSTS"] = "internal.example"

	_, err := config.Load(environment)

	assert.NoError(t, err)
}

func TestLoadAcceptsProxyInPlaceOfCertificate(t *testing.T) {
	_, err := config.Load(buildEnvironment(map[string]string{"TLS_CERT_FILE": "", "TLS_KEY_FILE": "", "TRUSTED_PROXIES": "10.0.0.0/8"}))

	assert.NoError(t, err)
}

func TestLoadAcceptsSpacesInLists(t *testing.T) {
	actual, err := config.Load(buildEnvironment(map[string]string{"ENCRYPTION_KEYS": encodedKey + ", " + encodedKey}))

	require.NoError(t, err)
	assert.Len(t, actual.EncryptionKeys, 2)
}
