package mail

import (
	"errors"
	"fmt"
)

// Cause classifies why a mail server could not be used.
type Cause string

// The values of Cause.
const (
	CauseHostNotAllowed Cause = "host not allowed"
	CauseUnreachable    Cause = "server unreachable"
	CauseTLS            Cause = "TLS negotiation failed"
	// CauseAuthentication means that the credentials are rejected or gone; only the user can fix it.
	CauseAuthentication Cause = "authentication failed"
	// CauseProtocolDisabled means that IMAP or SMTP is switched off for the account.
	CauseProtocolDisabled Cause = "protocol disabled"
	CauseThrottled        Cause = "throttled"
	// CauseInvalidMailboxName means that the name of an IMAP mailbox is not valid modified UTF-7.
	CauseInvalidMailboxName Cause = "invalid IMAP mailbox name"
)

// ConnectionError is a failure to connect or log in to a mail server.
type ConnectionError struct {
	Cause Cause
	Err   error
}

func (e *ConnectionError) Error() string { return fmt.Sprintf("%s: %v", e.Cause, e.Err) }

func (e *ConnectionError) Unwrap() error { return e.Err }

// GetCause returns the Cause in err's chain. Any other failure counts as CauseUnreachable.
func GetCause(err error) Cause {
	if connectionError, ok := errors.AsType[*ConnectionError](err); ok {
		return connectionError.Cause
	}
	return CauseUnreachable
}
