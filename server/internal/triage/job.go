package triage

import (
	"context"
	"errors"
	"fmt"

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

// TriageThread makes one attempt at a thread that is due, and otherwise does nothing. Its lease names
// the newest message and not the thread, so that new mail does not wait for a slow call.
func (service *Service) TriageThread(ctx context.Context, threadID uuid.UUID) error {
	var unleased model.Thread
	if err := service.queryDueThread(ctx, threadID).Select("last_message_id").Take(&unleased).Error; err != nil {
		return ignoreNotFound(fmt.Errorf("find last message of due thread %s: %w", threadID, err))
	}
	return queue.RunWithLease(ctx, service.DB, queue.TriageThread, unleased.LastMessageID, func(ctx context.Context) error {
		// The previous holder may have finished this work, or new mail may have arrived, since the first read.
		input, err := service.loadSnapshot(ctx, threadID)
		if err != nil || input.thread.LastMessageID != unleased.LastMessageID {
			return ignoreNotFound(err)
		}
		if input.humanMessage == nil || input.humanMessage.ID == input.thread.LastMessageID {
			return service.runAttempt(ctx, input)
		}
		// An automatic reply waits for the call on the message before it, whose questions it reuses.
		return queue.RunWithLease(ctx, service.DB, queue.TriageThread, input.humanMessage.ID, func(ctx context.Context) error {
			return service.runAttempt(ctx, input)
		})
	})
}

func (service *Service) queryDueThread(ctx context.Context, threadID uuid.UUID) *gorm.DB {
	return service.DB.WithContext(ctx).Scopes(model.WithThreadID(threadID)).Where("triage_due_at <= ?", service.Clock.Now())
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
	err := service.queryDueThread(ctx, threadID).Take(&loaded.thread).Error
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

func (input snapshot) getNewestMessage() model.Message { return input.messages[len(input.messages)-1] }

func ignoreNotFound(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	return err
}
