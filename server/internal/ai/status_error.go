package ai

import (
	"bytes"
	"fmt"
	"net/http"
	"time"
)

// StatusError is a response from the model endpoint with a status other than 200. It holds nothing
// of the response body, which can repeat the prompt.
type StatusError struct {
	StatusCode int
	// RetryAfter is the delay that the endpoint asked for, or zero.
	RetryAfter time.Duration
	// IsQuotaExhausted marks OpenAI's billing failure, which shares status 429 with rate limits.
	IsQuotaExhausted bool
}

func newStatusError(response *http.Response, body []byte) *StatusError {
	return &StatusError{
		StatusCode:       response.StatusCode,
		RetryAfter:       parseRetryAfter(response.Header),
		IsQuotaExhausted: bytes.Contains(body, []byte(`"insufficient_quota"`)),
	}
}

func (e *StatusError) Error() string {
	if e.IsQuotaExhausted {
		return fmt.Sprintf("model endpoint returned status %d: insufficient_quota", e.StatusCode)
	}
	return fmt.Sprintf("model endpoint returned status %d", e.StatusCode)
}

// IsTemporary reports whether the same request may succeed later.
func (e *StatusError) IsTemporary() bool {
	switch e.StatusCode {
	case http.StatusRequestTimeout, http.StatusConflict, http.StatusTooManyRequests:
		return !e.IsQuotaExhausted
	default:
		return e.StatusCode >= http.StatusInternalServerError
	}
}

// parseRetryAfter reads OpenAI's retry-after-ms, then both forms of RFC 9110 section 10.2.3.
func parseRetryAfter(header http.Header) time.Duration {
	if delay, err := time.ParseDuration(header.Get("Retry-After-Ms") + "ms"); err == nil {
		return delay
	}
	if delay, err := time.ParseDuration(header.Get("Retry-After") + "s"); err == nil {
		return delay
	}
	if retryTime, err := http.ParseTime(header.Get("Retry-After")); err == nil {
		return time.Until(retryTime)
	}
	return 0
}
