package notification

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"dunlin/server/api"
	"dunlin/server/internal/i18n"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

const (
	relayTimeout = 10 * time.Second

	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2
)

// RelayConfig locates the deployer's Gorush server. An empty URL turns the relay off.
type RelayConfig struct {
	// URL is the complete endpoint, such as https://push.example.com/api/push.
	URL         string `env:"PUSH_RELAY_URL"`
	IOSBundleID string `env:"PUSH_IOS_BUNDLE_ID" envDefault:"app.dunlin.mail"`
}

type gorushNotification struct {
	Tokens   []string `json:"tokens"`
	Platform int      `json:"platform"`
	Topic    string   `json:"topic,omitempty"`
	Title    string   `json:"title"`
	Message  string   `json:"message"`
	Data     any      `json:"data"`
}

// gorushResponse has status 200 even when Gorush has dropped a push.
type gorushResponse struct {
	// TargetCount leaves out the devices of a platform that is not enabled.
	TargetCount int `json:"counts"`
	Failures    []struct {
		Error string `json:"error"`
	} `json:"logs"`
}

// pushData tells the app which screen a tap opens.
type pushData struct {
	ID        uuid.UUID              `json:"notificationId"`
	Kind      model.NotificationKind `json:"type"`
	MailboxID uuid.UUID              `json:"mailboxId"`
	ThreadID  *uuid.UUID             `json:"threadId,omitempty"`
	DraftID   *uuid.UUID             `json:"draftId,omitempty"`
}

// postToRelay sends IDs and fixed text only; the relay, Apple and Google see no mail content.
func postToRelay(ctx context.Context, relay RelayConfig, translator i18n.Translator, notification model.Notification, devices []model.Session) error {
	pushes := sliceutil.Map(devices, func(device model.Session) gorushNotification {
		return buildPush(relay, translator, notification, device)
	})
	body, err := json.Marshal(map[string]any{"notifications": pushes})
	if err != nil {
		return fmt.Errorf("encode relay request: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, relayTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, relay.URL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("create request for PUSH_RELAY_URL: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return fmt.Errorf("post to PUSH_RELAY_URL: %w", err)
	}
	defer response.Body.Close()
	return checkRelayResponse(response, len(devices))
}

func checkRelayResponse(response *http.Response, deviceCount int) error {
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("relay returned status %d", response.StatusCode)
	}
	var result gorushResponse
	if err := json.NewDecoder(response.Body).Decode(&result); err != nil {
		return fmt.Errorf("decode relay response: %w", err)
	}
	if len(result.Failures) > 0 {
		return fmt.Errorf("relay failed for %d of %d devices: %s", len(result.Failures), deviceCount, result.Failures[0].Error)
	}
	if result.TargetCount < deviceCount {
		return fmt.Errorf("relay accepted %d of %d devices; enable both platforms in Gorush", result.TargetCount, deviceCount)
	}
	return nil
}

func buildPush(relay RelayConfig, translator i18n.Translator, notification model.Notification, device model.Session) gorushNotification {
	data := pushData{
		ID:        notification.ID,
		Kind:      notification.Kind,
		MailboxID: notification.MailboxID,
		ThreadID:  notification.ThreadID,
		DraftID:   notification.DraftID,
	}
	push := gorushNotification{
		Tokens:   []string{device.PushToken},
		Platform: gorushPlatformAndroid,
		Title:    renderTitle(translator, notification.Kind),
		Message:  translator.Translate("notification.openApp", nil),
		Data:     data,
	}
	if device.PushPlatform == string(api.PushPlatformIos) {
		// On iOS, expo-notifications reads data only from a top-level body object.
		push.Platform, push.Topic, push.Data = gorushPlatformIOS, relay.IOSBundleID, map[string]pushData{"body": data}
	}
	return push
}
