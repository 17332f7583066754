package thread

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/internal/mail/mime"
	"dunlin/server/internal/mail/quote"
	"dunlin/server/internal/mail/sanitize"
	"dunlin/server/internal/model"
)

// maxBodiesSize is the number of bytes of newer bodies after which a message has only its snippet.
const maxBodiesSize = 8_000_000

// Detail is a thread with its messages, oldest first.
type Detail struct {
	Thread         model.Thread
	Messages       []Message
	CanUnsubscribe bool
}

// Message is a stored message whose Attachments exclude the images embedded in Body.
type Message struct {
	model.Message
	Body sanitize.Body
}

// GetThread sanitizes the bodies on each call, so that a fix to the sanitizer reaches old mail.
func (service *Service) GetThread(ctx context.Context, userID, threadID uuid.UUID) (Detail, error) {
	db := service.DB.WithContext(ctx)
	thread, err := model.FindAccessibleThread(db, userID, threadID)
	if err != nil {
		return Detail{}, err
	}
	messages, err := loadMessages(db, thread.ID)
	if err != nil {
		return Detail{}, fmt.Errorf("load messages of thread %s: %w", thread.ID, err)
	}

	imageByAttachmentID := service.loadInlineImages(ctx, messages)
	detail := Detail{Thread: thread, Messages: make([]Message, len(messages))}
	for index, message := range messages {
		detail.Messages[index] = service.renderMessage(message, imageByAttachmentID)
		detail.CanUnsubscribe = detail.CanUnsubscribe || message.UnsubscribeURL != ""
	}
	return detail, nil
}

func (service *Service) renderMessage(message model.Message, imageByAttachmentID map[uuid.UUID][]byte) Message {
	source := sanitize.Source{Text: message.BodyText, HTML: message.BodyHTML, IsReply: isReply(message), ImageByContentID: map[string][]byte{}}
	for _, attachment := range message.Attachments {
		if image, isLoaded := imageByAttachmentID[attachment.ID]; isLoaded {
			source.ImageByContentID[attachment.ContentID] = image
		}
	}
	message.Attachments = slices.DeleteFunc(message.Attachments, func(attachment model.Attachment) bool {
		return attachment.IsInline && imageByAttachmentID[attachment.ID] != nil
	})
	return Message{Message: message, Body: service.sanitizer.SanitizeBody(source)}
}

// isReply is false for a forward, whose quotation is what its sender wants read.
func isReply(message model.Message) bool {
	return quote.IsReplySubject(message.Subject) ||
		len(message.ReferencedMessageIDs) > 0 && !quote.IsForwardSubject(message.Subject)
}

func loadMessages(db *gorm.DB, threadID uuid.UUID) ([]model.Message, error) {
	var messages []model.Message
	err := db.Omit("body_text", "body_html").Where("thread_id = ?", threadID).Order("sent_at, id").
		Preload("Attachments", func(db *gorm.DB) *gorm.DB { return db.Order("part_index") }).Find(&messages).Error
	if err != nil {
		return nil, err
	}
	bodyByMessageID, err := loadNewestBodies(db, threadID)
	if err != nil {
		return nil, err
	}
	for index := range messages {
		message := &messages[index]
		if body, isLoaded := bodyByMessageID[message.ID]; isLoaded {
			message.BodyText, message.BodyHTML = body.BodyText, body.BodyHTML
		} else {
			message.BodyText, message.Notice = message.Snippet, mime.NoticeTooLarge
		}
	}
	return messages, nil
}

type storedBody struct {
	ID       uuid.UUID
	BodyText string
	BodyHTML string
}

func loadNewestBodies(db *gorm.DB, threadID uuid.UUID) (map[uuid.UUID]storedBody, error) {
	var bodies []storedBody
	err := db.Raw(`
		SELECT id, body_text, body_html FROM (
			SELECT id, body_text, body_html, sum(octet_length(body_text) + octet_length(body_html)) OVER (
				ORDER BY sent_at DESC, id DESC ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
			) AS newer_size
			FROM messages WHERE thread_id = ?
		) AS bodies WHERE COALESCE(newer_size, 0) < ?`,
		threadID, maxBodiesSize,
	).Scan(&bodies).Error
	bodyByMessageID := make(map[uuid.UUID]storedBody, len(bodies))
	for _, body := range bodies {
		bodyByMessageID[body.ID] = body
	}
	return bodyByMessageID, err
}
