package model

import (
	"time"

	"github.com/google/uuid"
)

// Category is the kind of mail in a thread.
type Category string

// The values of Category.
const (
	CategoryPersonal     Category = "personal"
	CategoryWork         Category = "work"
	CategoryNewsletter   Category = "newsletter"
	CategoryNotification Category = "notification"
	CategoryFinance      Category = "finance"
	CategoryOther        Category = "other"
)

// Priority is the urgency of a thread.
type Priority string

// The values of Priority.
const (
	PriorityHigh   Priority = "high"
	PriorityNormal Priority = "normal"
	PriorityLow    Priority = "low"
)

// ThreadStatus is the view in which a thread is listed.
type ThreadStatus string

// The values of ThreadStatus.
const (
	ThreadStatusOpen     ThreadStatus = "open"
	ThreadStatusArchived ThreadStatus = "archived"
	ThreadStatusSnoozed  ThreadStatus = "snoozed"
	ThreadStatusTrashed  ThreadStatus = "trashed"
	ThreadStatusSpam     ThreadStatus = "spam"
)

// TriageState is the progress of a thread's triage as users see it.
type TriageState string

// The values of TriageState.
const (
	TriageStatePending  TriageState = "pending"
	TriageStateDone     TriageState = "done"
	TriageStateFailed   TriageState = "failed"
	TriageStateDeferred TriageState = "deferred"
)

// FollowUpState says who owes a reply.
type FollowUpState string

// The values of FollowUpState.
const (
	FollowUpStateNone         FollowUpState = "none"
	FollowUpStateAwaitingMe   FollowUpState = "awaitingMe"
	FollowUpStateAwaitingThem FollowUpState = "awaitingThem"
	FollowUpStateDone         FollowUpState = "done"
)

// MaxQuestionAge keeps a first sync from reviving questions that were settled long ago.
const MaxQuestionAge = 30 * 24 * time.Hour

// Thread is a conversation within one mailbox.
type Thread struct {
	ID        uuid.UUID
	MailboxID uuid.UUID

	// Package ingest derives these fields from the thread's messages.
	Subject string
	// Correspondent is the newest incoming message's sender, or else the first recipient.
	Correspondent         Address
	Participants          List[Address]
	Snippet               string
	LastMessageID         uuid.UUID
	LastMessageAt         time.Time
	IsLastMessageOutgoing bool
	MessageCount          int
	HasAttachments        bool
	HasOutgoing           bool
	IsRead                bool
	Status                ThreadStatus

	SnoozeUntil *time.Time
	// ReturnedAt is when the thread's last snooze ended.
	ReturnedAt *time.Time
	// ListedAt is the later of LastMessageAt and ReturnedAt. PostgreSQL generates it.
	ListedAt time.Time `gorm:"->"`

	AssigneeUserID *uuid.UUID

	Category           Category
	Priority           Priority
	IsCategoryManual   bool
	IsPriorityManual   bool
	IsPriorityFromRule bool
	PriorityReason     string
	Summary            string
	SummaryLang        string
	OpenQuestions      List[string]
	TriageState        TriageState
	// TriageDueAt is set while the thread has mail that the triage job has not looked at.
	TriageDueAt        *time.Time
	TriageAttemptCount int
	// IsBacklog is true when the newest message was already at the provider at connection time.
	IsBacklog bool

	FollowUpState FollowUpState
	FollowUpSince *time.Time
	// FollowUpDueAt is when an unanswered outgoing question becomes awaitingThem.
	FollowUpDueAt       *time.Time
	FollowUpSnoozeUntil *time.Time
}

// ThreadAlias resolves the ID of a merged thread.
type ThreadAlias struct {
	ID       uuid.UUID
	ThreadID uuid.UUID
}

// ThreadParticipant is a party to a thread other than the mailbox itself.
type ThreadParticipant struct {
	ThreadID  uuid.UUID `gorm:"primaryKey"`
	Address   string    `gorm:"primaryKey"`
	MailboxID uuid.UUID
	Name      string
	// IsWrittenTo is true when the address is a recipient of an outgoing message.
	IsWrittenTo bool
	FirstSeenAt time.Time
	LastSeenAt  time.Time
}
