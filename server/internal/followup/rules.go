// Package followup decides who owes a reply in a thread. It reads no database and no clock.
package followup

import (
	"slices"
	"time"

	"dunlin/server/internal/mail/quote"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

// ReplyTimeout is how long an outgoing question may stay unanswered before it is awaitingThem.
const ReplyTimeout = 3 * 24 * time.Hour

// FollowUp is the follow-up of one thread.
type FollowUp struct {
	State         model.FollowUpState
	OpenQuestions []string
	// Since is the time of the asking message, for awaitingMe and awaitingThem.
	Since *time.Time
	// DueAt is when State changes from none to awaitingThem.
	DueAt *time.Time
}

// FindLastHumanMessage returns the newest of messages, which are oldest first, that a person wrote.
// An automatic reply or a bounce is not a reply.
func FindLastHumanMessage(messages []model.Message) (message model.Message, isFound bool) {
	for _, message := range slices.Backward(messages) {
		if !message.IsAutomatic {
			return message, true
		}
	}
	return model.Message{}, false
}

// IsOwnForward reports whether the user passed an email on with message, which does not answer it.
func IsOwnForward(message model.Message) bool {
	return message.Direction == model.DirectionOut && quote.IsForwardSubject(message.Subject)
}

// TrimForwards returns messages, which are oldest first, up to the last one that a person wrote other
// than the user's forwards.
func TrimForwards(messages []model.Message) []model.Message {
	for index, message := range slices.Backward(messages) {
		if !message.IsAutomatic && !IsOwnForward(message) {
			return messages[:index+1]
		}
	}
	return nil
}

// RemoveLaterForwards returns messages without the user's forwards that follow the thread's open
// question, so that a reply or a nudge addresses that question.
func RemoveLaterForwards(thread model.Thread, messages []model.Message) []model.Message {
	if thread.FollowUpSince == nil || thread.FollowUpState == model.FollowUpStateDone {
		return messages
	}
	return sliceutil.Filter(messages, func(message model.Message) bool {
		return !IsOwnForward(message) || !message.SentAt.After(*thread.FollowUpSince)
	})
}

// EvaluateMessage returns the follow-up of a thread whose last human message asks questions.
func EvaluateMessage(message model.Message, questions []string, now time.Time) FollowUp {
	dueAt := message.SentAt.Add(ReplyTimeout)
	switch {
	case len(questions) == 0 || message.IsBulk:
		return FollowUp{State: model.FollowUpStateNone}
	case now.Sub(message.SentAt) > model.MaxQuestionAge:
		return FollowUp{State: model.FollowUpStateNone, OpenQuestions: questions}
	case message.Direction == model.DirectionIn:
		return FollowUp{State: model.FollowUpStateAwaitingMe, OpenQuestions: questions, Since: &message.SentAt}
	case now.Before(dueAt):
		return FollowUp{State: model.FollowUpStateNone, OpenQuestions: questions, DueAt: &dueAt}
	default:
		return FollowUp{State: model.FollowUpStateAwaitingThem, OpenQuestions: questions, Since: &message.SentAt}
	}
}
