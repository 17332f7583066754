package mailsync

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"dunlin/server/internal/ingest"
	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/platform/sliceutil"
)

// sentCopyMarker is a header field that only the copies appended by Dunlin have. It is never submitted
// by SMTP, so the provider's own copy lacks it.
const sentCopyMarker = "X-Dunlin-Sent-Copy: yes\r\n"

func addSentCopyMarker(raw []byte) []byte { return slices.Concat([]byte(sentCopyMarker), raw) }

func hasSentCopyMarker(header imap.Message) bool {
	return bytes.Contains(bytes.ToLower(header.Content), bytes.ToLower([]byte(sentCopyMarker)))
}

// deleteRedundantSentCopies deletes the copy that Dunlin appended once the provider has stored its own.
// sent must be selected.
func (session *session) deleteRedundantSentCopies(ctx context.Context, sent *imapMailbox) error {
	repeatedIDs := session.queryLocations(ctx, sent).Select("message_id").Group("message_id").Having("count(*) > 1")
	var locations []ingest.Location
	err := session.queryLocations(ctx, sent).
		Find(&locations, "message_id IN (SELECT id FROM messages WHERE id = ANY(ARRAY(?)) AND draft_id IS NOT NULL)", repeatedIDs).Error
	if err != nil {
		return fmt.Errorf("find repeated Sent copies: %w", err)
	}
	for _, copies := range sliceutil.GroupBy(locations, func(location ingest.Location) uuid.UUID { return location.MessageID }) {
		if err := session.deleteMarkedCopies(ctx, copies); err != nil {
			return err
		}
	}
	return nil
}

// deleteMarkedCopies takes the locations of one message, and deletes nothing unless an unmarked copy remains.
func (session *session) deleteMarkedCopies(ctx context.Context, copies []ingest.Location) error {
	present, err := session.filterPresent(copies)
	if err != nil || len(present) < 2 {
		return err
	}
	headers, err := session.client.Fetch(listUIDs(present), imap.SectionHeader, ingest.MaxHeaderSize)
	if err != nil {
		return err
	}
	markedUIDs := sliceutil.Map(sliceutil.Filter(headers, hasSentCopyMarker), func(header imap.Message) imap.UID { return header.UID })
	if len(markedUIDs) == 0 || len(markedUIDs) == len(headers) {
		return nil
	}
	if err := session.client.Delete(markedUIDs); err != nil {
		return err
	}
	deleted := sliceutil.Filter(present, func(location ingest.Location) bool { return slices.Contains(markedUIDs, location.UID) })
	return session.ingest.RemoveLocations(ctx, session.mailbox.ID, deleted)
}
