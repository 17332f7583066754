package integration

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/mime"
	"dunlin/server/internal/platform/storage"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

func TestReplyHasThreadingHeadersAndQuotesTheOriginal(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	thread := f.mailbox.ReceiveEmail(harness.Email{
		Subject: "Price", Body: "How much?\r\n\r\n> Earlier", MessageID: "parent@client.example", InReplyTo: "root@client.example",
	})

	f.mara.SendDraft(apiclient.NewReplyInput(thread))

	actual := f.requireOneSubmission()
	attribution := "On " + f.Clock.Now().Format("2006-01-02 15:04") + " UTC, Priya Nair <priya@client.example> wrote:"
	assert.Equal(t, []string{"root@client.example", "parent@client.example"}, actual.ReferencedMessageIDs)
	assert.Contains(t, actual.BodyText, "Here is the estimate.\n\n"+attribution+"\n> How much?\n>\n>> Earlier")
}

func TestSentReplyIsInItsThreadWithoutASync(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	thread := f.mailbox.ReceiveEmail(harness.Email{Subject: "Price"})
	f.mailbox.Account.StartIMAPOutage()

	draft := f.mara.SendDraft(apiclient.NewReplyInput(thread))

	messages := f.mara.GetThread(thread.ID).Messages
	require.Len(t, messages, 2)
	assert.Equal(t, &draft.ID, messages[1].DraftID)
	assert.Equal(t, new("Here is the estimate."), messages[1].NewText)
}

func TestForwardKeepsTheLayoutAndAllFilesByDefault(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	input := apiclient.NewReplyInput(f.receiveEmailWithFiles())
	input.Kind = new(api.DraftKindForward)

	f.mara.SendDraft(input)

	actual := f.requireOneSubmission()
	assert.Contains(t, actual.BodyText, "From: Priya Nair <priya@client.example>")
	assert.Contains(t, actual.BodyHTML, "Please <b>sign</b>.")
	assert.Equal(t, []string{"logo.png", "contract.pdf", "terms.pdf"}, listAttachmentNames(actual))
}

func TestForwardOmitsTheFilesThatWereRemoved(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	thread := f.receiveEmailWithFiles()
	input := apiclient.NewReplyInput(thread)
	input.Kind = new(api.DraftKindForward)
	input.ForwardedAttachmentIDs = []uuid.UUID{f.mara.GetThread(thread.ID).Messages[0].Attachments[0].ID}

	f.mara.SendDraft(input)

	assert.Equal(t, []string{"logo.png", "contract.pdf"}, listAttachmentNames(f.requireOneSubmission()))
}

func TestReplyDoesNotQuoteAForwardThatItsRecipientNeverGot(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	forward := apiclient.NewReplyInput(f.mailbox.ReceiveEmail(harness.Email{Subject: "Price", Body: "Any discount?"}))
	forward.Kind, forward.To, forward.Body = new(api.DraftKindForward), []api.Address{{Address: "theo@studio.example"}}, "Offer 5% at most."
	f.mara.SendDraft(forward)

	f.mara.SendDraft(apiclient.NewReplyInput(f.mara.WaitForThread("Price")))

	actual := mime.Parse(f.mailbox.Account.ListSubmissions()[1].Raw).BodyText
	assert.Contains(t, actual, "> Any discount?")
	assert.NotContains(t, actual, forward.Body)
}

func TestMessageWithoutStoredContentCannotBeForwarded(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	input := apiclient.NewReplyInput(f.mailbox.ReceiveEmail(harness.Email{Subject: "Price"}))
	input.Kind = new(api.DraftKindForward)
	require.NoError(t, f.DB.Exec("UPDATE messages SET notice = ?", mime.NoticeTooLarge).Error)

	assert.Contains(t, f.mara.RequireError(http.MethodPut, "/drafts/"+uuid.NewString(), input).Fields, "sourceMessageId")
}

func TestInlineImagesOfAForwardCountTowardTheSizeLimit(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	input := apiclient.NewReplyInput(f.receiveEmailWithFiles())
	input.Kind = new(api.DraftKindForward)
	require.NoError(t, f.DB.Exec("UPDATE attachments SET size = 25000000 WHERE is_inline").Error)

	actual := f.mara.RequireError(http.MethodPost, f.mara.CreateDraft(input).GetPath("/send"), nil)

	assert.Equal(t, api.ErrorCodeAttachmentsTooLarge, actual.Code)
}

func TestTypedTextStaysTextInAForwardsHTML(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	input := apiclient.NewReplyInput(f.receiveEmailWithFiles())
	input.Kind, input.Body = new(api.DraftKindForward), "Is a <b> tag allowed?"

	f.mara.SendDraft(input)

	assert.Contains(t, f.requireOneSubmission().BodyHTML, "Is a &lt;b&gt; tag allowed?")
}

func TestEmailLeavesFromTheChosenAliasAndSenderName(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	f.mara.RequireSuccess(http.MethodPatch, f.getMailboxPath(), api.MailboxUpdate{Aliases: []string{"hello@studio.example"}, SenderName: new("Studio")})
	input := f.newInput()
	input.FromAddress = new("Hello@studio.example")

	f.mara.SendDraft(input)

	assert.Equal(t, mail.Address{Name: "Studio", Address: "hello@studio.example"}, f.requireOneSubmission().From)
}

