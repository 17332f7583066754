package mailsync

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/platform/queue"
)

const (
	// firstPageCount messages fill the first screens of the inbox, in steps of firstBatchCount.
	firstPageCount  = 100
	firstBatchCount = 25
	// maxRecentSentSize keeps sent attachments from delaying the inbox.
	maxRecentSentSize = 32 << 10
)

// importFirstPage shows a new mailbox's newest mail even while every import worker is busy.
func (service *Service) importFirstPage(ctx context.Context, mailboxID uuid.UUID) error {
	emptyIDs, err := service.findDueMailboxIDs(ctx, queue.ImportMailbox, "id = ? AND synced_count = 0", mailboxID)
	if err != nil || len(emptyIDs) == 0 {
		return err
	}
	return service.runTask(ctx, queue.ImportMailbox, mailboxID, (*session).importNewestMail)
}

func (session *session) importNewestMail(ctx context.Context) error {
	if err := session.ignoreRejection(ctx, session.importRecentlySent(ctx)); err != nil {
		return err
	}
	inbox := session.findIMAPMailbox(imap.RoleInbox)
	uids, err := session.listBacklog(ctx, inbox)
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(uids[:min(len(uids), firstPageCount)], firstBatchCount) {
		if err := session.newDownload(inbox).run(ctx, batch); err != nil {
			return err
		}
	}
	return session.recordProgress(ctx)
}

// importRecentlySent precedes the inbox, because triage asks whether the user has written to a sender.
func (session *session) importRecentlySent(ctx context.Context) error {
	sent := session.findIMAPMailbox(imap.RoleSent)
	if sent == nil {
		return nil
	}
	uids, err := session.listBacklog(ctx, sent)
	if err != nil || len(uids) == 0 {
		return err
	}
	messages, err := session.client.Fetch(uids[:min(len(uids), firstPageCount)], imap.SectionNone, 0)
	if err != nil {
		return err
	}
	smallUIDs, _ := takeBatch(slices.DeleteFunc(messages, func(message imap.Message) bool { return message.Size > maxRecentSentSize }))
	return session.newDownload(sent).run(ctx, smallUIDs[:min(len(smallUIDs), firstBatchCount)])
}
