package thread

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/model"
)

// listMailboxIDs applies the filters that select mailboxes. PostgreSQL plans a thread query far
// better with their IDs as values than as a subquery.
func listMailboxIDs(db *gorm.DB, userID uuid.UUID, filter api.ListThreadsParams) ([]uuid.UUID, error) {
	query := model.QueryAccessibleMailboxes(db, userID)
	query = whereEqual(query, "id", filter.MailboxID)
	query = whereEqual(query, "team_id", filter.TeamID)
	if filter.Tab != nil && *filter.Tab == api.ThreadTabUnassigned {
		query = query.Where("team_id IS NOT NULL")
	}
	var mailboxIDs []uuid.UUID
	if err := query.Pluck("id", &mailboxIDs).Error; err != nil {
		return nil, fmt.Errorf("list mailboxes of user %s: %w", userID, err)
	}
	return mailboxIDs, nil
}

// queryFilteredThreads applies the filters that select threads. The result can start several queries.
func queryFilteredThreads(db *gorm.DB, userID uuid.UUID, filter api.ListThreadsParams, now time.Time) *gorm.DB {
	query := db.Model(&model.Thread{})
	query = whereEqual(query, "status", filter.Status)
	query = whereEqual(query, "category", filter.Category)
	query = whereEqual(query, "assignee_user_id", filter.AssigneeUserID)
	query = whereEqual(query, "follow_up_state", filter.FollowUpState)
	query = whereEqual(query, "has_outgoing", filter.HasOutgoing)
	if filter.Tab != nil {
		query = whereInTab(query, *filter.Tab, userID)
	}
	if filter.FollowUpState != nil && isAwaiting(*filter.FollowUpState) {
		query = model.WithOpenFollowUp(now)(query)
	}
	if filter.ExcludeTeammates != nil && *filter.ExcludeTeammates {
		query = whereNotAssignedToTeammate(query, userID)
	}
	if filter.HasOutgoing != nil && *filter.HasOutgoing && filter.Status == nil {
		query = model.NotDiscarded(query)
	}
	return query.Session(&gorm.Session{})
}

// whereEqual adds no condition for a nil value.
func whereEqual[T any](query *gorm.DB, column string, value *T) *gorm.DB {
	if value == nil {
		return query
	}
	return query.Where(column+" = ?", *value)
}

func whereInTab(query *gorm.DB, tab api.ThreadTab, userID uuid.UUID) *gorm.DB {
	query = query.Where("status = ?", model.ThreadStatusOpen)
	switch tab {
	case api.ThreadTabPriority:
		return query.Where("priority = ?", model.PriorityHigh)
	case api.ThreadTabAssigned:
		return query.Where("assignee_user_id = ?", userID)
	case api.ThreadTabUnassigned:
		return query.Where("assignee_user_id IS NULL")
	default:
		return query.Where("priority <> ?", model.PriorityHigh)
	}
}

func whereNotAssignedToTeammate(query *gorm.DB, userID uuid.UUID) *gorm.DB {
	return query.Where("assignee_user_id IS NULL OR assignee_user_id = ?", userID)
}

func isAwaiting(state api.FollowUpState) bool {
	return state == api.FollowUpStateAwaitingMe || state == api.FollowUpStateAwaitingThem
}
