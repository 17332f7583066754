package draft

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/ingest"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
)

const (
	// sentCopyDelay is the time that a provider gets to store its own copy before Sent is searched.
	sentCopyDelay = 3 * time.Second
	// maxSentCopyAttemptCount spans about a week of retries.
	maxSentCopyAttemptCount = 200
)

// selfCopyingSMTPHosts store a Sent copy also for a mailbox that is connected with a password.
var selfCopyingSMTPHosts = []string{"smtp.gmail.com", "smtp.googlemail.com"}

// markSent first adds the message to its thread, so that a client never sees a sent draft whose
// message is missing. Should that fail, the message arrives with its Sent copy.
func (service *Service) markSent(ctx context.Context, draft *Draft) error {
	ingestCtx, cancel := context.WithTimeout(ctx, recordTimeout)
	defer cancel()
	if _, err := service.ingestSentMessage(ingestCtx, *draft); err != nil {
		service.Logger.WarnContext(ctx, "add sent message to its thread", "draftId", draft.ID, "error", err)
	}

	sent := draft.Delivery
	sent.SendState, sent.AttemptCount = api.SendStateSent, 0
	sent.NextAttemptAt = new(service.Clock.Now().Add(sentCopyDelay))
	var thread model.Thread
	var isTeamReply bool
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if thread, isTeamReply, err = recordReplyActivity(tx, *draft); err != nil {
			return err
		}
		return saveDelivery(tx, draft, sent)
	})
	if err != nil {
		return err
	}
	service.publishChange(ctx, *draft)
	if isTeamReply {
		service.Events.PublishCommentsChanged(ctx, thread)
	}
	return nil
}

func recordReplyActivity(tx *gorm.DB, draft Draft) (thread model.Thread, isTeamReply bool, err error) {
	if thread, isTeamReply, err = findRepliedTeamThread(tx.Scopes(database.ForUpdate), draft); !isTeamReply {
		return thread, false, err
	}
	activity := model.Activity{ID: model.NewID(), ThreadID: thread.ID, Kind: model.ActivityKindReplied, ActorUserID: &draft.AuthorUserID}
	if err := tx.Create(&activity).Error; err != nil {
		return thread, false, fmt.Errorf("record reply in thread %s: %w", thread.ID, err)
	}
	return thread, true, nil
}

// ingestSentMessage is idempotent, and returns the sender's copy of the message.
func (service *Service) ingestSentMessage(ctx context.Context, draft Draft) ([]byte, error) {
	message, err := service.buildMessage(ctx, draft, *draft.SubmittedAt)
	if err != nil {
		return nil, err
	}
	raw, err := message.EncodeSentCopy()
	if err != nil {
		return nil, err
	}
	_, err = service.Ingest.StoreSentMessage(ctx, ingest.SentMessage{MailboxID: draft.MailboxID, DraftID: draft.ID, ThreadID: draft.ThreadID, Raw: raw})
	return raw, err
}

func (service *Service) findDraftIDsToCopy(ctx context.Context) ([]uuid.UUID, error) {
	return database.PluckIDs(service.DB.WithContext(ctx).Model(&Draft{}).
		Scopes(service.dueIn(api.SendStateSent), queue.WithoutLease(queue.StoreSentCopy, "drafts.id")))
}

// storeSentCopy is a job of its own, so that a failed APPEND is retried without another delivery.
func (service *Service) storeSentCopy(ctx context.Context, draftID uuid.UUID) error {
	return queue.RunWithLease(ctx, service.DB, queue.StoreSentCopy, draftID, func(ctx context.Context) error {
		db := service.DB.WithContext(ctx)
		draft, err := findDraft(db, draftID, service.dueIn(api.SendStateSent))
		if err != nil {
			return ignoreObsolete(err)
		}
		copyErr := service.appendSentCopy(ctx, draft)
		if copyErr != nil && draft.AttemptCount < maxSentCopyAttemptCount {
			return errors.Join(copyErr, saveDelivery(db, &draft, service.scheduleRetry(draft.Delivery)))
		}
		completed := draft.Delivery
		completed.NextAttemptAt = nil
		if err := saveDelivery(db, &draft, completed); err != nil {
			return err
		}
		service.deleteUploadObjects(ctx, draft.Uploads...)
		return copyErr
	})
}

func (service *Service) appendSentCopy(ctx context.Context, draft Draft) error {
	var mailbox model.Mailbox
	if err := service.DB.WithContext(ctx).Take(&mailbox, "id = ? AND removed_at IS NULL", draft.MailboxID).Error; err != nil {
		return ignoreObsolete(err)
	}
	if storesOwnSentCopy(mailbox) {
		return nil
	}
	// Repeating a rejected login can lock the account.
	if mailbox.SyncState == model.SyncStateAuthError {
		return fmt.Errorf("mailbox %s must be reconnected before its Sent copy is stored", mailbox.ID)
	}
	raw, err := service.ingestSentMessage(ctx, draft)
	if err != nil {
		return err
	}
	return service.SentMailbox.AppendSentMessage(ctx, mailbox.ID, draft.ProviderMessageID, raw)
}

// storesOwnSentCopy is false for a delegate, because Microsoft stores that copy in the delegate's
// own Sent Items. Any provider that is not known to store one is searched before the APPEND.
func storesOwnSentCopy(mailbox model.Mailbox) bool {
	if mailbox.Provider == model.ProviderIMAP {
		return slices.Contains(selfCopyingSMTPHosts, mailbox.SMTP.Host)
	}
	return !mailbox.IsDelegated
}
