package triage

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/followup"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
)

// unchangedSince selects thread only while it has the same newest message and triage state, which
// keeps a slow result from overwriting a newer one.
func unchangedSince(thread model.Thread) model.Scope {
	return func(db *gorm.DB) *gorm.DB {
		return model.WithThreadID(thread.ID)(db).
			Where("last_message_id = ? AND triage_state = ?", thread.LastMessageID, thread.TriageState)
	}
}

// storeAnalysis reads the thread again under a lock, so that it sees manual changes made during the call.
func (service *Service) storeAnalysis(ctx context.Context, input snapshot, output analysis) error {
	var thread model.Thread
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Scopes(database.ForUpdate, unchangedSince(input.thread)).Take(&thread).Error; err != nil {
			return err
		}
		rule, err := findSortingRule(tx, input.mailbox.Owner, thread.Correspondent.Address)
		if err != nil {
			return err
		}
		applyTriage(&thread, output)
		rule.applyTo(&thread)
		if message := cmp.Or(output.forwardedMessage, input.humanMessage); message != nil {
			applyFollowUp(&thread, *message, output.questions, service.Clock.Now())
		}
		// An older message that was imported during the call may be the last one that a person wrote.
		if thread.MessageCount == input.thread.MessageCount {
			thread.TriageDueAt = nil
		}

		err = tx.Select(
			"triage_state", "triage_due_at", "category", "priority", "is_priority_from_rule", "priority_reason",
			"summary", "summary_lang", "open_questions", "follow_up_state", "follow_up_since", "follow_up_due_at",
		).Updates(&thread).Error
		if err != nil || !isPriorityMail(thread, input.getNewestMessage()) {
			return err
		}
		return model.CreateThreadNotifications(tx, thread, model.NotificationKindPriorityMail, thread.LastMessageID)
	})
	if err != nil {
		return ignoreNotFound(fmt.Errorf("store triage of thread %s: %w", input.thread.ID, err))
	}

	service.Events.PublishThreadsChanged(ctx, thread.MailboxID, thread.ID)
	if isPriorityMail(thread, input.getNewestMessage()) {
		service.Queue.Enqueue(ctx, queue.DeliverNotifications, thread.LastMessageID)
	}
	return nil
}

func applyTriage(thread *model.Thread, output analysis) {
	switch {
	case thread.TriageState != model.TriageStatePending:
	case output.result != nil:
		thread.TriageState = model.TriageStateDone
		applyResult(thread, *output.result)
	case output.hasFailed:
		thread.TriageState = model.TriageStateFailed
		applyResult(thread, ai.TriageResult{Category: model.CategoryOther, Priority: model.PriorityNormal})
	default:
		// AI was turned off after the message arrived.
		thread.TriageState = model.TriageStateDeferred
	}
}

func applyResult(thread *model.Thread, result ai.TriageResult) {
	thread.Summary, thread.SummaryLang = result.Summary, result.Language
	if !thread.IsCategoryManual {
		thread.Category = result.Category
	}
	if !thread.IsPriorityManual {
		thread.Priority, thread.PriorityReason, thread.IsPriorityFromRule = result.Priority, result.Reason, false
	}
}

// applyFollowUp leaves any state but none alone: a new message resets it to none, so another value
// is the user's "done" or was already computed for this message.
func applyFollowUp(thread *model.Thread, message model.Message, questions []string, now time.Time) {
	followUp := followup.EvaluateMessage(message, questions, now)
	if len(thread.OpenQuestions) == 0 {
		thread.OpenQuestions = followUp.OpenQuestions
	}
	isDiscarded := thread.Status == model.ThreadStatusTrashed || thread.Status == model.ThreadStatusSpam
	if thread.FollowUpState == model.FollowUpStateNone && thread.FollowUpDueAt == nil && !isDiscarded {
		thread.FollowUpState, thread.FollowUpSince, thread.FollowUpDueAt = followUp.State, followUp.Since, followUp.DueAt
	}
}

func isPriorityMail(thread model.Thread, newestMessage model.Message) bool {
	return thread.Priority == model.PriorityHigh && thread.Status == model.ThreadStatusOpen &&
		!thread.IsBacklog && !thread.IsRead && newestMessage.Direction == model.DirectionIn
}
