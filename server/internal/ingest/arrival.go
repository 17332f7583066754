package ingest

import (
	"fmt"
	"slices"

	"dunlin/server/internal/mail/imap"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/queue"
	"dunlin/server/internal/platform/sliceutil"
)

// handleNewMessages reopens, notifies and schedules triage. threads are newest first, which is the
// order in which they use up the backfill limit.
func (update *mailboxUpdate) handleNewMessages(threads []*threadUpdate) error {
	threads = sliceutil.Filter(threads, func(thread *threadUpdate) bool {
		return len(thread.newMessages) > 0 && !thread.newMessages[0].role.IsDiscarded()
	})
	if len(threads) == 0 {
		return nil
	}
	if update.isBacklog {
		return update.handleBacklog(threads)
	}
	for _, thread := range threads {
		if err := update.handleArrival(thread); err != nil {
			return err
		}
	}
	return nil
}

func (update *mailboxUpdate) handleArrival(thread *threadUpdate) error {
	for _, message := range thread.newMessages {
		if message.isIncoming() && message.role == imap.RoleInbox {
			thread.Status, thread.SnoozeUntil = model.ThreadStatusOpen, nil
			if err := update.notifyAssignee(thread.Thread, message.Message); err != nil {
				return err
			}
		}
	}
	thread.resetTriage(update.mailbox.AIEnabled)
	thread.IsBacklog, thread.TriageDueAt = false, &update.now
	update.enqueueAfterCommit(queue.TriageThread, thread.ID)
	return nil
}

func (update *mailboxUpdate) handleBacklog(threads []*threadUpdate) error {
	// The import runs newest first, so the open threads that exist are the ones that precede these.
	var openCount int
	err := update.tx.Raw(
		"SELECT count(*) FROM (SELECT FROM threads WHERE mailbox_id = ? AND status = ? LIMIT ?) AS open_threads",
		update.mailbox.ID, model.ThreadStatusOpen, update.backfillLimit,
	).Scan(&openCount).Error
	if err != nil {
		return fmt.Errorf("count open threads: %w", err)
	}

	for _, thread := range threads {
		isWithinLimit := openCount < update.backfillLimit || thread.TriageState != model.TriageStateDeferred
		isOpened := thread.Status == model.ThreadStatusOpen && thread.stored.Status != model.ThreadStatusOpen
		if isOpened {
			openCount++
		}
		// Older mail leaves the conclusions about a thread as they are.
		needsTriage := false
		if isOpened || thread.hasNewMessage(func(message *preparedMessage) bool { return message.ID == thread.LastMessageID }) {
			thread.resetTriage(update.mailbox.AIEnabled && isWithinLimit)
			thread.IsBacklog, needsTriage = true, thread.TriageState == model.TriageStatePending
		}
		if needsTriage || update.mailbox.AIEnabled && thread.hasNewMessage(update.isRecentlySent) {
			thread.TriageDueAt = &update.now
			update.enqueueAfterCommit(queue.TriageBacklogThread, thread.ID)
		}
	}
	return nil
}

func (update *mailboxUpdate) isRecentlySent(message *preparedMessage) bool {
	return !message.isIncoming() && update.now.Sub(message.SentAt) <= model.MaxQuestionAge
}

func (thread *threadUpdate) hasNewMessage(isMatch func(*preparedMessage) bool) bool {
	return slices.ContainsFunc(thread.newMessages, isMatch)
}

// resetTriage discards what was concluded from the thread's earlier messages.
func (thread *threadUpdate) resetTriage(mayTriage bool) {
	thread.TriageAttemptCount, thread.OpenQuestions = 0, nil
	thread.FollowUpState = model.FollowUpStateNone
	thread.FollowUpSince, thread.FollowUpDueAt, thread.FollowUpSnoozeUntil = nil, nil, nil

	switch {
	case !thread.hasNewMessage((*preparedMessage).isIncoming), thread.TriageState == model.TriageStatePending:
	case mayTriage && isInInbox(thread.Status):
		thread.TriageState = model.TriageStatePending
	default:
		thread.TriageState = model.TriageStateDeferred
	}
}

func (update *mailboxUpdate) notifyAssignee(thread model.Thread, message model.Message) error {
	if thread.AssigneeUserID == nil {
		return nil
	}
	update.enqueueAfterCommit(queue.DeliverNotifications, message.ID)
	return model.CreateNotifications(update.tx, model.Notification{
		Kind:      model.NotificationKindAssignedThreadMessage,
		CauseID:   message.ID,
		MailboxID: thread.MailboxID,
		ThreadID:  &thread.ID,
	}, *thread.AssigneeUserID)
}

func isInInbox(status model.ThreadStatus) bool { return rolesByStatus[status] == imap.RoleInbox }
