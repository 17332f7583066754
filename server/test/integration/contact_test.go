package integration

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

// contactAddress is the default sender of a harness.Email.
const contactAddress = "priya@client.example"

func getContactPath(mailbox harness.Mailbox, address string) string {
	return "/mailboxes/" + mailbox.ID.String() + "/contact?address=" + url.QueryEscape(address)
}

func getContactOverview(client *apiclient.Client, mailbox harness.Mailbox, address string) api.ContactOverview {
	return apiclient.Get[api.ContactOverview](client, getContactPath(mailbox, address))
}

func updateContact(client *apiclient.Client, mailbox harness.Mailbox, address string, update api.ContactUpdate) api.ContactOverview {
	return apiclient.Call[api.ContactOverview](client, http.MethodPatch, getContactPath(mailbox, address), update)
}

func TestContactIsDerivedFromAllOfTheOwnersMail(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	reader := h.CreateReader()
	older := h.ConnectMailbox(reader.Client, "mara@home.example").ReceiveEmail(harness.Email{Subject: "Older", Date: h.Clock.Now().Add(-time.Hour)})
	newer := reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Newer", From: contactAddress})
	reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Unrelated", From: "bo@client.example"})

	overview := getContactOverview(reader.Client, reader.Mailbox, " Priya@Client.example ")

	assert.Equal(t, api.Contact{
		ID: overview.Contact.ID, OwnerScope: reader.User.ID, Name: new("Priya Nair"), Emails: []string{contactAddress},
		Organization: new("Client"), FirstSeenAt: &older.LastMessageAt, LastSeenAt: &newer.LastMessageAt,
	}, overview.Contact)
	assert.Equal(t, []api.Thread{newer, older}, overview.RecentThreads)
}

func TestContactAtAMailProviderHasNoOrganization(t *testing.T) {
	t.Parallel()
	reader := harness.Start(t).CreateReader()

	assert.Nil(t, getContactOverview(reader.Client, reader.Mailbox, "bo@gmail.example").Contact.Organization)
}

func TestContactListsOpenFollowUps(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	question := team.Mailbox.ReceiveEmail(harness.Email{Subject: "Question"})

	question = team.Admin.UpdateThread(question.ID, api.ThreadUpdate{FollowUpState: new(api.FollowUpStateAwaitingMe)})

	assert.Equal(t, []api.Thread{question}, getContactOverview(team.Admin, team.Mailbox, contactAddress).FollowUpThreads)
}

func TestContactListsAssignedThreads(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	team.Mailbox.ReceiveEmail(harness.Email{Subject: "Unassigned"})

	team.AssignThread(team.Member)

	assert.Equal(t, team.Member.ListThreads("tab=assigned"), getContactOverview(team.Admin, team.Mailbox, contactAddress).AssignedThreads)
}

func TestTeamContactHoldsNothingPersonal(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	team := h.CreateTeam()
	expected := getContactOverview(team.Member, team.Mailbox, contactAddress)

	personal := h.ConnectMailbox(team.Admin, "mara@home.example")
	personal.ReceiveEmail(harness.Email{Subject: "Private", From: "Pri <" + contactAddress + ">", Date: h.Clock.Now().Add(-time.Hour)})
	updateContact(team.Admin, personal, contactAddress, api.ContactUpdate{Note: new("Birthday in May")})

	assert.Equal(t, expected, getContactOverview(team.Admin, team.Mailbox, contactAddress))
}

func TestTeamContactNoteIsShared(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()

	updateContact(team.Member, team.Mailbox, contactAddress, api.ContactUpdate{Note: new(" Prefers calls. ")})

	assert.Equal(t, new("Prefers calls."), getContactOverview(team.Admin, team.Mailbox, contactAddress).Contact.Note)
}

func TestContactEditChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	reader := harness.Start(t).CreateReader()
	updateContact(reader.Client, reader.Mailbox, contactAddress, api.ContactUpdate{Name: new("Dr.\n Nair")})

	contact := updateContact(reader.Client, reader.Mailbox, contactAddress, api.ContactUpdate{Organization: new("")}).Contact

	assert.Equal(t, new("Dr. Nair"), contact.Name)
	assert.Nil(t, contact.Organization)
}

func TestContactAbsorbsTheContactOfAnAddedAddress(t *testing.T) {
	t.Parallel()
	reader := harness.Start(t).CreateReader()
	reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Work"})
	reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Home", From: "priya@home.example"})
	updateContact(reader.Client, reader.Mailbox, "priya@home.example", api.ContactUpdate{Note: new("Second")})

	merged := updateContact(reader.Client, reader.Mailbox, contactAddress, api.ContactUpdate{
		Note: new("First"), Emails: []string{contactAddress, " Priya@Home.example"},
	})

	assert.Equal(t, new("First\n\nSecond"), merged.Contact.Note)
	assert.Equal(t, 2, merged.ThreadCount)
	assert.Equal(t, merged, getContactOverview(reader.Client, reader.Mailbox, "priya@home.example"))
}

func TestContactEditNamesTheInvalidAddress(t *testing.T) {
	t.Parallel()
	reader := harness.Start(t).CreateReader()

	failure := reader.RequireError(http.MethodPatch, getContactPath(reader.Mailbox, contactAddress), api.ContactUpdate{Emails: []string{contactAddress, "priya"}})

	assert.Equal(t, map[string]api.ErrorCode{"emails.1": api.ErrorCodeInvalidEmail}, failure.Fields)
}

func listSuggestedRecipients(client *apiclient.Client, query string) []api.Address {
	return apiclient.Get[api.AddressList](client, "/recipients?query="+url.QueryEscape(query)).Items
}

func TestRecipientSuggestionsMatchNameOrAddress(t *testing.T) {
	t.Parallel()
	reader := harness.Start(t).CreateReader()
	reader.Mailbox.ReceiveEmail(harness.Email{Subject: "One", From: "José Núñez <jn@taller.example>"})
	reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Two", From: "jn@taller.example"})
	reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Three"})

	for _, query := range []string{"jose", "NUN", "jn@ta", "taller"} {
		assert.Equal(t, []api.Address{{Name: new("José Núñez"), Address: "jn@taller.example"}}, listSuggestedRecipients(reader.Client, query), query)
	}
}

func TestRecipientSuggestionsStartWithPeopleWrittenTo(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	reader := h.CreateReader()
	reader.AppendReply(reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Answered"}), mailserver.Sent, "Yes.")
	h.Clock.Advance(time.Minute)
	reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Newer", From: "bo@client.example"})

	assert.Equal(t, contactAddress, listSuggestedRecipients(reader.Client, "client")[0].Address)
}

func TestRecipientSuggestionsOmitSpamAndUnattendedSenders(t *testing.T) {
	t.Parallel()
	reader := harness.Start(t).CreateReader()
	reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Receipt", From: "no-reply@shop.example"})
	spam := reader.Mailbox.ReceiveEmail(harness.Email{Subject: "Prize"})
	reader.UpdateThread(spam.ID, api.ThreadUpdate{Status: new(api.ThreadStatusSpam)})

	assert.Empty(t, listSuggestedRecipients(reader.Client, ""))
}

func TestRecipientSuggestionsOmitOtherUsersMail(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.CreateReader().Mailbox.ReceiveEmail(harness.Email{Subject: "Private"})

	assert.Empty(t, listSuggestedRecipients(h.SignIn("stranger@elsewhere.example"), ""))
}
