package httpapi

import (
	"context"

	"github.com/google/uuid"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
	"dunlin/server/internal/team"
)

type teamHandler struct {
	teams *team.Service
}

func (handler teamHandler) ListTeams(ctx context.Context, _ api.ListTeamsRequestObject) (api.ListTeamsResponseObject, error) {
	userID := getUserID(ctx)
	teams, err := handler.teams.ListTeams(ctx, userID)
	if err != nil {
		return nil, err
	}
	items := sliceutil.Map(teams, func(source model.Team) api.Team { return convertTeam(source, userID) })
	return api.ListTeams200JSONResponse{Items: items}, nil
}

func (handler teamHandler) CreateTeam(ctx context.Context, request api.CreateTeamRequestObject) (api.CreateTeamResponseObject, error) {
	created, err := handler.teams.CreateTeam(ctx, getUserID(ctx), request.Body.Name)
	if err != nil {
		return nil, err
	}
	return api.CreateTeam200JSONResponse(convertTeam(created, getUserID(ctx))), nil
}

func (handler teamHandler) RenameTeam(ctx context.Context, request api.RenameTeamRequestObject) (api.RenameTeamResponseObject, error) {
	renamed, err := handler.teams.RenameTeam(ctx, getUserID(ctx), request.ID, request.Body.Name)
	if err != nil {
		return nil, err
	}
	return api.RenameTeam200JSONResponse(convertTeam(renamed, getUserID(ctx))), nil
}

func (handler teamHandler) GetTeamWorkload(ctx context.Context, request api.GetTeamWorkloadRequestObject) (api.GetTeamWorkloadResponseObject, error) {
	workload, err := handler.teams.GetWorkload(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	response := api.GetTeamWorkload200JSONResponse{
		Members:         sliceutil.Map(workload.Members, func(member team.MemberWorkload) api.MemberWorkload { return api.MemberWorkload(member) }),
		UnassignedCount: workload.UnassignedCount,
	}
	if workload.OldestUnansweredThread != nil {
		response.OldestUnansweredThread = new(convertThread(*workload.OldestUnansweredThread))
	}
	return response, nil
}

func (handler teamHandler) InviteMember(ctx context.Context, request api.InviteMemberRequestObject) (api.InviteMemberResponseObject, error) {
	invitation, err := handler.teams.InviteMember(ctx, getUserID(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.InviteMember200JSONResponse(convertMembership(invitation)), nil
}

func (handler teamHandler) ListInvitations(ctx context.Context, _ api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	invitations, err := handler.teams.ListInvitations(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListInvitations200JSONResponse{Items: sliceutil.Map(invitations, convertInvitation)}, nil
}

func (handler teamHandler) JoinTeam(ctx context.Context, request api.JoinTeamRequestObject) (api.JoinTeamResponseObject, error) {
	membership, err := handler.teams.JoinTeam(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.JoinTeam200JSONResponse(convertMembership(membership)), nil
}

func (handler teamHandler) UpdateMembership(ctx context.Context, request api.UpdateMembershipRequestObject) (api.UpdateMembershipResponseObject, error) {
	membership, err := handler.teams.UpdateRole(ctx, getUserID(ctx), request.ID, model.TeamRole(request.Body.Role))
	if err != nil {
		return nil, err
	}
	return api.UpdateMembership200JSONResponse(convertMembership(membership)), nil
}

func (handler teamHandler) DeleteMembership(ctx context.Context, request api.DeleteMembershipRequestObject) (api.DeleteMembershipResponseObject, error) {
	return api.DeleteMembership204Response{}, handler.teams.DeleteMembership(ctx, getUserID(ctx), request.ID)
}

// convertTeam sets Role to the role of the member with callerID.
func convertTeam(source model.Team, callerID uuid.UUID) api.Team {
	converted := api.Team{ID: source.ID, Name: source.Name, CreatedBy: source.CreatedBy, Members: sliceutil.Map(source.Memberships, convertMembership)}
	for _, member := range converted.Members {
		if getOrZero(member.UserID) == callerID {
			converted.Role = member.Role
		}
	}
	return converted
}

func convertMembership(source model.Membership) api.Membership {
	return api.Membership{
		ID:          source.ID,
		TeamID:      source.TeamID,
		UserID:      source.UserID,
		Email:       source.Email,
		DisplayName: omitZero(getOrZero(source.User).DisplayName),
		Role:        api.TeamRole(source.Role),
		Status:      api.MembershipStatus(source.Status),
	}
}

func convertInvitation(source model.Membership) api.Invitation {
	return api.Invitation{
		MembershipID: source.ID,
		TeamID:       source.TeamID,
		TeamName:     source.Team.Name,
		InviterName:  omitZero(getOrZero(source.Inviter).DisplayName),
		Role:         api.TeamRole(source.Role),
	}
}
