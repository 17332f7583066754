package integration

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

func TestSavingADraftAgainReplacesItsContent(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	input := f.newInput()
	input.Cc = []api.Address{{Address: "theo@studio.example"}}
	draft := f.client.CreateDraft(input)

	input.Cc, input.Body = nil, ""
	actual := draft.Save(input)

	assert.Empty(t, actual.Cc)
	assert.Empty(t, actual.Body)
}

func TestDraftListOmitsSentDrafts(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.client.SendDraft(f.newInput())
	editing := f.client.CreateDraft(f.newInput())
	editing.Upload("estimate.pdf", []byte("estimate"))

	assert.Equal(t, []api.Draft{editing.Load()}, apiclient.Get[api.DraftList](f.client, "/drafts").Items)
}

func TestTeammateCannotOverwriteADraft(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	draft := team.Member.CreateDraft(apiclient.NewReplyInput(team.Thread))
	expected := draft.Load()

	actual := team.Admin.RequireError(http.MethodPut, draft.GetPath(""), apiclient.NewDraftInput(team.Mailbox.ID))

	assert.Equal(t, api.ErrorCodeNotFound, actual.Code)
	assert.Equal(t, expected, draft.Load())
}

func TestInvalidDraftFieldIsNamed(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	thread, other := f.mailbox.ReceiveEmail(harness.Email{Subject: "Hello"}), f.receiveEmailWithFiles()
	otherAttachmentID := f.client.GetThread(other.ID).Messages[0].Attachments[0].ID

	for field, change := range map[string]func(*api.DraftInput){
		"cc":                func(input *api.DraftInput) { input.Cc = []api.Address{{Address: "theo@"}} },
		"fromAddress":       func(input *api.DraftInput) { input.FromAddress = new("theo@studio.example") },
		"threadId":          func(input *api.DraftInput) { input.Kind, input.ThreadID = new(api.DraftKindReply), nil },
		"sourceMessageId":   func(input *api.DraftInput) { input.SourceMessageID = &other.LastMessageID },
		"lastSeenMessageId": func(input *api.DraftInput) { input.LastSeenMessageID = &other.LastMessageID },
		"forwardedAttachmentIds": func(input *api.DraftInput) {
			input.Kind, input.ForwardedAttachmentIDs = new(api.DraftKindForward), []uuid.UUID{otherAttachmentID}
		},
	} {
		input := apiclient.NewReplyInput(thread)
		change(&input)

		assert.Contains(t, f.client.RequireError(http.MethodPut, "/drafts/"+uuid.NewString(), input).Fields, field)
	}
}

func TestDraftHasAtMostOneHundredRecipients(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	input := f.newInput()
	input.Bcc = slices.Repeat(input.To, 99)
	draft := f.client.CreateDraft(input)

	input.Cc = input.To

	assert.Equal(t, api.ErrorCodeTooManyRecipients, f.client.RequireError(http.MethodPut, draft.GetPath(""), input).Code)
}

func TestDraftWithoutRecipientsIsSavedButNotSent(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	input := f.newInput()
	input.To = []api.Address{}
	draft := f.client.CreateDraft(input)

	assert.Equal(t, api.ErrorCodeNoRecipients, f.client.RequireError(http.MethodPost, draft.GetPath("/send"), nil).Code)
}

func TestRepeatedUploadAddsOneAttachment(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.client.CreateDraft(f.newInput())
	attachment := draft.Upload("estimate.pdf", []byte("estimate"))

	f.client.RequireSuccess(http.MethodPut, draft.GetUploadPath(attachment.ID, attachment.Name), []byte("estimate"))

	assert.Equal(t, []api.Attachment{attachment}, draft.Load().Attachments)
	assert.Len(t, f.listStorageKeys(""), 1)
}

func TestUploadPastTwentyFiveMegabytesIsRefusedAndTheDraftKept(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.client.CreateDraft(f.newInput())
	largest := draft.Upload("scan.pdf", make([]byte, 25_000_000))

	actual := f.client.RequireError(http.MethodPut, draft.GetUploadPath(uuid.New(), "byte.pdf"), []byte{0})

	assert.Equal(t, api.ErrorCodeAttachmentsTooLarge, actual.Code)
	assert.Equal(t, []api.Attachment{largest}, draft.Load().Attachments)
}

func TestDeletedAttachmentLeavesNoObject(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.client.CreateDraft(f.newInput())
	attachment := draft.Upload("estimate.pdf", []byte("estimate"))

	f.client.RequireSuccess(http.MethodDelete, draft.GetPath("/attachments/"+attachment.ID.String()), nil)

	assert.Empty(t, draft.Load().Attachments)
	assert.Empty(t, f.listStorageKeys(""))
}

func TestDiscardedDraftLeavesNoObject(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.client.CreateDraft(f.newInput())
	draft.Upload("estimate.pdf", []byte("estimate"))

	f.client.RequireSuccess(http.MethodDelete, draft.GetPath(""), nil)

	assert.Empty(t, f.ListTablesContaining(draft.ID.String()))
	assert.Empty(t, f.listStorageKeys(""))
}

func TestQueuedDraftCannotBeChangedOrDiscarded(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.client.CreateDraft(f.newInput())
	attachment := draft.Upload("estimate.pdf", []byte("estimate"))
	draft.Post("/send", api.SendOptions{SendAt: new(f.Clock.Now().Add(time.Hour))})

	for _, actual := range []api.ErrorBody{
		f.client.RequireError(http.MethodPut, draft.GetUploadPath(uuid.New(), "late.pdf"), []byte("late")),
		f.client.RequireError(http.MethodDelete, draft.GetPath("/attachments/"+attachment.ID.String()), nil),
		f.client.RequireError(http.MethodDelete, draft.GetPath(""), nil),
	} {
		assert.Equal(t, api.ErrorCodeDraftNotEditable, actual.Code)
	}
}

func TestSendIncludesOnlyTheListedUploadsInUploadOrder(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	draft := f.client.CreateDraft(f.newInput())
	first := draft.Upload("first.pdf", []byte("first"))
	draft.Upload("removed.pdf", []byte("removed"))
	empty := draft.Upload("empty.pdf", []byte{})

	draft.Post("/send", api.SendOptions{AttachmentIDs: []uuid.UUID{first.ID, empty.ID}})

	require.Equal(t, []api.Attachment{first, empty}, draft.WaitForState(api.SendStateSent).Attachments)
	assert.Equal(t, []string{"first.pdf", "empty.pdf"}, listAttachmentNames(f.requireOneSubmission()))
}
