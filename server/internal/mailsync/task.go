package mailsync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dunlin/server/internal/ingest"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/queue"
)

// maxTaskDuration ends a task before its queue timeout; a new task carries on.
const maxTaskDuration = 25 * time.Minute

// runTask runs work on a new connection under the lease of taskType, and records a failure.
func (service *Service) runTask(ctx context.Context, taskType queue.TaskType, mailboxID uuid.UUID, work func(*session, context.Context) error) error {
	isUnfinished := false
	err := queue.RunWithLease(ctx, service.DB, taskType, mailboxID, func(ctx context.Context) error {
		var mailbox model.Mailbox
		// A task can wait in the queue, with duplicates, until long after it was due.
		result := service.querySyncedMailboxes(ctx).Scopes(withDueTask(taskType)).Find(&mailbox, "id = ?", mailboxID)
		if result.RowsAffected == 0 {
			return result.Error
		}
		workCtx, cancel := context.WithTimeout(ctx, maxTaskDuration)
		defer cancel()
		err := service.runSession(workCtx, mailbox, work)
		if err == nil || ctx.Err() != nil {
			return err
		}
		if isUnfinished = workCtx.Err() != nil || errors.Is(err, ingest.ErrMailboxDisconnected); isUnfinished {
			return nil
		}
		return errors.Join(err, service.recordFailure(ctx, taskType, mailbox, err))
	})
	if err != nil {
		return fmt.Errorf("sync mailbox %s: %w", mailboxID, err)
	}
	// The next task logs in with a reconnected mailbox's new credentials, and ends at once for a removed one.
	if isUnfinished {
		service.Queue.Enqueue(ctx, taskType, mailboxID)
	}
	return nil
}
