package mailsync

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"dunlin/server/internal/ingest"
	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/platform/sliceutil"
)

// applyPendingChanges sends the user's changes to the provider. A change stays pending, and keeps
// overriding the synced state, while the provider rejects it or its message has no location.
func (session *session) applyPendingChanges(ctx context.Context) (hadChanges bool, err error) {
	db := session.DB.WithContext(ctx)
	var flagged []ingest.Location
	err = db.Table("pending_flags").Joins("JOIN locations USING (message_id)").Where("mailbox_id = ?", session.mailbox.ID).
		Select("imap_mailbox_id", "uid_validity", "uid", "message_id", "pending_flags.is_seen").Scan(&flagged).Error
	if err != nil {
		return false, fmt.Errorf("load pending flags: %w", err)
	}
	for isSeen, locations := range sliceutil.GroupBy(flagged, func(location ingest.Location) bool { return location.IsSeen }) {
		if err := session.applyFlag(ctx, locations, isSeen); err != nil {
			return false, err
		}
	}

	var roles []imap.Role
	err = db.Table("pending_moves").Joins("JOIN locations USING (message_id)").Where("mailbox_id = ?", session.mailbox.ID).
		Distinct().Pluck("role", &roles).Error
	if err != nil {
		return false, fmt.Errorf("load pending moves: %w", err)
	}
	for _, role := range roles {
		if err := session.ignoreRejection(ctx, session.applyMoves(ctx, role)); err != nil {
			return false, err
		}
	}
	return len(flagged)+len(roles) > 0, nil
}

func (session *session) applyFlag(ctx context.Context, locations []ingest.Location, isSeen bool) error {
	applied, err := session.applyToLocations(ctx, locations, func(uids []imap.UID) error { return session.client.SetSeen(uids, isSeen) })
	if err != nil {
		return err
	}
	if err := session.ingest.UpdateLocations(ctx, session.mailbox.ID, applied); err != nil {
		return err
	}
	for page := range slices.Chunk(ingest.ListMessageIDs(applied), pageSize) {
		if err := session.DB.WithContext(ctx).Delete(&ingest.PendingFlag{}, "message_id IN ? AND is_seen = ?", page, isSeen).Error; err != nil {
			return fmt.Errorf("delete applied flags: %w", err)
		}
	}
	return nil
}

// applyToLocations runs command on those of locations that still exist, and returns the ones for which
// it succeeded. It skips a location whose UID is from an earlier UIDVALIDITY.
func (session *session) applyToLocations(ctx context.Context, locations []ingest.Location, command func([]imap.UID) error) ([]ingest.Location, error) {
	groups := sliceutil.GroupBy(locations, func(location ingest.Location) uuid.UUID { return location.IMAPMailboxID })
	var applied []ingest.Location
	for _, source := range session.imapMailboxes {
		for page := range slices.Chunk(groups[source.ID], pageSize) {
			appliedHere, err := session.applyToPage(ctx, source, page, command)
			if err := session.ignoreRejection(ctx, err); err != nil {
				return nil, err
			}
			applied = append(applied, appliedHere...)
		}
	}
	return applied, nil
}

func (session *session) applyToPage(ctx context.Context, source *imapMailbox, page []ingest.Location, command func([]imap.UID) error) ([]ingest.Location, error) {
	if err := session.selectIMAPMailbox(ctx, source); err != nil {
		return nil, err
	}
	page = slices.DeleteFunc(page, func(location ingest.Location) bool { return location.UIDValidity != source.UIDValidity })
	if len(page) == 0 {
		return nil, nil
	}
	present, err := session.filterPresent(page)
	if err != nil || len(present) == 0 {
		return nil, err
	}
	if err := command(listUIDs(present)); err != nil {
		return nil, err
	}
	return present, nil
}
