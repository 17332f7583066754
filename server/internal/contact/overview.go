package contact

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/internal/model"
)

// maxListedThreadCount applies to each list of an Overview.
const maxListedThreadCount = 20

// inBothLists selects the threads whose IDs two subqueries share. Given a join or a filter, PostgreSQL
// reads threads by date until it has enough matches, which is usually the whole mailbox.
const inBothLists = "id = ANY(ARRAY(? INTERSECT ?))"

// Overview is a contact with the mail that its owner has exchanged with them.
type Overview struct {
	Contact         Contact
	History         History
	RecentThreads   []model.Thread
	FollowUpThreads []model.Thread
	AssignedThreads []model.Thread
}

// History summarizes the threads in which a contact takes part.
type History struct {
	ThreadCount int
	FirstSeenAt *time.Time
	LastSeenAt  *time.Time
	// LatestName is the display name that the contact used last.
	LatestName string
}

// GetOverview reads only the mailboxes of mailboxID's owner, so a team's view of a contact never
// holds a member's personal mail.
func (service *Service) GetOverview(ctx context.Context, userID, mailboxID uuid.UUID, address string) (Overview, error) {
	db := service.DB.WithContext(ctx)
	mailbox, err := model.FindAccessibleMailbox(db, userID, mailboxID)
	if err != nil {
		return Overview{}, err
	}
	contact, _, err := findContact(db, mailbox.Owner, address)
	if err != nil {
		return Overview{}, err
	}
	return service.buildOverview(db, userID, mailboxID, contact)
}

func (service *Service) buildOverview(db *gorm.DB, userID, mailboxID uuid.UUID, contact Contact) (Overview, error) {
	var mailboxIDs []uuid.UUID
	if err := model.QueryAccessibleMailboxes(db, userID).Scopes(model.OwnedBy(contact.Owner)).Pluck("id", &mailboxIDs).Error; err != nil {
		return Overview{}, fmt.Errorf("list mailboxes of owner %s: %w", contact.ScopeID(), err)
	}
	assigneeIDs, err := model.ListMailboxUserIDs(db, mailboxID)
	if err != nil {
		return Overview{}, err
	}
	participations := db.Model(&model.ThreadParticipant{}).
		Where("mailbox_id IN ? AND address IN ?", mailboxIDs, []string(contact.Emails)).Session(&gorm.Session{})
	newestThreads := db.Order("last_message_at DESC, id DESC").Limit(maxListedThreadCount).Session(&gorm.Session{})
	threadIDs := db.Model(&model.Thread{}).Select("id").Where("mailbox_id IN ?", mailboxIDs).Session(&gorm.Session{})
	followUpThreadIDs := model.WithOpenFollowUp(service.Clock.Now())(threadIDs)
	assignedThreadIDs := threadIDs.Where("status = ? AND assignee_user_id IN ?", model.ThreadStatusOpen, assigneeIDs)
	// The higher limit allows for threads that are discarded, or that two of the addresses share.
	recentThreadIDs := participations.Select("thread_id").Order("last_seen_at DESC").Limit(5 * maxListedThreadCount)
	latestName := participations.Select("name").Where("name <> ''").Order("last_seen_at DESC").Limit(1)

	overview := Overview{Contact: contact}
	err = errors.Join(
		participations.Select(`count(DISTINCT thread_id) AS thread_count, min(first_seen_at) AS first_seen_at,
			max(last_seen_at) AS last_seen_at, (?) AS latest_name`, latestName).Scan(&overview.History).Error,
		newestThreads.Where("id = ANY(ARRAY(?))", recentThreadIDs).Scopes(model.NotDiscarded).Find(&overview.RecentThreads).Error,
		newestThreads.Where(inBothLists, followUpThreadIDs, participations.Select("thread_id")).Find(&overview.FollowUpThreads).Error,
		newestThreads.Where(inBothLists, assignedThreadIDs, participations.Select("thread_id")).Find(&overview.AssignedThreads).Error,
	)
	if err != nil {
		return Overview{}, fmt.Errorf("load threads of contact %s: %w", contact.ID, err)
	}
	overview.Contact.Name = cmp.Or(contact.Name, overview.History.LatestName)
	return overview, nil
}
