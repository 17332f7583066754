package contact

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/api"
	"dunlin/server/internal/input"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/database"
)

// UpdateContact edits the contact that mailboxID's owner has for address.
func (service *Service) UpdateContact(ctx context.Context, userID, mailboxID uuid.UUID, address string, update api.ContactUpdate) (Overview, error) {
	db := service.DB.WithContext(ctx)
	mailbox, err := model.FindAccessibleMailbox(db, userID, mailboxID)
	if err != nil {
		return Overview{}, err
	}
	var contact Contact
	err = db.Transaction(func(tx *gorm.DB) error {
		contact, err = storeUpdate(tx, mailbox.Owner, address, update)
		return err
	})
	if err != nil {
		return Overview{}, fmt.Errorf("update contact of owner %s: %w", mailbox.ScopeID(), err)
	}
	return service.buildOverview(db, userID, mailboxID, contact)
}

func storeUpdate(tx *gorm.DB, owner model.Owner, address string, update api.ContactUpdate) (Contact, error) {
	// A first edit has no row to lock, and two at once would store the address twice.
	if err := database.LockName(tx, "contacts:"+owner.ScopeID().String()); err != nil {
		return Contact{}, err
	}
	contact, isStored, err := findContact(tx, owner, address)
	if err != nil {
		return Contact{}, err
	}
	if !isStored {
		contact.ID = model.NewID()
	}
	if err := contact.applyUpdate(update); err != nil {
		return Contact{}, err
	}
	duplicates, err := listContacts(tx.Where("id <> ?", contact.ID), owner, contact.Emails)
	if err != nil {
		return Contact{}, err
	}
	for _, duplicate := range duplicates {
		contact.mergeContact(duplicate)
		if err := tx.Delete(&duplicate).Error; err != nil {
			return Contact{}, err
		}
	}
	err = tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&contact).Error
	return contact, err
}

func (contact *Contact) applyUpdate(update api.ContactUpdate) error {
	if update.Name != nil {
		contact.Name = input.CollapseWhitespace(*update.Name)
	}
	if update.Organization != nil {
		contact.Organization = input.CollapseWhitespace(*update.Organization)
	}
	if update.Note != nil {
		contact.Note = strings.TrimSpace(*update.Note)
	}
	if update.Emails == nil {
		return nil
	}
	return contact.replaceEmails(update.Emails)
}

// replaceEmails validates only new addresses, since one that came from mail may be invalid.
func (contact *Contact) replaceEmails(emails []string) (err error) {
	previousEmails := contact.Emails
	contact.Emails = nil
	for index, email := range emails {
		if !slices.Contains(previousEmails, email) {
			if email, err = input.ParseAddress(fmt.Sprintf("emails.%d", index), email); err != nil {
				return err
			}
		}
		contact.addEmail(email)
	}
	return nil
}

func (contact *Contact) addEmail(email string) {
	if !slices.Contains(contact.Emails, email) {
		contact.Emails = append(contact.Emails, email)
	}
}

// mergeContact keeps the addresses and the note of both contacts.
func (contact *Contact) mergeContact(duplicate Contact) {
	contact.Name = cmp.Or(contact.Name, duplicate.Name)
	contact.Organization = cmp.Or(contact.Organization, duplicate.Organization)
	if !strings.Contains(contact.Note, duplicate.Note) {
		contact.Note = strings.TrimSpace(contact.Note + "\n\n" + duplicate.Note)
	}
	for _, email := range duplicate.Emails {
		contact.addEmail(email)
	}
}
