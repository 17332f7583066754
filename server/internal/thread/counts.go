package thread

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/model"
)

// CountThreads returns the number of unread threads in each tab, and of open follow-ups.
func (service *Service) CountThreads(ctx context.Context, userID uuid.UUID, params api.GetThreadCountsParams) (api.ThreadCounts, error) {
	selection, err := service.selectThreads(ctx, userID, api.ListThreadsParams{MailboxID: params.MailboxID, Category: params.Category})
	if err != nil {
		return api.ThreadCounts{}, err
	}
	teamMailboxIDs, err := listMailboxIDs(selection.db, userID, api.ListThreadsParams{MailboxID: params.MailboxID, Tab: new(api.ThreadTabUnassigned)})
	if err != nil {
		return api.ThreadCounts{}, err
	}
	queryCount := func(mailboxIDs []uuid.UUID) *gorm.DB {
		return selection.filtered.Select("count(*)").Where("mailbox_id IN ?", mailboxIDs)
	}
	queryUnreadCount := func(tab api.ThreadTab, mailboxIDs []uuid.UUID) *gorm.DB {
		return whereInTab(queryCount(mailboxIDs), tab, userID).Where("NOT is_read")
	}

	var counts api.ThreadCounts
	err = selection.db.Raw("SELECT (?) AS priority, (?) AS other, (?) AS assigned, (?) AS unassigned, (?) AS follow_ups",
		queryUnreadCount(api.ThreadTabPriority, selection.mailboxIDs),
		queryUnreadCount(api.ThreadTabOther, selection.mailboxIDs),
		queryUnreadCount(api.ThreadTabAssigned, teamMailboxIDs),
		queryUnreadCount(api.ThreadTabUnassigned, teamMailboxIDs),
		model.WithOpenFollowUp(service.Clock.Now())(queryCount(selection.mailboxIDs)),
	).Scan(&counts).Error
	if err != nil {
		return api.ThreadCounts{}, fmt.Errorf("count threads of user %s: %w", userID, err)
	}
	return counts, nil
}
