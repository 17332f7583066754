package integration

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/draft"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/mime"
	"dunlin/server/internal/mail/smtp"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
	"dunlin/server/test/testinfra"
)

// mailboxFixture is a signed-in user with one synced mailbox.
type mailboxFixture struct {
	*harness.Harness
	client  *apiclient.Client
	mailbox harness.Mailbox
}

func newMailboxFixture(t *testing.T, options ...harness.Option) mailboxFixture {
	t.Helper()
	h := harness.Start(t, options...)
	reader := h.CreateReader()
	return mailboxFixture{h, reader.Client, reader.Mailbox}
}

func (f mailboxFixture) getMailboxPath() string { return "/mailboxes/" + f.mailbox.ID.String() }

func (f mailboxFixture) newInput() api.DraftInput { return apiclient.NewDraftInput(f.mailbox.ID) }

// advanceClockUntil lets the delays between attempts pass.
func (f mailboxFixture) advanceClockUntil(description string, condition func() bool) {
	f.T.Helper()
	testinfra.WaitUntil(f.T, description, func() bool {
		f.Clock.Advance(5 * time.Second)
		return condition()
	})
}

// loadDelivery reads the part of a draft's progress that the API does not show.
func (f mailboxFixture) loadDelivery(sent apiclient.Draft) draft.Delivery {
	var stored draft.Draft
	require.NoError(f.T, f.DB.Take(&stored, "id = ?", sent.ID).Error)
	return stored.Delivery
}

func (f mailboxFixture) waitForSentCopy(sent apiclient.Draft) {
	f.T.Helper()
	f.advanceClockUntil("the Sent copy job has finished", func() bool { return f.loadDelivery(sent).NextAttemptAt == nil })
}

func (f mailboxFixture) requireOneSubmission() mime.Message {
	f.T.Helper()
	submissions := f.mailbox.Account.ListSubmissions()
	require.Len(f.T, submissions, 1)
	return mime.Parse(submissions[0].Raw)
}

func (f mailboxFixture) countProviderMessages(imapMailbox string) int {
	messages, err := f.mailbox.Account.ListMessages(imapMailbox)
	require.NoError(f.T, err)
	return len(messages)
}

func (f mailboxFixture) listStorageKeys(prefix string) []string {
	keys, err := f.Storage.ListKeys(f.T.Context(), prefix)
	require.NoError(f.T, err)
	return keys
}

// receiveEmailWithFiles delivers an HTML email with an inline logo, contract.pdf and terms.pdf.
func (f mailboxFixture) receiveEmailWithFiles() api.Thread {
	raw, err := smtp.Message{
		MessageID: "contract@client.example",
		Date:      f.Clock.Now(),
		From:      mail.Address{Name: "Priya Nair", Address: "priya@client.example"},
		To:        []mail.Address{{Address: f.mailbox.Address}},
		Subject:   "Contract",
		Text:      "Please sign.",
		HTML:      `<p>Please <b>sign</b>.</p><img src="cid:logo@client.example">`,
		Attachments: []smtp.Attachment{
			{Name: "logo.png", Mime: "image/png", ContentID: "logo@client.example", Content: []byte("\x89PNG\r\n\x1a\n")},
			{Name: "contract.pdf", Mime: "application/pdf", Content: []byte("contract")},
			{Name: "terms.pdf", Mime: "application/pdf", Content: []byte("terms")},
		},
	}.Encode()
	require.NoError(f.T, err)
	require.NoError(f.T, f.mailbox.Account.Append(mailserver.Inbox, raw, f.Clock.Now()))
	return f.client.WaitForThread("Contract")
}

func listAttachmentNames(message mime.Message) []string {
	var names []string
	for _, attachment := range message.Attachments {
		names = append(names, attachment.Name)
	}
	return names
}
