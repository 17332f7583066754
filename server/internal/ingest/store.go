package ingest

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm/clause"

	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

// StoreBatch commits the batch. A message that is already stored only gains a location.
func (service *Service) StoreBatch(ctx context.Context, batch Batch) error {
	var sentCopies []*preparedMessage
	err := service.updateConnectedMailbox(ctx, batch.mailboxID, func(update *mailboxUpdate) error {
		if batch.isBacklog {
			if err := update.tx.Exec(backlogSettings).Error; err != nil {
				return err
			}
		}
		update.isBacklog = batch.isBacklog
		matches, err := update.matchMessages(batch.messages)
		if err != nil {
			return err
		}
		sentCopies = matches.sentCopies
		if err := update.storeMessages(matches); err != nil {
			return err
		}
		return update.saveLocations(listLocations(matches.known))
	})
	if err == nil {
		service.deleteAttachments(ctx, sentCopies...)
	}
	return err
}

// messageMatches sorts a batch by what is already stored.
type messageMatches struct {
	unknown []*preparedMessage
	// known messages have taken the ID of their stored row. The following two are among them.
	known []*preparedMessage
	// completed messages bring the body for a row that has only its header.
	completed []*preparedMessage
	// sentCopies are the provider's versions of messages that we sent.
	sentCopies []*preparedMessage
}

func (update *mailboxUpdate) matchMessages(messages []*preparedMessage) (messageMatches, error) {
	var matches messageMatches
	for _, message := range messages {
		message.Direction = getDirection(message, update.mailbox)
	}
	candidates, err := update.loadCandidates(messages)
	if err != nil {
		return matches, err
	}
	submitted, err := update.loadOutgoingMessages(sliceutil.Filter(messages, (*preparedMessage).mayBeSentCopy), "draft_id IS NOT NULL")
	if err != nil {
		return matches, err
	}

	for _, message := range messages {
		original := findOriginal(message, candidates)
		if original == nil && message.mayBeSentCopy() {
			if original = findByMessageID(message, submitted); original != nil {
				matches.sentCopies = append(matches.sentCopies, message)
			}
		}
		if original == nil {
			matches.unknown = append(matches.unknown, message)
			candidates = append(candidates, &message.Message)
			continue
		}
		message.ID, message.ThreadID = original.ID, original.ThreadID
		matches.known = append(matches.known, message)
		if original.Notice == NoticeHeadersOnly && message.Notice != NoticeHeadersOnly {
			matches.completed = append(matches.completed, message)
			*original = message.Message
		}
	}
	return matches, nil
}

// storeMessages threads and writes the content of new messages, and of stored ones that were incomplete.
func (update *mailboxUpdate) storeMessages(matches messageMatches) error {
	messages := slices.Concat(matches.unknown, matches.completed)
	if err := update.assignThreads(slices.Concat(messages, matches.sentCopies)); err != nil {
		return err
	}
	if !update.isBacklog {
		if err := update.redateMessages(matches.unknown); err != nil {
			return err
		}
	}
	if err := update.writeMessages(matches); err != nil {
		return err
	}
	var attachments []model.Attachment
	for _, message := range messages {
		thread := update.threads[message.ThreadID]
		thread.newMessages = append(thread.newMessages, message)
		for _, attachment := range message.Attachments {
			attachment.MessageID = message.ID
			attachments = append(attachments, attachment)
		}
	}
	if err := insertRows(update.tx, attachments); err != nil {
		return err
	}
	if err := insertRows(update.tx.Clauses(clause.OnConflict{UpdateAll: true}), listLocations(matches.unknown)); err != nil {
		return err
	}
	return update.indexMessages(messages)
}

func (update *mailboxUpdate) writeMessages(matches messageMatches) error {
	for _, message := range matches.completed {
		if err := update.tx.Select("*").Omit("is_read", clause.Associations).Updates(&message.Message).Error; err != nil {
			return fmt.Errorf("complete message %s: %w", message.ID, err)
		}
	}
	// Replies cite the ID that the provider gave the message, and moves are recognized by its header.
	for _, message := range matches.sentCopies {
		err := update.tx.Select("provider_message_id", "alternate_message_ids", "header_hash", "size").Updates(&message.Message).Error
		if err != nil {
			return fmt.Errorf("record the Sent copy of message %s: %w", message.ID, err)
		}
	}
	rows := sliceutil.Map(matches.unknown, func(message *preparedMessage) *model.Message { return &message.Message })
	return copyRows(update, rows)
}

func listLocations(messages []*preparedMessage) []Location {
	var locations []Location
	for _, message := range messages {
		if message.location != nil {
			message.location.MessageID = message.ID
			locations = append(locations, *message.location)
		}
	}
	return locations
}
