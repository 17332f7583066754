package harness

import (
	"cmp"
	"fmt"
	"maps"
	"mime"
	"slices"
	"strings"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/dev/standin"
	"dunlin/server/test/apiclient"
)

// AccountPassword is the password of the accounts that the harness creates.
const AccountPassword = "correct horse battery staple"

// Mailbox is a connected mailbox and its account at the mail provider.
type Mailbox struct {
	api.Mailbox
	Account *mailserver.Account

	harness *Harness
	client  *apiclient.Client
}

// NewMailboxCreation returns the settings that connect account.
func NewMailboxCreation(account *mailserver.Account) api.MailboxCreation {
	return standin.NewMailboxCreation(account.GetIMAPEndpoint(), account.GetSMTPEndpoint())
}

// ConnectMailbox creates an empty account at the provider, connects it and waits for the first sync.
func (h *Harness) ConnectMailbox(client *apiclient.Client, address string) Mailbox {
	h.T.Helper()
	return h.connectNewAccount(client, address, nil)
}

// ConnectSharedMailbox is ConnectMailbox for a team.
func (h *Harness) ConnectSharedMailbox(admin *apiclient.Client, teamID uuid.UUID, address string) Mailbox {
	h.T.Helper()
	return h.connectNewAccount(admin, address, &teamID)
}

func (h *Harness) connectNewAccount(client *apiclient.Client, address string, teamID *uuid.UUID) Mailbox {
	h.T.Helper()
	account := h.MailServer.AddAccount(address, AccountPassword)
	creation := NewMailboxCreation(account)
	creation.TeamID = teamID
	return Mailbox{Mailbox: client.ConnectMailbox(creation), Account: account, harness: h, client: client}
}

// AppendEmail stores email at the provider, without waiting for a sync.
func (h *Harness) AppendEmail(account *mailserver.Account, imapMailbox string, email Email, flags ...imap.Flag) {
	h.T.Helper()
	email.To = cmp.Or(email.To, account.Address)
	email.Date = cmp.Or(email.Date, h.Clock.Now())
	require.NoError(h.T, account.Append(imapMailbox, email.BuildRaw(), email.Date, flags...))
}

// ReceiveEmail delivers an email that starts a thread, and waits until the thread is triaged.
func (mailbox Mailbox) ReceiveEmail(email Email) api.Thread {
	mailbox.harness.T.Helper()
	mailbox.harness.AppendEmail(mailbox.Account, mailserver.Inbox, email)
	return mailbox.client.WaitForThread(email.Subject, apiclient.IsTriaged)
}

// Email is a plain-text test message. Empty fields get defaults.
type Email struct {
	From    string
	To      string
	Subject string
	Body    string
	// MessageID and InReplyTo have no angle brackets.
	MessageID string
	InReplyTo string
	Date      time.Time
	// Headers adds or replaces header fields, such as Content-Type.
	Headers map[string]string
}

// BuildRaw returns the email in RFC 5322 format.
func (email Email) BuildRaw() []byte {
	headers := map[string]string{
		"From":         cmp.Or(email.From, "Priya Nair <priya@client.example>"),
		"To":           email.To,
		"Subject":      mime.QEncoding.Encode("utf-8", email.Subject),
		"Date":         email.Date.Format(time.RFC1123Z),
		"Message-ID":   "<" + cmp.Or(email.MessageID, uuid.NewString()+"@client.example") + ">",
		"MIME-Version": "1.0",
		"Content-Type": "text/plain; charset=utf-8",
	}
	if email.InReplyTo != "" {
		headers["In-Reply-To"] = "<" + email.InReplyTo + ">"
	}
	maps.Copy(headers, email.Headers)

	var raw strings.Builder
	for _, name := range slices.Sorted(maps.Keys(headers)) {
		fmt.Fprintf(&raw, "%s: %s\r\n", name, headers[name])
	}
	fmt.Fprintf(&raw, "\r\n%s\r\n", cmp.Or(email.Body, "Hello."))
	return []byte(raw.String())
}

// NewEmailWithAttachment returns an email with one PDF file whose content depends on subject.
func NewEmailWithAttachment(subject string) Email {
	return Email{
		Subject: subject,
		Headers: map[string]string{"Content-Type": "multipart/mixed; boundary=part"},
		Body: strings.Join([]string{
			"--part", "Content-Type: text/plain", "", "The file is attached.",
			"--part", "Content-Type: application/pdf", "Content-Disposition: attachment; filename=scope.pdf", "", "%PDF " + subject,
			"--part--",
		}, "\r\n"),
	}
}