func TestRecipientsAreDeliveredToAsPeopleTypeThem(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	input := f.newInput()
	input.Cc, input.Bcc = []api.Address{{Address: " mailto:Theo@Studio.example"}}, []api.Address{{Address: "jan@bücher.example"}}

	f.mara.SendDraft(input)

	expected := []string{"priya@client.example", "theo@studio.example", "jan@xn--bcher-kva.example"}
	assert.Equal(t, expected, f.mailbox.Account.ListSubmissions()[0].Recipients)
}

func TestScheduledDraftWaitsForItsTimeWithoutBlockingOthers(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	scheduled := f.mara.CreateDraft(f.newInput())
	scheduled.Post("/send", api.SendOptions{SendAt: new(f.Clock.Now().Add(time.Hour))})
	f.Clock.Advance(59 * time.Minute)
	f.mara.SendDraft(f.newInput())
	require.Equal(t, api.SendStateQueued, scheduled.Load().SendState)

	f.Clock.Advance(time.Minute)

	scheduled.WaitForState(api.SendStateSent)
}

func TestSentDraftCannotBeCancelled(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	draft := f.mara.SendDraft(f.newInput())

	assert.Equal(t, api.ErrorCodeDraftNotEditable, f.mara.RequireError(http.MethodPost, draft.GetPath("/cancel"), nil).Code)
}

func TestDraftsKeepTheirOrderAcrossAFailedAttempt(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	f.failSMTPStepOnce(mailserver.SMTPStepMailFrom, mailserver.ErrDropConnection)
	var last apiclient.Draft
	for index := range 4 {
		input := f.newInput()
		input.Subject = strconv.Itoa(index)
		last = f.mara.QueueDraft(input)
	}

	f.advanceClockUntil("the last draft is sent", last.IsSettled)

	var subjects []string
	for _, submission := range f.mailbox.Account.ListSubmissions() {
		subjects = append(subjects, mime.Parse(submission.Raw).Subject)
	}
	assert.Equal(t, []string{"0", "1", "2", "3"}, subjects)
}

func TestAuthorGetsAnEventWhenTheDraftIsSent(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	events := f.mara.OpenEvents()

	draft := f.mara.QueueDraft(f.newInput())

	for isSent := false; !isSent; isSent = draft.Load().SendState == api.SendStateSent {
		assert.Equal(t, &draft.ID, events.WaitForEvent(api.ServerEventTypeDraftChanged).DraftID)
	}
}

func TestSentHoldsExactlyOneCopy(t *testing.T) {
	t.Parallel()
	for name, configureProvider := range map[string]func(*mailserver.Account){
		"provider stores none":    func(*mailserver.Account) {},
		"provider stores its own": (*mailserver.Account).EnableSentCopies,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startSender(t)
			configureProvider(f.mailbox.Account)

			f.waitForSentCopy(f.mara.SendDraft(f.newInput()))

			assert.Equal(t, 1, f.countProviderMessages(mailserver.Sent))
			f.AppendEmail(f.mailbox.Account, mailserver.Sent, harness.Email{From: f.mailbox.Address, Subject: "Synced after the copy"})
			f.mara.WaitForThread("Synced after the copy")
			assert.Len(t, f.mara.ListThreads(""), 2)
			assert.Equal(t, 1, f.mara.WaitForThread("Estimate").MessageCount)
		})
	}
}

func TestSentAttachmentOutlivesItsUpload(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	draft := f.mara.CreateDraft(f.newInput())
	draft.Upload("estimate.pdf", []byte("estimate"))
	draft.Post("/send", nil)

	f.advanceClockUntil("the upload is deleted", func() bool { return len(f.listStorageKeys(storage.GetUserPrefix(f.mara.User.ID))) == 0 })

	attachment := f.mara.GetThread(f.mara.WaitForThread("Estimate").ID).Messages[0].Attachments[0]
	assert.Equal(t, "estimate", string(f.mara.RequireSuccess(http.MethodGet, "/attachments/"+attachment.ID.String(), nil).Body))
}

func TestBounceShowsOnTheThreadOfTheSentEmail(t *testing.T) {
	t.Parallel()
	f := startSender(t)
	f.mara.SendDraft(f.newInput())

	f.AppendEmail(f.mailbox.Account, mailserver.Inbox, harness.Email{
		From:    "mailer-daemon@client.example",
		Subject: "Undelivered",
		Headers: map[string]string{"Content-Type": "multipart/report; report-type=delivery-status; boundary=b"},
		Body: "--b\r\n\r\nNo such user.\r\n" +
			"--b\r\nContent-Type: message/delivery-status\r\n\r\n" +
			"Reporting-MTA: dns; client.example\r\n\r\nFinal-Recipient: rfc822; priya@client.example\r\nAction: failed\r\nStatus: 5.1.1\r\n" +
			"--b\r\nContent-Type: text/rfc822-headers\r\n\r\nMessage-ID: <" + f.requireOneSubmission().MessageID + ">\r\n\r\n--b--",
	})

	thread := f.mara.WaitForThread("Estimate", func(thread api.Thread) bool { return thread.MessageCount == 2 })
	assert.Equal(t, []string{"priya@client.example"}, f.mara.GetThread(thread.ID).Messages[1].BouncedRecipients)
}
