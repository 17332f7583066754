package draft

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/api"
	"dunlin/server/internal/platform/apperror"
)

// SaveDraft creates the draft or replaces its content. A draft that is past editing is returned
// unchanged, so that a client can repeat the request at any time.
func (service *Service) SaveDraft(ctx context.Context, userID, draftID uuid.UUID, draftInput api.DraftInput) (Draft, error) {
	existing, err := service.GetDraft(ctx, userID, draftID)
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return Draft{}, err
	}
	if err == nil && existing.SendState != api.SendStateEditing {
		return existing, nil
	}
	db := service.DB.WithContext(ctx)
	content, err := parseContent(db, userID, draftInput)
	if err != nil {
		return Draft{}, err
	}
	content.SavedAt = service.Clock.Now()

	draft := Draft{ID: draftID, AuthorUserID: userID, Content: content, Delivery: Delivery{SendState: api.SendStateEditing}}
	isEditable := gorm.Expr("drafts.author_user_id = ? AND drafts.send_state = ?", userID, api.SendStateEditing)
	err = db.Clauses(clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isEditable}}}).Create(&draft).Error
	if err != nil {
		return Draft{}, fmt.Errorf("save draft %s: %w", draftID, err)
	}
	service.publishChange(ctx, draft)
	return service.GetDraft(ctx, userID, draftID)
}

// DeleteDraft discards an editing or failed draft and its uploads.
func (service *Service) DeleteDraft(ctx context.Context, userID, draftID uuid.UUID) error {
	draft, err := service.changeDraft(ctx, userID, draftID, func(tx *gorm.DB, draft *Draft) error {
		if draft.SendState != api.SendStateEditing && draft.SendState != api.SendStateFailed {
			return newNotEditableError(*draft)
		}
		return tx.Delete(&Draft{}, "id = ?", draft.ID).Error
	})
	if err != nil {
		return err
	}
	service.deleteUploadObjects(ctx, draft.Uploads...)
	return nil
}

func newNotEditableError(draft Draft) error {
	return apperror.New(api.ErrorCodeDraftNotEditable, "draft %s is %s", draft.ID, draft.SendState)
}
