package triage

import (
	"context"
	"errors"
	"fmt"
	"time"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/model"
)

const (
	maxRetryCount     = 2
	initialRetryDelay = 2 * time.Second
	// maxRetryDelay bounds how long an endpoint's Retry-After can keep a row on "Summarizing…".
	maxRetryDelay = 15 * time.Minute
	// A failed search for questions in sent mail is invisible and offers no "Try again", so it is
	// repeated hourly for the 3 days after which the follow-up would be due.
	questionRetryDelay    = time.Hour
	maxQuestionRetryCount = maxRetryCount + 72
)

func getRetryDelay(err error, retryCount int) (delay time.Duration, isRetryable bool) {
	if retryCount >= maxRetryCount {
		return 0, false
	}
	delay = initialRetryDelay << retryCount
	if statusError, ok := errors.AsType[*ai.StatusError](err); ok {
		return min(max(delay, statusError.RetryAfter), maxRetryDelay), statusError.IsTemporary()
	}
	return delay, true
}

// scheduleRetry changes nothing when newer mail has arrived, because that has attempts of its own.
func (service *Service) scheduleRetry(ctx context.Context, thread model.Thread, delay time.Duration) error {
	err := service.DB.WithContext(ctx).Model(&model.Thread{}).Scopes(unchangedSince(thread)).
		Updates(map[string]any{"triage_due_at": service.Clock.Now().Add(delay), "triage_attempt_count": thread.TriageAttemptCount + 1}).Error
	if err != nil {
		return fmt.Errorf("schedule triage retry of thread %s: %w", thread.ID, err)
	}
	return nil
}
