package harness

import (
	"cmp"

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
