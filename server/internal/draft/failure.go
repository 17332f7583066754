package draft

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/smtp"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/queue"
)

const (
	maxAttemptCount = 3
	baseRetryDelay  = 5 * time.Second
	maxRetryDelay   = time.Hour
)

var submissionErrorCodes = map[smtp.Failure]api.ErrorCode{
	smtp.FailureTemporary:         api.ErrorCodeSMTPUnreachable,
	smtp.FailureMessageRejected:   api.ErrorCodeMessageRejected,
	smtp.FailureRecipientRejected: api.ErrorCodeRecipientRejected,
	smtp.FailureMessageTooLarge:   api.ErrorCodeAttachmentsTooLarge,
	smtp.FailureQuotaExceeded:     api.ErrorCodeProviderThrottled,
	smtp.FailureOutcomeUnknown:    api.ErrorCodeMayHaveBeenSent,
}

// sendFailure is the cause of a failed attempt, as the author is told it.
type sendFailure struct {
	code               api.ErrorCode
	isTemporary        bool
	rejectedRecipients []string
	err                error
}

func (failure sendFailure) Error() string { return fmt.Sprintf("%s: %v", failure.code, failure.err) }

func newLoginFailure(mailbox model.Mailbox, err error) sendFailure {
	failure := sendFailure{code: credential.GetSMTPErrorCode(err), err: err}
	switch mail.GetCause(err) {
	case mail.CauseUnreachable, mail.CauseTLS, mail.CauseThrottled:
		failure.isTemporary = true
	case mail.CauseAuthentication:
		// The next attempt can have a new access token, whereas a repeated password can lock the account.
		if mailbox.Provider != model.ProviderIMAP {
			failure.code, failure.isTemporary = api.ErrorCodeReconnectRequired, mailbox.SyncState != model.SyncStateAuthError
		}
	case mail.CauseHostNotAllowed, mail.CauseProtocolDisabled:
	}
	return failure
}

func classifyFailure(err error) sendFailure {
	if failure, ok := errors.AsType[sendFailure](err); ok {
		return failure
	}
	if submissionError, ok := errors.AsType[*smtp.SubmissionError](err); ok {
		return sendFailure{
			code:               submissionErrorCodes[submissionError.Failure],
			isTemporary:        submissionError.Failure == smtp.FailureTemporary,
			rejectedRecipients: submissionError.RejectedRecipients,
		}
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return sendFailure{code: api.ErrorCodeNotFound}
	}
	return sendFailure{code: api.ErrorCodeUnavailable, isTemporary: true}
}

func (service *Service) recordFailure(ctx context.Context, draft *Draft, err error) error {
	service.Logger.WarnContext(ctx, "send attempt failed", "draftId", draft.ID, "error", err)
	failure := classifyFailure(err)
	next := draft.Delivery
	switch {
	case failure.code == api.ErrorCodeMayHaveBeenSent:
		// The draft stays sending until the provider has had time to store its copy; see processDraft.
		next.NextAttemptAt = new(service.Clock.Now().Add(sentCopyDelay))
	case failure.isTemporary && !draft.isLastAttempt():
		next = service.scheduleRetry(next)
		next.SendState = api.SendStateQueued
	case failure.isTemporary && draft.SubmittedAt != nil:
		return service.markFailed(ctx, draft, sendFailure{code: api.ErrorCodeMayHaveBeenSent})
	default:
		return service.markFailed(ctx, draft, failure)
	}
	if err := saveDelivery(service.DB.WithContext(ctx), draft, next); err != nil {
		return err
	}
	service.publishChange(ctx, *draft)
	return nil
}

func (delivery Delivery) isLastAttempt() bool { return delivery.AttemptCount+1 >= maxAttemptCount }

func (service *Service) scheduleRetry(delivery Delivery) Delivery {
	delivery.AttemptCount++
	delay := min(baseRetryDelay*time.Duration(delivery.AttemptCount*delivery.AttemptCount), maxRetryDelay)
	delivery.NextAttemptAt = new(service.Clock.Now().Add(delay))
	return delivery
}

func (service *Service) markFailed(ctx context.Context, draft *Draft, failure sendFailure) error {
	failed := draft.Delivery
	failed.SendState, failed.NextAttemptAt = api.SendStateFailed, nil
	failed.ErrorCode, failed.RejectedRecipients = failure.code, failure.rejectedRecipients
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := saveDelivery(tx, draft, failed); err != nil {
			return err
		}
		return model.CreateNotifications(tx, model.Notification{
			Kind:      model.NotificationKindSendFailed,
			CauseID:   draft.SubmissionID,
			MailboxID: draft.MailboxID,
			DraftID:   &draft.ID,
		}, draft.AuthorUserID)
	})
	if err != nil {
		return err
	}
	service.publishChange(ctx, *draft)
	service.Queue.Enqueue(ctx, queue.DeliverNotifications, draft.SubmissionID)
	return nil
}
