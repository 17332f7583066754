package integration

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/internal/ai"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/fakeai"
	"dunlin/server/test/harness"
)

const quotedReplyBody = "Sounds good!\n\nOn Mon, 4 Jan 2027, Dev <dev@client.example> wrote:\n> Lunch?\n"

func getSuggestionsPath(thread api.Thread) string {
	return "/threads/" + thread.ID.String() + "/reply-suggestions"
}

func suggestReplies(client *apiclient.Client, thread api.Thread, body any) []api.Suggestion {
	return apiclient.Call[api.SuggestionList](client, http.MethodPost, getSuggestionsPath(thread), body).Items
}

func findModelInput[Input any](h *harness.Harness) Input {
	h.T.Helper()
	var inputs []Input
	for _, recorded := range h.AI.ListInputs() {
		if input, isMatch := recorded.(Input); isMatch {
			inputs = append(inputs, input)
		}
	}
	require.Len(h.T, inputs, 1)
	return inputs[0]
}

func TestReplyPromptHasToneAndInstruction(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.client.RequireSuccess(http.MethodPut, "/me/tone", api.ToneRequest{Samples: []string{"Sounds good!"}})

	suggestReplies(f.client, f.receiveQuestions(), api.ReplySuggestionRequest{Instruction: new("decline")})

	request := findModelInput[ai.SuggestionRequest](f.Harness)
	assert.Equal(t, fakeai.ToneProfile, request.ToneProfile)
	assert.Equal(t, "decline", request.Instruction)
}

func TestSuggestionListsUnansweredQuestions(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	partialAnswer := ai.Suggestion{Body: "The quote is attached.", IsQuestionAnswered: []bool{true}}
	f.AI.SetSuggestions(append([]ai.Suggestion{partialAnswer}, fakeai.NewSuggestions()...)...)

	suggestions := suggestReplies(f.client, f.receiveQuestions(), nil)

	assert.Equal(t, []string{startQuestion}, suggestions[0].UnansweredQuestions)
}

func TestSuggestionListsDetailsFromNeitherThreadNorInstruction(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	offer := ai.Suggestion{Body: "Not €900 but €950, plus €70. I’ll write to priya@client.example."}
	f.AI.SetSuggestions(append([]ai.Suggestion{offer}, fakeai.NewSuggestions()...)...)

	suggestions := suggestReplies(f.client, f.receiveQuestions(), api.ReplySuggestionRequest{Instruction: new("ask for 950")})

	assert.Equal(t, []string{"€70"}, suggestions[0].UnverifiedDetails)
}

func TestSuggestionsForOutgoingMessageAreNudges(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)

	suggestReplies(f.client, f.sendFromOtherClient(harness.Email{Subject: "Paper"}), nil)

	assert.Equal(t, ai.SuggestionKindNudge, findModelInput[ai.SuggestionRequest](f.Harness).Kind)
}

func TestNewEmailGetsThreeDrafts(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	request := api.DraftSuggestionRequest{MailboxID: f.mailbox.ID, Instruction: "invite Sam to lunch"}

	suggestions := apiclient.Call[api.SuggestionList](f.client, http.MethodPost, "/draft-suggestions", request)

	assert.Len(t, suggestions.Items, 3)
}

func TestCommentsNeverEnterAPrompt(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	client := h.SignIn("mara@studio.example")
	mailbox := h.ConnectSharedMailbox(client, client.CreateTeam().ID, "support@studio.example")
	thread := mailbox.ReceiveEmail(harness.Email{Subject: "Refund"})
	client.RequireSuccess(http.MethodPost, "/threads/"+thread.ID.String()+"/comments", api.CommentInput{Text: "Confidential remark"})

	suggestReplies(client, thread, nil)

	assert.NotContains(t, fmt.Sprint(findModelInput[ai.SuggestionRequest](h)), "Confidential")
}

func TestSuggestionsAreUnavailableWhenTheModelFails(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	thread := f.receiveQuestions()

	f.AI.SetError(&ai.StatusError{StatusCode: http.StatusBadGateway})

	assert.Equal(t, api.ErrorCodeAIUnavailable, f.client.RequireError(http.MethodPost, getSuggestionsPath(thread), nil).Code)
}

func TestAIRoutesAreRefusedWhenAIIsDisabled(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	thread := f.receiveQuestions()

	f.disableAI()

	for path, body := range map[string]any{
		getSuggestionsPath(thread):                   nil,
		"/threads/" + thread.ID.String() + "/triage": nil,
		"/draft-suggestions":                         api.DraftSuggestionRequest{MailboxID: f.mailbox.ID, Instruction: "say hello"},
	} {
		assert.Equal(t, api.ErrorCodeAIDisabled, f.client.RequireError(http.MethodPost, path, body).Code, path)
	}
}

func TestOtherUserGetsNoSuggestions(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)

	actual := f.SignIn("noor@newcomer.example").RequireError(http.MethodPost, getSuggestionsPath(f.receiveQuestions()), nil)

	assert.Equal(t, api.ErrorCodeNotFound, actual.Code)
}

func TestToneIsLearnedWithoutQuotedHistory(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)

	h.SignIn("mara@studio.example").RequireSuccess(http.MethodPut, "/me/tone", api.ToneRequest{Samples: []string{quotedReplyBody, " "}})

	assert.Equal(t, []string{"Sounds good!"}, findModelInput[ai.ToneRequest](h).Samples)
}

func TestToneSamplesAreTheUsersOwnText(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.receiveQuestions()
	f.sendFromOtherClient(harness.Email{Subject: "Scope", InReplyTo: "scope@client.example", Body: quotedReplyBody})

	samples := apiclient.Get[api.ToneSampleList](f.client, "/me/tone-samples").Items

	require.Len(t, samples, 1)
	assert.Equal(t, "Sounds good!", samples[0].Text)
}

func TestToneSamplesOmitMailboxWithAIDisabled(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.sendFromOtherClient(harness.Email{Subject: "Lunch"})

	f.disableAI()

	assert.Empty(t, apiclient.Get[api.ToneSampleList](f.client, "/me/tone-samples").Items)
}
