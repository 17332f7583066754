package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
	"dunlin/server/test/testinfra"
)

func removeAndPurgeMailbox(h *harness.Harness, client *apiclient.Client, mailbox harness.Mailbox) {
	client.RequireSuccess(http.MethodDelete, "/mailboxes/"+mailbox.ID.String(), nil)
	testinfra.WaitUntil(h.T, "no table refers to the mailbox", func() bool { return len(h.ListTablesContaining(mailbox.ID.String())) == 0 })
}

func TestMailboxUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.client.RequireSuccess(http.MethodPatch, f.getMailboxPath(), api.MailboxUpdate{Signature: new("Mara\nStudio\n"), AIEnabled: new(false)})

	actual := apiclient.Call[api.Mailbox](f.client, http.MethodPatch, f.getMailboxPath(), api.MailboxUpdate{Label: new(" Work ")})

	assert.Equal(t, "Work", actual.Label)
	assert.Equal(t, new("Mara\nStudio"), actual.Signature)
	assert.False(t, actual.AIEnabled)
}

func TestEmptyMailboxUpdateSucceeds(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)

	assert.Equal(t, "Studio", apiclient.Call[api.Mailbox](f.client, http.MethodPatch, f.getMailboxPath(), api.MailboxUpdate{}).Label)
}

func TestAliasesAreNormalizedWithoutRepetitions(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	update := api.MailboxUpdate{Aliases: []string{" Hello@Studio.example", "mailto:hello@studio.example", "mara@studio.example"}}

	actual := apiclient.Call[api.Mailbox](f.client, http.MethodPatch, f.getMailboxPath(), update)

	assert.Equal(t, []string{"hello@studio.example"}, actual.Aliases)
}

func TestOnlyAdminsCanManageASharedMailbox(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()

	assert.True(t, listMailboxes(team.Admin)[0].CanManage)
	assert.False(t, listMailboxes(team.Member)[0].CanManage)
}

func TestMemberCannotConnectASharedMailbox(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	team := h.CreateTeam()
	creation := addMailAccount(h, "sales@studio.example")
	creation.TeamID = &team.ID

	assert.Equal(t, api.ErrorCodeForbidden, team.Member.RequireError(http.MethodPost, "/mailboxes", creation).Code)
}

func TestRemovalDeletesMailFromTheServerAndNoneAtTheProvider(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.receiveEmailWithFiles()
	f.client.CreateDraft(f.newInput()).Upload("estimate.pdf", []byte("estimate"))

	removeAndPurgeMailbox(f.Harness, f.client, f.mailbox)

	assert.Empty(t, f.ListTablesContaining("priya"))
	assert.Empty(t, f.listStorageKeys(""))
	assert.Equal(t, 1, f.countProviderMessages(mailserver.Inbox))
}

func TestRemovedMailboxCanBeConnectedAgainAtOnce(t *testing.T) {
	t.Parallel()
	f := newMailboxFixture(t)
	f.client.RequireSuccess(http.MethodDelete, f.getMailboxPath(), nil)

	connected := f.client.ConnectMailbox(harness.NewMailboxCreation(f.mailbox.Account))

	require.Len(t, listMailboxes(f.client), 1)
	assert.NotEqual(t, f.mailbox.ID, connected.ID)
}
