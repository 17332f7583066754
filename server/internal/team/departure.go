package team

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/database"
)

const hasNoMembership = "NOT EXISTS (SELECT FROM memberships WHERE team_id = teams.id)"

// LeaveAllTeams ends the memberships and invitations of a user whose account is being deleted.
// After the commit, the caller passes each returned team ID to PublishTeamChanged.
func (service *Service) LeaveAllTeams(tx *gorm.DB, user model.User) ([]uuid.UUID, error) {
	var memberships []model.Membership
	// The order keeps two concurrent deletions from deadlocking on team locks.
	if err := tx.Order("team_id").Find(&memberships, "email = ? OR user_id = ?", user.Email, user.ID).Error; err != nil {
		return nil, fmt.Errorf("list memberships of user %s: %w", user.ID, err)
	}
	teamIDs := make([]uuid.UUID, len(memberships))
	for index, membership := range memberships {
		if err := lockTeam(tx, membership.TeamID); err != nil {
			return nil, err
		}
		if err := service.removeMembership(tx, membership.ID); err != nil {
			return nil, err
		}
		teamIDs[index] = membership.TeamID
	}
	return teamIDs, nil
}

// removeMembership needs the team's lock.
func (service *Service) removeMembership(tx *gorm.DB, membershipID uuid.UUID) error {
	var removed model.Membership
	if err := tx.Clauses(clause.Returning{}).Delete(&removed, "id = ?", membershipID).Error; err != nil {
		return fmt.Errorf("delete membership %s: %w", membershipID, err)
	}
	if removed.Status != model.MembershipStatusActive {
		return nil
	}
	if err := clearMemberReferences(tx, removed.TeamID, *removed.UserID); err != nil {
		return err
	}
	remainingMembers, err := listActiveMembers(tx, removed.TeamID)
	if err != nil {
		return err
	}
	if len(remainingMembers) == 0 {
		return service.closeTeam(tx, removed.TeamID)
	}
	if !slices.ContainsFunc(remainingMembers, isAdmin) {
		if err := setRole(tx, remainingMembers[0].ID, model.TeamRoleAdmin); err != nil {
			return err
		}
	}
	return service.mailboxes.DisconnectSharedMailboxes(tx, removed.TeamID, *removed.UserID)
}

func clearMemberReferences(tx *gorm.DB, teamID, userID uuid.UUID) error {
	// Sync locks a mailbox and then its threads; the same order here prevents a deadlock.
	var mailboxIDs []uuid.UUID
	if err := selectMailboxIDs(tx, teamID).Scopes(database.ForUpdate).Order("id").Find(&mailboxIDs).Error; err != nil {
		return fmt.Errorf("lock mailboxes of team %s: %w", teamID, err)
	}
	err := tx.Model(&model.Thread{}).Where("assignee_user_id = ? AND mailbox_id IN ?", userID, mailboxIDs).Update("assignee_user_id", nil).Error
	if err != nil {
		return fmt.Errorf("unassign threads of user %s in team %s: %w", userID, teamID, err)
	}
	err = tx.Model(&model.User{ID: userID}).Where("default_mailbox_id IN ?", mailboxIDs).Update("default_mailbox_id", nil).Error
	if err != nil {
		return fmt.Errorf("clear default mailbox of user %s: %w", userID, err)
	}
	return nil
}

func selectMailboxIDs(db *gorm.DB, teamID uuid.UUID) *gorm.DB {
	return db.Model(&model.Mailbox{}).Select("id").Where("team_id = ? AND removed_at IS NULL", teamID)
}

// closeTeam leaves a team without members to the purge job.
func (service *Service) closeTeam(tx *gorm.DB, teamID uuid.UUID) error {
	if err := tx.Delete(&model.Membership{}, "team_id = ?", teamID).Error; err != nil {
		return fmt.Errorf("delete invitations to team %s: %w", teamID, err)
	}
	return service.mailboxes.RemoveOwnedMailboxes(tx, model.Owner{TeamID: &teamID})
}

func (service *Service) findClosedTeamIDs(ctx context.Context) ([]uuid.UUID, error) {
	return database.PluckIDs(service.DB.WithContext(ctx).Model(&model.Team{}).Where(hasNoMembership))
}

// purgeTeam deletes the team once its mailboxes are purged. It removes mailboxes again, in case a
// connection test was still running when the last member left.
func (service *Service) purgeTeam(ctx context.Context, teamID uuid.UUID) error {
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := service.mailboxes.RemoveOwnedMailboxes(tx, model.Owner{TeamID: &teamID}); err != nil {
			return err
		}
		return tx.Where("NOT EXISTS (SELECT FROM mailboxes WHERE team_id = teams.id)").Delete(&model.Team{ID: teamID}).Error
	})
}
