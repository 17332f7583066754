package model

import (
	"time"

	"github.com/google/uuid"
)

// TeamRole is what a member may do in a team.
type TeamRole string

// The values of TeamRole.
const (
	TeamRoleAdmin  TeamRole = "admin"
	TeamRoleMember TeamRole = "member"
)

// MembershipStatus tells an open invitation from an accepted one.
type MembershipStatus string

// The values of MembershipStatus.
const (
	MembershipStatusInvited MembershipStatus = "invited"
	MembershipStatusActive  MembershipStatus = "active"
)

// Team is a group of users who share mailboxes.
type Team struct {
	ID        uuid.UUID
	Name      string
	CreatedBy *uuid.UUID
	CreatedAt time.Time

	Memberships []Membership
}

// Membership is an invitation to Email, and after its acceptance the membership of UserID.
type Membership struct {
	ID        uuid.UUID
	TeamID    uuid.UUID
	UserID    *uuid.UUID
	Email     string
	Role      TeamRole
	Status    MembershipStatus
	InvitedBy *uuid.UUID
	CreatedAt time.Time
	JoinedAt  *time.Time

	Team    *Team
	User    *User
	Inviter *User `gorm:"foreignKey:InvitedBy"`
}
