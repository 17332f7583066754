package triage_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
)

const threeDays = 72 * time.Hour

func newFixtureWithSentQuestion(t *testing.T) *fixture {
	f := newFixture(t)
	f.provider.SetQuestions(question)
	f.sendMessage()
	return f
}

func TestOutgoingQuestionAwaitsThemAfterThreeDays(t *testing.T) {
	f := newFixtureWithSentQuestion(t)
	sentAt := f.clock.Now()
	f.runJobsAfter(0, threeDays-time.Second)
	require.Equal(t, model.FollowUpStateNone, f.loadThread().FollowUpState)

	f.runJobsAfter(time.Second)

	require.Equal(t, model.FollowUpStateAwaitingThem, f.loadThread().FollowUpState)
	assert.Equal(t, sentAt, f.loadThread().FollowUpSince.UTC())
}

func TestReplyCancelsTheWait(t *testing.T) {
	f := newFixtureWithSentQuestion(t)
	f.runDueJobs()

	f.receiveMessage()
	f.runJobsAfter(0, threeDays)

	assert.Equal(t, model.FollowUpStateNone, f.loadThread().FollowUpState)
}

func TestAutomaticMailDoesNotCancelTheWait(t *testing.T) {
	for name, header := range map[string]string{
		"out of office": automaticHeader,
		"bounce":        "From: MAILER-DAEMON@client.example\r\nReturn-Path: <>\r\nX-Failed-Recipients: " + senderAddress,
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixtureWithSentQuestion(t)
			f.runJobsAfter(0, time.Hour)

			f.storeMessage(imap.RoleInbox, header, f.clock.Now())
			f.runJobsAfter(0, threeDays-time.Hour)

			assert.Equal(t, model.FollowUpStateAwaitingThem, f.loadThread().FollowUpState)
		})
	}
}

func TestAutomaticReplyDuringQuestionDetectionReusesItsResult(t *testing.T) {
	f := newFixtureWithSentQuestion(t)
	finishDetection := f.startSlowTriage()

	f.storeMessage(imap.RoleInbox, automaticHeader, f.clock.Now())
	f.runDueJobs()
	finishDetection()
	f.runDueJobs()

	assert.Equal(t, model.List[string]{question}, f.loadThread().OpenQuestions)
	assert.Equal(t, 2, f.countCalls())
}

func TestQuestionImportedAfterItsAutomaticReplyIsFound(t *testing.T) {
	f := newFixture(t)
	f.isBacklog = true
	f.provider.SetQuestions(question)
	f.storeMessage(imap.RoleInbox, automaticHeader, f.clock.Now())
	finishTriage := f.startSlowTriage()

	f.storeMessage(imap.RoleSent, outgoingHeader, f.clock.Now().Add(-threeDays))
	finishTriage()
	f.runDueJobs()

	assert.Equal(t, model.FollowUpStateAwaitingThem, f.loadThread().FollowUpState)
}

func TestSlowResultDoesNotReopenFollowUpMarkedDone(t *testing.T) {
	f := newFixture(t)
	f.provider.SetTriageResult(newUrgentResult())
	f.receiveMessage()
	finishTriage := f.startSlowTriage()
	f.updateThread(model.Thread{FollowUpState: model.FollowUpStateDone})

	finishTriage()

	assert.Equal(t, model.FollowUpStateDone, f.loadThread().FollowUpState)
}

func TestFollowUpSnoozeEnds(t *testing.T) {
	f := newFixtureWithSentQuestion(t)
	f.runJobsAfter(threeDays)
	f.updateThread(model.Thread{FollowUpSnoozeUntil: new(f.clock.Now().Add(time.Hour))})

	f.runJobsAfter(time.Hour)

	assert.Nil(t, f.loadThread().FollowUpSnoozeUntil)
}

func TestOutgoingQuestionIsFoundAfterModelOutage(t *testing.T) {
	f := newFixtureWithSentQuestion(t)
	f.provider.SetError(assert.AnError)
	f.runJobsAfter(0, time.Minute, time.Minute, time.Minute)

	f.provider.SetError(nil)
	f.runJobsAfter(time.Hour, threeDays)

	assert.Equal(t, model.FollowUpStateAwaitingThem, f.loadThread().FollowUpState)
}
