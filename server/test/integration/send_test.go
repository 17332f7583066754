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

func TestReplyReferencesTheOriginalAndItsAncestors(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	thread := f.mailbox.ReceiveEmail(harness.Email{Subject: "Price", MessageID: "parent@client.example", InReplyTo: "root@client.example"})

	f.client.SendDraft(apiclient.NewReplyInput(thread))

	assert.Equal(t, []string{"root@client.example", "parent@client.example"}, f.requireOneSubmission().ReferencedMessageIDs)
}

func TestReplyQuotesTheOriginal(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	thread := f.mailbox.ReceiveEmail(harness.Email{Subject: "Price", Body: "How much?\r\n\r\n> Earlier"})

	f.client.SendDraft(apiclient.NewReplyInput(thread))

	attribution := "On " + f.Clock.Now().Format("2006-01-02 15:04") + " UTC, Priya Nair <priya@client.example> wrote:"
	assert.Contains(t, f.requireOneSubmission().BodyText, "Here is the estimate.\n\n"+attribution+"\n> How much?\n>\n>> Earlier")
}

func TestSentReplyIsInItsThreadWithoutASync(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	thread := f.mailbox.ReceiveEmail(harness.Email{Subject: "Price"})
	f.mailbox.Account.StartIMAPOutage()

	draft := f.client.SendDraft(apiclient.NewReplyInput(thread))

	messages := f.client.GetThread(thread.ID).Messages
	require.Len(t, messages, 2)
	assert.Equal(t, &draft.ID, messages[1].DraftID)
	assert.Equal(t, new("Here is the estimate."), messages[1].NewText)
}

func TestForwardKeepsTheLayoutAndAllFilesByDefault(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	input := apiclient.NewReplyInput(f.receiveEmailWithFiles())
	input.Kind = new(api.DraftKindForward)

	f.client.SendDraft(input)

	actual := f.requireOneSubmission()
	assert.Contains(t, actual.BodyText, "From: Priya Nair <priya@client.example>")
	assert.Contains(t, actual.BodyHTML, "Please <b>sign</b>.")
	assert.Equal(t, []string{"logo.png", "contract.pdf", "terms.pdf"}, listAttachmentNames(actual))
}

func TestForwardOmitsTheFilesThatWereRemoved(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	thread := f.receiveEmailWithFiles()
	input := apiclient.NewReplyInput(thread)
	input.Kind = new(api.DraftKindForward)
	input.ForwardedAttachmentIDs = []uuid.UUID{f.client.GetThread(thread.ID).Messages[0].Attachments[0].ID}

	f.client.SendDraft(input)

	assert.Equal(t, []string{"logo.png", "contract.pdf"}, listAttachmentNames(f.requireOneSubmission()))
}

func TestReplyDoesNotQuoteAForwardThatItsRecipientNeverGot(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	forward := apiclient.NewReplyInput(f.mailbox.ReceiveEmail(harness.Email{Subject: "Price", Body: "Any discount?"}))
	forward.Kind, forward.To, forward.Body = new(api.DraftKindForward), []api.Address{{Address: "theo@studio.example"}}, "Offer 5% at most."
	f.client.SendDraft(forward)

	f.client.SendDraft(apiclient.NewReplyInput(f.client.WaitForThread("Price")))

	actual := mime.Parse(f.mailbox.Account.ListSubmissions()[1].Raw).BodyText
	assert.Contains(t, actual, "> Any discount?")
	assert.NotContains(t, actual, forward.Body)
}

func TestMessageWithoutStoredContentCannotBeForwarded(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	input := apiclient.NewReplyInput(f.mailbox.ReceiveEmail(harness.Email{Subject: "Price"}))
	input.Kind = new(api.DraftKindForward)
	require.NoError(t, f.DB.Exec("UPDATE messages SET notice = ?", mime.NoticeTooLarge).Error)

	assert.Contains(t, f.client.RequireError(http.MethodPut, "/drafts/"+uuid.NewString(), input).Fields, "sourceMessageId")
}

func TestInlineImagesOfAForwardCountTowardTheSizeLimit(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	input := apiclient.NewReplyInput(f.receiveEmailWithFiles())
	input.Kind = new(api.DraftKindForward)
	require.NoError(t, f.DB.Exec("UPDATE attachments SET size = 25000000 WHERE is_inline").Error)

	actual := f.client.RequireError(http.MethodPost, f.client.CreateDraft(input).GetPath("/send"), nil)

	assert.Equal(t, api.ErrorCodeAttachmentsTooLarge, actual.Code)
}

func TestTypedTextStaysTextInAForwardsHTML(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	input := apiclient.NewReplyInput(f.receiveEmailWithFiles())
	input.Kind, input.Body = new(api.DraftKindForward), "Is a <b> tag allowed?"

	f.client.SendDraft(input)

	assert.Contains(t, f.requireOneSubmission().BodyHTML, "Is a &lt;b&gt; tag allowed?")
}

