package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/mailserver"
	"dunlin/server/dev/oauthserver"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

var (
	gmailAuthorization   = api.OAuthAuthorizationRequest{Provider: api.OAuthProviderGmail}
	outlookAuthorization = api.OAuthAuthorizationRequest{Provider: api.OAuthProviderOutlook}
)

// newGmailOAuthFixture is newMailboxFixture with a Gmail mailbox.
func newGmailOAuthFixture(t *testing.T) (harness.OAuthHarness, mailboxFixture) {
	h := harness.StartWithOAuth(t)
	mara := h.SignIn("mara@studio.example")
	return h, mailboxFixture{h.Harness, mara, h.ConnectOAuthMailbox(mara, gmailAuthorization, oauthserver.GmailDemoAddress)}
}

func getCompletionError(client *apiclient.Client, completion map[string]string) api.ErrorCode {
	return client.RequireError(http.MethodPost, "/oauth/completions", completion).Code
}

func TestUnconfiguredProviderSaysSo(t *testing.T) {
	t.Parallel()
	mara := harness.Start(t).SignIn("mara@studio.example")

	assert.Empty(t, apiclient.Get[api.OAuthProviderList](mara, "/oauth/providers").Items)
	assert.Equal(t, api.ErrorCodeProviderNotConfigured, mara.RequireError(http.MethodPost, "/oauth/authorizations", gmailAuthorization).Code)
}

func TestOAuthMailboxReceivesAndSendsAfterItsAccessTokenExpires(t *testing.T) {
	t.Parallel()
	h := harness.StartWithOAuth(t)
	mara := h.SignIn("mara@studio.example")

	for address, request := range map[string]api.OAuthAuthorizationRequest{
		oauthserver.GmailDemoAddress:   gmailAuthorization,
		oauthserver.OutlookDemoAddress: outlookAuthorization,
	} {
		mailbox := h.ConnectOAuthMailbox(mara, request, address)
		h.Clock.Advance(2 * time.Hour)

		mara.SendDraft(apiclient.NewReplyInput(mailbox.ReceiveEmail(harness.Email{Subject: "To " + address})))

		assert.Len(t, mailbox.Account.ListSubmissions(), 1)
	}
}

func TestEachRefusedConsentHasItsOwnErrorCode(t *testing.T) {
	t.Parallel()
	h := harness.StartWithOAuth(t)
	mara := h.SignIn("mara@studio.example")

	for decision, expected := range map[oauthserver.Decision]api.ErrorCode{
		oauthserver.DecisionCancel:           api.ErrorCodeOAuthCancelled,
		oauthserver.DecisionAllowWithoutMail: api.ErrorCodeOAuthScopeMissing,
		oauthserver.DecisionRequireApproval:  api.ErrorCodeOAuthAdminApprovalRequired,
	} {
		assert.Equal(t, expected, getCompletionError(mara, h.Authorize(mara, outlookAuthorization, oauthserver.OutlookDemoAddress, decision)))
	}
	assert.Empty(t, listMailboxes(mara))
}

func TestOAuthStateOfAnotherUserIsRefused(t *testing.T) {
	t.Parallel()
	h := harness.StartWithOAuth(t)
	completion := h.Authorize(h.SignIn("theo@studio.example"), gmailAuthorization, oauthserver.GmailDemoAddress, oauthserver.DecisionAllow)

	assert.Equal(t, api.ErrorCodeOAuthExpired, getCompletionError(h.SignIn("mara@studio.example"), completion))
}

func TestOAuthStateExpires(t *testing.T) {
	t.Parallel()
	h := harness.StartWithOAuth(t)
	mara := h.SignIn("mara@studio.example")
	completion := h.Authorize(mara, gmailAuthorization, oauthserver.GmailDemoAddress, oauthserver.DecisionAllow)

	h.Clock.Advance(31 * time.Minute)

	assert.Equal(t, api.ErrorCodeOAuthExpired, getCompletionError(mara, completion))
}

