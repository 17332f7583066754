package draft

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/mail/smtp"
	"dunlin/server/internal/platform/apperror"
)

const (
	// maxTotalAttachmentSize fits Gmail's limit after base64 encoding; 25 MiB would leave no room for a body.
	maxTotalAttachmentSize = 25_000_000
	// maxUploadCount keeps the message below the number of MIME parts that sync parses.
	maxUploadCount = 500
)

// UploadInput is a file to attach.
type UploadInput struct {
	ID   uuid.UUID
	Name string
	Mime string
	Body io.Reader
}

// UploadAttachment adds a file to an editing draft. For an ID that the draft already has, it
// returns the stored upload.
func (service *Service) UploadAttachment(ctx context.Context, userID, draftID uuid.UUID, file UploadInput) (Upload, error) {
	draft, err := service.GetDraft(ctx, userID, draftID)
	if err != nil {
		return Upload{}, err
	}
	if existing, exists := draft.findUpload(file.ID); exists {
		// A client that is still writing would see a reset connection instead of the response.
		_, _ = io.CopyN(io.Discard, file.Body, maxTotalAttachmentSize)
		return existing, nil
	}
	if err := checkNewUpload(draft, 0); err != nil {
		return Upload{}, err
	}

	upload := Upload{
		DraftID: draftID,
		ID:      file.ID,
		Name:    cmp.Or(smtp.ToSingleLine(file.Name), "attachment"),
		Mime:    file.Mime,
		// Each request has its own key, so that a concurrent repetition cannot overwrite the object.
		StorageKey: draft.getUploadPrefix() + uuid.NewString(),
	}
	if upload.Size, err = service.storeUploadObject(ctx, draft, upload.StorageKey, file.Body); err != nil {
		return Upload{}, err
	}
	stored, err := service.insertUpload(ctx, userID, upload)
	if err != nil || stored.StorageKey != upload.StorageKey {
		service.deleteUploadObjects(ctx, upload)
	}
	return stored, err
}

// storeUploadObject spools body to a temporary file, because S3 needs the length in advance.
func (service *Service) storeUploadObject(ctx context.Context, draft Draft, storageKey string, body io.Reader) (int64, error) {
	spool, err := os.CreateTemp("", "dunlin-upload-")
	if err != nil {
		return 0, fmt.Errorf("create spool file: %w", err)
	}
	defer spool.Close()
	// An unlinked file stays readable through its descriptor, and leaves nothing after a crash.
	if err := os.Remove(spool.Name()); err != nil {
		return 0, fmt.Errorf("unlink spool file: %w", err)
	}

	size, err := io.Copy(spool, io.LimitReader(body, maxTotalAttachmentSize-draft.sumAttachmentSizes()+1))
	if err != nil {
		return 0, fmt.Errorf("spool upload for draft %s: %w", draft.ID, err)
	}
	if err := checkNewUpload(draft, size); err != nil {
		return 0, err
	}
	if err := service.Storage.PutObject(ctx, storageKey, io.NewSectionReader(spool, 0, size)); err != nil {
		return 0, apperror.New(api.ErrorCodeUnavailable, "the attachment store is unavailable").WithCause(err)
	}
	return size, nil
}

// insertUpload returns the draft's upload with upload.ID, which a concurrent request may have stored.
func (service *Service) insertUpload(ctx context.Context, userID uuid.UUID, upload Upload) (Upload, error) {
	// A commit that a cancellation interrupts can still succeed, and its object would be deleted.
	_, err := service.changeDraft(context.WithoutCancel(ctx), userID, upload.DraftID, func(tx *gorm.DB, draft *Draft) error {
		if existing, exists := draft.findUpload(upload.ID); exists {
			upload = existing
			return nil
		}
		if err := checkNewUpload(*draft, upload.Size); err != nil {
			return err
		}
		return tx.Create(&upload).Error
	})
	return upload, err
}

// DeleteAttachment removes an upload from an editing draft. It succeeds when there is none.
func (service *Service) DeleteAttachment(ctx context.Context, userID, draftID, uploadID uuid.UUID) error {
	draft, err := service.changeDraft(ctx, userID, draftID, func(tx *gorm.DB, draft *Draft) error {
		if draft.SendState != api.SendStateEditing {
			return newNotEditableError(*draft)
		}
		return tx.Delete(&Upload{}, "draft_id = ? AND id = ?", draftID, uploadID).Error
	})
	if upload, existed := draft.findUpload(uploadID); existed {
		service.deleteUploadObjects(ctx, upload)
	}
	return err
}

// deleteUploadObjects only logs a failure: the rows are gone, and the objects go with their author.
func (service *Service) deleteUploadObjects(ctx context.Context, uploads ...Upload) {
	for _, upload := range uploads {
		if err := service.Storage.DeleteObject(context.WithoutCancel(ctx), upload.StorageKey); err != nil {
			service.Logger.WarnContext(ctx, "delete discarded upload", "draftId", upload.DraftID, "error", err)
			return
		}
	}
}

func checkNewUpload(draft Draft, size int64) error {
	if draft.SendState != api.SendStateEditing {
		return newNotEditableError(draft)
	}
	if len(draft.Uploads) >= maxUploadCount {
		return apperror.New(api.ErrorCodeAttachmentsTooLarge, "a draft may have at most %d uploads", maxUploadCount)
	}
	return checkTotalSize(draft.sumAttachmentSizes() + size)
}

func checkTotalSize(totalSize int64) error {
	if totalSize > maxTotalAttachmentSize {
		return apperror.New(api.ErrorCodeAttachmentsTooLarge, "the draft's attachments exceed %d bytes", maxTotalAttachmentSize)
	}
	return nil
}
