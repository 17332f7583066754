package draft

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/smtp"
	"dunlin/server/internal/model"
)

// recordTimeout bounds each write that follows a submission.
const recordTimeout = 30 * time.Second

// attemptDelivery makes one attempt and records its outcome, also when ctx has ended.
func (service *Service) attemptDelivery(ctx context.Context, draft *Draft) error {
	earlierSubmittedAt := draft.SubmittedAt
	submitErr := service.submitDraft(ctx, draft)
	if errors.Is(submitErr, errSuperseded) {
		return submitErr
	}
	recordCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), recordTimeout)
	defer cancel()
	if submitErr != nil {
		if classifyFailure(submitErr).code != api.ErrorCodeMayHaveBeenSent {
			// This attempt delivered nothing, but the outcome of an earlier one stays unknown.
			draft.SubmittedAt = earlierSubmittedAt
		}
		return service.recordFailure(recordCtx, draft, submitErr)
	}
	accepted := draft.Delivery
	accepted.IsAccepted = true
	if err := saveDelivery(service.DB.WithContext(recordCtx), draft, accepted); err != nil {
		return err
	}
	return service.markSent(ctx, draft)
}

// submitDraft claims the draft as late as possible. Until then the author can cancel it, and a
// crash leaves it queued instead of with an unknown outcome.
func (service *Service) submitDraft(ctx context.Context, draft *Draft) error {
	mailbox, err := findSendingMailbox(service.DB.WithContext(ctx), *draft)
	if err != nil {
		return err
	}
	submittedAt := service.Clock.Now()
	message, err := service.buildMessage(ctx, *draft, submittedAt)
	if err != nil {
		return err
	}
	encoded, err := message.Encode()
	if err != nil {
		return err
	}
	if err := service.syncOtherReplies(ctx, *draft); err != nil {
		return err
	}
	session, err := service.openSession(ctx, mailbox)
	if err != nil {
		return err
	}
	defer session.Close()
	if err := service.claimDraft(ctx, draft, submittedAt); err != nil {
		return err
	}
	return session.Submit(message.GetEnvelope(), encoded)
}

// findSendingMailbox wraps gorm.ErrRecordNotFound when the author has lost access to the draft's
// mailbox or to the thread that it quotes.
func findSendingMailbox(db *gorm.DB, draft Draft) (model.Mailbox, error) {
	if draft.ThreadID != nil {
		if _, err := model.FindAccessibleThread(db, draft.AuthorUserID, *draft.ThreadID); err != nil {
			return model.Mailbox{}, err
		}
	}
	return model.FindAccessibleMailbox(db, draft.AuthorUserID, draft.MailboxID)
}

func (service *Service) openSession(ctx context.Context, mailbox model.Mailbox) (*smtp.Session, error) {
	var session *smtp.Session
	endpoint, err := service.Credentials.GetSMTPEndpoint(ctx, mailbox)
	if err == nil {
		session, err = smtp.OpenSession(ctx, service.Dialer, endpoint)
	}
	if err == nil {
		return session, nil
	}
	failure := newLoginFailure(mailbox, err)
	if mail.GetCause(err) == mail.CauseAuthentication {
		return nil, errors.Join(failure, service.Credentials.RecordAuthError(ctx, mailbox, failure.code))
	}
	return nil, failure
}

// claimDraft records the attempt before the SMTP transaction starts.
func (service *Service) claimDraft(ctx context.Context, draft *Draft, submittedAt time.Time) error {
	sending := draft.Delivery
	sending.SendState, sending.SubmittedAt = api.SendStateSending, &submittedAt
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := findSendingMailbox(tx, *draft); err != nil {
			return err
		}
		if err := checkNotAnswered(tx, *draft); err != nil {
			return err
		}
		return saveDelivery(tx, draft, sending)
	})
	if err != nil {
		return err
	}
	service.publishChange(ctx, *draft)
	return nil
}
