package mailsync

import (
	"cmp"
	"context"
	"slices"
	"time"

	"dunlin/server/internal/ingest"
	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/mail/mime"
)

const bodyRetryPollCount = 10

// fetchPage passes the messages with uids to the next stage, except those that it finds already stored.
func (download *download) fetchPage(ctx context.Context, uids []imap.UID) error {
	if download.source.Role.IsDiscarded() {
		return download.fetchHeaders(ctx, uids, ingest.NoticeHeadersOnly)
	}
	unknown, err := download.findUnknownMessages(ctx, uids)
	if err != nil {
		return err
	}
	for len(unknown) > 0 {
		batchUIDs, batchSize := takeBatch(unknown)
		unknown = unknown[len(batchUIDs):]
		if batchSize > mime.MaxMessageSize {
			err = download.fetchHeaders(ctx, batchUIDs, mime.NoticeTooLarge)
		} else {
			err = download.fetchBodies(ctx, batchUIDs, batchSize)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (download *download) findUnknownMessages(ctx context.Context, uids []imap.UID) ([]imap.Message, error) {
	// The first import starts with INBOX, when there is no stored message to recognize.
	if download.source.Role == imap.RoleInbox && download.mailbox.FirstSyncCompletedAt == nil && uids[0] < download.source.BacklogUID {
		return download.fetchSection(ctx, uids, imap.SectionNone, 0)
	}
	headers, err := download.fetchSection(ctx, uids, imap.SectionHeader, ingest.MaxHeaderSize)
	if err != nil {
		return nil, err
	}
	return download.ingest.LinkMovedMessages(ctx, download.source.IMAPMailbox, headers)
}

// takeBatch returns the longest prefix of messages that fits in maxBatchSize, and at least one message.
func takeBatch(messages []imap.Message) (uids []imap.UID, size int64) {
	for _, message := range messages {
		if len(uids) > 0 && size+message.Size > maxBatchSize {
			break
		}
		uids = append(uids, message.UID)
		size += message.Size
	}
	return uids, size
}

func (download *download) fetchHeaders(ctx context.Context, uids []imap.UID, notice string) error {
	if err := download.bytesInFlight.Acquire(ctx, maxBatchSize); err != nil {
		return err
	}
	headers, err := download.fetchSection(ctx, uids, imap.SectionHeader, ingest.MaxHeaderSize)
	if err != nil {
		return err
	}
	return download.submitBatch(ctx, headers, notice, maxBatchSize)
}

// fetchBodies asks for an omitted message once more, alone, because one corrupt message can end a FETCH.
func (download *download) fetchBodies(ctx context.Context, uids []imap.UID, size int64) error {
	reservedSize := min(size, maxBytesInFlight)
	if err := download.bytesInFlight.Acquire(ctx, reservedSize); err != nil {
		return err
	}
	// One byte beyond the limit lets the parser notice a message whose size was underestimated.
	messages, err := download.fetchSection(ctx, uids, imap.SectionAll, mime.MaxMessageSize+1)
	if err != nil {
		return err
	}
	omittedUIDs := slices.DeleteFunc(slices.Clone(uids), func(uid imap.UID) bool {
		return slices.ContainsFunc(messages, func(message imap.Message) bool { return message.UID == uid })
	})
	if err := download.submitBatch(ctx, messages, "", reservedSize); err != nil {
		return err
	}
	if len(uids) == 1 && len(omittedUIDs) == 1 {
		return download.handleOmittedBody(ctx, uids[0])
	}
	for _, uid := range omittedUIDs {
		if err := download.fetchBodies(ctx, []imap.UID{uid}, size); err != nil {
			return err
		}
	}
	return nil
}

// handleOmittedBody leaves uid to later syncs for a while, in case the fault is temporary. After that
// the message is stored by its header.
func (download *download) handleOmittedBody(ctx context.Context, uid imap.UID) error {
	omittedSince := cmp.Or(download.source.omittedSince[uid], time.Now())
	download.source.omittedSince[uid] = omittedSince
	if time.Since(omittedSince) < bodyRetryPollCount*download.config.PollInterval {
		return nil
	}
	return download.fetchHeaders(ctx, []imap.UID{uid}, mime.NoticeUnparsable)
}

func (download *download) fetchSection(ctx context.Context, uids []imap.UID, section imap.Section, maxSize int64) ([]imap.Message, error) {
	messages, err := download.client.Fetch(uids, section, maxSize)
	if len(messages) < len(uids) {
		download.source.syncedGapCount = 0
	}
	return messages, download.ignoreRejection(ctx, err)
}

func (download *download) submitBatch(ctx context.Context, messages []imap.Message, notice string, reservedSize int64) error {
	if len(messages) == 0 {
		download.bytesInFlight.Release(reservedSize)
		return nil
	}
	batch := fetchedBatch{reservedSize: reservedSize}
	for _, message := range messages {
		batch.messages = append(batch.messages, ingest.FetchedMessage{Message: message, Notice: notice})
	}
	return sendOrCancel(ctx, download.fetched, batch)
}