func TestEmailLeavesFromTheChosenAliasAndSenderName(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.client.RequireSuccess(http.MethodPatch, f.getMailboxPath(), api.MailboxUpdate{Aliases: []string{"hello@studio.example"}, SenderName: new("Studio")})
	input := f.newInput()
	input.FromAddress = new("Hello@studio.example")

	f.client.SendDraft(input)

	assert.Equal(t, mail.Address{Name: "Studio", Address: "hello@studio.example"}, f.requireOneSubmission().From)
}

func TestRecipientsAreDeliveredToAsPeopleTypeThem(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	input := f.newInput()
	input.Cc, input.Bcc = []api.Address{{Address: " mailto:Theo@Studio.example"}}, []api.Address{{Address: "jan@bücher.example"}}

	f.client.SendDraft(input)

	expected := []string{"priya@client.example", "theo@studio.example", "jan@xn--bcher-kva.example"}
	assert.Equal(t, expected, f.mailbox.Account.ListSubmissions()[0].Recipients)
}

func TestScheduledDraftWaitsForItsTimeWithoutBlockingOthers(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	scheduled := f.client.CreateDraft(f.newInput())
	scheduled.Post("/send", api.SendOptions{SendAt: new(f.Clock.Now().Add(time.Hour))})
	f.Clock.Advance(59 * time.Minute)
	f.client.SendDraft(f.newInput())
	require.Equal(t, api.SendStateQueued, scheduled.Load().SendState)

	f.Clock.Advance(time.Minute)

	scheduled.WaitForState(api.SendStateSent)
}

func TestSentDraftCannotBeCancelled(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.client.SendDraft(f.newInput())

	assert.Equal(t, api.ErrorCodeDraftNotEditable, f.client.RequireError(http.MethodPost, draft.GetPath("/cancel"), nil).Code)
}

func TestDraftsKeepTheirOrderAcrossAFailedAttempt(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.failSMTPStepOnce(mailserver.SMTPStepMailFrom, mailserver.ErrDropConnection)
	var last apiclient.Draft
	for index := range 4 {
		input := f.newInput()
		input.Subject = strconv.Itoa(index)
		last = f.client.QueueDraft(input)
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
	f := newMailboxFixture(t)
	events := f.client.OpenEvents()

	draft := f.client.QueueDraft(f.newInput())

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
			f := newMailboxFixture(t)
			configureProvider(f.mailbox.Account)

			f.waitForSentCopy(f.client.SendDraft(f.newInput()))

			assert.Equal(t, 1, f.countProviderMessages(mailserver.Sent))
			f.AppendEmail(f.mailbox.Account, mailserver.Sent, harness.Email{From: f.mailbox.Address, Subject: "Synced after the copy"})
			f.client.WaitForThread("Synced after the copy")
			assert.Len(t, f.client.ListThreads(""), 2)
			assert.Equal(t, 1, f.client.WaitForThread("Estimate").MessageCount)
		})
	}
}

func TestSentAttachmentOutlivesItsUpload(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.client.CreateDraft(f.newInput())
	draft.Upload("estimate.pdf", []byte("estimate"))
	draft.Post("/send", nil)

	f.advanceClockUntil("the upload is deleted", func() bool { return len(f.listStorageKeys(storage.GetUserPrefix(f.client.User.ID))) == 0 })

	attachment := f.client.GetThread(f.client.WaitForThread("Estimate").ID).Messages[0].Attachments[0]
	assert.Equal(t, "estimate", string(f.client.RequireSuccess(http.MethodGet, "/attachments/"+attachment.ID.String(), nil).Body))
}

func TestBounceShowsOnTheThreadOfTheSentEmail(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.client.SendDraft(f.newInput())

	f.AppendEmail(f.mailbox.Account, mailserver.Inbox, harness.Email{
		From:    "mailer-daemon@client.example",
		Subject: "Undelivered",
		Headers: map[string]string{"Content-Type": "multipart/report; report-type=delivery-status; boundary=b"},
		Body: "--b\r\n\r\nNo such user.\r\n" +
			"--b\r\nContent-Type: message/delivery-status\r\n\r\n" +
			"Reporting-MTA: dns; client.example\r\n\r\nFinal-Recipient: rfc822; priya@client.example\r\nAction: failed\r\nStatus: 5.1.1\r\n" +
			"--b\r\nContent-Type: text/rfc822-headers\r\n\r\nMessage-ID: <" + f.requireOneSubmission().MessageID + ">\r\n\r\n--b--",
	})

	thread := f.client.WaitForThread("Estimate", func(thread api.Thread) bool { return thread.MessageCount == 2 })
	assert.Equal(t, []string{"priya@client.example"}, f.client.GetThread(thread.ID).Messages[1].BouncedRecipients)
}
