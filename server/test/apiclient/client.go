// Package apiclient calls the API in tests. It checks every response against the OpenAPI file.
package apiclient

import (
	"bytes"
	"crypto/tls"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"dunlin/server/api"
)

// Client is an anonymous caller, or the user who holds Token.
type Client struct {
	T       testing.TB
	BaseURL string
	HTTP    *http.Client
	Token   string
	User    api.User

	tlsConfig *tls.Config
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// New returns an anonymous client. tlsConfig is nil for an http URL.
func New(t testing.TB, baseURL string, tlsConfig *tls.Config) *Client {
	httpClient := &http.Client{
		Transport:     &http.Transport{TLSClientConfig: tlsConfig},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Client{T: t, BaseURL: baseURL, HTTP: httpClient, tlsConfig: tlsConfig}
}

// Send sends body as JSON, or as raw bytes when it is a []byte. A nil body sends none.
func (client *Client) Send(method, path string, body any) Response {
	client.T.Helper()
	request := client.newRequest(method, path, body)
	response, err := client.HTTP.Do(request)
	require.NoError(client.T, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(client.T, err)

	result := Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}
	require.NoError(client.T, validateResponse(request, result), "%s %s", method, path)
	return result
}

func (client *Client) newRequest(method, path string, body any) *http.Request {
	content, isRaw := body.([]byte)
	contentType := "application/octet-stream"
	if !isRaw && body != nil {
		encoded, err := json.Marshal(body)
		require.NoError(client.T, err)
		content, contentType = encoded, "application/json"
	}
	request, err := http.NewRequestWithContext(client.T.Context(), method, client.BaseURL+path, bytes.NewReader(content))
	require.NoError(client.T, err)
	if body != nil {
		request.Header.Set("Content-Type", contentType)
	}
	if client.Token != "" {
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}
	return request
}

// RequireSuccess fails the test unless the response has a 2xx status.
func (client *Client) RequireSuccess(method, path string, body any) Response {
	client.T.Helper()
	response := client.Send(method, path, body)
	require.Less(client.T, response.Status, http.StatusMultipleChoices, "%s %s: %s", method, path, response.Body)
	return response
}

// RequireError fails the test unless the response is an error, which it returns.
func (client *Client) RequireError(method, path string, body any) api.ErrorBody {
	client.T.Helper()
	response := client.Send(method, path, body)
	require.GreaterOrEqual(client.T, response.Status, http.StatusBadRequest, "%s %s: %s", method, path, response.Body)
	return decodeBody[api.ErrorBody](client.T, response)
}

// Call fails the test unless the request succeeds, and decodes the response.
func Call[Result any](client *Client, method, path string, body any) Result {
	client.T.Helper()
	return decodeBody[Result](client.T, client.RequireSuccess(method, path, body))
}

// Get is Call for a GET request.
func Get[Result any](client *Client, path string) Result {
	client.T.Helper()
	return Call[Result](client, http.MethodGet, path, nil)
}

func decodeBody[Result any](t testing.TB, response Response) Result {
	t.Helper()
	var result Result
	require.NoError(t, json.Unmarshal(response.Body, &result))
	return result
}
