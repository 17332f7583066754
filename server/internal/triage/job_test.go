package triage_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/queue"
)

func TestNewMessageRefreshesTheResult(t *testing.T) {
	f := newFixture(t)
	f.receiveMessage()
	f.runDueJobs()
	f.provider.SetTriageResult(newUrgentResult())

	f.receiveMessage()
	f.runDueJobs()

	assert.Equal(t, newUrgentResult(), getStoredResult(f.loadThread()))
}

func TestDuplicateTasksMakeOneModelCall(t *testing.T) {
	f := newFixture(t)
	f.receiveMessage()

	finishTriage := f.startSlowTriage()
	require.NoError(t, f.TriageThread(t.Context(), f.loadThread().ID))
	finishTriage()
	require.NoError(t, f.TriageThread(t.Context(), f.loadThread().ID))

	assert.Equal(t, 1, f.countCalls())
}

func TestSlowResultDoesNotOverwriteNewerResult(t *testing.T) {
	f := newFixture(t)
	f.receiveMessage()
	finishTriage := f.startSlowTriage()
	f.provider.SetTriageResult(newUrgentResult())
	f.receiveMessage()
	f.runDueJobs()

	finishTriage()

	assert.Equal(t, newUrgentResult(), getStoredResult(f.loadThread()))
}

func TestSlowResultDoesNotOverwriteManualPriority(t *testing.T) {
	f := newFixture(t)
	f.receiveMessage()
	finishTriage := f.startSlowTriage()
	f.updateThread(model.Thread{Priority: model.PriorityLow, IsPriorityManual: true})

	finishTriage()

	assert.Equal(t, model.PriorityLow, f.loadThread().Priority)
}

func TestManualCategoryIsKeptWhilePriorityIsRecomputed(t *testing.T) {
	f := newFixture(t)
	f.receiveMessage()
	f.updateThread(model.Thread{Category: model.CategoryPersonal, IsCategoryManual: true})
	f.provider.SetTriageResult(newUrgentResult())

	f.receiveMessage()
	f.runDueJobs()

	assert.Equal(t, model.CategoryPersonal, f.loadThread().Category)
	assert.Equal(t, model.PriorityHigh, f.loadThread().Priority)
}

func TestHeaderSignalsReachTheModel(t *testing.T) {
	f := newFixture(t)
	f.sendMessage()
	f.runDueJobs()

	f.storeMessage(imap.RoleInbox, automaticHeader+"\r\nList-Id: <news.client.example>", f.clock.Now())
	f.runDueJobs()

	request, isTriageRequest := f.provider.ListInputs()[1].(ai.TriageRequest)
	require.True(t, isTriageRequest)
	assert.Equal(t, ai.Signals{IsMailingList: true, IsAutomatic: true, HasWrittenToSender: true}, request.Signals)
}

func TestPendingThreadIsDeferredWhenAIIsDisabled(t *testing.T) {
	f := newFixture(t)
	f.receiveMessage()

	f.disableAI()
	f.runDueJobs()

	assert.Equal(t, model.TriageStateDeferred, f.loadThread().TriageState)
	assert.Zero(t, f.countCalls())
}

func TestOutgoingMailIsNotAnalyzedWhenAIIsDisabled(t *testing.T) {
	f := newFixture(t)
	f.disableAI()

	f.sendMessage()
	f.runDueJobs()

	assert.Zero(t, f.countCalls())
}

func TestDeferredThreadIsTriagedOnlyOnRequest(t *testing.T) {
	f := newFixture(t)
	f.storeMessage(imap.RoleArchive, incomingHeader, f.clock.Now())
	f.runDueJobs()
	require.Zero(t, f.countCalls())

	require.NoError(t, f.RequestTriage(t.Context(), f.userID, f.loadThread().ID))
	f.runDueJobs()

	assert.Equal(t, model.TriageStateDone, f.loadThread().TriageState)
}

func TestRequestForTriagedThreadMakesNoModelCall(t *testing.T) {
	f := newFixture(t)
	f.receiveMessage()
	f.runDueJobs()

	require.NoError(t, f.RequestTriage(t.Context(), f.userID, f.loadThread().ID))
	f.runJobsAfter(time.Minute)

	assert.Equal(t, 1, f.countCalls())
}

func TestBacklogUsesItsOwnQueue(t *testing.T) {
	f := newFixture(t)
	f.isBacklog = true

	f.receiveMessage()

	assert.Equal(t, []queue.TaskType{queue.TriageBacklogThread}, f.runDueJobs())
}

func TestPriorityMailNotification(t *testing.T) {
	for name, testCase := range map[string]struct {
		priority      model.Priority
		isBacklog     bool
		expectedCount int64
	}{
		"is created for new mail of high priority": {model.PriorityHigh, false, 1},
		"is not created for normal priority":       {model.PriorityNormal, false, 0},
		"is not created for a backlog":             {model.PriorityHigh, true, 0},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.isBacklog = testCase.isBacklog
			f.provider.SetTriageResult(ai.TriageResult{Category: model.CategoryWork, Priority: testCase.priority, Summary: "Text"})

			f.receiveMessage()
			f.runDueJobs()

			var actualCount int64
			require.NoError(t, f.DB.Model(&model.Notification{}).Count(&actualCount).Error)
			assert.Equal(t, testCase.expectedCount, actualCount)
		})
	}
}
