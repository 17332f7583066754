package mailbox

import (
	"context"

	"dunlin/server/api"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/mail/smtp"
	"dunlin/server/internal/platform/apperror"
)

// protocol tests a login to one kind of server, and names the form field behind a failure.
type protocol struct {
	name           string
	testConnection func(context.Context, mail.Dialer, mail.Endpoint) error
	getErrorCode   func(error) api.ErrorCode
	hostField      string
	tlsField       string
}

var (
	imapProtocol = protocol{"IMAP", imap.TestConnection, credential.GetIMAPErrorCode, "imapHost", "useTls"}
	smtpProtocol = protocol{"SMTP", smtp.TestConnection, credential.GetSMTPErrorCode, "smtpHost", "smtpUseTls"}
)

func (p protocol) checkLogin(ctx context.Context, dialer mail.Dialer, endpoint mail.Endpoint) error {
	err := p.testConnection(ctx, dialer, endpoint)
	if err == nil {
		return nil
	}
	cause, code := mail.GetCause(err), p.getErrorCode(err)
	appError := apperror.New(code, "%s server %s, port %d: %s", p.name, endpoint.Host, endpoint.Port, cause)
	switch cause {
	case mail.CauseHostNotAllowed, mail.CauseUnreachable:
		appError = appError.WithField(p.hostField, code)
	case mail.CauseTLS:
		appError = appError.WithField(p.tlsField, code)
	case mail.CauseAuthentication:
		appError = appError.WithField("password", code)
	case mail.CauseProtocolDisabled, mail.CauseThrottled:
		// No setting in the form causes these.
	}
	return appError.WithCause(err)
}
