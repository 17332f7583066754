package standin

import (
	"dunlin/server/api"
	"dunlin/server/internal/mail"
)

// NewMailboxCreation returns the body of POST /mailboxes for an account whose username is its address.
func NewMailboxCreation(imapEndpoint, smtpEndpoint mail.Endpoint) api.MailboxCreation {
	return api.MailboxCreation{
		Address:    imapEndpoint.Username,
		Username:   imapEndpoint.Username,
		Password:   imapEndpoint.Password,
		IMAPHost:   imapEndpoint.Host,
		IMAPPort:   imapEndpoint.Port,
		UseTLS:     imapEndpoint.UseTLS,
		SMTPHost:   smtpEndpoint.Host,
		SMTPPort:   smtpEndpoint.Port,
		SMTPUseTLS: smtpEndpoint.UseTLS,
	}
}
