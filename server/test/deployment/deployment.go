// Package deployment runs the production binary over TLS, on its own database and redis-server, with
// stand-ins for S3, SMTP and the model endpoint that it reaches through its real clients.
package deployment

import (
	"bytes"
	"context"
	"crypto/rand"
	"crypto/tls"
	"encoding/base64"
	"fmt"
	"net/http/httptest"
	"net/url"
	"os"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"dunlin/server/dev/mailserver"
	"dunlin/server/dev/standin"
	"dunlin/server/internal/mail/mime"
	"dunlin/server/internal/platform/storage"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/fakeai"
	"dunlin/server/test/testinfra"
)

const (
	systemAddress   = "no-reply@dunlin.example"
	accountPassword = "password"
)

// Deployment holds the backing services that its server processes share.
type Deployment struct {
	// Environment is what each later process starts with; a test may change it.
	Environment map[string]string
	MailServer  *mailserver.Server
	AI          *fakeai.Handler
	Bucket      *storage.Bucket

	t          testing.TB
	binaryPath string
	database   *pgx.Conn
}

// New builds the binary and starts the backing services. trustedCertificates, in PEM, are those of
// further mail servers such as Dovecot.
func New(t testing.TB, trustedCertificates ...[]byte) *Deployment {
	t.Helper()
	mailServer := testinfra.StartMailServer(t, mailserver.Config{})
	mailServer.AddAccount(systemAddress, accountPassword)
	smtpURL := url.URL{
		Scheme: "smtps",
		User:   url.UserPassword(systemAddress, accountPassword),
		Host:   fmt.Sprintf("%s:%d", mailserver.Host, mailServer.SMTPPort),
	}

	aiHandler := &fakeai.Handler{}
	aiServer := httptest.NewServer(aiHandler)
	t.Cleanup(aiServer.Close)
	bucket := testinfra.StartS3(t)

	environment := map[string]string{
		"PUBLIC_URL":            "https://dunlin.example",
		"TLS_CERT_FILE":         writeTemporaryFile(t, mailServer.Certificate.PEM),
		"TLS_KEY_FILE":          writeTemporaryFile(t, mailServer.Certificate.KeyPEM),
		"SSL_CERT_FILE":         writeTemporaryFile(t, bytes.Join(append(trustedCertificates, mailServer.Certificate.PEM), nil)),
		"DATABASE_URL":          testinfra.CreateDatabase(t),
		"REDIS_URL":             startRedisServer(t),
		"JWT_SECRET":            rand.Text() + rand.Text(),
		"ENCRYPTION_KEYS":       base64.StdEncoding.EncodeToString(make([]byte, 32)),
		"SMTP_URL":              smtpURL.String(),
		"SMTP_FROM":             systemAddress,
		"S3_ENDPOINT":           bucket.Endpoint,
		"S3_BUCKET":             bucket.Bucket,
		"AWS_REGION":            bucket.Region,
		"AWS_ACCESS_KEY_ID":     bucket.AccessKeyID,
		"AWS_SECRET_ACCESS_KEY": bucket.SecretAccessKey,
		"AI_BASE_URL":           aiServer.URL,
		"AI_MODEL":              "canned",
		"MAIL_ALLOWED_NETWORKS": mailserver.Host + "/32",
	}
	binaryPath, err := buildBinary()
	require.NoError(t, err)
	database, err := pgx.Connect(t.Context(), environment["DATABASE_URL"])
	require.NoError(t, err)
	t.Cleanup(func() { _ = database.Close(context.Background()) })
	return &Deployment{
		Environment: environment, MailServer: mailServer, AI: aiHandler, Bucket: storage.NewBucket(bucket),
		t: t, binaryPath: binaryPath, database: database,
	}
}

// QueryInteger runs a query that returns one number on the deployment's database.
func (deployment *Deployment) QueryInteger(query string, arguments ...any) int {
	deployment.t.Helper()
	var value int
	require.NoError(deployment.t, deployment.database.QueryRow(deployment.t.Context(), query, arguments...).Scan(&value))
	return value
}

// NewClient returns an anonymous client of the process.
func (process *Process) NewClient() *apiclient.Client {
	deployment := process.deployment
	tlsConfig := &tls.Config{RootCAs: deployment.MailServer.Certificate.RootCAs, MinVersion: tls.VersionTLS12}
	return apiclient.New(deployment.t, process.URL, tlsConfig)
}

// SignIn reads the code from the email that the process sends to an account at MailServer. That
// account is created when it is missing; its INBOX keeps the email.
func (process *Process) SignIn(email string) *apiclient.Client {
	deployment := process.deployment
	deployment.t.Helper()
	if _, exists := deployment.MailServer.FindAccount(email); !exists {
		deployment.MailServer.AddAccount(email, accountPassword)
	}
	return process.NewClient().SignIn(email, func() string { return deployment.ReadSignInCode(email) })
}

// ReadSignInCode returns the code in the newest email of an account at MailServer.
func (deployment *Deployment) ReadSignInCode(email string) string {
	account, exists := deployment.MailServer.FindAccount(email)
	require.True(deployment.t, exists)
	messages, err := account.ListMessages(mailserver.Inbox)
	require.NoError(deployment.t, err)
	require.NotEmpty(deployment.t, messages)
	return standin.ExtractSignInCode(mime.Parse(messages[len(messages)-1].Raw).BodyText)
}

func writeTemporaryFile(t testing.TB, content []byte) string {
	path := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}
