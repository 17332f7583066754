package ai

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

const maxInputMessageCount = 12

// FindEnabledMailbox returns a mailbox that userID may use, or aiDisabled when its mail may not reach the model.
func FindEnabledMailbox(db *gorm.DB, userID, mailboxID uuid.UUID) (model.Mailbox, error) {
	mailbox, err := model.FindAccessibleMailbox(db, userID, mailboxID)
	if err != nil {
		return model.Mailbox{}, err
	}
	if !mailbox.AIEnabled {
		return model.Mailbox{}, apperror.New(api.ErrorCodeAIDisabled, "AI is disabled for mailbox %s", mailbox.ID)
	}
	return mailbox, nil
}

// LoadRecentMessages returns as many of a thread's newest messages as a model call may include,
// oldest first.
func LoadRecentMessages(db *gorm.DB, threadID uuid.UUID) ([]model.Message, error) {
	var messages []model.Message
	err := db.Where("thread_id = ?", threadID).Order("sent_at DESC, id DESC").Limit(maxInputMessageCount).Find(&messages).Error
	if err != nil {
		return nil, fmt.Errorf("load messages of thread %s: %w", threadID, err)
	}
	slices.Reverse(messages)
	return messages, nil
}
