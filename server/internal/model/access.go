package model

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/platform/apperror"
)

// Owner is the user or the team that a mailbox, contact or sorting rule belongs to.
// Exactly one field is set.
type Owner struct {
	OwnerUserID *uuid.UUID
	TeamID      *uuid.UUID
}

// ScopeID returns the ID of the owning user or team.
func (owner Owner) ScopeID() uuid.UUID {
	if owner.TeamID != nil {
		return *owner.TeamID
	}
	return *owner.OwnerUserID
}

// Scope is a reusable query condition for gorm.DB.Scopes.
type Scope = func(*gorm.DB) *gorm.DB

// OwnedBy limits a table that embeds Owner to the rows of owner.
func OwnedBy(owner Owner) Scope {
	return func(db *gorm.DB) *gorm.DB {
		if owner.TeamID != nil {
			return db.Where("team_id = ?", owner.TeamID)
		}
		return db.Where("owner_user_id = ?", owner.OwnerUserID)
	}
}

// AccessibleTo limits a table that embeds Owner to the rows of userID and of the teams in which
// that user is active. Every access check is built on it.
func AccessibleTo(userID uuid.UUID) Scope {
	return func(db *gorm.DB) *gorm.DB {
		// ANY(ARRAY(...)) lets PostgreSQL use an index for each side of the OR; IN does not.
		return db.Where(
			"owner_user_id = ? OR team_id = ANY(ARRAY(SELECT team_id FROM memberships WHERE user_id = ? AND status = ?))",
			userID, userID, MembershipStatusActive,
		)
	}
}

// QueryAccessibleMailboxes starts a query over the mailboxes that userID may use.
func QueryAccessibleMailboxes(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Session(&gorm.Session{NewDB: true}).Model(&Mailbox{}).
		Where("removed_at IS NULL").Scopes(AccessibleTo(userID))
}

// InAccessibleMailbox limits a table with a mailbox_id column to the mailboxes that userID may use.
func InAccessibleMailbox(userID uuid.UUID) Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("mailbox_id IN (?)", QueryAccessibleMailboxes(db, userID).Select("id"))
	}
}

// WithThreadID selects the thread that has threadID, or that absorbed it in a merge.
func WithThreadID(threadID uuid.UUID) Scope {
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("threads.id = COALESCE((SELECT thread_id FROM thread_aliases WHERE id = ?), ?)", threadID, threadID)
	}
}

// FindAccessibleMailbox wraps gorm.ErrRecordNotFound when userID may not use the mailbox.
func FindAccessibleMailbox(db *gorm.DB, userID, mailboxID uuid.UUID) (Mailbox, error) {
	var mailbox Mailbox
	if err := QueryAccessibleMailboxes(db, userID).Take(&mailbox, "id = ?", mailboxID).Error; err != nil {
		return Mailbox{}, fmt.Errorf("find mailbox %s: %w", mailboxID, err)
	}
	return mailbox, nil
}

// FindAccessibleThread wraps gorm.ErrRecordNotFound when userID may not read the thread.
// The returned ID differs from threadID when the thread was merged.
func FindAccessibleThread(db *gorm.DB, userID, threadID uuid.UUID) (Thread, error) {
	var thread Thread
	if err := db.Scopes(WithThreadID(threadID), InAccessibleMailbox(userID)).Take(&thread).Error; err != nil {
		return Thread{}, fmt.Errorf("find thread %s: %w", threadID, err)
	}
	return thread, nil
}

// FindActiveMembership wraps gorm.ErrRecordNotFound when userID is not active in the team.
func FindActiveMembership(db *gorm.DB, userID, teamID uuid.UUID) (Membership, error) {
	var membership Membership
	err := db.Take(&membership, "user_id = ? AND team_id = ? AND status = ?", userID, teamID, MembershipStatusActive).Error
	if err != nil {
		return Membership{}, fmt.Errorf("find membership of user %s in team %s: %w", userID, teamID, err)
	}
	return membership, nil
}

// RequireTeamAdmin fails as FindActiveMembership does, and with forbidden for a member who is not an admin.
func RequireTeamAdmin(db *gorm.DB, userID, teamID uuid.UUID) error {
	membership, err := FindActiveMembership(db, userID, teamID)
	if err == nil && membership.Role != TeamRoleAdmin {
		return apperror.New(api.ErrorCodeForbidden, "the operation needs the admin role in team %s", teamID)
	}
	return err
}

// ListMailboxUserIDs returns the mailbox's owner, or the active members of its team.
func ListMailboxUserIDs(db *gorm.DB, mailboxID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := db.Raw(`
		SELECT owner_user_id FROM mailboxes WHERE id = ? AND owner_user_id IS NOT NULL
		UNION ALL
		SELECT user_id FROM memberships WHERE status = ? AND team_id = (SELECT team_id FROM mailboxes WHERE id = ?)`,
		mailboxID, MembershipStatusActive, mailboxID,
	).Scan(&userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list users of mailbox %s: %w", mailboxID, err)
	}
	return userIDs, nil
}
