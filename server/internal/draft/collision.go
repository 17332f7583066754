package draft

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"dunlin/server/api"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/database"
)

// otherReplyQuery finds a reply by somebody else that the author has not seen. A stored message is
// unseen when it is newer than the last seen one, answers it (Date headers can be skewed), or was
// stored after the draft. A submitted draft counts until its message is stored.
const otherReplyQuery = `
	SELECT EXISTS (
		SELECT FROM messages AS reply
		LEFT JOIN drafts ON drafts.id = reply.draft_id
		WHERE reply.thread_id = seen.thread_id AND reply.id <> seen.id
			AND reply.direction = 'out' AND NOT reply.is_automatic
			AND (drafts.id IS NULL OR (drafts.author_user_id <> @authorUserID AND drafts.kind = 'reply'))
			AND ((reply.sent_at, reply.id) > (seen.sent_at, seen.id)
				OR reply.referenced_message_ids @> to_jsonb(seen.provider_message_id)
				OR reply.created_at > @savedAt)
	) OR EXISTS (
		SELECT FROM drafts
		WHERE drafts.thread_id = seen.thread_id AND drafts.author_user_id <> @authorUserID AND drafts.kind = 'reply'
			AND drafts.submitted_at >= seen.created_at
			AND NOT EXISTS (SELECT FROM messages WHERE thread_id = seen.thread_id AND draft_id = drafts.id)
	)
	FROM messages AS seen WHERE seen.id = @lastSeenMessageID`

// findRepliedTeamThread returns the draft's thread if the draft is a reply in a shared mailbox.
func findRepliedTeamThread(db *gorm.DB, draft Draft) (thread model.Thread, isFound bool, err error) {
	if draft.Kind != api.DraftKindReply || draft.ThreadID == nil {
		return model.Thread{}, false, nil
	}
	result := db.Scopes(model.WithThreadID(*draft.ThreadID)).
		Where("EXISTS (SELECT FROM mailboxes WHERE id = threads.mailbox_id AND team_id IS NOT NULL)").Find(&thread)
	if result.Error != nil {
		return model.Thread{}, false, fmt.Errorf("find team thread of draft %s: %w", draft.ID, result.Error)
	}
	return thread, result.RowsAffected > 0, nil
}

// syncOtherReplies fetches the replies that were sent from other mail clients. The last attempt
// goes on without them, so that an IMAP outage does not stop a team from answering.
func (service *Service) syncOtherReplies(ctx context.Context, draft Draft) error {
	thread, isTeamReply, err := findRepliedTeamThread(service.DB.WithContext(ctx), draft)
	if !isTeamReply || draft.IgnoresOtherReplies {
		return err
	}
	if err := service.SentMailbox.SyncSent(ctx, thread.MailboxID); err != nil && !draft.isLastAttempt() {
		return sendFailure{code: credential.GetIMAPErrorCode(err), isTemporary: true, err: err}
	}
	return nil
}

// checkNotAnswered holds a lock until tx ends, so of two simultaneous replies only one passes. The
// lock is the mailbox's row, which also keeps sync from merging the thread or adding to it.
func checkNotAnswered(tx *gorm.DB, draft Draft) error {
	thread, isTeamReply, err := findRepliedTeamThread(tx, draft)
	if !isTeamReply || draft.IgnoresOtherReplies {
		return err
	}
	if err := tx.Scopes(database.ForUpdate).Select("id").Take(&model.Mailbox{}, "id = ?", thread.MailboxID).Error; err != nil {
		return fmt.Errorf("lock mailbox %s: %w", thread.MailboxID, err)
	}
	var isAnswered bool
	err = tx.Raw(otherReplyQuery, map[string]any{
		"authorUserID":      draft.AuthorUserID,
		"savedAt":           draft.SavedAt,
		"lastSeenMessageID": draft.LastSeenMessageID,
	}).Scan(&isAnswered).Error
	if err != nil {
		return fmt.Errorf("find other replies in thread %s: %w", thread.ID, err)
	}
	if isAnswered {
		return sendFailure{code: api.ErrorCodeAlreadyAnswered, err: fmt.Errorf("thread %s has an unseen reply", thread.ID)}
	}
	return nil
}
