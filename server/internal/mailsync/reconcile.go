package mailsync

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"dunlin/server/internal/ingest"
	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/platform/sliceutil"
)

// syncIMAPMailbox stores the new mail and flag changes of source. It returns the locations that are
// gone without removing them, so that the caller can first look for their messages elsewhere.
func (session *session) syncIMAPMailbox(ctx context.Context, source *imapMailbox) (vanished []ingest.Location, err error) {
	if err := session.fetchNewMail(ctx, source); err != nil {
		return nil, err
	}
	if vanished, err = session.compareUIDs(ctx, source); err != nil {
		return nil, err
	}
	if source.Role == imap.RoleSent {
		if err := session.ignoreRejection(ctx, session.deleteRedundantSentCopies(ctx, source)); err != nil {
			return nil, err
		}
	}
	return vanished, session.syncFlags(ctx, source)
}

func (session *session) fetchNewMail(ctx context.Context, source *imapMailbox) error {
	if err := session.selectIMAPMailbox(ctx, source); err != nil || source.NextUID >= source.selection.NextUID {
		return err
	}
	uids, err := session.listUnknownUIDs(ctx, source, source.NextUID)
	if err != nil {
		return err
	}
	listed := source.selection
	if source.Role == imap.RoleAllMail {
		if err := session.fetchInboxFirst(ctx, source); err != nil || source.selection.UIDValidity != listed.UIDValidity {
			return err
		}
	}
	if err := session.newDownload(source).run(ctx, uids); err != nil {
		return err
	}
	source.NextUID = listed.NextUID
	err = session.queryIMAPMailbox(ctx, source).Where("uid_validity = ? AND next_uid < ?", source.UIDValidity, source.NextUID).
		Update("next_uid", source.NextUID).Error
	if err != nil {
		return fmt.Errorf("advance next UID of %s mailbox to %d: %w", source.Role, source.NextUID, err)
	}
	return nil
}

// fetchInboxFirst keeps new mail, which Gmail also puts in allMail, from being stored as archived and
// missing its triage. It leaves allMail selected.
func (session *session) fetchInboxFirst(ctx context.Context, allMail *imapMailbox) error {
	if err := session.fetchNewMail(ctx, session.findIMAPMailbox(imap.RoleInbox)); err != nil {
		return err
	}
	return session.selectIMAPMailbox(ctx, allMail)
}

// listUnknownUIDs returns, in ascending order, the UIDs from firstUID up that have no location.
func (session *session) listUnknownUIDs(ctx context.Context, source *imapMailbox, firstUID imap.UID) ([]imap.UID, error) {
	uids, err := session.client.ListUIDs(firstUID)
	if err != nil {
		return nil, err
	}
	return session.removeKnownUIDs(ctx, source, uids)
}

func (session *session) removeKnownUIDs(ctx context.Context, source *imapMailbox, uids []imap.UID) ([]imap.UID, error) {
	if len(uids) == 0 {
		return nil, nil
	}
	var knownUIDs []imap.UID
	if err := session.queryLocations(ctx, source).Where("uid >= ?", uids[0]).Order("uid").Pluck("uid", &knownUIDs).Error; err != nil {
		return nil, fmt.Errorf("load UIDs of %s mailbox: %w", source.Role, err)
	}
	return slices.DeleteFunc(uids, func(uid imap.UID) bool { return containsUID(knownUIDs, uid) }), nil
}

// compareUIDs returns the locations that are gone, and downloads what an earlier sync could not.
func (session *session) compareUIDs(ctx context.Context, source *imapMailbox) (vanished []ingest.Location, err error) {
	deletedCount, err := session.client.CountDeletedMessages()
	if err != nil {
		return nil, err
	}
	// Each removal leaves one more UID below NextUID unused, so an unchanged count spares the listing
	// of every UID. UID 0 is always unused.
	gapCount := int(source.selection.NextUID) - source.selection.MessageCount + deletedCount
	if gapCount == source.syncedGapCount && source.NextUID == source.selection.NextUID {
		return nil, nil
	}
	uids, err := session.client.ListUIDs(1)
	if err != nil {
		return nil, err
	}
	err = session.queryLocations(ctx, source).
		Find(&vanished, "uid < ? AND NOT uid <@ ?::text::int8multirange", source.selection.NextUID, formatUIDRanges(uids)).Error
	if err != nil {
		return nil, fmt.Errorf("find vanished locations of %s mailbox: %w", source.Role, err)
	}
	if !source.IsImported {
		return vanished, nil
	}

	unknownUIDs, err := session.removeKnownUIDs(ctx, source, uids)
	if err != nil {
		return nil, err
	}
	source.syncedGapCount = gapCount
	unknownUIDs = slices.DeleteFunc(unknownUIDs, func(uid imap.UID) bool { return uid >= source.NextUID })
	for _, group := range sliceutil.GroupBy(unknownUIDs, func(uid imap.UID) bool { return uid < source.BacklogUID }) {
		if err := session.newDownload(source).run(ctx, group); err != nil {
			return nil, err
		}
	}
	return vanished, nil
}

func (session *session) syncFlags(ctx context.Context, source *imapMailbox) error {
	unseenUIDs, err := session.client.ListUnseenUIDs()
	if err != nil {
		return err
	}
	var differing, changed []ingest.Location
	err = session.queryLocations(ctx, source).
		Find(&differing, "uid < ? AND is_seen = (uid <@ ?::text::int8multirange)", source.selection.NextUID, formatUIDRanges(unseenUIDs)).Error
	if err != nil {
		return fmt.Errorf("compare flags of %s mailbox: %w", source.Role, err)
	}
	// A message that is gone is not among the unseen ones either.
	for page := range slices.Chunk(differing, pageSize) {
		present, err := session.filterPresent(page)
		if err != nil {
			return err
		}
		for _, location := range present {
			location.IsSeen = !location.IsSeen
			changed = append(changed, location)
		}
	}
	return session.ingest.UpdateLocations(ctx, session.mailbox.ID, changed)
}

// filterPresent returns those of at most pageSize locations that the selected IMAP mailbox still has.
func (session *session) filterPresent(locations []ingest.Location) ([]ingest.Location, error) {
	presentUIDs, err := session.client.FilterUIDs(listUIDs(locations))
	return slices.DeleteFunc(locations, func(location ingest.Location) bool { return !containsUID(presentUIDs, location.UID) }), err
}

func listUIDs(locations []ingest.Location) []imap.UID {
	return sliceutil.Map(locations, func(location ingest.Location) imap.UID { return location.UID })
}

func containsUID(sortedUIDs []imap.UID, uid imap.UID) bool {
	_, isFound := slices.BinarySearch(sortedUIDs, uid)
	return isFound
}

// formatUIDRanges returns a PostgreSQL multirange literal such as "{[1,5],[7,7]}".
func formatUIDRanges(sortedUIDs []imap.UID) string {
	var ranges []string
	startIndex := 0
	for index, uid := range sortedUIDs {
		if index+1 == len(sortedUIDs) || sortedUIDs[index+1] != uid+1 {
			ranges = append(ranges, fmt.Sprintf("[%d,%d]", sortedUIDs[startIndex], uid))
			startIndex = index + 1
		}
	}
	return "{" + strings.Join(ranges, ",") + "}"
}
