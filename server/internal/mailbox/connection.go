package mailbox

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
)

// maxMailboxCount applies to each user and to each team.
const maxMailboxCount = 10

// connection is a login to both mail servers.
type connection struct {
	provider     model.Provider
	imap         model.ServerSettings
	smtp         model.ServerSettings
	secret       credential.Secret
	oauthSubject string
	isDelegated  bool
	canSend      bool
}

// connectionColumns are the columns that applyConnection sets.
var connectionColumns = []string{
	"provider", "imap_host", "imap_port", "imap_use_tls", "imap_username",
	"smtp_host", "smtp_port", "smtp_use_tls", "smtp_username", "oauth_subject", "is_delegated", "can_send",
	"connected_by", "connection_id", "encrypted_credentials", "sync_state", "sync_error_code",
}

func (service *Service) applyConnection(mailbox *model.Mailbox, userID uuid.UUID, tested connection) error {
	ciphertext, err := service.credentials.EncryptSecret(mailbox.ID, tested.secret)
	if err != nil {
		return err
	}
	mailbox.Provider = tested.provider
	mailbox.IMAP = tested.imap
	mailbox.SMTP = tested.smtp
	mailbox.OAuthSubject = tested.oauthSubject
	mailbox.IsDelegated = tested.isDelegated
	mailbox.CanSend = tested.canSend
	mailbox.ConnectedBy = &userID
	mailbox.ConnectionID = model.NewID()
	mailbox.EncryptedCredentials = ciphertext
	mailbox.SyncState = model.SyncStateSyncing
	mailbox.SyncErrorCode = ""
	return nil
}

func newOwner(userID uuid.UUID, teamID *uuid.UUID) model.Owner {
	if teamID != nil {
		return model.Owner{TeamID: teamID}
	}
	return model.Owner{OwnerUserID: &userID}
}

func (service *Service) insertMailbox(ctx context.Context, userID uuid.UUID, owner model.Owner, address string, tested connection) (View, error) {
	mailbox := model.Mailbox{ID: model.NewID(), Owner: owner, Address: address, AIEnabled: true}
	if err := service.applyConnection(&mailbox, userID, tested); err != nil {
		return View{}, err
	}
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockOwner(tx, owner); err != nil {
			return err
		}
		if err := checkNewMailbox(tx, userID, owner, address); err != nil {
			return err
		}
		var usedLabels []string
		if err := model.QueryAccessibleMailboxes(tx, userID).Pluck("label", &usedLabels).Error; err != nil {
			return err
		}
		mailbox.Label = chooseLabel(mailbox, usedLabels)
		return tx.Create(&mailbox).Error
	})
	if err != nil {
		return View{}, fmt.Errorf("create mailbox: %w", err)
	}
	return service.startSync(ctx, userID, mailbox.ID)
}

func (service *Service) replaceConnection(ctx context.Context, userID uuid.UUID, mailbox model.Mailbox, tested connection) (View, error) {
	if err := service.applyConnection(&mailbox, userID, tested); err != nil {
		return View{}, err
	}
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockOwner(tx, mailbox.Owner); err != nil {
			return err
		}
		if err := requireManager(tx, userID, mailbox.Owner); err != nil {
			return err
		}
		return tx.Select(connectionColumns).Where("removed_at IS NULL").Updates(&mailbox).Error
	})
	if err != nil {
		return View{}, fmt.Errorf("reconnect mailbox %s: %w", mailbox.ID, err)
	}
	return service.startSync(ctx, userID, mailbox.ID)
}

func (service *Service) startSync(ctx context.Context, userID, mailboxID uuid.UUID) (View, error) {
	view, err := service.publishChange(ctx, userID, mailboxID)
	service.Queue.Enqueue(ctx, queue.SyncMailbox, mailboxID)
	return view, err
}

// lockOwner serializes a new connection with other ones, with the user's deletion and with
// membership changes, any of which can happen during the connection test.
func lockOwner(tx *gorm.DB, owner model.Owner) error {
	if owner.TeamID != nil {
		return tx.Scopes(database.ForUpdate).Take(&model.Team{}, "id = ?", owner.TeamID).Error
	}
	return tx.Scopes(database.ForUpdate).Take(&model.User{}, "id = ? AND deletion_requested_at IS NULL", owner.OwnerUserID).Error
}

// checkNewMailbox enforces the role, the limit and uniqueness. address may be empty when it is not
// known yet. A mailbox that the user already sees through a team counts as a duplicate too.
func checkNewMailbox(db *gorm.DB, userID uuid.UUID, owner model.Owner, address string) error {
	if err := requireManager(db, userID, owner); err != nil {
		return err
	}
	views, err := listViews(db, userID)
	if err != nil {
		return err
	}
	ownedCount := 0
	for _, view := range views {
		if view.Address == address {
			return apperror.New(api.ErrorCodeMailboxAlreadyConnected, "address is already connected as mailbox %s", view.ID).
				WithField("address", api.ErrorCodeMailboxAlreadyConnected)
		}
		if view.ScopeID() == owner.ScopeID() {
			ownedCount++
		}
	}
	if ownedCount >= maxMailboxCount {
		return apperror.New(api.ErrorCodeMailboxLimitReached, "a user or team may have at most %d mailboxes", maxMailboxCount)
	}
	return nil
}
