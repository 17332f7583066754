package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/internal/model"
)

// Workload describes the open threads in a team's mailboxes.
type Workload struct {
	Members         []MemberWorkload
	UnassignedCount int
	// OldestUnansweredThread is nil when no open thread awaits the team's reply.
	OldestUnansweredThread *model.Thread
}

// MemberWorkload counts the open threads that are assigned to one active member.
type MemberWorkload struct {
	OpenCount int
	UserID    uuid.UUID
}

// GetWorkload is for active members.
func (service *Service) GetWorkload(ctx context.Context, userID, teamID uuid.UUID) (Workload, error) {
	db := service.DB.WithContext(ctx)
	if _, err := model.FindActiveMembership(db, userID, teamID); err != nil {
		return Workload{}, err
	}
	members, err := listActiveMembers(db, teamID)
	if err != nil {
		return Workload{}, err
	}
	openCounts, err := countOpenThreads(db, teamID)
	if err != nil {
		return Workload{}, err
	}
	var unansweredThreads []model.Thread
	err = queryOpenThreads(db, teamID).Where("follow_up_state = ?", model.FollowUpStateAwaitingMe).
		Order("follow_up_since").Limit(1).Find(&unansweredThreads).Error
	if err != nil {
		return Workload{}, fmt.Errorf("find oldest unanswered thread of team %s: %w", teamID, err)
	}

	workload := Workload{UnassignedCount: openCounts[uuid.Nil]}
	for _, member := range members {
		workload.Members = append(workload.Members, MemberWorkload{UserID: *member.UserID, OpenCount: openCounts[*member.UserID]})
		workload.UnassignedCount -= openCounts[*member.UserID]
	}
	if len(unansweredThreads) > 0 {
		workload.OldestUnansweredThread = &unansweredThreads[0]
	}
	return workload, nil
}

// countOpenThreads maps assignee IDs to counts; uuid.Nil stands for all open threads. Grouping all of
// them by assignee would read the table, where these counts read only indexes.
func countOpenThreads(db *gorm.DB, teamID uuid.UUID) (map[uuid.UUID]int, error) {
	var rows []MemberWorkload
	err := db.Raw("? UNION ALL ?",
		queryOpenThreads(db, teamID).Select("assignee_user_id AS user_id, count(*) AS open_count").
			Where("assignee_user_id IS NOT NULL").Group("assignee_user_id"),
		queryOpenThreads(db, teamID).Select("NULL, count(*)"),
	).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count open threads of team %s: %w", teamID, err)
	}
	openCounts := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		openCounts[row.UserID] = row.OpenCount
	}
	return openCounts, nil
}

func queryOpenThreads(db *gorm.DB, teamID uuid.UUID) *gorm.DB {
	return db.Model(&model.Thread{}).Where("status = ? AND mailbox_id = ANY(ARRAY(?))", model.ThreadStatusOpen, selectMailboxIDs(db, teamID))
}
