package integration

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/internal/ai"
	"dunlin/server/internal/model"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
	"dunlin/server/test/testinfra"
)

func listTeams(client *apiclient.Client) []api.Team {
	return apiclient.Get[api.TeamList](client, "/teams").Items
}

func listInvitations(client *apiclient.Client) []api.Invitation {
	return apiclient.Get[api.InvitationList](client, "/invitations").Items
}

func TestInvitationReachesAddressWithoutAccount(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	admin := h.SignIn("mara@studio.example")

	admin.InviteMember(admin.CreateTeam().ID, " Noor@Newcomer.example")

	assert.Equal(t, "Mara invited you to Studio on Dunlin", h.ReadSystemEmail("noor@newcomer.example").Subject)
	assert.Len(t, listInvitations(h.SignIn("noor@newcomer.example")), 1)
}

func TestInvitationEmailKeepsTeamNameAsText(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	admin := h.SignIn("mara@studio.example")
	team := apiclient.Call[api.Team](admin, http.MethodPost, "/teams", api.TeamInput{Name: "<b>R&D</b> {{email}}"})

	admin.InviteMember(team.ID, "noor@newcomer.example")

	assert.Contains(t, h.ReadSystemEmail("noor@newcomer.example").HTML, "Join &lt;b&gt;R&amp;D&lt;/b&gt; {{email}}")
}

func TestUndeliveredInvitationIsWithdrawn(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	admin := h.SignIn("mara@studio.example")
	path := "/teams/" + admin.CreateTeam().ID.String() + "/invitations"
	h.SystemMailer.SetFailure(errors.New("connection refused"))

	failure := admin.RequireError(http.MethodPost, path, api.InvitationInput{Email: "noor@newcomer.example", Role: api.TeamRoleMember})

	assert.Equal(t, api.ErrorCodeEmailDeliveryFailed, failure.Code)
	assert.Len(t, listTeams(admin)[0].Members, 1)
}

func TestInvitingMemberAgainIsRefused(t *testing.T) {
	t.Parallel()
	admin := harness.Start(t).SignIn("mara@studio.example")
	path := "/teams/" + admin.CreateTeam().ID.String() + "/invitations"

	failure := admin.RequireError(http.MethodPost, path, api.InvitationInput{Email: admin.User.Email, Role: api.TeamRoleMember})

	assert.Equal(t, api.ErrorCodeAlreadyMember, failure.Code)
}

func TestInviteeCanDecline(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	admin, invitee := h.SignIn("mara@studio.example"), h.SignIn("noor@newcomer.example")
	invitation := admin.InviteMember(admin.CreateTeam().ID, invitee.User.Email)

	invitee.RequireSuccess(http.MethodDelete, "/memberships/"+invitation.ID.String(), nil)

	assert.Empty(t, listInvitations(invitee))
}

func TestRevokedInvitationCannotBeAccepted(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	admin, invitee := h.SignIn("mara@studio.example"), h.SignIn("noor@newcomer.example")
	invitation := admin.InviteMember(admin.CreateTeam().ID, invitee.User.Email)

	admin.RequireSuccess(http.MethodDelete, "/memberships/"+invitation.ID.String(), nil)

	assert.Equal(t, http.StatusNotFound, invitee.Send(http.MethodPost, "/teams/"+invitation.TeamID.String()+"/join", nil).Status)
}

func TestUserHasOwnRoleInEachTeam(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	mara, theo := h.SignIn("mara@studio.example"), h.SignIn("theo@studio.example")
	mara.CreateTeam(theo)
	theo.CreateTeam(mara)

	teams := listTeams(mara)

	require.Len(t, teams, 2)
	assert.Equal(t, []api.TeamRole{api.TeamRoleAdmin, api.TeamRoleMember}, []api.TeamRole{teams[0].Role, teams[1].Role})
}

func TestLastAdminCannotBeDemoted(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()

	failure := team.Admin.RequireError(http.MethodPatch, team.GetMembershipPath(team.Admin), api.MembershipUpdate{Role: api.TeamRoleMember})

	assert.Equal(t, api.ErrorCodeLastAdmin, failure.Code)
	assert.Equal(t, api.TeamRoleAdmin, listTeams(team.Admin)[0].Role)
}

