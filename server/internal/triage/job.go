package triage

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/followup"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/queue"
)

// snapshot is a thread as it was when an attempt started.
type snapshot struct {
	thread   model.Thread
	mailbox  model.Mailbox
	messages []model.Message
	// humanMessage is the last message that a person wrote, or nil.
	humanMessage *model.Message
}

// TriageThread makes one attempt at a thread that is due, and otherwise does nothing.
func (service *Service) TriageThread(ctx context.Context, threadID uuid.UUID) error {
	unleased, err := service.loadSnapshot(ctx, threadID)
	if err != nil {
		return ignoreNotFound(err)
	}
	return service.runWithLeases(ctx, unleased.listLeaseIDs(), func(ctx context.Context) error {
		// The previous holder may have finished this work, or new mail may have arrived, since the first read.
		leased, err := service.loadSnapshot(ctx, threadID)
		if err != nil || !slices.Equal(leased.listLeaseIDs(), unleased.listLeaseIDs()) {
			return ignoreNotFound(err)
		}
		return service.runAttempt(ctx, leased)
	})
}

func (service *Service) runWithLeases(ctx context.Context, messageIDs []uuid.UUID, work func(context.Context) error) error {
	if len(messageIDs) == 0 {
		return work(ctx)
	}
	return queue.RunWithLease(ctx, service.DB, queue.TriageThread, messageIDs[0], func(ctx context.Context) error {
		return service.runWithLeases(ctx, messageIDs[1:], work)
	})
}

func (service *Service) runAttempt(ctx context.Context, input snapshot) error {
	output, analysisErr := service.analyzeThread(ctx, input)
	if ctx.Err() != nil {
		// A shutdown or a lost lease does not count as an attempt.
		return ctx.Err()
	}
	if analysisErr != nil {
		if delay, isRetryable := getRetryDelay(analysisErr, input.thread.TriageAttemptCount); isRetryable {
			return errors.Join(analysisErr, service.scheduleRetry(ctx, input.thread, delay))
		}
		if input.thread.TriageState != model.TriageStatePending && input.thread.TriageAttemptCount < maxQuestionRetryCount {
			return errors.Join(analysisErr, service.scheduleRetry(ctx, input.thread, questionRetryDelay))
		}
		output.hasFailed = true
	}
	return errors.Join(analysisErr, service.storeAnalysis(ctx, input, output))
}

// loadSnapshot wraps gorm.ErrRecordNotFound when the thread is gone or not due.
func (service *Service) loadSnapshot(ctx context.Context, threadID uuid.UUID) (snapshot, error) {
	db := service.DB.WithContext(ctx)
	var loaded snapshot
	err := db.Scopes(model.WithThreadID(threadID)).Take(&loaded.thread, "triage_due_at <= ?", service.Clock.Now()).Error
	if err != nil {
		return snapshot{}, fmt.Errorf("load due thread %s: %w", threadID, err)
	}
	if err := db.Take(&loaded.mailbox, "id = ?", loaded.thread.MailboxID).Error; err != nil {
		return snapshot{}, fmt.Errorf("load mailbox of thread %s: %w", threadID, err)
	}
	if loaded.messages, err = ai.LoadRecentMessages(db, loaded.thread.ID); err != nil {
		return snapshot{}, err
	}
	if len(loaded.messages) == 0 {
		return snapshot{}, fmt.Errorf("thread %s was merged during the read: %w", threadID, gorm.ErrRecordNotFound)
	}
	if message, isFound := followup.FindLastHumanMessage(loaded.messages); isFound {
		loaded.humanMessage = &message
	}
	return loaded, nil
}

// listLeaseIDs names the work by its messages and not its thread, so that new mail does not wait for
// a slow call. An automatic reply does wait, because it reuses the questions that the call finds.
func (input snapshot) listLeaseIDs() []uuid.UUID {
	if input.humanMessage == nil || input.humanMessage.ID == input.thread.LastMessageID {
		return []uuid.UUID{input.thread.LastMessageID}
	}
	return []uuid.UUID{input.thread.LastMessageID, input.humanMessage.ID}
}

func (input snapshot) getNewestMessage() model.Message { return input.messages[len(input.messages)-1] }

func ignoreNotFound(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	return err
}
