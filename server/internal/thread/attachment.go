package thread

import (
	"context"
	"fmt"
	"io"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"dunlin/server/api"
	"dunlin/server/internal/mail/markup"
	"dunlin/server/internal/mail/sanitize"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

// These limits apply to one thread. An image beyond them is listed as an attachment.
const (
	maxInlineImagesSize    = 8_000_000
	maxInlineImageCount    = 200
	inlineImagesTimeout    = 5 * time.Second
	inlineImageConcurrency = 8
)

// OpenAttachment streams an attachment's content; the caller closes the reader.
func (service *Service) OpenAttachment(ctx context.Context, userID, attachmentID uuid.UUID) (model.Attachment, io.ReadCloser, error) {
	var attachment model.Attachment
	err := service.DB.WithContext(ctx).Joins("JOIN messages ON messages.id = attachments.message_id").
		Scopes(model.InAccessibleMailbox(userID)).Take(&attachment, "attachments.id = ?", attachmentID).Error
	if err != nil {
		return model.Attachment{}, nil, fmt.Errorf("find attachment %s: %w", attachmentID, err)
	}
	content, err := service.Storage.OpenObject(ctx, attachment.StorageKey)
	if err != nil {
		return model.Attachment{}, nil, apperror.New(api.ErrorCodeUnavailable, "the attachment store is unavailable").WithCause(err)
	}
	return attachment, content, nil
}

// loadInlineImages maps attachment IDs to the images that could be read. The thread opens without
// the others, also when the store is down.
func (service *Service) loadInlineImages(ctx context.Context, messages []model.Message) map[uuid.UUID][]byte {
	ctx, cancel := context.WithTimeout(ctx, inlineImagesTimeout)
	defer cancel()
	attachments := selectInlineImages(messages)
	contents := make([][]byte, len(attachments))
	var group errgroup.Group
	group.SetLimit(inlineImageConcurrency)
	for index, attachment := range attachments {
		group.Go(func() (err error) {
			contents[index], err = service.Storage.ReadObject(ctx, attachment.StorageKey)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		service.Logger.WarnContext(ctx, "load inline images", "error", err)
	}

	imageByAttachmentID := map[uuid.UUID][]byte{}
	for index, content := range contents {
		if sanitize.CanEmbedImage(content) {
			imageByAttachmentID[attachments[index].ID] = content
		}
	}
	return imageByAttachmentID
}

// selectInlineImages returns the attachments that the bodies show, from the newest message back.
func selectInlineImages(messages []model.Message) []model.Attachment {
	var selected []model.Attachment
	var totalSize int64
	for _, message := range slices.Backward(messages) {
		if len(message.Attachments) == 0 {
			continue
		}
		isReferenced := markup.FindContentIDs(message.BodyHTML)
		for _, attachment := range message.Attachments {
			if isReferenced[attachment.ContentID] && totalSize+attachment.Size <= maxInlineImagesSize && len(selected) < maxInlineImageCount {
				selected = append(selected, attachment)
				totalSize += attachment.Size
			}
		}
	}
	return selected
}
