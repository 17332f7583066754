package triage

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/api"
	"dunlin/server/internal/input"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

// SortingRule sets the category or priority of a sender's future mail in all of an owner's
// mailboxes. An empty field is left to the model.
type SortingRule struct {
	ID uuid.UUID
	model.Owner
	SenderAddress string
	Category      model.Category
	Priority      model.Priority
	CreatedAt     time.Time
}

// ListSortingRules returns the rules of userID and of that user's teams.
func (service *Service) ListSortingRules(ctx context.Context, userID uuid.UUID) ([]SortingRule, error) {
	var rules []SortingRule
	if err := service.DB.WithContext(ctx).Scopes(model.AccessibleTo(userID)).Order("sender_address, id").Find(&rules).Error; err != nil {
		return nil, fmt.Errorf("list sorting rules of user %s: %w", userID, err)
	}
	return rules, nil
}

// SaveSortingRule creates the sender's rule for the mailbox's owner, or sets the given fields on it.
func (service *Service) SaveSortingRule(ctx context.Context, userID uuid.UUID, request api.SortingRuleInput) (SortingRule, error) {
	senderAddress, err := input.ParseAddress("senderAddress", request.SenderAddress)
	if err != nil {
		return SortingRule{}, err
	}
	if request.Category == nil && request.Priority == nil {
		return SortingRule{}, apperror.NewInvalidField("category", api.ErrorCodeRequired, "required when priority is absent")
	}
	db := service.DB.WithContext(ctx)
	mailbox, err := model.FindAccessibleMailbox(db, userID, request.MailboxID)
	if err != nil {
		return SortingRule{}, err
	}

	rule := SortingRule{ID: model.NewID(), Owner: mailbox.Owner, SenderAddress: senderAddress}
	var givenColumns []string
	if request.Category != nil {
		rule.Category = model.Category(*request.Category)
		givenColumns = append(givenColumns, "category")
	}
	if request.Priority != nil {
		rule.Priority = model.Priority(*request.Priority)
		givenColumns = append(givenColumns, "priority")
	}
	ownerColumn := "owner_user_id"
	if mailbox.TeamID != nil {
		ownerColumn = "team_id"
	}
	upsert := clause.OnConflict{
		Columns:   []clause.Column{{Name: ownerColumn}, {Name: "sender_address"}},
		DoUpdates: clause.AssignmentColumns(givenColumns),
	}
	if err := db.Clauses(upsert, clause.Returning{}).Create(&rule).Error; err != nil {
		return SortingRule{}, fmt.Errorf("save sorting rule for mailbox %s: %w", mailbox.ID, err)
	}
	return rule, nil
}

// DeleteSortingRule wraps gorm.ErrRecordNotFound when userID has no access to the rule.
func (service *Service) DeleteSortingRule(ctx context.Context, userID, ruleID uuid.UUID) error {
	result := service.DB.WithContext(ctx).Scopes(model.AccessibleTo(userID)).Delete(&SortingRule{}, "id = ?", ruleID)
	if result.Error != nil {
		return fmt.Errorf("delete sorting rule %s: %w", ruleID, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("find sorting rule %s: %w", ruleID, gorm.ErrRecordNotFound)
	}
	return nil
}

// findSortingRule returns the zero SortingRule, which changes nothing, when the sender has none.
func findSortingRule(db *gorm.DB, owner model.Owner, senderAddress string) (SortingRule, error) {
	var rule SortingRule
	if err := db.Scopes(model.OwnedBy(owner)).Limit(1).Find(&rule, "sender_address = ?", senderAddress).Error; err != nil {
		return SortingRule{}, fmt.Errorf("find sorting rule: %w", err)
	}
	return rule, nil
}

// applyTo overrides the model's result, but not a manual change.
func (rule SortingRule) applyTo(thread *model.Thread) {
	if rule.Category != "" && !thread.IsCategoryManual {
		thread.Category = rule.Category
	}
	if rule.Priority != "" && !thread.IsPriorityManual {
		thread.Priority, thread.PriorityReason, thread.IsPriorityFromRule = rule.Priority, "", true
	}
}