func TestMemberIsPromotedWhenLastAdminLeaves(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()

	team.Admin.RequireSuccess(http.MethodDelete, team.GetMembershipPath(team.Admin), nil)

	assert.Equal(t, api.TeamRoleAdmin, listTeams(team.Member)[0].Role)
}

func TestSharedMailboxNeedsReconnectWhenItsConnectorLeaves(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	team := h.CreateTeam()

	team.Admin.RequireSuccess(http.MethodDelete, team.GetMembershipPath(team.Admin), nil)

	mailbox, err := model.FindAccessibleMailbox(h.DB, team.Member.User.ID, team.Mailbox.ID)
	require.NoError(t, err)
	assert.Equal(t, model.SyncStateAuthError, mailbox.SyncState)
	assert.Empty(t, mailbox.EncryptedCredentials)
}

func TestRemovedMembersThreadsBecomeUnassigned(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	team.AssignThread(team.Member)

	team.Admin.RequireSuccess(http.MethodDelete, team.GetMembershipPath(team.Member), nil)

	assert.Nil(t, team.Admin.GetThread(team.Thread.ID).AssigneeUserID)
}

func TestRemovedMemberReceivesNoFurtherTeamEvents(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	stream := team.Member.OpenEvents()
	team.Admin.RequireSuccess(http.MethodDelete, team.GetMembershipPath(team.Member), nil)
	stream.WaitForEvent(api.ServerEventTypeTeamChanged)

	team.Admin.RequireSuccess(http.MethodPost, team.GetThreadPath("/comments"), api.CommentInput{Text: "Internal"})
	team.Member.RequireSuccess(http.MethodPatch, "/me", api.UserUpdate{Locale: new("de")})

	for _, event := range stream.ReadEventsUntil(api.ServerEventTypeUserChanged) {
		assert.NotEqual(t, api.ServerEventTypeCommentsChanged, event.Type)
	}
}

func TestTeamWithoutMembersIsPurged(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	team := h.CreateTeam()

	team.Member.RequireSuccess(http.MethodDelete, team.GetMembershipPath(team.Member), nil)
	team.Admin.RequireSuccess(http.MethodDelete, team.GetMembershipPath(team.Admin), nil)

	testinfra.WaitUntil(t, "no table mentions the team", func() bool { return len(h.ListTablesContaining(team.ID.String())) == 0 })
	assert.Empty(t, h.ListTablesContaining(team.Thread.ID.String()))
}

func TestWorkloadCountsOpenThreadsPerMember(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	team.AssignThread(team.Member)
	team.Mailbox.ReceiveEmail(harness.Email{Subject: "Unassigned"})

	actual := apiclient.Get[api.TeamWorkload](team.Member, "/teams/"+team.ID.String()+"/workload")

	assert.Equal(t, []api.MemberWorkload{{UserID: team.Admin.User.ID}, {UserID: team.Member.User.ID, OpenCount: 1}}, actual.Members)
	assert.Equal(t, 1, actual.UnassignedCount)
}

func TestWorkloadNamesOldestUnansweredThread(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	team := h.CreateTeam()
	h.AI.SetTriageResult(ai.TriageResult{Category: model.CategoryWork, Priority: model.PriorityNormal, Summary: "Asks when.", Questions: []string{"When?"}})
	team.Mailbox.ReceiveEmail(harness.Email{Subject: "Newer", Date: h.Clock.Now().Add(-time.Hour)})
	team.Mailbox.ReceiveEmail(harness.Email{Subject: "Older", Date: h.Clock.Now().Add(-2 * time.Hour)})

	actual := apiclient.Get[api.TeamWorkload](team.Member, "/teams/"+team.ID.String()+"/workload")

	require.NotNil(t, actual.OldestUnansweredThread)
	assert.Equal(t, "Older", actual.OldestUnansweredThread.Subject)
}

func TestInvitationsAreLimitedPerDay(t *testing.T) {
	t.Parallel()
	admin := harness.Start(t).SignIn("mara@studio.example")
	teamID := admin.CreateTeam().ID
	for range 100 {
		admin.InviteMember(teamID, newUniqueAddress())
	}

	invitation := api.InvitationInput{Email: newUniqueAddress(), Role: api.TeamRoleMember}
	failure := admin.RequireError(http.MethodPost, "/teams/"+teamID.String()+"/invitations", invitation)

	assert.Equal(t, api.ErrorCodeTooManyInvitations, failure.Code)
}
