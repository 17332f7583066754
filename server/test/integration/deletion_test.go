package integration

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
	"dunlin/server/test/testinfra"
)

// deletionMarker is in everything that the deleted user owns.
const deletionMarker = "quokka"

func requireUserPurged(t *testing.T, h *harness.Harness, user api.User, mailbox api.Mailbox) {
	testinfra.WaitUntil(t, "no table holds the user's ID", func() bool { return len(h.ListTablesContaining(user.ID.String())) == 0 })
	for _, text := range []string{deletionMarker, user.Email, mailbox.ID.String()} {
		assert.Empty(t, h.ListTablesContaining(text), "tables that contain %q", text)
	}
	keys, err := h.Storage.ListKeys(t.Context(), "")
	require.NoError(t, err)
	assert.Empty(t, keys)
}

func TestDeletionRevokesEverySession(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	phone, tablet := h.SignIn("mara@studio.example"), h.SignIn("mara@studio.example")
	tabletEvents := tablet.OpenEvents()

	phone.RequireSuccess(http.MethodDelete, "/me", nil)

	assert.Equal(t, http.StatusUnauthorized, tablet.Send(http.MethodGet, "/me", nil).Status)
	assert.Equal(t, 4401, tabletEvents.WaitForCloseCode())
}

func TestSignInAfterDeletionStartsEmpty(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	team := h.CreateTeam()
	h.ConnectMailbox(team.Member, "theo@home.example").ReceiveEmail(harness.Email{Subject: "Personal"})

	team.Member.RequireSuccess(http.MethodDelete, "/me", nil)
	returned := h.SignIn(team.Member.User.Email)

	assert.Empty(t, apiclient.Get[api.MailboxList](returned, "/mailboxes").Items)
	assert.Empty(t, returned.ListThreads(""))
	assert.Empty(t, listTeams(returned))
}

func TestDeletionKeepsTeamCommentsWithoutAuthor(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	comment := postComment(team, team.Admin, api.CommentInput{Text: "Refund started"})

	team.Admin.RequireSuccess(http.MethodDelete, "/me", nil)

	comment.Author, comment.AuthorUserID = nil, nil
	assert.Equal(t, []api.Comment{comment}, listComments(team, team.Member))
}

func TestDeletionLeavesNothingInAnyTableOrTheBucket(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	team := h.CreateTeam()
	user := team.Member
	mailbox := h.ConnectMailbox(user, deletionMarker+"@home.example")
	email := harness.NewEmailWithAttachment(deletionMarker)
	email.From = deletionMarker + "@friend.example"
	thread := mailbox.ReceiveEmail(email)
	user.SendDraft(apiclient.NewReplyInput(thread))
	teamReply := apiclient.NewReplyInput(team.Thread)
	teamReply.Body = deletionMarker
	user.CreateDraft(teamReply).Upload(deletionMarker+".pdf", []byte("%PDF"))
	user.RequireSuccess(http.MethodPatch, "/me", api.UserUpdate{DisplayName: new(deletionMarker), ToneProfile: new(deletionMarker)})
	user.RequireSuccess(http.MethodPut, "/me/push-registration", api.PushRegistration{DeviceToken: deletionMarker, Platform: api.PushPlatformIos})
	user.RequireSuccess(http.MethodPost, "/sorting-rules", api.SortingRuleInput{MailboxID: mailbox.ID, SenderAddress: email.From, Priority: new(api.PriorityLow)})
	user.RequireSuccess(http.MethodPatch, "/mailboxes/"+mailbox.ID.String()+"/contact?address="+email.From, api.ContactUpdate{Note: new(deletionMarker)})
	postComment(team, user, api.CommentInput{Text: "On it"})
	team.AssignThread(user)

	user.RequireSuccess(http.MethodDelete, "/me", nil)

	requireUserPurged(t, h, user.User, mailbox.Mailbox)
}

func TestDeletionDuringFirstSyncLeavesNothing(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	client := h.SignIn("mara@studio.example")
	account := h.MailServer.AddAccount(deletionMarker+"@home.example", harness.AccountPassword)
	for index := range 120 {
		h.AppendEmail(account, mailserver.Inbox, harness.NewEmailWithAttachment(fmt.Sprint(deletionMarker, index)))
	}
	// The first batch is stored; the second is held back until the deletion has been requested.
	var fetchCount atomic.Int32
	var deletion sync.WaitGroup
	deletion.Add(1)
	account.SetIMAPHook(func(command string) error {
		if command == "FETCH BODY" && fetchCount.Add(1) > 1 {
			deletion.Wait()
		}
		return nil
	})
	mailbox := apiclient.Call[api.Mailbox](client, http.MethodPost, "/mailboxes", harness.NewMailboxCreation(account))
	testinfra.WaitUntil(t, "the second batch is requested", func() bool { return fetchCount.Load() > 1 })

	client.RequireSuccess(http.MethodDelete, "/me", nil)
	deletion.Done()

	requireUserPurged(t, h, client.User, mailbox)
}
