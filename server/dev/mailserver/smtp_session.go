package mailserver

import (
	"errors"
	"io"
	"slices"
	"strings"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

// RejectedRecipientPrefix starts each address that RCPT TO rejects. Mail to any other address
// without an account is accepted and goes nowhere.
const RejectedRecipientPrefix = "rejected"

// receivedHeader makes a stored copy differ from the submitted bytes, as at a real provider.
const receivedHeader = "Received: from client by localhost with ESMTPSA\r\n"

var errUnknownRecipient = &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "No such user"}

type smtpSession struct {
	server     *Server
	connection *smtp.Conn
	// account is nil until the client has authenticated.
	account    *Account
	submission Submission
}

func (session *smtpSession) AuthMechanisms() []string {
	return []string{sasl.Plain, "XOAUTH2"}
}

func (session *smtpSession) Auth(mechanism string) (sasl.Server, error) {
	if mechanism == sasl.Plain {
		return sasl.NewPlainServer(func(_, username, password string) error {
			account, exists := session.server.FindAccount(username)
			return session.logIn(account, exists && account.hasPassword(password))
		}), nil
	}
	return &xoauth2Server{logIn: func(username, accessToken string) error {
		account, exists := session.server.FindAccount(username)
		return session.logIn(account, exists && session.server.isAccessTokenValid(username, accessToken))
	}}, nil
}

func (session *smtpSession) logIn(account *Account, isAuthenticated bool) error {
	if !isAuthenticated {
		return smtp.ErrAuthFailed
	}
	if err := session.runHook(account, SMTPStepAuth); err != nil {
		return err
	}
	session.account = account
	return nil
}

func (session *smtpSession) Mail(sender string, _ *smtp.MailOptions) error {
	if session.account == nil {
		return smtp.ErrAuthRequired
	}
	session.submission.Sender = sender
	return session.runHook(session.account, SMTPStepMailFrom)
}

func (session *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasPrefix(recipient, RejectedRecipientPrefix) {
		return errUnknownRecipient
	}
	if err := session.runHook(session.account, SMTPStepRcptTo); err != nil {
		return err
	}
	session.submission.Recipients = append(session.submission.Recipients, recipient)
	return nil
}

func (session *smtpSession) Data(reader io.Reader) error {
	if err := session.runHook(session.account, SMTPStepDuringData); err != nil {
		return err
	}
	raw, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	if err := session.runHook(session.account, SMTPStepEndOfData); err != nil {
		return err
	}
	session.submission.Raw = raw
	if err := session.deliverSubmission(); err != nil {
		return err
	}
	return session.runHook(session.account, SMTPStepDelivered)
}

func (session *smtpSession) deliverSubmission() error {
	stored := slices.Concat([]byte(receivedHeader), session.submission.Raw)
	var errs []error
	for _, recipient := range session.submission.Recipients {
		if account, isLocal := session.server.FindAccount(recipient); isLocal {
			errs = append(errs, account.Append(Inbox, stored, time.Time{}))
		}
	}
	if session.account.getSMTPState().storesSentCopy {
		errs = append(errs, session.account.Append(Sent, stored, time.Time{}, imap.FlagSeen))
	}
	session.account.recordSubmission(session.submission)
	return errors.Join(errs...)
}

func (session *smtpSession) runHook(account *Account, step SMTPStep) error {
	hook := account.getSMTPState().smtpHook
	if hook == nil {
		return nil
	}
	err := hook(step)
	if errors.Is(err, ErrDropConnection) {
		_ = session.connection.Conn().Close()
	}
	return err
}

func (session *smtpSession) Reset() { session.submission = Submission{} }

func (session *smtpSession) Logout() error { return nil }
