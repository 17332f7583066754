package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

func postComment(team harness.Team, author *apiclient.Client, input api.CommentInput) api.Comment {
	return apiclient.Call[api.Comment](author, http.MethodPost, team.GetThreadPath("/comments"), input)
}

func listComments(team harness.Team, reader *apiclient.Client) []api.Comment {
	return apiclient.Get[api.CommentList](reader, team.GetThreadPath("/comments")).Items
}

func TestCommentReachesTeammateLive(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	stream := team.Member.OpenEvents()

	postComment(team, team.Admin, api.CommentInput{Text: "Can you take this?"})

	assert.Equal(t, &team.Thread.ID, stream.WaitForEvent(api.ServerEventTypeCommentsChanged).ThreadID)
	comments := listComments(team, team.Member)
	require.Len(t, comments, 1)
	assert.Equal(t, "Mara", comments[0].Author.DisplayName)
}

func TestCommentHasOneTo2000Characters(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()

	for _, testCase := range []struct {
		text           string
		expectedStatus int
	}{
		{" \n", http.StatusBadRequest},
		{"k", http.StatusOK},
		{strings.Repeat("🙂", 2000), http.StatusOK},
		{strings.Repeat("a", 2001), http.StatusBadRequest},
	} {
		response := team.Admin.Send(http.MethodPost, team.GetThreadPath("/comments"), api.CommentInput{Text: testCase.text})

		assert.Equal(t, testCase.expectedStatus, response.Status, "text of %d bytes", len(testCase.text))
	}
}

func TestRepeatedCommentIsStoredOnce(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	input := api.CommentInput{ID: new(uuid.New()), Text: "Done"}

	postComment(team, team.Admin, input)
	postComment(team, team.Admin, input)

	assert.Len(t, listComments(team, team.Admin), 1)
}

func TestCommentIDOfAnotherAuthorIsRefused(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	existing := postComment(team, team.Admin, api.CommentInput{Text: "First"})

	response := team.Member.Send(http.MethodPost, team.GetThreadPath("/comments"), api.CommentInput{ID: &existing.ID, Text: "Second"})

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestPersonalThreadTakesNoComment(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	client := h.SignIn("mara@studio.example")
	thread := h.ConnectMailbox(client, "mara@studio.example").ReceiveEmail(harness.Email{Subject: "Personal"})

	failure := client.RequireError(http.MethodPost, "/threads/"+thread.ID.String()+"/comments", api.CommentInput{Text: "Note"})

	assert.Equal(t, api.ErrorCodeForbidden, failure.Code)
}

func TestTimelineNamesAssignerAndAssignee(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()

	team.AssignThread(team.Member)

	activities := apiclient.Get[api.ActivityList](team.Member, team.GetThreadPath("/activities")).Items
	require.Len(t, activities, 1)
	assert.Equal(t, []string{"Mara", "Theo"}, []string{activities[0].Actor.DisplayName, activities[0].Assignee.DisplayName})
}

func TestTypingReachesTeammate(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	stream := team.Admin.OpenEvents()

	team.Member.RequireSuccess(http.MethodPost, team.GetThreadPath("/typing"), nil)

	assert.Equal(t, &team.Member.User.ID, stream.WaitForEvent(api.ServerEventTypeTyping).UserID)
}
