package draft

import (
	"cmp"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

// setSource resolves the thread and the message that a reply or forward refers to. They may be in
// another of the user's mailboxes than the one that sends.
func (content *Content) setSource(db *gorm.DB, userID uuid.UUID, draftInput api.DraftInput) error {
	if draftInput.ThreadID == nil {
		return apperror.NewInvalidField("threadId", api.ErrorCodeRequired, "is required for kind %s", content.Kind)
	}
	thread, err := model.FindAccessibleThread(db, userID, *draftInput.ThreadID)
	if err != nil {
		return err
	}
	lastSeen, err := findMessageInThread(db, "lastSeenMessageId", *cmp.Or(draftInput.LastSeenMessageID, &thread.LastMessageID), thread.ID)
	if err != nil {
		return err
	}
	defaultSourceID, err := content.findDefaultSourceID(db, lastSeen)
	if err != nil {
		return err
	}
	source, err := findMessageInThread(db, "sourceMessageId", *cmp.Or(draftInput.SourceMessageID, &defaultSourceID), thread.ID)
	if err != nil {
		return err
	}
	content.ThreadID, content.LastSeenMessageID, content.SourceMessageID = &thread.ID, &lastSeen.ID, &source.ID
	if content.Kind == api.DraftKindForward {
		content.ForwardedAttachmentIDs, err = selectForwardedAttachmentIDs(source, draftInput.ForwardedAttachmentIDs)
	}
	return err
}

// findDefaultSourceID prefers, for a reply, the newest seen message that its first recipient sent
// or received. The last seen one can be an internal forward, which must not be quoted to them.
func (content *Content) findDefaultSourceID(db *gorm.DB, lastSeen model.Message) (uuid.UUID, error) {
	if content.Kind != api.DraftKindReply || len(content.ToRecipients) == 0 {
		return lastSeen.ID, nil
	}
	recipient := model.List[model.Address]{{Address: content.ToRecipients[0].Address}}
	var known model.Message
	err := db.Select("id").Where("thread_id = ? AND (sent_at, id) <= (?, ?)", lastSeen.ThreadID, lastSeen.SentAt, lastSeen.ID).
		Where("(to_recipients || cc_recipients || reply_to || sender) @> ?", recipient).
		Order("sent_at DESC, id DESC").Limit(1).Find(&known).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("find the message to quote in thread %s: %w", lastSeen.ThreadID, err)
	}
	return cmp.Or(known.ID, lastSeen.ID), nil
}

// findMessageInThread loads a message without its body, and blames field when there is none.
func findMessageInThread(db *gorm.DB, field string, messageID, threadID uuid.UUID) (model.Message, error) {
	var message model.Message
	err := db.Omit("body_text", "body_html").Preload("Attachments").Take(&message, "id = ? AND thread_id = ?", messageID, threadID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = apperror.NewInvalidField(field, api.ErrorCodeInvalidValue, "message %s is not in thread %s", messageID, threadID)
	}
	return message, err
}

// selectForwardedAttachmentIDs returns requestedIDs, or all of the source's files when it is nil.
func selectForwardedAttachmentIDs(source model.Message, requestedIDs []uuid.UUID) ([]uuid.UUID, error) {
	if source.Notice != "" {
		return nil, apperror.NewInvalidField("sourceMessageId", api.ErrorCodeInvalidValue,
			"message %s cannot be forwarded, because its content is not stored (%s)", source.ID, source.Notice)
	}
	var selectedIDs []uuid.UUID
	for _, attachment := range source.Attachments {
		if slices.Contains(requestedIDs, attachment.ID) || (requestedIDs == nil && !attachment.IsInline) {
			selectedIDs = append(selectedIDs, attachment.ID)
		}
	}
	for _, requestedID := range requestedIDs {
		if !slices.Contains(selectedIDs, requestedID) {
			return nil, apperror.NewInvalidField("forwardedAttachmentIds", api.ErrorCodeInvalidValue,
				"attachment %s is not in message %s", requestedID, source.ID)
		}
	}
	return selectedIDs, nil
}
