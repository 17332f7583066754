package mailsync

import (
	"context"
	"fmt"
	"hash/crc32"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dunlin/server/internal/ingest"
	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
)

// session is one connection to a mailbox's provider.
type session struct {
	*Service
	mailbox model.Mailbox
	client  *imap.Client
	// imapMailboxes are in the order of imap.Client.ListMailboxes, so INBOX is the first.
	imapMailboxes []*imapMailbox
	selected      *imapMailbox
}

// imapMailbox adds to the stored row what this session last saw at the provider. A new session
// therefore compares everything once.
type imapMailbox struct {
	ingest.IMAPMailbox
	selection imap.Selection
	// syncedStatus is the STATUS that preceded the last complete sync.
	syncedStatus imap.Status
	// syncedGapCount is the number of unused UIDs at the last comparison; 0 forces the next one.
	syncedGapCount int
	// omittedSince holds when the provider first failed to deliver the body of a UID.
	omittedSince map[imap.UID]time.Time
}

func (service *Service) runSession(ctx context.Context, mailbox model.Mailbox, work func(*session, context.Context) error) error {
	endpoint, err := service.credentials.GetIMAPEndpoint(ctx, mailbox)
	if err != nil {
		return err
	}
	client, err := imap.Connect(ctx, service.dialer, endpoint, service.config.ResponseTimeout)
	if err != nil {
		return err
	}
	defer client.Close()
	opened := &session{Service: service, mailbox: mailbox, client: client}
	if _, err := opened.listIMAPMailboxes(ctx); err != nil {
		return err
	}
	return work(opened, ctx)
}

// listIMAPMailboxes stores a row for each IMAP mailbox, and returns the rows of those that are gone.
func (session *session) listIMAPMailboxes(ctx context.Context) (vanished []ingest.IMAPMailbox, err error) {
	var rows []ingest.IMAPMailbox
	if err := session.DB.WithContext(ctx).Find(&rows, "mailbox_id = ?", session.mailbox.ID).Error; err != nil {
		return nil, fmt.Errorf("load IMAP mailboxes: %w", err)
	}
	listed, err := session.client.ListMailboxes()
	if err != nil {
		return nil, err
	}
	current := make([]*imapMailbox, len(listed))
	for index, entry := range listed {
		row := ingest.IMAPMailbox{ID: model.NewID(), MailboxID: session.mailbox.ID}
		if rowIndex := slices.IndexFunc(rows, func(other ingest.IMAPMailbox) bool { return other.Name == entry.Name }); rowIndex >= 0 {
			row = rows[rowIndex]
			rows = slices.Delete(rows, rowIndex, rowIndex+1)
		}
		if row.Mailbox != entry {
			row.Mailbox = entry
			if err := session.saveIMAPMailbox(ctx, &row); err != nil {
				return nil, err
			}
		}
		current[index] = session.trackIMAPMailbox(row)
	}
	session.imapMailboxes = current
	return rows, nil
}

// saveIMAPMailbox adopts the row that a concurrent session has inserted, if there is one.
func (session *session) saveIMAPMailbox(ctx context.Context, row *ingest.IMAPMailbox) error {
	onConflict := clause.OnConflict{
		Columns:   []clause.Column{{Name: "mailbox_id"}, {Name: "name"}},
		DoUpdates: clause.AssignmentColumns([]string{"role"}),
	}
	if err := session.DB.WithContext(ctx).Clauses(onConflict, clause.Returning{}).Create(row).Error; err != nil {
		return fmt.Errorf("save %s mailbox: %w", row.Role, err)
	}
	return nil
}

func (session *session) trackIMAPMailbox(row ingest.IMAPMailbox) *imapMailbox {
	for _, tracked := range session.imapMailboxes {
		if tracked.ID == row.ID {
			tracked.IMAPMailbox = row
			return tracked
		}
	}
	return &imapMailbox{IMAPMailbox: row, omittedSince: map[imap.UID]time.Time{}}
}

// findIMAPMailbox returns the IMAP mailbox to which mail of role is moved, or nil.
func (session *session) findIMAPMailbox(role imap.Role) *imapMailbox {
	for _, candidate := range session.imapMailboxes {
		if candidate.Role == role || role == imap.RoleArchive && candidate.Role == imap.RoleAllMail {
			return candidate
		}
	}
	return nil
}

func (session *session) findOrCreateIMAPMailbox(ctx context.Context, role imap.Role) (*imapMailbox, error) {
	if existing := session.findIMAPMailbox(role); existing != nil {
		return existing, nil
	}
	if err := session.client.CreateMailbox(role); err != nil {
		return nil, err
	}
	if _, err := session.listIMAPMailboxes(ctx); err != nil {
		return nil, err
	}
	if created := session.findIMAPMailbox(role); created != nil {
		return created, nil
	}
	return nil, fmt.Errorf("LIST omits the %s mailbox after CREATE", role)
}

// selectIMAPMailbox reloads the row of source. Under a new UIDVALIDITY, all its mail becomes the import's.
func (session *session) selectIMAPMailbox(ctx context.Context, source *imapMailbox) (err error) {
	session.selected = nil
	if source.selection, err = session.client.Select(source.Mailbox); err != nil {
		return err
	}
	session.selected = source

	// Many servers start at the same UIDVALIDITY, and Reconnect may lead to another server or account.
	uidValidity := source.selection.UIDValidity ^ crc32.ChecksumIEEE([]byte(session.mailbox.IMAP.Username+"@"+session.mailbox.IMAP.Host))
	if source.NextUID == 0 || source.UIDValidity != uidValidity {
		source.syncedGapCount = 0
		err := session.queryIMAPMailbox(ctx, source).Where("next_uid = 0 OR uid_validity <> ?", uidValidity).Updates(map[string]any{
			"uid_validity":  uidValidity,
			"next_uid":      source.selection.NextUID,
			"backlog_uid":   source.selection.NextUID,
			"backlog_count": source.selection.MessageCount,
			"is_imported":   gorm.Expr("next_uid = 0 AND ?", source.selection.MessageCount == 0),
		}).Error
		if err != nil {
			return fmt.Errorf("store UIDVALIDITY of %s mailbox: %w", source.Role, err)
		}
	}
	if err := session.DB.WithContext(ctx).Take(&source.IMAPMailbox, "uid_validity = ?", uidValidity).Error; err != nil {
		return fmt.Errorf("reload %s mailbox: %w", source.Role, err)
	}
	return nil
}

func (session *session) queryIMAPMailbox(ctx context.Context, source *imapMailbox) *gorm.DB {
	return session.DB.WithContext(ctx).Model(&ingest.IMAPMailbox{}).Where("id = ?", source.ID)
}

// queryLocations selects the locations under the current UIDVALIDITY of source.
func (session *session) queryLocations(ctx context.Context, source *imapMailbox) *gorm.DB {
	return session.DB.WithContext(ctx).Model(&ingest.Location{}).Where("imap_mailbox_id = ? AND uid_validity = ?", source.ID, source.UIDValidity)
}

// ignoreRejection lets the sync go on when the provider refuses one command, for example in an IMAP
// mailbox to which the user has no access.
func (session *session) ignoreRejection(ctx context.Context, err error) error {
	if !imap.IsRejected(err) {
		return err
	}
	session.Logger.WarnContext(ctx, "IMAP command rejected", "mailboxId", session.mailbox.ID, "error", err)
	return nil
}
