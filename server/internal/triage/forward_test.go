package triage_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
)

const forwardedEmail = "---------- Forwarded message ----------\r\nFrom: " + senderAddress + "\r\nSubject: Plan\r\nTo: " + ownAddress + "\r\n\r\n" + question

func newFixtureWithReceivedQuestion(t *testing.T) *fixture {
	f := newFixture(t)
	f.provider.SetTriageResult(newUrgentResult())
	f.receiveMessage()
	f.runDueJobs()
	f.clock.Advance(time.Hour)
	return f
}

func (f *fixture) forwardMessage(note string) {
	header := "From: " + ownAddress + "\r\nTo: theo@studio.example\r\nSubject: Fwd: Plan"
	f.storeMessageWithBody(imap.RoleSent, header, note+"\r\n\r\n"+forwardedEmail, f.clock.Now())
}

func TestForwardedQuestionStillAwaitsAReply(t *testing.T) {
	for name, note := range map[string]string{"with a note": "For your information.", "without a note": ""} {
		t.Run(name, func(t *testing.T) {
			f := newFixtureWithReceivedQuestion(t)

			f.forwardMessage(note)
			f.runDueJobs()

			assert.Equal(t, model.FollowUpStateAwaitingMe, f.loadThread().FollowUpState)
		})
	}
}

func TestOnlyTheNoteOfAForwardIsSearchedForQuestions(t *testing.T) {
	f := newFixtureWithReceivedQuestion(t)

	f.forwardMessage("For your information.")
	f.runDueJobs()

	assert.Equal(t, "For your information.", f.provider.ListInputs()[1].(ai.Thread).Messages[0].Text)
}

func TestForwardThatAsksSomethingAwaitsItsRecipient(t *testing.T) {
	f := newFixtureWithReceivedQuestion(t)
	f.provider.SetQuestions("Can you take this?")

	f.forwardMessage("Can you take this?")
	f.runJobsAfter(0, threeDays)

	assert.Equal(t, model.FollowUpStateAwaitingThem, f.loadThread().FollowUpState)
}
