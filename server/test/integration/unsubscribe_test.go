package integration

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/api"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

const unsubscribeLink = "https://news.example/leave?id=7"

// unsubscribeEndpoint answers in memory with status and a Location header, and records the requests.
type unsubscribeEndpoint struct {
	status   int
	requests chan *http.Request
}

func (endpoint unsubscribeEndpoint) RoundTrip(request *http.Request) (*http.Response, error) {
	recorded := request.Clone(request.Context())
	if err := recorded.ParseForm(); err != nil {
		return nil, err
	}
	endpoint.requests <- recorded
	recorder := httptest.NewRecorder()
	recorder.Header().Set("Location", "https://news.example/elsewhere")
	recorder.WriteHeader(endpoint.status)
	return recorder.Result(), nil
}

func unsubscribeFromNewsletter(t *testing.T, link string, status int) (api.UnsubscribeResult, <-chan *http.Request) {
	t.Helper()
	endpoint := unsubscribeEndpoint{status: status, requests: make(chan *http.Request, 20)}
	reader := harness.Start(t, func(h *harness.Harness) { h.Dependencies.UnsubscribeTransport = endpoint }).CreateReader()
	thread := reader.Mailbox.ReceiveEmail(harness.Email{Subject: "News", Headers: map[string]string{
		"List-Unsubscribe": "<" + link + ">", "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
	}})
	require.True(t, reader.GetThread(thread.ID).CanUnsubscribe)
	return apiclient.Call[api.UnsubscribeResult](reader.Client, http.MethodPost, "/threads/"+thread.ID.String()+"/unsubscribe", nil), endpoint.requests
}

func TestUnsubscribePostsTheOneClickForm(t *testing.T) {
	t.Parallel()

	result, requests := unsubscribeFromNewsletter(t, unsubscribeLink, http.StatusOK)

	require.Equal(t, api.UnsubscribeResult{IsUnsubscribed: true}, result)
	request := <-requests
	assert.Equal(t, "POST "+unsubscribeLink, request.Method+" "+request.URL.String())
	assert.Equal(t, "List-Unsubscribe=One-Click", request.PostForm.Encode())
}

func TestUnsubscribeSendsNoCredentials(t *testing.T) {
	t.Parallel()

	result, requests := unsubscribeFromNewsletter(t, "https://user:secret@news.example/leave", http.StatusOK)

	require.True(t, result.IsUnsubscribed)
	assert.Equal(t, http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}, (<-requests).Header)
}

func TestUnsubscribeReturnsTheLinkInsteadOfFollowingARedirect(t *testing.T) {
	t.Parallel()

	result, requests := unsubscribeFromNewsletter(t, unsubscribeLink, http.StatusTemporaryRedirect)

	assert.Equal(t, api.UnsubscribeResult{URL: new(unsubscribeLink)}, result)
	assert.Len(t, requests, 1)
}

func TestUnsubscribeReturnsALinkThatIsNotOneClick(t *testing.T) {
	t.Parallel()

	result, requests := unsubscribeFromNewsletter(t, "mailto:leave@news.example", http.StatusOK)

	assert.Equal(t, api.UnsubscribeResult{URL: new("mailto:leave@news.example")}, result)
	assert.Empty(t, requests)
}
