package integration

import (
	"errors"
	"io"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"testing/iotest"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

var errSMTPBusy = &smtp.SMTPError{Code: 451, Message: "Try again later"}

func (f mailboxFixture) failSMTPStepOnce(failingStep mailserver.SMTPStep, err error) {
	var hasFailed atomic.Bool
	f.mailbox.Account.SetSMTPHook(func(step mailserver.SMTPStep) error {
		if step == failingStep && !hasFailed.Swap(true) {
			return err
		}
		return nil
	})
}

// queueAndPauseAt queues a draft and returns once its submission is held at pausedStep.
func (f mailboxFixture) queueAndPauseAt(pausedStep mailserver.SMTPStep) (draft apiclient.Draft, resume func()) {
	waitUntilPaused, resume := harness.PauseSMTPStep(f.T, f.mailbox.Account, pausedStep)
	draft = f.client.QueueDraft(f.newInput())
	waitUntilPaused()
	return draft, resume
}

// queueWithCutAt cuts the first attempt's connection at step, and waits for the final outcome.
func (f mailboxFixture) queueWithCutAt(step mailserver.SMTPStep) apiclient.Draft {
	f.failSMTPStepOnce(step, mailserver.ErrDropConnection)
	draft := f.client.QueueDraft(f.newInput())
	f.advanceClockUntil("the draft is sent or failed", draft.IsSettled)
	return draft
}

func TestRepeatingEachRequestOfASendDeliversOnce(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft, attachmentID := apiclient.Draft{ID: uuid.New(), Author: f.client}, uuid.New()
	sendAllRequests := func() {
		draft.Save(f.newInput())
		f.client.RequireSuccess(http.MethodPut, draft.GetUploadPath(attachmentID, "estimate.pdf"), []byte("estimate"))
		draft.Post("/send", api.SendOptions{AttachmentIDs: []uuid.UUID{attachmentID}})
		draft.Post("/retry", nil)
	}

	var repetitions sync.WaitGroup
	for range 4 {
		repetitions.Go(sendAllRequests)
	}
	repetitions.Wait()
	draft.WaitForState(api.SendStateSent)
	sendAllRequests()

	assert.Equal(t, api.SendStateSent, draft.Load().SendState)
	assert.Equal(t, []string{"estimate.pdf"}, listAttachmentNames(f.requireOneSubmission()))
}

func TestDraftWithAnInterruptedUploadIsNotSent(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft, attachmentID := f.client.CreateDraft(f.newInput()), uuid.New()
	interrupted := io.MultiReader(strings.NewReader(strings.Repeat("x", 100_000)), iotest.ErrReader(errors.New("connection cut")))
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPut, f.URL+draft.GetUploadPath(attachmentID, "estimate.pdf"), interrupted)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+f.client.Token)
	_, err = f.client.HTTP.Do(request)
	require.ErrorContains(t, err, "connection cut")

	actual := f.client.RequireError(http.MethodPost, draft.GetPath("/send"), api.SendOptions{AttachmentIDs: []uuid.UUID{attachmentID}})

	assert.Equal(t, api.ErrorCodeAttachmentMissing, actual.Code)
	assert.Equal(t, api.SendStateEditing, draft.Load().SendState)
}

func TestConnectionCutAtEachSMTPStepNeitherDuplicatesNorLosesSilently(t *testing.T) {
	t.Parallel()
	mayHaveBeenSent := new(api.ErrorCodeMayHaveBeenSent)
	for step, expected := range map[mailserver.SMTPStep]struct {
		errorCode     *api.ErrorCode
		deliveryCount int
	}{
		mailserver.SMTPStepAuth:       {nil, 1},
		mailserver.SMTPStepMailFrom:   {nil, 1},
		mailserver.SMTPStepRcptTo:     {nil, 1},
		mailserver.SMTPStepDuringData: {mayHaveBeenSent, 0},
		mailserver.SMTPStepEndOfData:  {mayHaveBeenSent, 0},
		mailserver.SMTPStepDelivered:  {mayHaveBeenSent, 1},
	} {
		t.Run(string(step), func(t *testing.T) {
			t.Parallel()
			f := newMailboxFixture(t)

			draft := f.queueWithCutAt(step)

			assert.Equal(t, expected.errorCode, draft.Load().Error)
			assert.Len(t, f.mailbox.Account.ListSubmissions(), expected.deliveryCount)
		})
	}
}

func TestUnknownOutcomeCountsAsSentWhenTheMessageIsInSent(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.mailbox.Account.EnableSentCopies()

	draft := f.queueWithCutAt(mailserver.SMTPStepDelivered)

	draft.WaitForState(api.SendStateSent)
	f.requireOneSubmission()
}

func TestRetryAfterAnUnknownOutcomeDeliversAMessageThatIsNotInSent(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.queueWithCutAt(mailserver.SMTPStepEndOfData)
	firstMessageID := f.loadDelivery(draft).ProviderMessageID

	draft.Post("/retry", nil)

	draft.WaitForState(api.SendStateSent)
	assert.Equal(t, firstMessageID, f.requireOneSubmission().MessageID)
}

