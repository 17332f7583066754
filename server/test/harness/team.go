package harness

import (
	"dunlin/server/api"
	"dunlin/server/test/apiclient"
)

// Team is a team of two with a shared mailbox that Admin connected, and one triaged thread in it.
type Team struct {
	api.Team
	Admin   *apiclient.Client
	Member  *apiclient.Client
	Mailbox Mailbox
	Thread  api.Thread
}

// CreateTeam signs in Mara as the admin and Theo as the member. The thread's message has the
// Message-ID refund@client.example.
func (h *Harness) CreateTeam() Team {
	h.T.Helper()
	team := Team{Admin: h.SignIn("mara@studio.example"), Member: h.SignIn("theo@studio.example")}
	team.Team = team.Admin.CreateTeam(team.Member)
	team.Mailbox = h.ConnectSharedMailbox(team.Admin, team.ID, "support@studio.example")
	team.Thread = team.Mailbox.ReceiveEmail(Email{Subject: "Refund", MessageID: "refund@client.example"})
	return team
}

// GetMembershipPath returns the API path of the membership of Admin or Member.
func (team Team) GetMembershipPath(holder *apiclient.Client) string {
	if holder == team.Admin {
		return "/memberships/" + team.Members[0].ID.String()
	}
	return "/memberships/" + team.Members[1].ID.String()
}

// GetThreadPath returns the API path of Thread, followed by suffix.
func (team Team) GetThreadPath(suffix string) string {
	return "/threads/" + team.Thread.ID.String() + suffix
}

// AssignThread has Admin assign Thread to assignee.
func (team Team) AssignThread(assignee *apiclient.Client) {
	var update api.ThreadUpdate
	update.AssigneeUserID.Set(assignee.User.ID)
	team.Admin.UpdateThread(team.Thread.ID, update)
}
