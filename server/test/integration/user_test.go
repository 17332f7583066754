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
