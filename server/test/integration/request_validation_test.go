package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dunlin/server/api"
	"dunlin/server/test/harness"
)

func TestRequestValidation(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	client := h.SignIn("mara@studio.example")
	creation := addMailAccount(h, "mara@studio.example")
	creation.IMAPPort, creation.SMTPHost = 70000, ""

	t.Run("names each invalid body field", func(t *testing.T) {
		expected := map[string]api.ErrorCode{"imapPort": api.ErrorCodeOutOfRange, "smtpHost": api.ErrorCodeRequired}
		assert.Equal(t, expected, client.RequireError(http.MethodPost, "/mailboxes", creation).Fields)
	})
	t.Run("does not quote the password", func(t *testing.T) {
		assert.NotContains(t, string(client.Send(http.MethodPost, "/mailboxes", creation).Body), harness.AccountPassword)
	})
	t.Run("names a missing field", func(t *testing.T) {
		expected := map[string]api.ErrorCode{"name": api.ErrorCodeRequired}
		assert.Equal(t, expected, client.RequireError(http.MethodPost, "/teams", struct{}{}).Fields)
	})
	t.Run("names an invalid query parameter", func(t *testing.T) {
		expected := map[string]api.ErrorCode{"limit": api.ErrorCodeOutOfRange}
		assert.Equal(t, expected, client.RequireError(http.MethodGet, "/threads?limit=101", nil).Fields)
	})
	t.Run("names a malformed ID", func(t *testing.T) {
		expected := map[string]api.ErrorCode{"id": api.ErrorCodeInvalidValue}
		assert.Equal(t, expected, client.RequireError(http.MethodGet, "/threads/42", nil).Fields)
	})
	t.Run("refuses a body over 1 MB", func(t *testing.T) {
		response := client.Send(http.MethodPost, "/teams", api.TeamInput{Name: strings.Repeat("a", 1_000_001)})
		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
	})
	t.Run("refuses a body that is not JSON", func(t *testing.T) {
		assert.Equal(t, api.ErrorCodeInvalidRequest, client.RequireError(http.MethodPost, "/teams", []byte("name=Studio")).Code)
	})
	t.Run("refuses a NUL character", func(t *testing.T) {
		assert.Equal(t, api.ErrorCodeInvalidRequest, client.RequireError(http.MethodPost, "/teams", api.TeamInput{Name: "a\x00b"}).Code)
	})
}
