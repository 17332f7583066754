package mailsync

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
)

// SyncSent stores the mail that other clients have put in Sent since the last sync.
func (service *Service) SyncSent(ctx context.Context, mailboxID uuid.UUID) error {
	return service.runOnce(ctx, mailboxID, func(session *session, ctx context.Context) error {
		if sent := session.findIMAPMailbox(imap.RoleSent); sent != nil {
			return session.fetchNewMail(ctx, sent)
		}
		return nil
	})
}

// HasSentMessage asks the provider whether Sent holds a message with messageID (without angle brackets).
func (service *Service) HasSentMessage(ctx context.Context, mailboxID uuid.UUID, messageID string) (isInSent bool, err error) {
	err = service.runOnce(ctx, mailboxID, func(session *session, _ context.Context) (err error) {
		if sent := session.findIMAPMailbox(imap.RoleSent); sent != nil {
			isInSent, err = session.hasMessage(sent, messageID)
		}
		return err
	})
	return isInSent, err
}

// AppendSentMessage puts raw in Sent, which it creates if necessary, unless messageID is already there.
func (service *Service) AppendSentMessage(ctx context.Context, mailboxID uuid.UUID, messageID string, raw []byte) error {
	return service.runOnce(ctx, mailboxID, func(session *session, ctx context.Context) error {
		sent, err := session.findOrCreateIMAPMailbox(ctx, imap.RoleSent)
		if err != nil {
			return err
		}
		if isInSent, err := session.hasMessage(sent, messageID); err != nil || isInSent {
			return err
		}
		return session.client.Append(sent.Mailbox, addSentCopyMarker(raw), session.Clock.Now())
	})
}

func (session *session) hasMessage(source *imapMailbox, messageID string) (bool, error) {
	if _, err := session.client.Select(source.Mailbox); err != nil {
		return false, err
	}
	return session.client.HasMessageID(messageID)
}

// runOnce runs work on a connection of its own. It needs no lease, because storing is idempotent.
func (service *Service) runOnce(ctx context.Context, mailboxID uuid.UUID, work func(*session, context.Context) error) error {
	var mailbox model.Mailbox
	if err := service.DB.WithContext(ctx).Take(&mailbox, "id = ?", mailboxID).Error; err != nil {
		return fmt.Errorf("load mailbox %s: %w", mailboxID, err)
	}
	return service.runSession(ctx, mailbox, work)
}
