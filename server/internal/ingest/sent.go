package ingest

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

// SentMessage is a message that the SMTP server has accepted.
type SentMessage struct {
	MailboxID uuid.UUID
	DraftID   uuid.UUID
	// ThreadID keeps a reply in its thread even when the message it answers has no Message-ID.
	ThreadID *uuid.UUID
	Raw      []byte
}

// StoreSentMessage shows the message without waiting for the provider's Sent copy. Whichever of the
// two is stored first, they share one row, so a repeated call is harmless.
func (service *Service) StoreSentMessage(ctx context.Context, sent SentMessage) (model.Message, error) {
	fetched := FetchedMessage{Message: imap.Message{Content: sent.Raw, Size: int64(len(sent.Raw)), IsSeen: true}}
	message, err := service.prepareMessage(ctx, sent.MailboxID, model.NewID(), fetched)
	if err != nil {
		return model.Message{}, err
	}
	message.role, message.Direction, message.DraftID = imap.RoleSent, model.DirectionOut, &sent.DraftID

	var original *model.Message
	err = service.updateMailbox(ctx, sent.MailboxID, func(update *mailboxUpdate) error {
		if original, err = update.findSentCopy(&message); err != nil {
			return err
		}
		if original != nil {
			message.ID, message.ThreadID = original.ID, original.ThreadID
			return update.tx.Select("draft_id").Updates(&message.Message).Error
		}
		if sent.ThreadID != nil {
			var thread model.Thread
			if err := update.tx.Scopes(model.WithThreadID(*sent.ThreadID)).Find(&thread, "mailbox_id = ?", sent.MailboxID).Error; err != nil {
				return fmt.Errorf("resolve thread %s: %w", sent.ThreadID, err)
			}
			message.ThreadID = thread.ID
		}
		return update.storeMessages(messageMatches{unknown: []*preparedMessage{&message}})
	})
	if errors.Is(err, ErrMailboxDisconnected) || original != nil && !bytes.Equal(original.ContentHash, message.ContentHash) {
		service.deleteAttachments(ctx, &message)
	}
	return message.Message, err
}

func (update *mailboxUpdate) findSentCopy(message *preparedMessage) (*model.Message, error) {
	candidates, err := update.loadCandidates([]*preparedMessage{message})
	if err != nil {
		return nil, err
	}
	outgoing, err := update.loadOutgoingMessages([]*preparedMessage{message}, "direction = 'out'")
	return cmp.Or(findOriginal(message, candidates), findByMessageID(message, outgoing)), err
}

func (message *preparedMessage) mayBeSentCopy() bool {
	return message.Direction == model.DirectionOut && message.role != imap.RoleInbox
}

// loadOutgoingMessages returns the messages that meet condition in the threads of messages.
func (update *mailboxUpdate) loadOutgoingMessages(messages []*preparedMessage, condition string) ([]*model.Message, error) {
	var outgoing []*model.Message
	if len(messages) == 0 {
		return outgoing, nil
	}
	keyIDs := slices.Concat(sliceutil.Map(messages, listThreadKeyIDs)...)
	err := update.tx.Scopes(selectIdentity).Where(condition).
		Find(&outgoing, "thread_id = ANY(ARRAY(SELECT thread_id FROM thread_keys WHERE id IN ?))", keyIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find outgoing messages by Message-ID: %w", err)
	}
	return outgoing, nil
}

// findByMessageID returns the candidate that shares a current or replaced Message-ID with message, or nil.
func findByMessageID(message *preparedMessage, candidates []*model.Message) *model.Message {
	ownIDs := listOwnMessageIDs(&message.Message)
	for _, candidate := range candidates {
		if slices.ContainsFunc(listOwnMessageIDs(candidate), func(id string) bool { return slices.Contains(ownIDs, id) }) {
			return candidate
		}
	}
	return nil
}

func listOwnMessageIDs(message *model.Message) []string {
	if message.ProviderMessageID == "" {
		return message.AlternateMessageIDs
	}
	return append([]string{message.ProviderMessageID}, message.AlternateMessageIDs...)
}

// deleteAttachments removes the uploads of messages that got no row of their own. After a failure
// they remain until the mailbox is purged.
func (service *Service) deleteAttachments(ctx context.Context, messages ...*preparedMessage) {
	for _, message := range messages {
		for _, attachment := range message.Attachments {
			if err := service.Storage.DeleteObject(ctx, attachment.StorageKey); err != nil {
				service.Logger.WarnContext(ctx, "delete unreferenced attachment", "error", err)
			}
		}
	}
}
