package integration

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dunlin/server/api"
	"dunlin/server/test/harness"
)

func mentionMember(team harness.Team) {
	postComment(team, team.Admin, api.CommentInput{Text: "@Theo", MentionedUserIDs: []uuid.UUID{team.Member.User.ID}})
}

func TestMentionNotifiesMember(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()

	mentionMember(team)

	notification := team.Member.WaitForNotification(api.NotificationKindMentioned)
	assert.Equal(t, "Mara · Refund", notification.Body)
	assert.Equal(t, &team.Thread.ID, notification.ThreadID)
}

func TestMentionOfNonMemberStoresNoNotification(t *testing.T) {
	t.Parallel()
	h := harness.Start(t)
	team, stranger := h.CreateTeam(), h.SignIn("noor@newcomer.example")

	postComment(team, team.Admin, api.CommentInput{Text: "@Noor", MentionedUserIDs: []uuid.UUID{stranger.User.ID}})

	assert.NotContains(t, h.ListTablesContaining(stranger.User.ID.String()), "notifications")
}

func TestAcknowledgedNotificationIsNotReplayed(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	team.AssignThread(team.Member)
	notification := team.Member.WaitForNotification(api.NotificationKindAssigned)

	team.Member.RequireSuccess(http.MethodPost, "/notifications/"+notification.ID.String()+"/acknowledge", nil)

	assert.Empty(t, team.Member.ListNotifications())
}

func TestMutedKindIsDiscarded(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	team.Member.RequireSuccess(http.MethodPatch, "/me", api.UserUpdate{MutedNotificationKinds: []api.NotificationKind{api.NotificationKindAssigned}})

	team.AssignThread(team.Member)
	mentionMember(team)

	mention := team.Member.WaitForNotification(api.NotificationKindMentioned)
	assert.Equal(t, []api.UserNotification{mention}, team.Member.ListNotifications())
}

func TestRemovedMemberLosesTeamNotifications(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	team.AssignThread(team.Member)
	team.Member.WaitForNotification(api.NotificationKindAssigned)

	team.Admin.RequireSuccess(http.MethodDelete, team.GetMembershipPath(team.Member), nil)

	assert.Empty(t, team.Member.ListNotifications())
}

type relayResponse struct {
	status int
	body   string
}

// acceptedRelayResponse is Gorush's answer for one iPhone: it counts the token and the topic.
var acceptedRelayResponse = relayResponse{http.StatusOK, `{"success": "ok", "counts": 2, "logs": []}`}

// startTeamWithRelay registers the member's iPhone with a relay that answers with response.
func startTeamWithRelay(t *testing.T, response relayResponse) (team harness.Team, relayRequests chan string) {
	relayRequests = make(chan string, 10)
	relay := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		relayRequests <- string(body)
		writer.WriteHeader(response.status)
		_, _ = io.WriteString(writer, response.body)
	}))
	t.Cleanup(relay.Close)
	team = harness.Start(t, func(h *harness.Harness) {
		h.Config.PushRelay.URL, h.Config.PushRelay.IOSBundleID = relay.URL, "app.dunlin.mail"
	}).CreateTeam()
	team.Member.RequireSuccess(http.MethodPut, "/me/push-registration", api.PushRegistration{DeviceToken: "token", Platform: api.PushPlatformIos})
	return team, relayRequests
}

func assignAndWaitForDelivery(team harness.Team) (notificationID uuid.UUID) {
	stream := team.Member.OpenEvents()
	team.AssignThread(team.Member)
	return *stream.WaitForEvent(api.ServerEventTypeNotificationCreated).NotificationID
}

func TestRelayReceivesIDsAndNoMailContent(t *testing.T) {
	t.Parallel()
	team, relayRequests := startTeamWithRelay(t, acceptedRelayResponse)

	notificationID := assignAndWaitForDelivery(team)

	assert.JSONEq(t, `{"notifications": [{
		"tokens": ["token"], "platform": 1, "topic": "app.dunlin.mail",
		"title": "Assigned to you", "message": "Open Dunlin to see it.",
		"data": {"body": {
			"type": "assigned", "notificationId": "`+notificationID.String()+`",
			"mailboxId": "`+team.Mailbox.ID.String()+`", "threadId": "`+team.Thread.ID.String()+`"
		}}
	}]}`, <-relayRequests)
}

func TestRelayedNotificationIsNotReplayed(t *testing.T) {
	t.Parallel()
	team, _ := startTeamWithRelay(t, acceptedRelayResponse)

	assignAndWaitForDelivery(team)

	assert.Empty(t, team.Member.ListNotifications())
}

func TestNotificationIsReplayedWhenRelayFails(t *testing.T) {
	t.Parallel()
	for name, response := range map[string]relayResponse{
		"relay is down":           {http.StatusBadGateway, ""},
		"platform is not enabled": {http.StatusOK, `{"success": "ok", "counts": 0, "logs": []}`},
		"queue is full":           {http.StatusOK, `{"success": "ok", "counts": 2, "logs": [{"type": "failed-push", "error": "max capacity reached"}]}`},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			team, _ := startTeamWithRelay(t, response)

			assignAndWaitForDelivery(team)

			assert.Len(t, team.Member.ListNotifications(), 1)
		})
	}
}

func TestUnregisteredDeviceGetsNoPush(t *testing.T) {
	t.Parallel()
	team, relayRequests := startTeamWithRelay(t, acceptedRelayResponse)

	team.Member.RequireSuccess(http.MethodDelete, "/me/push-registration", nil)
	assignAndWaitForDelivery(team)

	assert.Empty(t, relayRequests)
}

func TestDeviceGetsNoPushForItsPreviousUser(t *testing.T) {
	t.Parallel()
	team, relayRequests := startTeamWithRelay(t, acceptedRelayResponse)

	team.Admin.RequireSuccess(http.MethodPut, "/me/push-registration", api.PushRegistration{DeviceToken: "token", Platform: api.PushPlatformIos})
	assignAndWaitForDelivery(team)

	assert.Empty(t, relayRequests)
}

func TestNotificationFollowsUsersLocale(t *testing.T) {
	t.Parallel()
	team := harness.Start(t).CreateTeam()
	team.Member.RequireSuccess(http.MethodPatch, "/me", api.UserUpdate{Locale: new("de")})

	team.AssignThread(team.Member)

	assert.Equal(t, "Dir zugewiesen", team.Member.WaitForNotification(api.NotificationKindAssigned).Title)
}
