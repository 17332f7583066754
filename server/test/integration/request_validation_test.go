package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dunlin/server/api"
	"dunlin/server/test/apiclient"
	"dunlin/server/test/harness"
)

func TestRequestValidation(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	client := h.SignIn("mara@studio.example")
	creation := harness.NewMailboxCreation(h.MailServer.AddAccount("mara@studio.example", harness.AccountPassword))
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

func TestProfileUpdate(t *testing.T) {
	t.Parallel()
	client := harness.Start(t).SignIn("mara@studio.example")
	updateProfile := func(update any) api.User { return apiclient.Call[api.User](client, http.MethodPatch, "/me", update) }

	t.Run("puts a pasted name on one line", func(t *testing.T) {
		assert.Equal(t, "Mara Keller", updateProfile(api.UserUpdate{DisplayName: new(" Mara\r\nKeller ")}).DisplayName)
	})
	t.Run("keeps absent fields", func(t *testing.T) {
		updateProfile(api.UserUpdate{Locale: new("zh-Hant")})
		assert.Equal(t, "zh-Hant", updateProfile(api.UserUpdate{}).Locale)
	})
	t.Run("turns summaries off", func(t *testing.T) {
		assert.False(t, updateProfile(api.UserUpdate{SummariesEnabled: new(false)}).SummariesEnabled)
	})
	t.Run("unmutes all notifications with an empty list", func(t *testing.T) {
		updateProfile(api.UserUpdate{MutedNotificationKinds: []api.NotificationKind{api.NotificationKindAssigned}})
		assert.Empty(t, updateProfile(map[string][]string{"mutedNotificationKinds": {}}).MutedNotificationKinds)
	})
	t.Run("refuses a tone profile over 2,000 characters", func(t *testing.T) {
		failure := client.RequireError(http.MethodPatch, "/me", api.UserUpdate{ToneProfile: new(strings.Repeat("é", 2001))})
		assert.Equal(t, api.ErrorCodeTooLong, failure.Fields["toneProfile"])
	})
}

func TestReadinessFailsWithoutRedis(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	h.NewClient().RequireSuccess(http.MethodGet, "/readyz", nil)

	h.Redis.SetError("ERR unavailable")
	defer h.Redis.SetError("")

	assert.Equal(t, http.StatusServiceUnavailable, h.NewClient().Send(http.MethodGet, "/readyz", nil).Status)
}
