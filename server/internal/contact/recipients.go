package contact

import (
	"context"
	"fmt"
	"regexp"

	"github.com/google/uuid"

	"dunlin/server/internal/model"
	"dunlin/server/internal/search"
)

const maxSuggestionCount = 20

var unattendedAddressPattern = regexp.MustCompile(`^[^@]*$|no[-_.]?reply|do[-_.]?not[-_.]?reply|^mailer-daemon@`)

// correspondent is an address with one of the names that it has used.
type correspondent struct {
	Name        string
	Address     string
	IsWrittenTo bool
}

// SuggestRecipients matches query as search does, against the names and addresses in userID's mail.
// People who were written to come first, and then the most recent.
func (service *Service) SuggestRecipients(ctx context.Context, userID uuid.UUID, query string) ([]model.Address, error) {
	correspondents, err := service.listCorrespondents(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list correspondents of user %s: %w", userID, err)
	}
	nameByAddress := map[string]string{}
	for _, candidate := range correspondents {
		if nameByAddress[candidate.Address] == "" {
			nameByAddress[candidate.Address] = candidate.Name
		}
	}

	isMatch := search.NewMatcher(query)
	var suggestions []model.Address
	for _, candidate := range correspondents {
		name, isUnused := nameByAddress[candidate.Address]
		if !isUnused || !isMatch(candidate.Name+" "+candidate.Address) || !candidate.isAttended() {
			continue
		}
		delete(nameByAddress, candidate.Address)
		if suggestions = append(suggestions, model.Address{Name: name, Address: candidate.Address}); len(suggestions) == maxSuggestionCount {
			break
		}
	}
	return suggestions, nil
}

func (candidate correspondent) isAttended() bool {
	return candidate.IsWrittenTo || !unattendedAddressPattern.MatchString(candidate.Address)
}

func (service *Service) listCorrespondents(ctx context.Context, userID uuid.UUID) ([]correspondent, error) {
	db := service.DB.WithContext(ctx)
	var mailboxIDs []uuid.UUID
	if err := model.QueryAccessibleMailboxes(db, userID).Pluck("id", &mailboxIDs).Error; err != nil {
		return nil, err
	}
	spamThreadIDs := db.Model(&model.Thread{}).Select("id").Where("mailbox_id IN ? AND status = ?", mailboxIDs, model.ThreadStatusSpam)
	var correspondents []correspondent
	err := db.Model(&model.ThreadParticipant{}).Select("name, address, bool_or(is_written_to) AS is_written_to").
		Where("mailbox_id IN ? AND thread_id NOT IN (?)", mailboxIDs, spamThreadIDs).
		Group("address, name").Order("bool_or(is_written_to) DESC, max(last_seen_at) DESC, address").Scan(&correspondents).Error
	return correspondents, err
}