func TestOutlookWithSMTPDisabledOnlyReceives(t *testing.T) {
	t.Parallel()
	h := harness.StartWithOAuth(t)
	mara := h.SignIn("mara@studio.example")
	completion := h.Authorize(mara, outlookAuthorization, oauthserver.OutlookDemoAddress, oauthserver.DecisionAllowWithoutSMTP)

	mailbox := apiclient.Call[api.Mailbox](mara, http.MethodPost, "/oauth/completions", completion)

	assert.False(t, mara.WaitForSyncState(mailbox.ID, api.SyncStateOk).CanSend)
	draft := mara.CreateDraft(apiclient.NewDraftInput(mailbox.ID))
	assert.Equal(t, api.ErrorCodeSMTPDisabled, mara.RequireError(http.MethodPost, draft.GetPath("/send"), nil).Code)
}

func TestDraftThatFailedOnARevokedGrantIsSentAfterReconnecting(t *testing.T) {
	t.Parallel()
	h, f := newGmailOAuthFixture(t)
	h.AuthorizationServer.RevokeGrants(f.mailbox.Address)
	draft := f.client.QueueDraft(f.newInput())
	f.advanceClockUntil("the draft has failed", draft.IsSettled)
	require.Equal(t, api.ErrorCodeReconnectRequired, draft.WaitForError())

	h.ConnectOAuthMailbox(f.client, api.OAuthAuthorizationRequest{Provider: api.OAuthProviderGmail, MailboxID: &f.mailbox.ID}, f.mailbox.Address)
	draft.Post("/retry", nil)

	draft.WaitForState(api.SendStateSent)
}

func TestReconnectingWithAnotherAccountIsRefused(t *testing.T) {
	t.Parallel()
	h, f := newGmailOAuthFixture(t)
	request := api.OAuthAuthorizationRequest{Provider: api.OAuthProviderGmail, MailboxID: &f.mailbox.ID}

	completion := h.Authorize(f.client, request, "other@gmail.example", oauthserver.DecisionAllow)

	assert.Equal(t, api.ErrorCodeOAuthAccountMismatch, getCompletionError(f.client, completion))
}

func TestGoogleGrantIsRevokedOnlyWithItsLastMailbox(t *testing.T) {
	t.Parallel()
	h, f := newGmailOAuthFixture(t)
	theo := h.SignIn("theo@studio.example")
	sameAccount := h.ConnectOAuthMailbox(theo, gmailAuthorization, f.mailbox.Address)

	removeAndPurgeMailbox(h.Harness, theo, sameAccount)
	assert.True(t, h.AuthorizationServer.HasGrant(f.mailbox.Address))

	removeAndPurgeMailbox(h.Harness, f.client, f.mailbox)
	assert.False(t, h.AuthorizationServer.HasGrant(f.mailbox.Address))
}

func TestGmailNeedsNoIMAPConnectionForItsSentCopy(t *testing.T) {
	t.Parallel()
	_, f := newGmailOAuthFixture(t)
	f.mailbox.Account.StartIMAPOutage()

	f.waitForSentCopy(f.client.SendDraft(f.newInput()))

	assert.Equal(t, 1, f.countProviderMessages(mailserver.Sent))
}

func TestDelegateSendsAsTheSharedMailboxAndStoresItsSentCopy(t *testing.T) {
	t.Parallel()
	h := harness.StartWithOAuth(t)
	mara := h.SignIn("mara@studio.example")
	delegate, shared := h.MailServer.AddAccount("mara@tenant.example", ""), h.MailServer.AddAccount("support@tenant.example", "")
	request := api.OAuthAuthorizationRequest{Provider: api.OAuthProviderOutlook, TeamID: new(mara.CreateTeam().ID), SharedAddress: &shared.Address}
	f := mailboxFixture{h.Harness, mara, h.ConnectOAuthMailbox(mara, request, delegate.Address)}

	f.waitForSentCopy(mara.SendDraft(f.newInput()))

	require.Len(t, delegate.ListSubmissions(), 1)
	assert.Equal(t, shared.Address, delegate.ListSubmissions()[0].Sender)
	assert.Equal(t, 1, f.countProviderMessages(mailserver.Sent))
}
