package apiclient

import (
	"net/http"
	"net/url"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/test/testinfra"
)

// Draft is a saved draft and the client of its author.
type Draft struct {
	ID     uuid.UUID
	Author *Client
}

// NewDraftInput returns a new email from the mailbox to priya@client.example.
func NewDraftInput(mailboxID uuid.UUID) api.DraftInput {
	return api.DraftInput{
		MailboxID: mailboxID,
		To:        []api.Address{{Address: "priya@client.example"}},
		Subject:   "Estimate",
		Body:      "Here is the estimate.",
		Origin:    api.DraftOriginUser,
	}
}

// NewReplyInput returns a reply by somebody who has seen all of thread.
func NewReplyInput(thread api.Thread) api.DraftInput {
	input := NewDraftInput(thread.MailboxID)
	input.ThreadID, input.LastSeenMessageID, input.Subject = &thread.ID, &thread.LastMessageID, "Re: "+thread.Subject
	return input
}

// CreateDraft saves input under a new ID.
func (client *Client) CreateDraft(input api.DraftInput) Draft {
	client.T.Helper()
	draft := Draft{ID: uuid.New(), Author: client}
	draft.Save(input)
	return draft
}

// QueueDraft creates a draft and requests its delivery, without waiting for it.
func (client *Client) QueueDraft(input api.DraftInput) Draft {
	client.T.Helper()
	draft := client.CreateDraft(input)
	draft.Post("/send", nil)
	return draft
}

// SendDraft creates a draft and waits until it is sent.
func (client *Client) SendDraft(input api.DraftInput) Draft {
	client.T.Helper()
	draft := client.QueueDraft(input)
	draft.WaitForState(api.SendStateSent)
	return draft
}

// GetPath returns the draft's API path, followed by suffix.
func (draft Draft) GetPath(suffix string) string { return "/drafts/" + draft.ID.String() + suffix }

// GetUploadPath returns the path and query that upload a PDF file.
func (draft Draft) GetUploadPath(attachmentID uuid.UUID, name string) string {
	return draft.GetPath("/attachments/" + attachmentID.String() + "?mime=application/pdf&name=" + url.QueryEscape(name))
}

// Load returns the draft's current state.
func (draft Draft) Load() api.Draft {
	draft.Author.T.Helper()
	return Get[api.Draft](draft.Author, draft.GetPath(""))
}

// Save replaces the draft's content.
func (draft Draft) Save(input api.DraftInput) api.Draft {
	draft.Author.T.Helper()
	return Call[api.Draft](draft.Author, http.MethodPut, draft.GetPath(""), input)
}

// Post calls "/send", "/retry" or "/cancel".
func (draft Draft) Post(suffix string, body any) api.Draft {
	draft.Author.T.Helper()
	return Call[api.Draft](draft.Author, http.MethodPost, draft.GetPath(suffix), body)
}

// Upload attaches a file under a new ID.
func (draft Draft) Upload(name string, content []byte) api.Attachment {
	draft.Author.T.Helper()
	return Call[api.Attachment](draft.Author, http.MethodPut, draft.GetUploadPath(uuid.New(), name), content)
}

// IsSettled reports whether the draft is sent or failed.
func (draft Draft) IsSettled() bool {
	state := draft.Load().SendState
	return state == api.SendStateSent || state == api.SendStateFailed
}

// WaitForState waits until the draft is sent or failed, and requires that to be expected.
func (draft Draft) WaitForState(expected api.SendState) api.Draft {
	draft.Author.T.Helper()
	testinfra.WaitUntil(draft.Author.T, "the draft is sent or failed", draft.IsSettled)
	actual := draft.Load()
	require.Equal(draft.Author.T, expected, actual.SendState)
	return actual
}

// WaitForError waits until the draft has failed, and returns the cause.
func (draft Draft) WaitForError() api.ErrorCode {
	draft.Author.T.Helper()
	return *draft.WaitForState(api.SendStateFailed).Error
}
