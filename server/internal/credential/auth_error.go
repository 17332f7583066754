package credential

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/queue"
)

// maxFreshTokenAge is the age up to which the rejection of an access token is final. An older
// token can have been invalidated while its refresh token still works.
const maxFreshTokenAge = 10 * time.Minute

// RecordAuthError handles a login that failed with mail.CauseAuthentication: it sets authError with
// code, alerts whoever can reconnect, once, and publishes the change. It records nothing when the
// mailbox was reconnected meanwhile, or when a new access token gives the next login a chance.
func (store *Store) RecordAuthError(ctx context.Context, mailbox model.Mailbox, code api.ErrorCode) error {
	var current model.Mailbox
	result := querySameConnection(store.DB.WithContext(ctx), mailbox).Find(&current)
	if result.Error != nil {
		return fmt.Errorf("load mailbox %s: %w", mailbox.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	secret, err := store.decryptSecret(current.ID, current.EncryptedCredentials)
	if err == nil && secret.RefreshToken != "" && store.Clock.Since(secret.IssuedAt) > maxFreshTokenAge {
		if _, err := store.refreshSecret(ctx, current, secret.RefreshToken); mail.GetCause(err) != mail.CauseAuthentication {
			return err
		}
	}

	err = store.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return SetAuthError(tx, current, code) })
	if err != nil {
		return err
	}
	store.Queue.Enqueue(ctx, queue.DeliverNotifications, current.ConnectionID)
	store.Events.PublishMailboxChanged(ctx, current.ID)
	return nil
}

// SetAuthError is the part of RecordAuthError that belongs in a transaction.
func SetAuthError(tx *gorm.DB, mailbox model.Mailbox, code api.ErrorCode) error {
	result := querySameConnection(tx, mailbox).
		Updates(map[string]any{"sync_state": model.SyncStateAuthError, "sync_error_code": code})
	if result.Error != nil {
		return fmt.Errorf("set authError on mailbox %s: %w", mailbox.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	managerIDs, err := listManagerIDs(tx, mailbox.Owner)
	if err != nil {
		return err
	}
	return model.CreateNotifications(tx, model.Notification{
		Kind:      model.NotificationKindReconnectRequired,
		CauseID:   mailbox.ConnectionID,
		MailboxID: mailbox.ID,
	}, managerIDs...)
}

// listManagerIDs returns the users who may reconnect a mailbox of owner.
func listManagerIDs(tx *gorm.DB, owner model.Owner) ([]uuid.UUID, error) {
	if owner.TeamID == nil {
		return []uuid.UUID{*owner.OwnerUserID}, nil
	}
	var adminIDs []uuid.UUID
	err := tx.Model(&model.Membership{}).
		Where("team_id = ? AND role = ? AND status = ?", owner.TeamID, model.TeamRoleAdmin, model.MembershipStatusActive).
		Pluck("user_id", &adminIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list admins of team %s: %w", owner.TeamID, err)
	}
	return adminIDs, nil
}
