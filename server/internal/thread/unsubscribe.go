package thread

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

const unsubscribeTimeout = 10 * time.Second

// newUnsubscribeClient follows no redirect and keeps no cookies (RFC 8058 section 3.1).
func newUnsubscribeClient(transport http.RoundTripper) *http.Client {
	return &http.Client{
		Transport:     transport,
		Timeout:       unsubscribeTimeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

// Unsubscribe uses the thread's newest List-Unsubscribe link. When the sender has no one-click
// endpoint, or the request to it fails, the result has the link for the user to open.
func (service *Service) Unsubscribe(ctx context.Context, userID, threadID uuid.UUID) (api.UnsubscribeResult, error) {
	db := service.DB.WithContext(ctx)
	thread, err := model.FindAccessibleThread(db, userID, threadID)
	if err != nil {
		return api.UnsubscribeResult{}, err
	}
	var message model.Message
	err = db.Select("unsubscribe_url", "has_one_click_unsubscribe").
		Where("thread_id = ? AND unsubscribe_url <> ''", thread.ID).Order("sent_at DESC").Limit(1).Find(&message).Error
	switch {
	case err != nil:
		return api.UnsubscribeResult{}, fmt.Errorf("find unsubscribe link of thread %s: %w", thread.ID, err)
	case message.UnsubscribeURL == "":
		return api.UnsubscribeResult{}, apperror.New(api.ErrorCodeInvalidRequest, "thread %s has no List-Unsubscribe link", thread.ID)
	case message.HasOneClickUnsubscribe && service.postOneClick(ctx, message.UnsubscribeURL):
		return api.UnsubscribeResult{IsUnsubscribed: true}, nil
	default:
		return api.UnsubscribeResult{URL: &message.UnsubscribeURL}, nil
	}
}

// postOneClick logs no error, because the link in it identifies the subscriber.
func (service *Service) postOneClick(ctx context.Context, link string) (isAccepted bool) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, link, strings.NewReader("List-Unsubscribe=One-Click"))
	if err != nil {
		return false
	}
	request.URL.User = nil // net/http would send it as an Authorization header.
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := service.unsubscribeClient.Do(request)
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode >= http.StatusOK && response.StatusCode < http.StatusMultipleChoices
}
