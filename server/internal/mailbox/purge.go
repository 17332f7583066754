package mailbox

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/database"
	"dunlin/server/internal/platform/queue"
	"dunlin/server/internal/platform/storage"
)

// purgeBatchSize bounds the threads, and so the cascaded rows, that one statement deletes.
const purgeBatchSize = 500

func (service *Service) findRemovedMailboxIDs(ctx context.Context) ([]uuid.UUID, error) {
	return database.PluckIDs(service.DB.WithContext(ctx).Model(&model.Mailbox{}).Where("removed_at IS NOT NULL").
		Scopes(queue.WithoutLease(queue.PurgeMailbox, "mailboxes.id")))
}

// purgeMailbox does nothing while another task holds a lease on the mailbox, because that task
// could store an object after the purge. The next poll tries again.
func (service *Service) purgeMailbox(ctx context.Context, mailboxID uuid.UUID) error {
	query := service.DB.WithContext(ctx).Where("id = ? AND removed_at IS NOT NULL", mailboxID)
	for _, taskType := range []queue.TaskType{queue.ImportMailbox, queue.WatchMailbox, queue.SendDraft} {
		query = query.Scopes(queue.WithoutLease(taskType, "mailboxes.id"))
	}
	var mailbox model.Mailbox
	result := query.Find(&mailbox)
	if result.Error != nil {
		return fmt.Errorf("load removed mailbox %s: %w", mailboxID, result.Error)
	}
	if result.RowsAffected == 0 {
		// A sync request wakes an idle watcher, which then sees the removal and stops.
		service.Queue.Enqueue(ctx, queue.SyncMailbox, mailboxID)
		return nil
	}
	return queue.RunWithLease(ctx, service.DB, queue.PurgeMailbox, mailboxID, func(ctx context.Context) error {
		return service.deleteMailboxData(ctx, mailbox)
	})
}

// deleteMailboxData deletes the mailbox's row last, so that an interrupted purge is found again.
func (service *Service) deleteMailboxData(ctx context.Context, mailbox model.Mailbox) error {
	// An unreachable provider must not delay the deletion of the user's data.
	if err := service.credentials.RevokeGrant(ctx, mailbox); err != nil {
		service.Logger.WarnContext(ctx, "revoke OAuth grant", "mailboxId", mailbox.ID, "error", err)
	}
	if err := service.deleteThreads(ctx, mailbox.ID); err != nil {
		return err
	}
	if err := service.deleteDraftUploads(ctx, mailbox.ID); err != nil {
		return err
	}
	if err := service.Storage.DeletePrefix(ctx, storage.GetMailboxPrefix(mailbox.ID)); err != nil {
		return err
	}
	if err := service.DB.WithContext(ctx).Delete(&mailbox).Error; err != nil {
		return fmt.Errorf("delete mailbox %s: %w", mailbox.ID, err)
	}
	return nil
}

func (service *Service) deleteThreads(ctx context.Context, mailboxID uuid.UUID) error {
	for {
		result := service.DB.WithContext(ctx).Exec(
			"DELETE FROM threads WHERE id IN (SELECT id FROM threads WHERE mailbox_id = ? LIMIT ?)", mailboxID, purgeBatchSize)
		if result.Error != nil {
			return fmt.Errorf("delete threads of mailbox %s: %w", mailboxID, result.Error)
		}
		if result.RowsAffected < purgeBatchSize {
			return nil
		}
	}
}

// deleteDraftUploads deletes the objects that are stored under the prefixes of the drafts' authors.
func (service *Service) deleteDraftUploads(ctx context.Context, mailboxID uuid.UUID) error {
	var storageKeys []string
	err := service.DB.WithContext(ctx).Table("draft_uploads").
		Where("draft_id IN (SELECT id FROM drafts WHERE mailbox_id = ?)", mailboxID).Pluck("storage_key", &storageKeys).Error
	if err != nil {
		return fmt.Errorf("list draft uploads of mailbox %s: %w", mailboxID, err)
	}
	for _, storageKey := range storageKeys {
		if err := service.Storage.DeleteObject(ctx, storageKey); err != nil {
			return err
		}
	}
	return nil
}