func TestRetryAfterAnUnknownOutcomeSkipsAMessageThatReachedSentLate(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.queueWithCutAt(mailserver.SMTPStepDelivered)
	require.NoError(t, f.mailbox.Account.Append(mailserver.Sent, f.mailbox.Account.ListSubmissions()[0].Raw, f.Clock.Now()))

	draft.Post("/retry", nil)

	draft.WaitForState(api.SendStateSent)
	f.requireOneSubmission()
}

func TestRetryAfterAnUnknownOutcomeSendsNothingWhileSentIsUnreachable(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.queueWithCutAt(mailserver.SMTPStepDelivered)
	f.mailbox.Account.StartIMAPOutage()

	draft.Post("/retry", nil)
	f.advanceClockUntil("the draft has failed", draft.IsSettled)

	assert.Equal(t, api.ErrorCodeMayHaveBeenSent, draft.WaitForError())
	f.requireOneSubmission()
}

func TestFailedRetryKeepsAnEarlierOutcomeUnknown(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.queueWithCutAt(mailserver.SMTPStepDelivered)
	f.mailbox.Account.FailSMTPStep(mailserver.SMTPStepMailFrom, errSMTPBusy)

	draft.Post("/retry", nil)
	f.advanceClockUntil("the draft has failed", draft.IsSettled)

	assert.Equal(t, api.ErrorCodeMayHaveBeenSent, draft.WaitForError())
}

func TestStaleSendingDraftIsNotRetriedAfterARestart(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.client.CreateDraft(f.newInput())
	draft.Post("/send", api.SendOptions{SendAt: new(f.Clock.Now().Add(time.Hour))})
	require.NoError(t, f.DB.Exec("UPDATE drafts SET send_state = 'sending', submitted_at = due_at").Error)

	f.StopServer()
	f.Clock.Advance(time.Hour)
	f.StartServer()

	assert.Equal(t, api.ErrorCodeMayHaveBeenSent, draft.WaitForError())
	assert.Empty(t, f.mailbox.Account.ListSubmissions())
}

func TestFailedSentCopyIsRetriedWithoutASecondDelivery(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	var appendCount atomic.Int32
	f.mailbox.Account.SetIMAPHook(func(command string) error {
		if command == "APPEND" && appendCount.Add(1) == 1 {
			return mailserver.ErrDropConnection
		}
		return nil
	})

	f.waitForSentCopy(f.client.SendDraft(f.newInput()))

	assert.EqualValues(t, 2, appendCount.Load())
	assert.Equal(t, 1, f.countProviderMessages(mailserver.Sent))
	f.requireOneSubmission()
}

func TestDraftFailsAfterThreeAttempts(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	var attemptCount atomic.Int32
	f.mailbox.Account.SetSMTPHook(func(mailserver.SMTPStep) error {
		attemptCount.Add(1)
		return errSMTPBusy
	})

	draft := f.client.QueueDraft(f.newInput())
	f.advanceClockUntil("the draft has failed", draft.IsSettled)

	assert.Equal(t, api.ErrorCodeSMTPUnreachable, draft.WaitForError())
	assert.EqualValues(t, 3, attemptCount.Load())
}

func TestFailedDraftAlertsItsAuthor(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.mailbox.Account.FailSMTPStep(mailserver.SMTPStepMailFrom, errSMTPBusy)

	draft := f.client.QueueDraft(f.newInput())
	f.advanceClockUntil("the draft has failed", draft.IsSettled)

	assert.Equal(t, &draft.ID, f.client.WaitForNotification(api.NotificationKindSendFailed).DraftID)
}

func TestRejectedRecipientIsNamedAndBlocksNoLaterDraft(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	input := f.newInput()
	input.Cc = []api.Address{{Address: "rejected@client.example"}}
	rejected := f.client.QueueDraft(input)

	f.client.SendDraft(f.newInput())

	assert.Equal(t, api.ErrorCodeRecipientRejected, rejected.WaitForError())
	assert.Equal(t, []string{"rejected@client.example"}, rejected.Load().RejectedRecipients)
}

func TestChangedPasswordFailsTheDraftAtOnceAndAsksForAReconnection(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.mailbox.Account.SetPassword("changed")

	assert.Equal(t, api.ErrorCodeSMTPAuthFailed, f.client.QueueDraft(f.newInput()).WaitForError())
	f.client.WaitForNotification(api.NotificationKindReconnectRequired)
}

func TestDraftEditedDuringTheSMTPLoginIsSentOnlyInItsNewVersion(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft, resume := f.queueAndPauseAt(mailserver.SMTPStepAuth)
	edited := f.newInput()
	edited.Subject = "Corrected"

	draft.Post("/cancel", nil)
	draft.Save(edited)
	draft.Post("/send", nil)
	resume()

	draft.WaitForState(api.SendStateSent)
	assert.Equal(t, "Corrected", f.requireOneSubmission().Subject)
}

func TestDraftCannotBeCancelledDuringItsTransfer(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft, _ := f.queueAndPauseAt(mailserver.SMTPStepDuringData)

	assert.Equal(t, api.ErrorCodeDraftNotEditable, f.client.RequireError(http.MethodPost, draft.GetPath("/cancel"), nil).Code)
}
