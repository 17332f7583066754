package triage

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/followup"
	"dunlin/server/internal/mail/quote"
	"dunlin/server/internal/model"
)

// analysis is what one attempt learned from the model.
type analysis struct {
	// result is nil when the thread needed no triage, AI is off, or the attempt failed.
	result *ai.TriageResult
	// questions are those of the last message that a person wrote.
	questions []string
	// forwardedMessage is set when that message is a forward that asks nothing. It is the message
	// before the forward, and questions are its own.
	forwardedMessage *model.Message
	hasFailed        bool
}

type messageQuestions struct {
	MessageID uuid.UUID `gorm:"primaryKey"`
	Questions model.List[string]
}

// analyzeThread makes at most one model call per message: a triage call also finds the questions of
// the newest message, so DetectQuestion runs only for a message that gets no triage call.
func (service *Service) analyzeThread(ctx context.Context, input snapshot) (analysis, error) {
	var output analysis
	if !input.mailbox.AIEnabled || input.mailbox.RemovedAt != nil {
		return output, nil
	}
	isPending := input.thread.TriageState == model.TriageStatePending
	newestMessage := input.getNewestMessage()
	usesTriageQuestions := isPending && !newestMessage.IsAutomatic && !followup.IsOwnForward(newestMessage)

	if input.humanMessage != nil && !usesTriageQuestions {
		var err error
		if output, err = service.findOpenQuestions(ctx, input); err != nil {
			return output, err
		}
	}
	if !isPending {
		return output, nil
	}

	signals, err := service.loadSignals(ctx, input)
	if err != nil {
		return output, err
	}
	result, err := service.provider.TriageThread(ctx, ai.TriageRequest{Signals: signals, Thread: ai.BuildThread(input.thread.Subject, input.messages)})
	if err != nil {
		return output, fmt.Errorf("triage thread %s: %w", input.thread.ID, err)
	}
	output.result = &result
	if !usesTriageQuestions {
		return output, nil
	}
	output.questions = result.Questions
	return output, service.storeQuestions(ctx, newestMessage.ID, result.Questions)
}

// findOpenQuestions looks past a forward that asks nothing, since forwarding an email does not answer it.
func (service *Service) findOpenQuestions(ctx context.Context, input snapshot) (output analysis, err error) {
	output.questions, err = service.getQuestions(ctx, input.thread, *input.humanMessage)
	if err != nil || len(output.questions) > 0 || !followup.IsOwnForward(*input.humanMessage) {
		return output, err
	}
	if message, isFound := followup.FindLastHumanMessage(followup.TrimForwards(input.messages)); isFound {
		output.forwardedMessage = &message
		output.questions, err = service.getQuestions(ctx, input.thread, message)
	}
	return output, err
}

// getQuestions returns the stored questions of message, or else asks the model.
func (service *Service) getQuestions(ctx context.Context, thread model.Thread, message model.Message) ([]string, error) {
	var stored messageQuestions
	err := service.DB.WithContext(ctx).Take(&stored, "message_id = ?", message.ID).Error
	if err == nil {
		return stored.Questions, nil
	}
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, fmt.Errorf("load questions of message %s: %w", message.ID, err)
	}
	if message.Direction == model.DirectionIn && thread.TriageState != model.TriageStatePending {
		// Deferred incoming mail reaches the model only when the user opens it.
		return nil, nil
	}
	if followup.IsOwnForward(message) {
		// The questions in the forwarded email are its sender's.
		message.BodyText, message.BodyHTML = quote.GetForwardNote(quote.GetVisibleText(message.BodyText, message.BodyHTML)), ""
		if message.BodyText == "" {
			return nil, nil
		}
	}

	questions, err := service.provider.DetectQuestion(ctx, ai.BuildThread(thread.Subject, []model.Message{message}))
	if err != nil {
		return nil, fmt.Errorf("detect questions in message %s: %w", message.ID, err)
	}
	return questions, service.storeQuestions(ctx, message.ID, questions)
}

func (service *Service) storeQuestions(ctx context.Context, messageID uuid.UUID, questions []string) error {
	err := service.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).
		Create(&messageQuestions{MessageID: messageID, Questions: questions}).Error
	if err != nil {
		return fmt.Errorf("store questions of message %s: %w", messageID, err)
	}
	return nil
}

func (service *Service) loadSignals(ctx context.Context, input snapshot) (ai.Signals, error) {
	for _, message := range slices.Backward(input.messages) {
		if message.Direction != model.DirectionIn {
			continue
		}
		signals := ai.Signals{IsMailingList: message.IsBulk, IsAutomatic: message.IsAutomatic}
		err := service.DB.WithContext(ctx).Raw(
			"SELECT EXISTS (SELECT FROM thread_participants WHERE mailbox_id = ? AND address = ? AND is_written_to)",
			input.mailbox.ID, message.Sender.Address,
		).Scan(&signals.HasWrittenToSender).Error
		if err != nil {
			return ai.Signals{}, fmt.Errorf("load sender history of message %s: %w", message.ID, err)
		}
		return signals, nil
	}
	return ai.Signals{}, nil
}
