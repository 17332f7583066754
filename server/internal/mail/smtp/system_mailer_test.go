package smtp_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/mime"
	"dunlin/server/internal/mail/smtp"
)

const systemSender = "Dunlin <no-reply@dunlin.example>"

var signInEmail = mail.SystemEmail{To: "theo@studio.example", Subject: "Your code", Text: "123456", HTML: "<p>123456</p>"}

func forbidPlaintext(string) bool { return false }

func TestSystemMailerSendsAutomaticMailWithBothBodies(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	smtpURL := fmt.Sprintf("smtps://mara%%40studio.example:password@%s:%d", mailserver.Host, provider.SMTPPort)
	mailer, err := smtp.NewSystemMailer(smtp.Config{URL: smtpURL, From: systemSender}, forbidPlaintext, provider.Certificate.RootCAs)
	require.NoError(t, err)

	require.NoError(t, mailer.SendSystemEmail(t.Context(), signInEmail))

	actual := mime.Parse(provider.account.ListSubmissions()[0].Raw)
	assert.Equal(t, mail.Address{Name: "Dunlin", Address: "no-reply@dunlin.example"}, actual.From)
	assert.Equal(t, signInEmail.Text, actual.BodyText)
	assert.Equal(t, signInEmail.HTML, actual.BodyHTML)
	assert.True(t, actual.IsAutomatic)
}

func sendWithoutSTARTTLS(t *testing.T, allowsPlaintext func(string) bool) error {
	t.Helper()
	port, _ := startPlaintextServer(t)
	config := smtp.Config{URL: fmt.Sprintf("smtp://%s:%d", mailserver.Host, port), From: systemSender}
	mailer, err := smtp.NewSystemMailer(config, allowsPlaintext, nil)
	require.NoError(t, err)
	return mailer.SendSystemEmail(t.Context(), signInEmail)
}

func TestSystemMailerRequiresSTARTTLS(t *testing.T) {
	t.Parallel()
	assertCause(t, mail.CauseTLS, sendWithoutSTARTTLS(t, forbidPlaintext))
}

func TestSystemMailerReachesAPlaintextHostThatTheDeployerAllows(t *testing.T) {
	t.Parallel()
	assert.NoError(t, sendWithoutSTARTTLS(t, func(host string) bool { return host == mailserver.Host }))
}

func TestInvalidSMTPURLIsNamedWithoutItsPassword(t *testing.T) {
	t.Parallel()
	for _, smtpURL := range []string{"https://user:hunter2@mail.example:443", "smtps://user:hunter2@mail.example:70000", "smtps://user:hunter2@", "smtps://user:hunter2%zz@mail.example"} {
		_, err := smtp.NewSystemMailer(smtp.Config{URL: smtpURL, From: systemSender}, forbidPlaintext, nil)

		require.ErrorContains(t, err, "SMTP_URL")
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestInvalidSMTPFromIsNamed(t *testing.T) {
	t.Parallel()
	_, err := smtp.NewSystemMailer(smtp.Config{URL: "smtps://mail.example", From: "Dunlin"}, forbidPlaintext, nil)

	assert.ErrorContains(t, err, "SMTP_FROM")
}
