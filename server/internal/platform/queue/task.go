// Package queue dispatches background work through asynq.
//
// PostgreSQL holds all pending work, its attempt count and its next attempt time. A task carries
// only an ID, so a lost or repeated task is harmless: each job's FindDue finds the work again.
package queue

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Name is an asynq queue. See newPools for the workers that serve each.
type Name string

const (
	queueDefault   Name = "default"
	queueSend      Name = "send"
	queueSync      Name = "sync"
	queueFirstSync Name = "first_sync"
	queueWatch     Name = "watch"
	queueTriage    Name = "triage"
	queueBacklog   Name = "triage_backlog"
)

// TaskType is a kind of background work.
type TaskType struct {
	Name    string
	Queue   Name
	Timeout time.Duration
}

// The task types. Each comment names what the task's ID identifies.
var (
	// ImportMailbox (mailbox) runs or resumes the first sync.
	ImportMailbox = TaskType{"mailbox:import", queueFirstSync, 30 * time.Minute}
	// WatchMailbox (mailbox) follows the provider's changes on one connection.
	WatchMailbox = TaskType{"mailbox:watch", queueWatch, 30 * time.Minute}
	// SyncMailbox (mailbox) requests a prompt sync in both directions, whatever the mailbox's state.
	SyncMailbox = TaskType{"mailbox:sync", queueSync, 10 * time.Minute}
	// FlushSearchIndex (the mailbox that triggered it) merges all recently stored terms into the search index.
	FlushSearchIndex = TaskType{"search:flush_index", queueDefault, 10 * time.Minute}
	// PurgeMailbox (mailbox) deletes a removed mailbox's rows and objects.
	PurgeMailbox = TaskType{"mailbox:purge", queueDefault, 30 * time.Minute}
	// RotateCredentials (mailbox) encrypts credentials again with the first key.
	RotateCredentials = TaskType{"mailbox:rotate_credentials", queueDefault, time.Minute}
	// TriageThread (thread) analyzes new mail.
	TriageThread = TaskType{"thread:triage", queueTriage, 10 * time.Minute}
	// TriageBacklogThread (thread) analyzes mail from a first sync, after all new mail.
	TriageBacklogThread = TaskType{"thread:triage_backlog", queueBacklog, 10 * time.Minute}
	// UnsnoozeThread (thread) reopens a thread whose snooze has ended.
	UnsnoozeThread = TaskType{"thread:unsnooze", queueDefault, time.Minute}
	// UpdateFollowUp (thread) applies a follow-up change that has become due.
	UpdateFollowUp = TaskType{"thread:update_follow_up", queueDefault, time.Minute}
	// SendDraft (draft) submits a queued draft.
	SendDraft = TaskType{"draft:send", queueSend, 20 * time.Minute}
	// StoreSentCopy (draft) puts a sent draft in the provider's Sent mailbox.
	StoreSentCopy = TaskType{"draft:store_sent_copy", queueSend, 20 * time.Minute}
	// DeliverNotifications (model.Notification.CauseID) alerts the users notified of one cause.
	DeliverNotifications = TaskType{"notification:deliver", queueDefault, time.Minute}
	// PurgeUser (user) deletes what remains of a deleted account.
	PurgeUser = TaskType{"user:purge", queueDefault, 30 * time.Minute}
	// PurgeTeam (team) deletes a team that has no member left.
	PurgeTeam = TaskType{"team:purge", queueDefault, 30 * time.Minute}
)

// Job connects a task type to the domain service that performs it.
type Job struct {
	Type TaskType
	// Handle must be idempotent, and safe beside another call with the same ID. An error is logged
	// and not retried; the work runs again when FindDue returns it again.
	Handle func(ctx context.Context, id uuid.UUID) error
	// FindDue, if set, returns the IDs whose work is due. It runs every few seconds in each process.
	FindDue func(ctx context.Context) ([]uuid.UUID, error)
}
