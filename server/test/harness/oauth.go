package harness

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/dev/oauthserver"
	"dunlin/server/test/apiclient"
)

// OAuthHarness is a Harness whose server offers Gmail and Outlook.
type OAuthHarness struct {
	*Harness
	AuthorizationServer *oauthserver.Server

	authorizationServerURL string
}

// StartWithOAuth is Start with a loopback authorization server.
func StartWithOAuth(t testing.TB) OAuthHarness {
	t.Helper()
	var started OAuthHarness
	started.Harness = Start(t, func(h *Harness) {
		started.AuthorizationServer = oauthserver.New(h.MailServer, h.Config.PublicURL)
		httpServer := httptest.NewServer(started.AuthorizationServer)
		t.Cleanup(httpServer.Close)
		started.authorizationServerURL = httpServer.URL
		h.Dependencies.OAuthProviders = started.AuthorizationServer.NewProviders(httpServer.URL)
	})
	return started
}

// Authorize acts as the browser sheet: it answers the consent page as address, follows the
// redirects, and returns the parameters of the link that opens the app.
func (h OAuthHarness) Authorize(client *apiclient.Client, request api.OAuthAuthorizationRequest, address string, decision oauthserver.Decision) map[string]string {
	h.T.Helper()
	consentURL := apiclient.Call[api.OAuthAuthorization](client, http.MethodPost, "/oauth/authorizations", request).URL
	form := url.Values{"address": {address}, "decision": {string(decision)}}
	response, err := client.HTTP.PostForm(h.authorizationServerURL+strings.TrimPrefix(consentURL, h.Config.PublicURL), form)
	require.NoError(h.T, err)
	defer response.Body.Close()

	callbackPath := strings.TrimPrefix(response.Header.Get("Location"), h.Config.PublicURL)
	appLink := h.NewClient().Send(http.MethodGet, callbackPath, nil).Header.Get("Location")
	rawQuery, opensApp := strings.CutPrefix(appLink, "dunlin://oauth?")
	require.True(h.T, opensApp, "the callback redirected to %q", appLink)
	query, err := url.ParseQuery(rawQuery)
	require.NoError(h.T, err)
	parameters := map[string]string{}
	for name := range query {
		parameters[name] = query.Get(name)
	}
	return parameters
}

// ConnectOAuthMailbox completes the whole flow as address and waits for the first sync.
func (h OAuthHarness) ConnectOAuthMailbox(client *apiclient.Client, request api.OAuthAuthorizationRequest, address string) Mailbox {
	h.T.Helper()
	completion := h.Authorize(client, request, address, oauthserver.DecisionAllow)
	connected := apiclient.Call[api.Mailbox](client, http.MethodPost, "/oauth/completions", completion)
	account, _ := h.MailServer.FindAccount(connected.Address)
	return Mailbox{Mailbox: client.WaitForSyncState(connected.ID, api.SyncStateOk), Account: account, harness: h.Harness, client: client}
}
