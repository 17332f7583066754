package triage_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/model"
)

func TestTriageIsRetriedTwice(t *testing.T) {
	f := newFixture(t)
	f.provider.SetError(ai.ErrInvalidOutput)

	f.receiveMessage()
	f.runJobsAfter(0, 2*time.Second, 4*time.Second, time.Hour)

	assert.Equal(t, 3, f.countCalls())
	assert.Equal(t, model.TriageStateFailed, f.loadThread().TriageState)
}

func TestFailedTriageGivesOtherNormalAndNoSummary(t *testing.T) {
	f := newFixture(t)
	f.provider.SetTriageResult(newUrgentResult())
	f.receiveMessage()
	f.runDueJobs()
	f.provider.SetTriageResult(ai.TriageResult{Category: "unknown"})

	f.receiveMessage()
	f.runJobsAfter(0, time.Minute, time.Minute)

	expected := ai.TriageResult{Category: model.CategoryOther, Priority: model.PriorityNormal, Questions: []string{}}
	assert.Equal(t, expected, getStoredResult(f.loadThread()))
}

func TestRetryWaitsForRetryAfter(t *testing.T) {
	f := newFixture(t)
	f.provider.SetError(&ai.StatusError{StatusCode: http.StatusTooManyRequests, RetryAfter: time.Minute})
	f.receiveMessage()
	f.runJobsAfter(0, 59*time.Second)
	require.Equal(t, 1, f.countCalls())
	f.provider.SetError(nil)

	f.runJobsAfter(time.Second)

	assert.Equal(t, model.TriageStateDone, f.loadThread().TriageState)
}

func TestExhaustedQuotaIsNotRetried(t *testing.T) {
	f := newFixture(t)
	f.provider.SetError(&ai.StatusError{StatusCode: http.StatusTooManyRequests, IsQuotaExhausted: true})

	f.receiveMessage()
	f.runDueJobs()

	assert.Equal(t, model.TriageStateFailed, f.loadThread().TriageState)
}

func TestFailedQuestionDetectionKeepsTheSummary(t *testing.T) {
	f := newFixture(t)
	f.receiveMessage()
	f.runDueJobs()
	expected := getStoredResult(f.loadThread())
	f.provider.SetError(ai.ErrInvalidOutput)

	f.sendMessage()
	f.runJobsAfter(0, time.Minute, time.Minute)

	assert.Equal(t, expected, getStoredResult(f.loadThread()))
}
