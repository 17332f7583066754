package draft

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
)

// queryQueueHeads selects the first unsent draft of each mailbox, if its next attempt is due.
func (service *Service) queryQueueHeads(ctx context.Context) *gorm.DB {
	db, now := service.DB.WithContext(ctx), service.Clock.Now()
	heads := db.Model(&Draft{}).Select("DISTINCT ON (mailbox_id) id, mailbox_id, next_attempt_at").
		Where("next_attempt_at IS NOT NULL AND send_state <> ? AND due_at <= ?", api.SendStateSent, now).
		Order("mailbox_id, due_at, submission_id")
	return db.Table("(?) AS heads", heads).Where("next_attempt_at <= ?", now)
}

func (service *Service) findDraftIDsToSend(ctx context.Context) ([]uuid.UUID, error) {
	return database.PluckIDs(service.queryQueueHeads(ctx).Scopes(queue.WithoutLease(queue.SendDraft, "heads.mailbox_id")))
}

// findQueueHeadID returns at most one ID.
func (service *Service) findQueueHeadID(ctx context.Context, mailboxID uuid.UUID) ([]uuid.UUID, error) {
	return database.PluckIDs(service.queryQueueHeads(ctx).Where("mailbox_id = ?", mailboxID))
}

// processSendQueue handles the first draft in the queue that draftID belongs to. The lease is on
// the mailbox, so its drafts leave in order, on one connection at a time.
func (service *Service) processSendQueue(ctx context.Context, draftID uuid.UUID) error {
	var draft Draft
	if err := service.DB.WithContext(ctx).Select("mailbox_id").Take(&draft, "id = ?", draftID).Error; err != nil {
		return ignoreObsolete(err)
	}
	var processedIDs []uuid.UUID
	err := queue.RunWithLease(ctx, service.DB, queue.SendDraft, draft.MailboxID, func(ctx context.Context) (err error) {
		if processedIDs, err = service.findQueueHeadID(ctx, draft.MailboxID); len(processedIDs) == 0 {
			return err
		}
		return ignoreObsolete(service.processDraft(ctx, processedIDs[0]))
	})
	if err != nil || len(processedIDs) == 0 {
		return err
	}
	// The tasks of the drafts behind this one found the lease taken.
	nextIDs, err := service.findQueueHeadID(ctx, draft.MailboxID)
	service.Queue.Enqueue(ctx, queue.SendDraft, nextIDs...)
	return err
}

// processDraft runs under the lease, so a draft that it finds sending has no attempt in progress:
// its connection broke after the data, or its process died.
func (service *Service) processDraft(ctx context.Context, draftID uuid.UUID) error {
	draft, err := findDraft(service.DB.WithContext(ctx), draftID, service.dueIn(api.SendStateQueued, api.SendStateSending))
	if err != nil {
		return err
	}
	switch {
	case draft.IsAccepted:
		return service.markSent(ctx, &draft)
	case draft.SubmittedAt != nil:
		return service.resolveUnknownOutcome(ctx, &draft)
	default:
		return service.attemptDelivery(ctx, &draft)
	}
}

// resolveUnknownOutcome searches Sent for an earlier submission. The message is submitted again
// only when the author has asked for a retry and Sent is known not to hold it.
func (service *Service) resolveUnknownOutcome(ctx context.Context, draft *Draft) error {
	isInSent, err := service.SentMailbox.HasSentMessage(ctx, draft.MailboxID, draft.ProviderMessageID)
	switch {
	case isInSent:
		return service.markSent(ctx, draft)
	case draft.SendState == api.SendStateSending:
		return service.markFailed(ctx, draft, sendFailure{code: api.ErrorCodeMayHaveBeenSent})
	case err != nil:
		return service.recordFailure(ctx, draft, err)
	default:
		return service.attemptDelivery(ctx, draft)
	}
}

// dueIn is a scope for drafts in one of sendStates whose next attempt is due.
func (service *Service) dueIn(sendStates ...api.SendState) model.Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("send_state IN ? AND next_attempt_at <= ?", sendStates, service.Clock.Now())
	}
}

// ignoreObsolete drops the errors of a job whose draft was deleted or changed after it was enqueued.
func ignoreObsolete(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, errSuperseded) {
		return nil
	}
	return err
}
