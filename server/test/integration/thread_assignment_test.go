package integration

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

func TestAssignedThreadMovesBetweenTheTeamTabs(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()

	team.AssignThread(team.Member)

	assert.Len(t, team.Member.ListThreads("tab=assigned"), 1)
	assert.Empty(t, team.Admin.ListThreads("tab=assigned"))
	assert.Empty(t, team.Admin.ListThreads("tab=unassigned"))
}

func TestThreadAssignedToATeammateIsUnread(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	team.Admin.UpdateThread(team.Thread.ID, api.ThreadUpdate{IsRead: new(true)})

	team.AssignThread(team.Member)

	assert.False(t, team.Member.ListThreads("tab=assigned")[0].IsRead)
}

func TestThreadAssignedToOneselfStaysRead(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	team.Admin.UpdateThread(team.Thread.ID, api.ThreadUpdate{IsRead: new(true)})

	team.AssignThread(team.Admin)

	assert.True(t, team.Admin.ListThreads("tab=assigned")[0].IsRead)
}

func TestExcludeTeammatesListsAThreadForItsAssigneeAlone(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()

	team.AssignThread(team.Member)

	assert.Len(t, team.Member.ListThreads("excludeTeammates=true"), 1)
	assert.Empty(t, team.Admin.ListThreads("excludeTeammates=true"))
}

func TestEachChangeOfAssigneeEntersTheTimelineOnce(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()

	team.AssignThread(team.Member)
	team.AssignThread(team.Member)
	team.Member.UpdateThread(team.Thread.ID, api.ThreadUpdate{AssigneeUserID: nullable.NewNullNullable[uuid.UUID]()})

	activities := apiclient.Get[api.ActivityList](team.Admin, team.GetThreadPath("/activities")).Items
	require.Len(t, activities, 2)
	assert.Equal(t, api.ActivityKindAssigned, activities[0].Kind)
	assert.Equal(t, api.ActivityKindUnassigned, activities[1].Kind)
}

func TestChangeOfAssigneeUpdatesTheTimelineLive(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	stream := team.Member.OpenEvents()

	team.AssignThread(team.Admin)

	assert.Equal(t, &team.Thread.ID, stream.WaitForEvent(api.ServerEventTypeCommentsChanged).ThreadID)
}

func TestAssigneeMustBeActiveInTheMailboxsTeam(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	team := h.CreateTeam()
	invitee := h.SignIn("ines@studio.example")
	team.Admin.InviteMember(team.ID, invitee.User.Email)
	personalThread := h.ConnectMailbox(team.Admin, "mara@home.example").ReceiveEmail(harness.Email{Subject: "Private"})

	for name, testCase := range map[string]struct{ threadID, assigneeUserID uuid.UUID }{
		"invited member":   {team.Thread.ID, invitee.User.ID},
		"unknown user":     {team.Thread.ID, uuid.New()},
		"personal mailbox": {personalThread.ID, team.Member.User.ID},
	} {
		update := api.ThreadUpdate{AssigneeUserID: nullable.NewNullableWithValue(testCase.assigneeUserID)}

		failure := team.Admin.RequireError(http.MethodPatch, "/threads/"+testCase.threadID.String(), update)

		assert.Equal(t, api.ErrorCodeAssigneeNotMember, failure.Code, name)
	}
}
