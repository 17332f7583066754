package ingest

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

// maxLocationsPerUpdate bounds how long one transaction holds the mailbox's lock.
const maxLocationsPerUpdate = 500

// IMAPMailbox is the sync state of INBOX, Sent or another mailbox at the provider.
type IMAPMailbox struct {
	ID        uuid.UUID
	MailboxID uuid.UUID
	imap.Mailbox
	UIDValidity uint32
	// NextUID is where the search for new mail starts. It is 0 until the first SELECT.
	NextUID imap.UID
	// BacklogUID is the first NextUID under UIDValidity. The BacklogCount messages below it are the import's.
	BacklogUID   imap.UID
	BacklogCount int
	IsImported   bool
}

// TableName implements schema.Tabler.
func (IMAPMailbox) TableName() string { return "imap_mailboxes" }

// Location is one copy of a message at the provider.
type Location struct {
	IMAPMailboxID uuid.UUID `gorm:"primaryKey;column:imap_mailbox_id"`
	UIDValidity   uint32    `gorm:"primaryKey;autoIncrement:false"`
	UID           imap.UID  `gorm:"primaryKey;autoIncrement:false"`
	MessageID     uuid.UUID
	IsSeen        bool
}

func newLocation(source IMAPMailbox, message imap.Message) Location {
	return Location{IMAPMailboxID: source.ID, UIDValidity: source.UIDValidity, UID: message.UID, IsSeen: message.IsSeen}
}

// ListMessageIDs returns the MessageID of each location.
func ListMessageIDs(locations []Location) []uuid.UUID {
	return sliceutil.Map(locations, func(location Location) uuid.UUID { return location.MessageID })
}

// UpdateLocations stores locations of stored messages. Each IsSeen becomes its message's read state,
// unless a change of the user's is pending.
func (service *Service) UpdateLocations(ctx context.Context, mailboxID uuid.UUID, locations []Location) error {
	return service.updateInChunks(ctx, mailboxID, locations, (*mailboxUpdate).saveLocations)
}

// RemoveLocations records that the provider no longer has these copies. Their messages stay.
func (service *Service) RemoveLocations(ctx context.Context, mailboxID uuid.UUID, locations []Location) error {
	return service.updateInChunks(ctx, mailboxID, locations, (*mailboxUpdate).deleteLocations)
}

func (service *Service) updateInChunks(ctx context.Context, mailboxID uuid.UUID, locations []Location, apply func(*mailboxUpdate, []Location) error) error {
	for chunk := range slices.Chunk(locations, maxLocationsPerUpdate) {
		err := service.updateConnectedMailbox(ctx, mailboxID, func(update *mailboxUpdate) error { return apply(update, chunk) })
		if err != nil {
			return err
		}
	}
	return nil
}

func (update *mailboxUpdate) saveLocations(locations []Location) error {
	if len(locations) == 0 {
		return nil
	}
	messageIDs := ListMessageIDs(locations)
	if err := update.lockThreadsOfMessages(messageIDs); err != nil {
		return err
	}
	if err := update.tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&locations).Error; err != nil {
		return fmt.Errorf("save %d locations: %w", len(locations), err)
	}
	for isSeen, group := range sliceutil.GroupBy(locations, func(location Location) bool { return location.IsSeen }) {
		err := update.tx.Model(&model.Message{}).
			Where("id IN ? AND is_read <> ?", ListMessageIDs(group), isSeen).
			Where("NOT EXISTS (SELECT FROM pending_flags WHERE message_id = messages.id)").
			Update("is_read", isSeen).Error
		if err != nil {
			return fmt.Errorf("set is_read to %t: %w", isSeen, err)
		}
	}
	return nil
}

func (update *mailboxUpdate) deleteLocations(locations []Location) error {
	if err := update.lockThreadsOfMessages(ListMessageIDs(locations)); err != nil {
		return err
	}
	if err := update.tx.Where("message_id IN ?", ListMessageIDs(locations)).Delete(&locations).Error; err != nil {
		return fmt.Errorf("delete %d locations: %w", len(locations), err)
	}
	return nil
}
