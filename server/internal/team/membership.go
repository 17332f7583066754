package team

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

// UpdateRole is for admins. It refuses to demote the last one.
func (service *Service) UpdateRole(ctx context.Context, userID, membershipID uuid.UUID, role model.TeamRole) (model.Membership, error) {
	membership, err := service.findMembership(ctx, membershipID)
	if err != nil {
		return model.Membership{}, err
	}
	err = service.updateAsAdmin(ctx, userID, membership.TeamID, func(tx *gorm.DB) error {
		if err := setRole(tx, membershipID, role); err != nil {
			return err
		}
		members, err := listActiveMembers(tx, membership.TeamID)
		if err == nil && !slices.ContainsFunc(members, isAdmin) {
			return apperror.New(api.ErrorCodeLastAdmin, "team %s must keep one active admin", membership.TeamID)
		}
		return err
	})
	if err != nil {
		return model.Membership{}, err
	}
	membership.Role = role
	return membership, nil
}

// DeleteMembership lets an admin remove a member or revoke an invitation, and lets its holder
// leave or decline.
func (service *Service) DeleteMembership(ctx context.Context, userID, membershipID uuid.UUID) error {
	membership, err := service.findMembership(ctx, membershipID)
	if err != nil {
		return err
	}
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockTeam(tx, membership.TeamID); err != nil {
			return err
		}
		if err := requireHolderOrAdmin(tx, userID, membership); err != nil {
			return err
		}
		return service.removeMembership(tx, membershipID)
	})
	if err != nil {
		return err
	}
	service.PublishTeamChanged(ctx, membership.TeamID, membership.Email)
	return nil
}

func requireHolderOrAdmin(tx *gorm.DB, userID uuid.UUID, membership model.Membership) error {
	caller, err := model.FindUser(tx, userID)
	if err != nil || caller.Email == membership.Email {
		return err
	}
	return model.RequireTeamAdmin(tx, userID, membership.TeamID)
}

func (service *Service) findMembership(ctx context.Context, membershipID uuid.UUID) (model.Membership, error) {
	var membership model.Membership
	if err := service.DB.WithContext(ctx).Preload("User").Take(&membership, "id = ?", membershipID).Error; err != nil {
		return model.Membership{}, fmt.Errorf("find membership %s: %w", membershipID, err)
	}
	return membership, nil
}

// listActiveMembers returns the longest-standing member first.
func listActiveMembers(tx *gorm.DB, teamID uuid.UUID) ([]model.Membership, error) {
	var members []model.Membership
	err := tx.Scopes(orderBySeniority).Find(&members, "team_id = ? AND status = ?", teamID, model.MembershipStatusActive).Error
	if err != nil {
		return nil, fmt.Errorf("list members of team %s: %w", teamID, err)
	}
	return members, nil
}

func setRole(tx *gorm.DB, membershipID uuid.UUID, role model.TeamRole) error {
	if err := tx.Model(&model.Membership{ID: membershipID}).Update("role", role).Error; err != nil {
		return fmt.Errorf("set role of membership %s to %s: %w", membershipID, role, err)
	}
	return nil
}

func isAdmin(membership model.Membership) bool { return membership.Role == model.TeamRoleAdmin }
