package thread

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/model"
)

// countsQuery gets the two large tabs by subtraction, so that it reads their threads once and
// tests none of them.
const countsQuery = `
	WITH counts AS MATERIALIZED (
		SELECT (?) AS personal, (?) AS shared, (?) AS with_assignee, (?) AS priority, (?) AS assigned, (?) AS follow_ups
	)
	SELECT priority, personal + shared - priority AS other, assigned, shared - with_assignee AS unassigned, follow_ups
	FROM counts`

// CountThreads returns the number of unread threads in each tab, and of the user's open follow-ups.
func (service *Service) CountThreads(ctx context.Context, userID uuid.UUID, params api.GetThreadCountsParams) (api.ThreadCounts, error) {
	selection, err := service.selectThreads(ctx, userID, api.ListThreadsParams{MailboxID: params.MailboxID, Category: params.Category})
	if err != nil {
		return api.ThreadCounts{}, err
	}
	teamMailboxIDs, err := listMailboxIDs(selection.db, userID, api.ListThreadsParams{MailboxID: params.MailboxID, Tab: new(api.ThreadTabUnassigned)})
	if err != nil {
		return api.ThreadCounts{}, err
	}
	personalMailboxIDs := slices.DeleteFunc(slices.Clone(selection.mailboxIDs), func(id uuid.UUID) bool { return slices.Contains(teamMailboxIDs, id) })
	queryCount := func(mailboxIDs []uuid.UUID) *gorm.DB {
		return selection.filtered.Select("count(*)").Where("mailbox_id IN ?", mailboxIDs)
	}
	queryUnreadCount := func(mailboxIDs []uuid.UUID) *gorm.DB {
		return queryCount(mailboxIDs).Where("status = ? AND NOT is_read", model.ThreadStatusOpen)
	}

	var counts api.ThreadCounts
	err = selection.db.Raw(countsQuery,
		queryUnreadCount(personalMailboxIDs),
		queryUnreadCount(teamMailboxIDs),
		queryUnreadCount(teamMailboxIDs).Where("assignee_user_id IS NOT NULL"),
		whereInTab(queryUnreadCount(selection.mailboxIDs), api.ThreadTabPriority, userID),
		whereInTab(queryUnreadCount(teamMailboxIDs), api.ThreadTabAssigned, userID),
		model.WithOpenFollowUp(service.Clock.Now())(whereNotAssignedToTeammate(queryCount(selection.mailboxIDs), userID)),
	).Scan(&counts).Error
	if err != nil {
		return api.ThreadCounts{}, fmt.Errorf("count threads of user %s: %w", userID, err)
	}
	return counts, nil
}
