package smtp_test

import (
	"context"
	"crypto/x509"
	"net"
	"net/netip"
	"net/textproto"
	"strings"
	"testing"

	gosmtp "github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/smtp"
	"dunlin/server/test/testinfra"
)

const validAccessToken = "valid-token"

type provider struct {
	*mailserver.Server
	account *mailserver.Account
}

func startProvider(t *testing.T) provider {
	t.Helper()
	server := testinfra.StartMailServer(t, mailserver.Config{
		CheckAccessToken: func(_, accessToken string) bool { return accessToken == validAccessToken },
	})
	return provider{Server: server, account: server.AddAccount("mara@studio.example", "password")}
}

// startPlaintextServer serves one connection without STARTTLS. When the connection ends, the
// channel receives the verbs that the client sent.
func startPlaintextServer(t *testing.T) (port int, verbs <-chan []string) {
	t.Helper()
	listener, err := net.Listen("tcp", mailserver.Host+":0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	received := make(chan []string, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			defer connection.Close()
			received <- answerCommands(textproto.NewConn(connection))
		}
	}()
	return int(netip.MustParseAddrPort(listener.Addr().String()).Port()), received
}

func answerCommands(connection *textproto.Conn) (verbs []string) {
	replies := map[string]string{
		"EHLO": "250-localhost\r\n250 AUTH PLAIN", "STARTTLS": "502 Unsupported", "AUTH": "235 OK",
		"MAIL": "250 OK", "RCPT": "250 OK", "DATA": "354 Continue", "QUIT": "221 Bye",
	}
	_ = connection.PrintfLine("220 Ready")
	for {
		line, err := connection.ReadLine()
		if err != nil {
			return verbs
		}
		verb, _, _ := strings.Cut(line, " ")
		verbs = append(verbs, verb)
		_ = connection.PrintfLine("%s", replies[verb])
		if verb == "DATA" {
			_, _ = connection.ReadDotBytes()
			_ = connection.PrintfLine("250 Queued")
		}
	}
}

func newReply(code int, enhancedCode gosmtp.EnhancedCode, message string) error {
	return &gosmtp.SMTPError{Code: code, EnhancedCode: enhancedCode, Message: message}
}

func assertCause(t *testing.T, expected mail.Cause, err error) {
	t.Helper()
	var connectionError *mail.ConnectionError
	require.ErrorAs(t, err, &connectionError)
	assert.Equal(t, expected, connectionError.Cause)
}

func TestLoginSucceeds(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	for name, changeEndpoint := range map[string]func(*mail.Endpoint){
		"implicit TLS": func(*mail.Endpoint) {},
		"STARTTLS":     func(endpoint *mail.Endpoint) { endpoint.Port, endpoint.UseTLS = provider.SMTPStartTLSPort, false },
		"XOAUTH2":      func(endpoint *mail.Endpoint) { endpoint.Password, endpoint.AccessToken = "", validAccessToken },
	} {
		t.Run(name, func(t *testing.T) {
			endpoint := provider.account.GetSMTPEndpoint()
			changeEndpoint(&endpoint)

			assert.NoError(t, smtp.TestConnection(t.Context(), provider.NewDialer(), endpoint))
		})
	}
}

func TestWrongSettingNamesItsCause(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	for name, testCase := range map[string]struct {
		change   func(*mail.Dialer, *mail.Endpoint)
		expected mail.Cause
	}{
		"wrong password":        {func(_ *mail.Dialer, e *mail.Endpoint) { e.Password = "wrong" }, mail.CauseAuthentication},
		"rejected access token": {func(_ *mail.Dialer, e *mail.Endpoint) { e.AccessToken = "expired" }, mail.CauseAuthentication},
		"TLS on STARTTLS port":  {func(_ *mail.Dialer, e *mail.Endpoint) { e.Port = provider.SMTPStartTLSPort }, mail.CauseTLS},
		"loopback not allowed":  {func(d *mail.Dialer, _ *mail.Endpoint) { d.AllowedNetworks = nil }, mail.CauseHostNotAllowed},
		"untrusted certificate after STARTTLS": {func(d *mail.Dialer, e *mail.Endpoint) {
			d.RootCAs, e.Port, e.UseTLS = x509.NewCertPool(), provider.SMTPStartTLSPort, false
		}, mail.CauseTLS},
	} {
		t.Run(name, func(t *testing.T) {
			dialer, endpoint := provider.NewDialer(), provider.account.GetSMTPEndpoint()
			testCase.change(&dialer, &endpoint)

			assertCause(t, testCase.expected, smtp.TestConnection(t.Context(), dialer, endpoint))
		})
	}
}

func TestOnlyRejectedCredentialsAreAnAuthenticationFailure(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	for name, testCase := range map[string]struct {
		reply    error
		expected mail.Cause
	}{
		"SMTP AUTH disabled":   {mailserver.ErrSMTPDisabled, mail.CauseProtocolDisabled},
		"too many connections": {newReply(432, gosmtp.EnhancedCode{4, 3, 2}, "Concurrent connections limit exceeded"), mail.CauseThrottled},
		"temporary failure":    {newReply(454, gosmtp.EnhancedCode{4, 7, 0}, "Try again later"), mail.CauseUnreachable},
		"dropped connection":   {mailserver.ErrDropConnection, mail.CauseUnreachable},
	} {
		t.Run(name, func(t *testing.T) {
			provider.account.FailSMTPStep(mailserver.SMTPStepAuth, testCase.reply)

			assertCause(t, testCase.expected, smtp.TestConnection(t.Context(), provider.NewDialer(), provider.account.GetSMTPEndpoint()))
		})
	}
}

func TestCredentialsAreNotSentToAServerWithoutSTARTTLS(t *testing.T) {
	t.Parallel()
	port, verbs := startPlaintextServer(t)
	endpoint := mail.Endpoint{Host: mailserver.Host, Port: port, Username: "mara", AccessToken: validAccessToken}

	err := smtp.TestConnection(t.Context(), startProvider(t).NewDialer(), endpoint)

	assertCause(t, mail.CauseTLS, err)
	assert.NotContains(t, <-verbs, "AUTH")
}

func TestCancellationEndsALoginThatHangs(t *testing.T) {
	t.Parallel()
	provider := startProvider(t)
	ctx, cancel := context.WithCancel(t.Context())
	provider.account.SetSMTPHook(func(mailserver.SMTPStep) error {
		cancel()
		<-t.Context().Done()
		return nil
	})

	err := smtp.TestConnection(ctx, provider.NewDialer(), provider.account.GetSMTPEndpoint())

	assert.ErrorIs(t, err, net.ErrClosed)
}
