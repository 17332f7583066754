package ingest

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

// MaxHeaderSize is the number of bytes of a header that identify its message.
const MaxHeaderSize = 128 << 10

// hashContent includes mailboxID, so a hash alone identifies a message and never matches another mailbox's.
func hashContent(mailboxID uuid.UUID, content []byte) []byte {
	hash := sha256.New()
	hash.Write(mailboxID[:])
	hash.Write(content)
	return hash.Sum(nil)
}

// hashHeader gives the same result for a whole message and for its header alone.
func hashHeader(mailboxID uuid.UUID, content []byte) []byte {
	var header []byte
	for line := range bytes.Lines(content[:min(len(content), MaxHeaderSize)]) {
		if line = bytes.TrimRight(line, "\r\n"); len(line) == 0 {
			break
		}
		header = append(header, line...)
	}
	return hashContent(mailboxID, header)
}

// selectIdentity loads the columns that tell whether a message is already stored.
func selectIdentity(db *gorm.DB) *gorm.DB {
	return db.Select("id", "thread_id", "content_hash", "header_hash", "size", "notice", "provider_message_id", "alternate_message_ids")
}

// LinkMovedMessages stores the new locations of the messages that it recognizes by header and size,
// and returns the others, which have to be downloaded.
func (service *Service) LinkMovedMessages(ctx context.Context, source IMAPMailbox, headers []imap.Message) (unknown []imap.Message, err error) {
	err = service.updateConnectedMailbox(ctx, source.MailboxID, func(update *mailboxUpdate) (err error) {
		unknown, err = update.linkByHeader(source, headers)
		return err
	})
	return unknown, err
}

func (update *mailboxUpdate) linkByHeader(source IMAPMailbox, headers []imap.Message) ([]imap.Message, error) {
	headerHashes := sliceutil.Map(headers, func(header imap.Message) []byte { return hashHeader(source.MailboxID, header.Content) })
	var candidates []model.Message
	// A second copy in the same IMAP mailbox is no move, and only its body can tell whether it differs.
	err := update.tx.Scopes(selectIdentity).
		Where("header_hash IN ? AND notice <> ?", headerHashes, NoticeHeadersOnly).
		Where("(SELECT bool_or(imap_mailbox_id = ? AND uid_validity = ?) FROM locations WHERE message_id = messages.id) IS NOT TRUE",
			source.ID, source.UIDValidity).
		Find(&candidates).Error
	if err != nil {
		return nil, fmt.Errorf("find messages by header hash: %w", err)
	}

	var locations []Location
	var unknown []imap.Message
	for index, header := range headers {
		candidateIndex := slices.IndexFunc(candidates, func(candidate model.Message) bool {
			return candidate.Size == header.Size && bytes.Equal(candidate.HeaderHash, headerHashes[index])
		})
		if candidateIndex < 0 {
			unknown = append(unknown, header)
			continue
		}
		location := newLocation(source, header)
		location.MessageID = candidates[candidateIndex].ID
		locations = append(locations, location)
		candidates = slices.Delete(candidates, candidateIndex, candidateIndex+1)
	}
	return unknown, update.saveLocations(locations)
}

// loadCandidates returns the stored messages of which one of messages may be a copy.
func (update *mailboxUpdate) loadCandidates(messages []*preparedMessage) ([]*model.Message, error) {
	contentHashes := sliceutil.Map(messages, func(message *preparedMessage) []byte { return message.ContentHash })
	headerHashes := sliceutil.Map(messages, func(message *preparedMessage) []byte { return message.HeaderHash })
	var candidates []*model.Message
	err := update.tx.Scopes(selectIdentity).Find(&candidates, "content_hash IN ? OR header_hash IN ?", contentHashes, headerHashes).Error
	if err != nil {
		return nil, fmt.Errorf("find messages by hash: %w", err)
	}
	return candidates, nil
}

// findOriginal returns the candidate of which message is a copy, or nil. The header decides only when
// one of the two has no body.
func findOriginal(message *preparedMessage, candidates []*model.Message) *model.Message {
	var headerMatch *model.Message
	for _, candidate := range candidates {
		if bytes.Equal(candidate.ContentHash, message.ContentHash) {
			return candidate
		}
		lacksBody := candidate.Notice == NoticeHeadersOnly || message.Notice == NoticeHeadersOnly
		if lacksBody && bytes.Equal(candidate.HeaderHash, message.HeaderHash) {
			headerMatch = candidate
		}
	}
	return headerMatch
}

// getDirection counts mail from the user to the user as incoming, because that is also what a contact
// form or a forged sender looks like.
func getDirection(message *preparedMessage, mailbox model.Mailbox) model.Direction {
	if message.role == imap.RoleSent {
		return model.DirectionOut
	}
	isOwnAddress := func(address model.Address) bool { return mailbox.HasAddress(address.Address) }
	if isOwnAddress(message.Sender) && message.role != imap.RoleJunk && !slices.ContainsFunc(message.ToRecipients, isOwnAddress) {
		return model.DirectionOut
	}
	return model.DirectionIn
}
