package followup

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dunlin/server/internal/model"
)

func TestEvaluateMessage(t *testing.T) {
	sentAt := time.Date(2027, time.January, 4, 9, 0, 0, 0, time.UTC)
	questions := []string{"Does Friday work?"}
	incoming := model.Message{Direction: model.DirectionIn, SentAt: sentAt}
	outgoing := model.Message{Direction: model.DirectionOut, SentAt: sentAt}
	bulk := model.Message{Direction: model.DirectionIn, SentAt: sentAt, IsBulk: true}

	for name, testCase := range map[string]struct {
		message   model.Message
		questions []string
		age       time.Duration
		expected  FollowUp
	}{
		"incoming question awaits the user at once": {
			incoming, questions, 0, FollowUp{State: model.FollowUpStateAwaitingMe, OpenQuestions: questions, Since: &sentAt},
		},
		"outgoing question is not due before 3 days": {
			outgoing, questions, 72*time.Hour - time.Second,
			FollowUp{State: model.FollowUpStateNone, OpenQuestions: questions, DueAt: new(sentAt.Add(72 * time.Hour))},
		},
		"outgoing question awaits them after 3 days": {
			outgoing, questions, 72 * time.Hour, FollowUp{State: model.FollowUpStateAwaitingThem, OpenQuestions: questions, Since: &sentAt},
		},
		"question older than 30 days awaits nobody": {
			incoming, questions, 31 * 24 * time.Hour, FollowUp{State: model.FollowUpStateNone, OpenQuestions: questions},
		},
		"statement awaits nobody": {outgoing, nil, 96 * time.Hour, FollowUp{State: model.FollowUpStateNone}},
		"bulk mail awaits nobody": {bulk, questions, 0, FollowUp{State: model.FollowUpStateNone}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, EvaluateMessage(testCase.message, testCase.questions, sentAt.Add(testCase.age)))
		})
	}
}

func TestFindLastHumanMessageSkipsAutomaticMail(t *testing.T) {
	actual, _ := FindLastHumanMessage([]model.Message{{Subject: "First"}, {Subject: "Question"}, {Subject: "Away", IsAutomatic: true}})

	assert.Equal(t, "Question", actual.Subject)
}

func TestRemoveLaterForwardsEndsWithTheAskingMessage(t *testing.T) {
	askedAt := time.Date(2027, time.January, 4, 9, 0, 0, 0, time.UTC)
	question := model.Message{Subject: "Plan", Direction: model.DirectionOut, SentAt: askedAt}
	forward := model.Message{Subject: "Fwd: Plan", Direction: model.DirectionOut, SentAt: askedAt.Add(time.Hour)}
	messages := []model.Message{question, forward}

	for index, askingMessage := range messages {
		thread := model.Thread{FollowUpState: model.FollowUpStateAwaitingThem, FollowUpSince: &askingMessage.SentAt}

		assert.Equal(t, messages[:index+1], RemoveLaterForwards(thread, messages), askingMessage.Subject)
	}
}
