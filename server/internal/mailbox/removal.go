package mailbox

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/api"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/queue"
)

// RemoveMailbox hides the mailbox at once and starts its purge. It deletes nothing at the provider.
func (service *Service) RemoveMailbox(ctx context.Context, userID, mailboxID uuid.UUID) error {
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := findManagedMailbox(tx, userID, mailboxID); err != nil {
			return err
		}
		err := tx.Model(&model.User{}).Where("default_mailbox_id = ?", mailboxID).Update("default_mailbox_id", nil).Error
		if err != nil {
			return err
		}
		return service.markRemoved(tx.Where("id = ?", mailboxID))
	})
	if err != nil {
		return fmt.Errorf("remove mailbox %s: %w", mailboxID, err)
	}
	// The event's recipients are read from the row, so it is published before the purge starts.
	service.Events.PublishMailboxChanged(ctx, mailboxID)
	service.Queue.Enqueue(ctx, queue.PurgeMailbox, mailboxID)
	return nil
}

// RemoveOwnedMailboxes removes all mailboxes of owner. The next poll starts their purge.
func (service *Service) RemoveOwnedMailboxes(tx *gorm.DB, owner model.Owner) error {
	if err := service.markRemoved(tx.Scopes(model.OwnedBy(owner))); err != nil {
		return fmt.Errorf("remove mailboxes of owner %s: %w", owner.ScopeID(), err)
	}
	return nil
}

func (service *Service) markRemoved(selectedMailboxes *gorm.DB) error {
	return selectedMailboxes.Model(&model.Mailbox{}).Where("removed_at IS NULL").Updates(map[string]any{
		"removed_at":            service.Clock.Now(),
		"encrypted_credentials": nil,
		"revocable_credentials": gorm.Expr("CASE WHEN provider = ? THEN encrypted_credentials END", model.ProviderGmail),
	}).Error
}

// DisconnectSharedMailboxes erases the credentials that a leaving member supplied to a team. The
// mailboxes and their threads stay, and the team's admins are asked to reconnect them.
func (service *Service) DisconnectSharedMailboxes(tx *gorm.DB, teamID, connectedByUserID uuid.UUID) error {
	var mailboxes []model.Mailbox
	err := tx.Model(&mailboxes).Clauses(clause.Returning{}).
		Where("team_id = ? AND connected_by = ? AND removed_at IS NULL", teamID, connectedByUserID).
		Updates(map[string]any{"encrypted_credentials": nil, "connected_by": nil}).Error
	if err != nil {
		return fmt.Errorf("disconnect mailboxes of team %s: %w", teamID, err)
	}
	for _, mailbox := range mailboxes {
		if err := eraseDelegate(tx, mailbox); err != nil {
			return err
		}
		if err := credential.SetAuthError(tx, mailbox, api.ErrorCodeReconnectRequired); err != nil {
			return err
		}
	}
	return nil
}

// eraseDelegate removes the columns that identify the member's own Microsoft account.
func eraseDelegate(tx *gorm.DB, mailbox model.Mailbox) error {
	if !mailbox.IsDelegated {
		return nil
	}
	if err := tx.Model(&mailbox).Updates(map[string]any{"smtp_username": "", "oauth_subject": ""}).Error; err != nil {
		return fmt.Errorf("erase delegate of mailbox %s: %w", mailbox.ID, err)
	}
	return nil
}
