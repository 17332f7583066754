// Package team manages teams, invitations and memberships.
package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/input"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
	"dunlin/server/internal/systemmail"
)

// Mailboxes ends the connections that a departure affects.
type Mailboxes interface {
	RemoveOwnedMailboxes(tx *gorm.DB, owner model.Owner) error
	DisconnectSharedMailboxes(tx *gorm.DB, teamID, connectedByUserID uuid.UUID) error
}

// Service implements the team operations.
type Service struct {
	platform.Infrastructure
	emails    *systemmail.Sender
	mailboxes Mailboxes
}

// NewService returns a Service.
func NewService(infrastructure platform.Infrastructure, emails *systemmail.Sender, mailboxes Mailboxes) *Service {
	return &Service{Infrastructure: infrastructure, emails: emails, mailboxes: mailboxes}
}

// ListJobs returns the job that purges teams without members.
func (service *Service) ListJobs() []queue.Job {
	return []queue.Job{{Type: queue.PurgeTeam, Handle: service.purgeTeam, FindDue: service.findClosedTeamIDs}}
}

// ListTeams returns the teams in which userID is active, each with its memberships and their users.
func (service *Service) ListTeams(ctx context.Context, userID uuid.UUID) ([]model.Team, error) {
	var teams []model.Team
	err := service.DB.WithContext(ctx).Scopes(preloadMembers).
		Where("id IN (SELECT team_id FROM memberships WHERE user_id = ?)", userID).Order("id").Find(&teams).Error
	if err != nil {
		return nil, fmt.Errorf("list teams of user %s: %w", userID, err)
	}
	return teams, nil
}

// CreateTeam creates a team with userID as its admin.
func (service *Service) CreateTeam(ctx context.Context, userID uuid.UUID, typedName string) (model.Team, error) {
	name, err := input.ParseName("name", typedName)
	if err != nil {
		return model.Team{}, err
	}
	team := model.Team{ID: model.NewID(), Name: name, CreatedBy: &userID}
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		creator, err := model.FindUser(tx, userID)
		if err != nil {
			return err
		}
		team.Memberships = []model.Membership{{
			ID:       model.NewID(),
			UserID:   &userID,
			Email:    creator.Email,
			Role:     model.TeamRoleAdmin,
			Status:   model.MembershipStatusActive,
			JoinedAt: new(service.Clock.Now()),
		}}
		return tx.Create(&team).Error
	})
	if err != nil {
		return model.Team{}, fmt.Errorf("create team: %w", err)
	}
	service.PublishTeamChanged(ctx, team.ID)
	return service.loadTeam(ctx, team.ID)
}

// RenameTeam is for admins.
func (service *Service) RenameTeam(ctx context.Context, userID, teamID uuid.UUID, typedName string) (model.Team, error) {
	name, err := input.ParseName("name", typedName)
	if err != nil {
		return model.Team{}, err
	}
	err = service.updateAsAdmin(ctx, userID, teamID, func(tx *gorm.DB) error {
		return tx.Model(&model.Team{ID: teamID}).Update("name", name).Error
	})
	if err != nil {
		return model.Team{}, fmt.Errorf("rename team %s: %w", teamID, err)
	}
	return service.loadTeam(ctx, teamID)
}

// PublishTeamChanged tells the team's members and invitees, and the holders of formerEmails.
func (service *Service) PublishTeamChanged(ctx context.Context, teamID uuid.UUID, formerEmails ...string) {
	var userIDs []uuid.UUID
	err := service.DB.WithContext(context.WithoutCancel(ctx)).Model(&model.User{}).
		Where("deletion_requested_at IS NULL").
		Where("email = ANY(ARRAY(SELECT email FROM memberships WHERE team_id = ?)) OR email IN ?", teamID, formerEmails).
		Pluck("id", &userIDs).Error
	if err != nil {
		service.Logger.WarnContext(ctx, "resolve recipients of teamChanged", "teamId", teamID, "error", err)
		return
	}
	service.Events.Publish(ctx, api.ServerEvent{Type: api.ServerEventTypeTeamChanged, TeamID: &teamID}, userIDs...)
}

func (service *Service) loadTeam(ctx context.Context, teamID uuid.UUID) (model.Team, error) {
	var team model.Team
	if err := service.DB.WithContext(ctx).Scopes(preloadMembers).Take(&team, "id = ?", teamID).Error; err != nil {
		return model.Team{}, fmt.Errorf("load team %s: %w", teamID, err)
	}
	return team, nil
}

func preloadMembers(db *gorm.DB) *gorm.DB {
	return db.Preload("Memberships", orderBySeniority).Preload("Memberships.User")
}

func orderBySeniority(db *gorm.DB) *gorm.DB { return db.Order("joined_at, id") }

// updateAsAdmin runs update under the team's lock if userID is an admin, then publishes the change.
func (service *Service) updateAsAdmin(ctx context.Context, userID, teamID uuid.UUID, update func(tx *gorm.DB) error) error {
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockTeam(tx, teamID); err != nil {
			return err
		}
		if err := model.RequireTeamAdmin(tx, userID, teamID); err != nil {
			return err
		}
		return update(tx)
	})
	if err == nil {
		service.PublishTeamChanged(ctx, teamID)
	}
	return err
}

// lockTeam serializes membership changes, so that two of them cannot together remove the last admin.
func lockTeam(tx *gorm.DB, teamID uuid.UUID) error {
	if err := tx.Scopes(database.ForUpdate).Take(&model.Team{}, "id = ?", teamID).Error; err != nil {
		return fmt.Errorf("lock team %s: %w", teamID, err)
	}
	return nil
}
