// Package contact gathers what a user or a team knows about a correspondent, and suggests recipients.
package contact

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dunlin/server/internal/input"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform"
)

// Contact belongs to one owner, who has at most one contact for each address.
type Contact struct {
	ID uuid.UUID
	model.Owner
	// Name is empty while the name from the contact's mail applies.
	Name         string
	Emails       model.List[string]
	Organization string
	Note         string
}

// Service reads and edits contacts.
type Service struct {
	platform.Infrastructure
}

// NewService returns a Service.
func NewService(infrastructure platform.Infrastructure) *Service {
	return &Service{Infrastructure: infrastructure}
}

// findContact returns owner's stored contact for address, or else a new one that is not stored.
// The address need not be valid, because senders such as MAILER-DAEMON are contacts too.
func findContact(db *gorm.DB, owner model.Owner, address string) (contact Contact, isStored bool, err error) {
	address, err = input.ParseName("address", strings.ToLower(address))
	if err != nil {
		return Contact{}, false, err
	}
	contacts, err := listContacts(db, owner, []string{address})
	if err != nil {
		return Contact{}, false, err
	}
	if len(contacts) > 0 {
		return contacts[0], true, nil
	}
	return Contact{
		ID:           uuid.NewSHA1(owner.ScopeID(), []byte(address)),
		Owner:        owner,
		Emails:       []string{address},
		Organization: guessOrganization(address),
	}, false, nil
}

func listContacts(db *gorm.DB, owner model.Owner, addresses []string) ([]Contact, error) {
	var contacts []Contact
	err := db.Scopes(model.OwnedBy(owner)).
		Where("EXISTS (SELECT FROM jsonb_array_elements_text(emails) AS email WHERE email IN ?)", addresses).
		Order("id").Find(&contacts).Error
	if err != nil {
		return nil, fmt.Errorf("list contacts of owner %s: %w", owner.ScopeID(), err)
	}
	return contacts, nil
}
