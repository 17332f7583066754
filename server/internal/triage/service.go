// Package triage sorts and summarizes threads with one model call per new message, applies sorting
// rules, and keeps follow-ups current.
package triage

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dunlin/server/internal/ai"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
)

// maxDueThreadCount bounds the tasks that one poll enqueues.
const maxDueThreadCount = 200

// Service runs the triage and follow-up jobs and manages sorting rules.
type Service struct {
	platform.Infrastructure
	provider ai.Provider
}

// NewService returns a Service that validates provider's output.
func NewService(infrastructure platform.Infrastructure, provider ai.Provider) *Service {
	return &Service{Infrastructure: infrastructure, provider: ai.WithValidation(provider)}
}

// ListJobs returns the service's background work.
func (service *Service) ListJobs() []queue.Job {
	return []queue.Job{
		{
			Type:    queue.TriageThread,
			Handle:  service.TriageThread,
			FindDue: func(ctx context.Context) ([]uuid.UUID, error) { return service.findDueThreadIDs(ctx, "NOT is_backlog") },
		},
		{
			Type:    queue.TriageBacklogThread,
			Handle:  service.TriageThread,
			FindDue: func(ctx context.Context) ([]uuid.UUID, error) { return service.findDueThreadIDs(ctx, "is_backlog") },
		},
		{Type: queue.UpdateFollowUp, Handle: service.UpdateFollowUp, FindDue: service.findDueFollowUpThreadIDs},
	}
}

// RequestTriage moves a deferred or failed thread to pending, ahead of any backlog. It skips
// trash and spam, whose bodies are not synced.
func (service *Service) RequestTriage(ctx context.Context, userID, threadID uuid.UUID) error {
	db := service.DB.WithContext(ctx)
	thread, err := model.FindAccessibleThread(db, userID, threadID)
	if err != nil {
		return err
	}
	if _, err := ai.FindEnabledMailbox(db, userID, thread.MailboxID); err != nil {
		return err
	}

	result := db.Model(&model.Thread{}).Scopes(model.NotDiscarded).
		Where("id = ? AND triage_state IN ?", thread.ID, []model.TriageState{model.TriageStateDeferred, model.TriageStateFailed}).
		Updates(map[string]any{"triage_state": model.TriageStatePending, "triage_due_at": service.Clock.Now(), "triage_attempt_count": 0})
	if result.Error != nil {
		return fmt.Errorf("request triage of thread %s: %w", thread.ID, result.Error)
	}
	if result.RowsAffected > 0 {
		service.Events.PublishThreadsChanged(ctx, thread.MailboxID, thread.ID)
	}
	service.Queue.Enqueue(ctx, queue.TriageThread, thread.ID)
	return nil
}

func (service *Service) findDueThreadIDs(ctx context.Context, backlogCondition string) ([]uuid.UUID, error) {
	return database.PluckIDs(service.DB.WithContext(ctx).Model(&model.Thread{}).
		Where("triage_due_at <= ?", service.Clock.Now()).Where(backlogCondition).
		Scopes(queue.WithoutLease(queue.TriageThread, "threads.last_message_id")).
		Order("last_message_at DESC").Limit(maxDueThreadCount))
}
