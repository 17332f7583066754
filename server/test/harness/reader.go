package harness

import (
	"net/http"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/testinfra"
)

// Reader is a signed-in user with one empty personal mailbox.
type Reader struct {
	*apiclient.Client
	Mailbox Mailbox
}

// CreateReader signs in Mara and connects mara@studio.example.
func (h *Harness) CreateReader() Reader {
	h.T.Helper()
	client := h.SignIn("mara@studio.example")
	return Reader{Client: client, Mailbox: h.ConnectMailbox(client, client.User.Email)}
}

// ReceiveMessage delivers an email that starts a thread, and returns it as the API serves it.
func (reader Reader) ReceiveMessage(email Email) api.Message {
	reader.T.Helper()
	return reader.GetThread(reader.Mailbox.ReceiveEmail(email).ID).Messages[0]
}

// AppendReply stores a reply to thread in mailserver.Inbox or mailserver.Sent, and returns the
// thread once it has the reply.
func (reader Reader) AppendReply(thread api.Thread, imapMailbox, body string) api.ThreadDetail {
	reader.T.Helper()
	detail := reader.GetThread(thread.ID)
	email := Email{Subject: "Re: " + thread.Subject, Body: body, InReplyTo: *detail.Messages[0].ProviderMessageID}
	if imapMailbox == mailserver.Sent {
		email.From, email.To = reader.Mailbox.Address, thread.Correspondent.Address
	}
	reader.Mailbox.harness.AppendEmail(reader.Mailbox.Account, imapMailbox, email)
	reader.RequireSuccess(http.MethodPost, "/mailbox-syncs", nil)

	previousCount := detail.MessageCount
	testinfra.WaitUntil(reader.T, "the thread has the reply", func() bool {
		detail = reader.GetThread(thread.ID)
		return detail.MessageCount > previousCount
	})
	return detail
}
