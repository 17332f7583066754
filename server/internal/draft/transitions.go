package draft

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/mail/smtp"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
	"dunlin/server/internal/platform/queue"
)

// QueueDraft moves an editing draft to queued, and returns any other draft unchanged.
func (service *Service) QueueDraft(ctx context.Context, userID, draftID uuid.UUID, request api.SendOptions) (Draft, error) {
	var discarded []Upload
	draft, err := service.changeDraft(ctx, userID, draftID, func(tx *gorm.DB, draft *Draft) (err error) {
		if draft.SendState != api.SendStateEditing {
			return nil
		}
		if discarded, err = discardUnlistedUploads(tx, draft, request.AttachmentIDs); err != nil {
			return err
		}
		if err := checkSendable(tx, *draft); err != nil {
			return err
		}
		// The content may differ from that of an earlier attempt, and recipients' servers drop a
		// second message with the same Message-ID.
		queued := service.newQueuedDelivery(request.SendAt)
		queued.ProviderMessageID = smtp.GenerateMessageID(draft.FromAddress)
		return saveDelivery(tx, draft, queued)
	})
	if err != nil {
		return Draft{}, err
	}
	service.Queue.Enqueue(ctx, queue.SendDraft, draftID)
	service.deleteUploadObjects(ctx, discarded...)
	return draft, nil
}

// RetryDraft moves a failed draft to queued, and returns any other draft unchanged.
func (service *Service) RetryDraft(ctx context.Context, userID, draftID uuid.UUID) (Draft, error) {
	draft, err := service.changeDraft(ctx, userID, draftID, func(tx *gorm.DB, draft *Draft) error {
		if draft.SendState != api.SendStateFailed {
			return nil
		}
		queued := service.newQueuedDelivery(nil)
		queued.ProviderMessageID = draft.ProviderMessageID
		queued.SubmittedAt = draft.SubmittedAt
		queued.IgnoresOtherReplies = draft.IgnoresOtherReplies || draft.ErrorCode == api.ErrorCodeAlreadyAnswered
		return saveDelivery(tx, draft, queued)
	})
	if err != nil {
		return Draft{}, err
	}
	service.Queue.Enqueue(ctx, queue.SendDraft, draftID)
	return draft, nil
}

// CancelDraft moves a queued or failed draft back to editing.
func (service *Service) CancelDraft(ctx context.Context, userID, draftID uuid.UUID) (Draft, error) {
	return service.changeDraft(ctx, userID, draftID, func(tx *gorm.DB, draft *Draft) error {
		if draft.SendState == api.SendStateSending || draft.SendState == api.SendStateSent {
			return newNotEditableError(*draft)
		}
		return saveDelivery(tx, draft, Delivery{SendState: api.SendStateEditing})
	})
}

// newQueuedDelivery treats a past sendAt as now, since a device can be offline at the chosen time.
func (service *Service) newQueuedDelivery(sendAt *time.Time) Delivery {
	dueAt := service.Clock.Now()
	if sendAt != nil && sendAt.After(dueAt) {
		dueAt = *sendAt
	}
	return Delivery{SendState: api.SendStateQueued, SubmissionID: model.NewID(), SendAt: sendAt, DueAt: &dueAt, NextAttemptAt: &dueAt}
}

// discardUnlistedUploads deletes and returns the uploads outside listedIDs. Nil lists all of them.
func discardUnlistedUploads(tx *gorm.DB, draft *Draft, listedIDs []uuid.UUID) ([]Upload, error) {
	for _, listedID := range listedIDs {
		if _, isUploaded := draft.findUpload(listedID); !isUploaded && !slices.Contains(draft.ForwardedAttachmentIDs, listedID) {
			return nil, apperror.New(api.ErrorCodeAttachmentMissing, "attachment %s is not uploaded", listedID)
		}
	}
	var kept, discarded []Upload
	for _, upload := range draft.Uploads {
		if listedIDs == nil || slices.Contains(listedIDs, upload.ID) {
			kept = append(kept, upload)
		} else {
			discarded = append(discarded, upload)
		}
	}
	if len(discarded) == 0 {
		return nil, nil
	}
	draft.Uploads = kept
	return discarded, tx.Delete(&discarded).Error
}

func checkSendable(tx *gorm.DB, draft Draft) error {
	if len(draft.ToRecipients)+len(draft.CcRecipients)+len(draft.BccRecipients) == 0 {
		return apperror.New(api.ErrorCodeNoRecipients, "to, cc and bcc are all empty").WithField("to", api.ErrorCodeRequired)
	}
	mailbox, err := model.FindAccessibleMailbox(tx, draft.AuthorUserID, draft.MailboxID)
	if err != nil {
		return err
	}
	if !mailbox.CanSend {
		return apperror.New(api.ErrorCodeSMTPDisabled, "the provider has disabled SMTP for mailbox %s", mailbox.ID)
	}
	return checkTotalSize(draft.sumAttachmentSizes())
}
