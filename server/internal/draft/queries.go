package draft

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/database"
)

// maxListedDraftCount bounds the response of ListDrafts, which has no pages.
const maxListedDraftCount = 500

var errSuperseded = errors.New("the draft changed after it was loaded")

// ListDrafts returns the user's drafts that are not sent, newest first.
func (service *Service) ListDrafts(ctx context.Context, userID uuid.UUID) ([]Draft, error) {
	db := service.DB.WithContext(ctx)
	var drafts []Draft
	err := db.Scopes(authoredBy(userID), withUploads).Where("send_state <> ?", api.SendStateSent).
		Order("updated_at DESC, id").Limit(maxListedDraftCount).Find(&drafts).Error
	if err != nil {
		return nil, fmt.Errorf("list drafts of user %s: %w", userID, err)
	}
	for index := range drafts {
		if err := loadForwardedAttachments(db, &drafts[index]); err != nil {
			return nil, err
		}
	}
	return drafts, nil
}

// GetDraft wraps gorm.ErrRecordNotFound unless the user wrote the draft and may use its mailbox.
func (service *Service) GetDraft(ctx context.Context, userID, draftID uuid.UUID) (Draft, error) {
	return findDraft(service.DB.WithContext(ctx), draftID, authoredBy(userID))
}

// changeDraft runs change on the user's locked draft, and returns and publishes the result.
func (service *Service) changeDraft(ctx context.Context, userID, draftID uuid.UUID, change func(*gorm.DB, *Draft) error) (Draft, error) {
	var draft Draft
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if draft, err = findDraft(tx, draftID, authoredBy(userID), database.ForUpdate); err != nil {
			return err
		}
		return change(tx, &draft)
	})
	if err != nil {
		return Draft{}, fmt.Errorf("change draft %s: %w", draftID, err)
	}
	service.publishChange(ctx, draft)
	return draft, nil
}

func findDraft(db *gorm.DB, draftID uuid.UUID, scopes ...model.Scope) (Draft, error) {
	var draft Draft
	if err := db.Scopes(scopes...).Scopes(withUploads).Take(&draft, "id = ?", draftID).Error; err != nil {
		return Draft{}, fmt.Errorf("find draft %s: %w", draftID, err)
	}
	if err := loadForwardedAttachments(db, &draft); err != nil {
		return Draft{}, err
	}
	return draft, nil
}

func authoredBy(userID uuid.UUID) model.Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("author_user_id = ?", userID).Scopes(model.InAccessibleMailbox(userID))
	}
}

func withUploads(db *gorm.DB) *gorm.DB {
	return db.Preload("Uploads", func(uploads *gorm.DB) *gorm.DB { return uploads.Order("position") })
}

func loadForwardedAttachments(db *gorm.DB, draft *Draft) error {
	if draft.Kind != api.DraftKindForward {
		return nil
	}
	var attachments []model.Attachment
	if err := db.Order("part_index").Find(&attachments, "message_id = ?", draft.SourceMessageID).Error; err != nil {
		return fmt.Errorf("load forwarded attachments of draft %s: %w", draft.ID, err)
	}
	for _, attachment := range attachments {
		if slices.Contains(draft.ForwardedAttachmentIDs, attachment.ID) {
			draft.ForwardedAttachments = append(draft.ForwardedAttachments, attachment)
		} else if attachment.IsInline {
			draft.inlineImages = append(draft.inlineImages, attachment)
		}
	}
	return nil
}

// saveDelivery replaces draft.Delivery with next, in memory too. It returns errSuperseded when the
// row has left the state or the submission in which draft was loaded.
func saveDelivery(db *gorm.DB, draft *Draft, next Delivery) error {
	columns := struct {
		Delivery
		UpdatedAt time.Time
	}{next, db.NowFunc()}
	result := db.Table("drafts").Select("*").
		Where("id = ? AND submission_id = ? AND send_state = ?", draft.ID, draft.SubmissionID, draft.SendState).Updates(&columns)
	if result.Error != nil {
		return fmt.Errorf("move draft %s from %s to %s: %w", draft.ID, draft.SendState, next.SendState, result.Error)
	}
	if result.RowsAffected == 0 {
		return errSuperseded
	}
	draft.Delivery, draft.UpdatedAt = next, columns.UpdatedAt
	return nil
}
