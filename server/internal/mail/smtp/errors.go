package smtp

import (
	"errors"
	"fmt"
	"net/textproto"
	"strings"

	"dunlin/server/internal/mail"
)

// Failure classifies a submission that the server did not confirm.
type Failure string

// The values of Failure. Only FailureTemporary may be retried automatically.
const (
	FailureTemporary         Failure = "temporary failure"
	FailureMessageRejected   Failure = "message rejected"
	FailureRecipientRejected Failure = "recipient rejected"
	FailureMessageTooLarge   Failure = "message too large"
	FailureQuotaExceeded     Failure = "sending quota exceeded"
	// FailureOutcomeUnknown means that the end of the data was sent and no reply arrived.
	FailureOutcomeUnknown Failure = "outcome unknown"
)

// SubmissionError is a failure of Session.Submit. Unless the outcome is unknown, no recipient
// received the message.
type SubmissionError struct {
	Failure            Failure
	RejectedRecipients []string
	Err                error
}

func (e *SubmissionError) Error() string { return fmt.Sprintf("%s: %v", e.Failure, e.Err) }

func (e *SubmissionError) Unwrap() error { return e.Err }

// reply is a server's negative reply. Its code is 0 for a network failure.
type reply struct {
	code int
	text string
}

func getReply(err error) reply {
	if protocolError, ok := errors.AsType[*textproto.Error](err); ok {
		return reply{code: protocolError.Code, text: strings.ToLower(protocolError.Msg)}
	}
	return reply{}
}

func (r reply) isNegative() bool { return r.code >= 400 }

func (r reply) isPermanent() bool { return r.code >= 500 }

// isThrottling recognizes Microsoft's 432 4.3.2 and the usual wording of other servers.
func (r reply) isThrottling() bool {
	return r.code == 432 || strings.Contains(r.text, "too many")
}

// isQuotaExceeded recognizes the daily sending limits of Gmail and Microsoft.
func (r reply) isQuotaExceeded() bool {
	return strings.HasPrefix(r.text, "5.4.5") || strings.Contains(r.text, "submissionquotaexceeded")
}

func newConnectionError(step string, cause mail.Cause, err error) error {
	if getReply(err).isThrottling() {
		cause = mail.CauseThrottled
	}
	return &mail.ConnectionError{Cause: cause, Err: fmt.Errorf("SMTP %s: %w", step, err)}
}

func classifyAuthFailure(err error) mail.Cause {
	switch authReply := getReply(err); {
	case !authReply.isPermanent():
		return mail.CauseUnreachable
	case strings.Contains(authReply.text, "smtpclientauthentication is disabled"):
		return mail.CauseProtocolDisabled
	default:
		return mail.CauseAuthentication
	}
}

func newSubmissionError(step string, err error) error {
	failure := FailureMessageRejected
	switch stepReply := getReply(err); {
	case !stepReply.isPermanent():
		failure = FailureTemporary
	case stepReply.isQuotaExceeded():
		failure = FailureQuotaExceeded
	case strings.HasPrefix(stepReply.text, "5.3.4"), strings.HasPrefix(stepReply.text, "5.2.3"): // RFC 3463
		failure = FailureMessageTooLarge
	}
	return &SubmissionError{Failure: failure, Err: fmt.Errorf("SMTP %s: %w", step, err)}
}
