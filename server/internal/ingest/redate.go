package ingest

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
)

// timestampResolution is that of PostgreSQL.
const timestampResolution = time.Microsecond

// redateMessages corrects a Date header that would sort a new message before mail that was there first.
// Clients, thread updates and triage detect new mail by a change of the thread's LastMessageID.
func (update *mailboxUpdate) redateMessages(messages []*preparedMessage) error {
	for _, message := range messages {
		lastMessageAt := update.threads[message.ThreadID].LastMessageAt
		var err error
		switch {
		case !message.SentAt.Before(lastMessageAt):
		case !message.isIncoming():
			err = update.redateReply(message)
		case message.role == imap.RoleInbox && update.isNewDelivery(message, lastMessageAt):
			err = update.redateDelivery(message, lastMessageAt)
		}
		if err != nil {
			return fmt.Errorf("redate message %s: %w", message.ID, err)
		}
	}
	return nil
}

// isNewDelivery is false for old mail that another client copies to INBOX. Mail that was delivered
// during a sync outage is new, although a reply sent from Dunlin can be dated after it.
func (update *mailboxUpdate) isNewDelivery(message *preparedMessage, lastMessageAt time.Time) bool {
	latestArrival := message.receivedAt.Add(maxClockSkew)
	lastSyncAt := update.mailbox.LastSyncAt
	return !latestArrival.Before(lastMessageAt) || lastSyncAt != nil && !latestArrival.Before(*lastSyncAt)
}

// redateDelivery makes message the last of its thread, unless the user has answered it in another client.
func (update *mailboxUpdate) redateDelivery(message *preparedMessage, lastMessageAt time.Time) error {
	var replyCount int64
	err := update.queryThreadMessages(message).
		Where("direction = ? AND NOT is_automatic", model.DirectionOut).
		Where("referenced_message_ids @> to_jsonb(?::text)", message.ProviderMessageID).Count(&replyCount).Error
	if err != nil || replyCount > 0 {
		return err
	}
	message.SentAt = chooseSentAt(message.receivedAt, message.receivedAt, update.now)
	message.ensureSentAfter(lastMessageAt)
	return nil
}

// redateReply sorts message after the mail that it cites, which a fast clock can date in the future.
func (update *mailboxUpdate) redateReply(message *preparedMessage) error {
	var newestCited model.Message
	err := update.queryThreadMessages(message).Select("sent_at").
		Where("provider_message_id IN ?", []string(message.ReferencedMessageIDs)).
		Order("sent_at DESC").Limit(1).Find(&newestCited).Error
	message.ensureSentAfter(newestCited.SentAt)
	return err
}

func (update *mailboxUpdate) queryThreadMessages(message *preparedMessage) *gorm.DB {
	return update.tx.Model(&model.Message{}).Where("thread_id = ?", message.ThreadID)
}

func (message *preparedMessage) ensureSentAfter(date time.Time) {
	if !message.SentAt.After(date) {
		message.SentAt = date.Add(timestampResolution).UTC()
	}
}
