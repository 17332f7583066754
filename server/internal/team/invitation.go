package team

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/input"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/apperror"
)

// InviteMember emails an invitation to an address, which needs no account yet.
func (service *Service) InviteMember(ctx context.Context, userID, teamID uuid.UUID, request api.InvitationInput) (model.Membership, error) {
	email, err := input.ParseAddress("email", request.Email)
	if err != nil {
		return model.Membership{}, err
	}
	invitation := model.Membership{
		ID:        model.NewID(),
		TeamID:    teamID,
		Email:     email,
		Role:      model.TeamRole(request.Role),
		Status:    model.MembershipStatusInvited,
		InvitedBy: &userID,
	}
	err = service.updateAsAdmin(ctx, userID, teamID, func(tx *gorm.DB) error {
		if err := countInvitation(tx, userID, service.Clock.Now()); err != nil {
			return err
		}
		return tx.Create(&invitation).Error
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return model.Membership{}, apperror.New(api.ErrorCodeAlreadyMember, "email is already invited to or active in team %s", teamID).
			WithField("email", api.ErrorCodeAlreadyMember)
	}
	if err != nil {
		return model.Membership{}, fmt.Errorf("create invitation to team %s: %w", teamID, err)
	}
	if err := service.sendInvitationEmail(ctx, invitation.ID); err != nil {
		// Withdrawing the invitation lets the admin send it again.
		return model.Membership{}, errors.Join(err, service.DeleteMembership(context.WithoutCancel(ctx), userID, invitation.ID))
	}
	return invitation, nil
}

// sendInvitationEmail writes in the invitee's locale, or in the inviter's when there is no account.
func (service *Service) sendInvitationEmail(ctx context.Context, membershipID uuid.UUID) error {
	db := service.DB.WithContext(ctx)
	var invitation model.Membership
	if err := db.Preload("Team").Preload("Inviter").Take(&invitation, "id = ?", membershipID).Error; err != nil {
		return fmt.Errorf("load invitation %s: %w", membershipID, err)
	}
	var invitee model.User
	if err := db.Scopes(model.WithEmail(invitation.Email)).Find(&invitee).Error; err != nil {
		return fmt.Errorf("find invitee of invitation %s: %w", membershipID, err)
	}
	locale := cmp.Or(invitee.Locale, invitation.Inviter.Locale)
	return service.emails.SendInvitation(ctx, locale, invitation.Email, invitation.Inviter.DisplayName, invitation.Team.Name)
}

// ListInvitations returns the open invitations to userID's address, with their teams and inviters.
func (service *Service) ListInvitations(ctx context.Context, userID uuid.UUID) ([]model.Membership, error) {
	var invitations []model.Membership
	err := service.DB.WithContext(ctx).Preload("Team").Preload("Inviter").Scopes(withInvitee(userID)).Order("id").Find(&invitations).Error
	if err != nil {
		return nil, fmt.Errorf("list invitations of user %s: %w", userID, err)
	}
	return invitations, nil
}

// JoinTeam accepts userID's invitation. Repeating it succeeds.
func (service *Service) JoinTeam(ctx context.Context, userID, teamID uuid.UUID) (model.Membership, error) {
	db := service.DB.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := lockTeam(tx, teamID); err != nil {
			return err
		}
		accepted := model.Membership{UserID: &userID, Status: model.MembershipStatusActive, JoinedAt: new(service.Clock.Now())}
		return tx.Model(&model.Membership{}).Scopes(withInvitee(userID)).Where("team_id = ?", teamID).Updates(accepted).Error
	})
	if err != nil {
		return model.Membership{}, fmt.Errorf("join team %s: %w", teamID, err)
	}
	membership, err := model.FindActiveMembership(db.Preload("User"), userID, teamID)
	if err != nil {
		return model.Membership{}, err
	}
	service.PublishTeamChanged(ctx, teamID)
	return membership, nil
}

func withInvitee(userID uuid.UUID) model.Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("status = ? AND email = (SELECT email FROM users WHERE id = ?)", model.MembershipStatusInvited, userID)
	}
}
