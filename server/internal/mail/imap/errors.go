package imap

import (
	"cmp"
	"errors"
	"regexp"
	"strings"

	goimap "github.com/emersion/go-imap/v2"

	"dunlin/server/internal/mail"
)

// accountFailures recognizes the refusals that concern the account or the server and not one command,
// by their RFC 5530 response code or, where providers send none, by their text.
var accountFailures = []struct {
	cause   mail.Cause
	pattern *regexp.Regexp
}{
	{mail.CauseThrottled, regexp.MustCompile(
		`(?i)\[LIMIT\]|throttl|bandwidth limit|rate limit|too many (\w+ )?(connections|login|requests)|maximum number of connections`,
	)},
	{mail.CauseProtocolDisabled, regexp.MustCompile(
		`(?i)authenticated but not connected|not enabled for IMAP|IMAP (access )?is disabled|enable IMAP|unsafe login`,
	)},
	{mail.CauseUnreachable, regexp.MustCompile(
		`(?i)\[(UNAVAILABLE|INUSE)\]|temporar|try again later|server unavailable|system error`,
	)},
}

// IsRejected reports whether the server refused one command for a reason that concerns only that
// command, such as a read-only IMAP mailbox. The connection remains usable.
func IsRejected(err error) bool {
	response, isResponse := errors.AsType[*goimap.Error](err)
	return isResponse && findAccountFailure(response) == ""
}

func findAccountFailure(response *goimap.Error) mail.Cause {
	for _, failure := range accountFailures {
		if failure.pattern.MatchString(response.Error()) {
			return failure.cause
		}
	}
	return ""
}

func classifyError(err error) error {
	if _, isClassified := errors.AsType[*mail.ConnectionError](err); isClassified {
		return err
	}
	cause := mail.CauseUnreachable
	if response, isResponse := errors.AsType[*goimap.Error](err); isResponse {
		cause = cmp.Or(findAccountFailure(response), cause)
	}
	return &mail.ConnectionError{Cause: cause, Err: err}
}

// classifyListError recognizes a name that is not valid modified UTF-7 (RFC 3501 section 5.1.3). go-imap
// closes the connection on it, has no option to skip the entry, and does not export the error's type.
func classifyListError(err error) error {
	if err != nil && strings.Contains(err.Error(), "imapwire: invalid mailbox name") {
		return &mail.ConnectionError{Cause: mail.CauseInvalidMailboxName, Err: err}
	}
	return err
}

// classifyLoginError blames the credentials only for a refusal that names no other cause.
func classifyLoginError(err error, endpoint mail.Endpoint) error {
	response, isResponse := errors.AsType[*goimap.Error](err)
	if !isResponse {
		return err
	}
	cause := mail.CauseAuthentication
	if response.Code == goimap.ResponseCodeServerBug {
		cause = mail.CauseUnreachable
	}
	// A server may quote the command in its response, and errors are logged.
	text := response.Error()
	if secret := cmp.Or(endpoint.AccessToken, endpoint.Password); secret != "" {
		text = strings.ReplaceAll(text, secret, "[redacted]")
	}
	return &mail.ConnectionError{Cause: cmp.Or(findAccountFailure(response), cause), Err: errors.New(text)}
}
