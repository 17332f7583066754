package credential

import (
	"dunlin/server/api"
	"dunlin/server/internal/mail"
)

var errorCodes = map[mail.Cause]struct{ imap, smtp api.ErrorCode }{
	mail.CauseHostNotAllowed:     {api.ErrorCodeIMAPHostNotAllowed, api.ErrorCodeSMTPHostNotAllowed},
	mail.CauseUnreachable:        {api.ErrorCodeIMAPUnreachable, api.ErrorCodeSMTPUnreachable},
	mail.CauseTLS:                {api.ErrorCodeIMAPTLSFailed, api.ErrorCodeSMTPTLSFailed},
	mail.CauseAuthentication:     {api.ErrorCodeIMAPAuthFailed, api.ErrorCodeSMTPAuthFailed},
	mail.CauseProtocolDisabled:   {api.ErrorCodeIMAPDisabled, api.ErrorCodeSMTPDisabled},
	mail.CauseThrottled:          {api.ErrorCodeProviderThrottled, api.ErrorCodeProviderThrottled},
	mail.CauseInvalidMailboxName: {imap: api.ErrorCodeIMAPFolderNameInvalid},
}

// GetIMAPErrorCode returns the API's code for a failed IMAP login.
func GetIMAPErrorCode(err error) api.ErrorCode { return errorCodes[mail.GetCause(err)].imap }

// GetSMTPErrorCode returns the API's code for a failed SMTP login.
func GetSMTPErrorCode(err error) api.ErrorCode { return errorCodes[mail.GetCause(err)].smtp }
