// Package mailbox connects, configures and removes mailboxes.
package mailbox

import (
	"context"
	"fmt"
	"sync/atomic"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/internal/credential"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/mail/oauth"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
)

// Service manages the mailboxes of users and teams.
type Service struct {
	platform.Infrastructure
	credentials *credential.Store
	dialer      mail.Dialer
	providers   oauth.Providers
	// isRotationComplete ends the scan for outdated keys, which can change only with a restart.
	isRotationComplete atomic.Bool
}

// View is a mailbox as one user sees it.
type View struct {
	model.Mailbox
	// CanManage is true when the user owns the mailbox or is an admin of its team.
	CanManage bool
}

// NewService returns a Service that tests connections through dialer.
func NewService(infrastructure platform.Infrastructure, credentials *credential.Store, dialer mail.Dialer, providers oauth.Providers) *Service {
	return &Service{Infrastructure: infrastructure, credentials: credentials, dialer: dialer, providers: providers}
}

// ListJobs returns the service's background work.
func (service *Service) ListJobs() []queue.Job {
	return []queue.Job{
		{Type: queue.PurgeMailbox, Handle: service.purgeMailbox, FindDue: service.findRemovedMailboxIDs},
		{Type: queue.RotateCredentials, Handle: service.credentials.RotateKey, FindDue: service.findMailboxIDsToRotate},
	}
}

func (service *Service) findMailboxIDsToRotate(ctx context.Context) ([]uuid.UUID, error) {
	if service.isRotationComplete.Load() {
		return nil, nil
	}
	mailboxIDs, err := service.credentials.FindOutdatedMailboxIDs(ctx)
	if err == nil && len(mailboxIDs) == 0 {
		service.isRotationComplete.Store(true)
		service.Logger.InfoContext(ctx, "no credentials need an older key of ENCRYPTION_KEYS")
	}
	return mailboxIDs, err
}

// ListMailboxes returns the user's own and shared mailboxes, oldest first.
func (service *Service) ListMailboxes(ctx context.Context, userID uuid.UUID) ([]View, error) {
	return listViews(service.DB.WithContext(ctx), userID)
}

func listViews(db *gorm.DB, userID uuid.UUID) ([]View, error) {
	var views []View
	err := model.QueryAccessibleMailboxes(db, userID).
		Select("*, team_id IS NULL OR team_id IN (SELECT team_id FROM memberships WHERE user_id = ? AND role = ?) AS can_manage",
			userID, model.TeamRoleAdmin).
		Order("created_at, id").Find(&views).Error
	if err != nil {
		return nil, fmt.Errorf("list mailboxes of user %s: %w", userID, err)
	}
	return views, nil
}

// RequestSync starts a sync of each of the user's mailboxes without waiting for it.
func (service *Service) RequestSync(ctx context.Context, userID uuid.UUID) error {
	mailboxIDs, err := database.PluckIDs(model.QueryAccessibleMailboxes(service.DB.WithContext(ctx), userID))
	if err != nil {
		return err
	}
	service.Queue.Enqueue(ctx, queue.SyncMailbox, mailboxIDs...)
	return nil
}

func findManagedMailbox(db *gorm.DB, userID, mailboxID uuid.UUID) (model.Mailbox, error) {
	mailbox, err := model.FindAccessibleMailbox(db, userID, mailboxID)
	if err != nil {
		return model.Mailbox{}, err
	}
	return mailbox, requireManager(db, userID, mailbox.Owner)
}

// requireManager accepts any personal owner, which callers derive from userID or its access scope.
func requireManager(db *gorm.DB, userID uuid.UUID, owner model.Owner) error {
	if owner.TeamID == nil {
		return nil
	}
	return model.RequireTeamAdmin(db, userID, *owner.TeamID)
}

// publishChange announces a change that the manager userID made, and returns its result.
func (service *Service) publishChange(ctx context.Context, userID, mailboxID uuid.UUID) (View, error) {
	service.Events.PublishMailboxChanged(ctx, mailboxID)
	mailbox, err := model.FindAccessibleMailbox(service.DB.WithContext(ctx), userID, mailboxID)
	return View{Mailbox: mailbox, CanManage: true}, err
}
