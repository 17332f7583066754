package team

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/platform/apperror"
)

// maxInvitationsPerDay keeps an account from sending bulk mail through the deployer's SMTP server.
const maxInvitationsPerDay = 100

// countInvitation counts apart from the memberships, so revoking an invitation does not free a slot.
func countInvitation(tx *gorm.DB, inviterID uuid.UUID, now time.Time) error {
	var sentCount int
	err := tx.Raw(`
		INSERT INTO invitation_counts AS counts VALUES (?, ?, 1)
		ON CONFLICT (user_id, day) DO UPDATE SET sent_count = counts.sent_count + 1
		RETURNING sent_count`,
		inviterID, now.UTC().Format(time.DateOnly),
	).Scan(&sentCount).Error
	if err != nil {
		return fmt.Errorf("count invitations of user %s: %w", inviterID, err)
	}
	if sentCount > maxInvitationsPerDay {
		return apperror.New(api.ErrorCodeTooManyInvitations, "a user may send %d invitations a day", maxInvitationsPerDay)
	}
	return nil
}
