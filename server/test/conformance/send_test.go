//go:build conformance

package conformance

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/dev/standin"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/deployment"
	"dunlin/server/test/dovecot"
	"dunlin/server/test/harness"
	"dunlin/server/test/testinfra"
)

// emailContent is what the reader of an email sees.
type emailContent struct {
	From              api.Address
	To, Cc            []api.Address
	Subject, Body     string
	ContentByFileName map[string][]byte
}

var nonLatinEmail = emailContent{
	From:    api.Address{Name: new("Мара Иванова"), Address: "mara@studio.example"},
	To:      []api.Address{{Name: new("प्रिया नायर"), Address: "priya@client.example"}},
	Cc:      []api.Address{{Name: new(`山田, 太郎 "Taro"`), Address: "taro@client.example"}, {Name: new("ليلى حسن"), Address: "layla@client.example"}},
	Subject: "見積書について — Смета 🚀",
	Body:    "こんにちは、\n\nمرحبا بالعالم\n.\nΕυχαριστώ = ขอบคุณ",
	ContentByFileName: map[string][]byte{
		"見積書 第3四半期.pdf":       {0, 255, '\r', '\n', '.', '\r', '\n'},
		`Отчёт "итог" №2.pdf`: slices.Repeat([]byte{1, 2, 254}, 400_000),
	},
}

func (content emailContent) send(client *apiclient.Client, mailbox api.Mailbox) {
	client.RequireSuccess(http.MethodPatch, "/mailboxes/"+mailbox.ID.String(), api.MailboxUpdate{SenderName: content.From.Name})
	input := apiclient.NewDraftInput(mailbox.ID)
	input.To, input.Cc, input.Subject, input.Body = content.To, content.Cc, content.Subject, content.Body
	draft := client.CreateDraft(input)
	for name, fileContent := range content.ContentByFileName {
		draft.Upload(name, fileContent)
	}
	draft.Post("/send", nil)
	draft.WaitForState(api.SendStateSent)
}

func readEmailContent(client *apiclient.Client, subject string) emailContent {
	messages := client.GetThread(client.WaitForThread(subject).ID).Messages
	require.Len(client.T, messages, 1)
	message := messages[0]
	content := emailContent{message.From, message.To, message.Cc, message.Subject, message.BodyText, map[string][]byte{}}
	for _, attachment := range message.Attachments {
		content.ContentByFileName[attachment.Name] = client.RequireSuccess(http.MethodGet, "/attachments/"+attachment.ID.String(), nil).Body
	}
	return content
}

func waitForDovecotSentCopy(t *testing.T, server *dovecot.Server, username string) {
	client, err := server.OpenClient(username)
	require.NoError(t, err)
	defer client.Close()
	testinfra.WaitUntil(t, "Sent holds one message", func() bool {
		messages, err := mailserver.FetchMessages(client, mailserver.Sent)
		require.NoError(t, err)
		return len(messages) == 1
	})
}

func TestSentMailReadsBackIdenticallyFromDovecot(t *testing.T) {
	t.Parallel()
	services := deployment.New(t)
	imapServer, err := dovecot.Start(dovecot.Config{Certificate: services.MailServer.Certificate})
	require.NoError(t, err)
	t.Cleanup(func() { _ = imapServer.Close() })
	process := services.StartProcess()
	smtpAccount := services.MailServer.AddAccount("relay@studio.example", dovecot.Password)
	// Each reader is a user of its own, so that what it reads came through sync.
	connectAs := func(userEmail, imapUsername string) (*apiclient.Client, api.Mailbox) {
		creation := standin.NewMailboxCreation(imapServer.GetIMAPEndpoint(imapUsername), smtpAccount.GetSMTPEndpoint())
		creation.SMTPUsername = &smtpAccount.Address
		client := process.SignIn(userEmail)
		return client, client.ConnectMailbox(creation)
	}

	nonLatinEmail.send(connectAs("sender@users.example", "mara@studio.example"))

	delivered := dovecot.Message{Raw: smtpAccount.ListSubmissions()[0].Raw, ReceivedAt: time.Now()}
	require.NoError(t, imapServer.WriteInbox("priya@client.example", slices.Values([]dovecot.Message{delivered})))
	recipient, _ := connectAs("recipient@users.example", "priya@client.example")
	assert.Equal(t, nonLatinEmail, readEmailContent(recipient, nonLatinEmail.Subject), "the recipient's copy")

	waitForDovecotSentCopy(t, imapServer, "mara@studio.example")
	otherClient, _ := connectAs("other@users.example", "mara@studio.example")
	assert.Equal(t, nonLatinEmail, readEmailContent(otherClient, nonLatinEmail.Subject), "the Sent copy")
}

func TestServerKilledDuringASendDeliversOnce(t *testing.T) {
	t.Parallel()
	for killStep, expectedError := range map[mailserver.SMTPStep]*api.ErrorCode{
		mailserver.SMTPStepAuth:      nil,
		mailserver.SMTPStepDelivered: new(api.ErrorCodeMayHaveBeenSent),
	} {
		t.Run(string(killStep), func(t *testing.T) {
			t.Parallel()
			services := deployment.New(t)
			account := services.MailServer.AddAccount("mara@studio.example", "password")
			process := services.StartProcess()
			mara := process.SignIn(account.Address)
			mailbox := mara.ConnectMailbox(harness.NewMailboxCreation(account))
			waitUntilPaused, resume := harness.PauseSMTPStep(t, account, killStep)
			draft := mara.QueueDraft(apiclient.NewDraftInput(mailbox.ID))
			waitUntilPaused()

			process.Kill()
			resume()
			mara.BaseURL = services.StartProcess().URL

			testinfra.WaitUntil(t, "the draft is sent or failed", draft.IsSettled)
			assert.Equal(t, expectedError, draft.Load().Error)
			assert.Len(t, account.ListSubmissions(), 1)
		})
	}
}
