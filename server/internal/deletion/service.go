// Package deletion deletes accounts: it cuts off all access at once, and a job then purges the data.
package deletion

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/internal/model"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
	"dunlin/server/internal/platform/storage"
)

// Mailboxes erases the credentials of an owner's mailboxes and leaves them to their own purge job.
type Mailboxes interface {
	RemoveOwnedMailboxes(tx *gorm.DB, owner model.Owner) error
}

// Teams ends a user's memberships.
type Teams interface {
	LeaveAllTeams(tx *gorm.DB, user model.User) (teamIDs []uuid.UUID, err error)
	PublishTeamChanged(ctx context.Context, teamID uuid.UUID, formerEmails ...string)
}

// Service implements account deletion.
type Service struct {
	platform.Infrastructure
	mailboxes Mailboxes
	teams     Teams
}

// NewService returns a Service.
func NewService(infrastructure platform.Infrastructure, mailboxes Mailboxes, teams Teams) *Service {
	return &Service{Infrastructure: infrastructure, mailboxes: mailboxes, teams: teams}
}

// ListJobs returns the purge job.
func (service *Service) ListJobs() []queue.Job {
	return []queue.Job{{Type: queue.PurgeUser, Handle: service.purgeUser, FindDue: service.findDeletedUserIDs}}
}

// RequestDeletion revokes the user's sessions, disconnects their mailboxes, ends their memberships
// and releases their address. It returns the profile as it was, with DeletionRequestedAt set.
func (service *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) (model.User, error) {
	db := service.DB.WithContext(ctx)
	user, err := model.FindUser(db, userID)
	if err != nil {
		return model.User{}, err
	}
	if user.DeletionRequestedAt == nil {
		user.DeletionRequestedAt = new(service.Clock.Now())
	}

	var teamIDs []uuid.UUID
	err = db.Transaction(func(tx *gorm.DB) (err error) {
		// This update locks the user's row, which a new mailbox connection also needs.
		if err := eraseProfile(tx, user); err != nil {
			return err
		}
		if teamIDs, err = service.teams.LeaveAllTeams(tx, user); err != nil {
			return err
		}
		return service.mailboxes.RemoveOwnedMailboxes(tx, model.Owner{OwnerUserID: &userID})
	})
	if err != nil {
		return model.User{}, fmt.Errorf("request deletion of user %s: %w", userID, err)
	}

	service.Events.PublishUserChanged(ctx, userID)
	for _, teamID := range teamIDs {
		service.teams.PublishTeamChanged(ctx, teamID)
	}
	return user, nil
}

func eraseProfile(tx *gorm.DB, user model.User) error {
	if err := tx.Delete(&model.Session{}, "user_id = ?", user.ID).Error; err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	erased := map[string]any{"email": "", "display_name": "", "tone_profile": "", "deletion_requested_at": user.DeletionRequestedAt}
	if err := tx.Model(&model.User{ID: user.ID}).Updates(erased).Error; err != nil {
		return fmt.Errorf("erase profile: %w", err)
	}
	return nil
}

func (service *Service) findDeletedUserIDs(ctx context.Context) ([]uuid.UUID, error) {
	return database.PluckIDs(service.DB.WithContext(ctx).Model(&model.User{}).Where("deletion_requested_at IS NOT NULL"))
}

// purgeUser deletes the user's row once their mailboxes are purged; the row's foreign keys delete or
// detach everything else.
func (service *Service) purgeUser(ctx context.Context, userID uuid.UUID) error {
	// Repeating the request covers a team or session that a request in flight created after it.
	if _, err := service.RequestDeletion(ctx, userID); err != nil {
		return err
	}
	if err := service.Storage.DeletePrefix(ctx, storage.GetUserPrefix(userID)); err != nil {
		return err
	}
	hasNoMailbox := "NOT EXISTS (SELECT FROM mailboxes WHERE owner_user_id = users.id)"
	if err := service.DB.WithContext(ctx).Where(hasNoMailbox).Delete(&model.User{ID: userID}).Error; err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return nil
}
