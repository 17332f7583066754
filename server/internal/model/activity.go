package model

import (
	"time"

	"github.com/google/uuid"
)

// ActivityKind is what a team member did to a thread.
type ActivityKind string

// The values of ActivityKind.
const (
	ActivityKindAssigned   ActivityKind = "assigned"
	ActivityKindUnassigned ActivityKind = "unassigned"
	ActivityKindReplied    ActivityKind = "replied"
)

// Activity is an entry other than a comment in a team thread's timeline.
type Activity struct {
	ID             uuid.UUID
	ThreadID       uuid.UUID
	Kind           ActivityKind
	ActorUserID    *uuid.UUID
	AssigneeUserID *uuid.UUID
	CreatedAt      time.Time

	Actor    *User `gorm:"foreignKey:ActorUserID"`
	Assignee *User `gorm:"foreignKey:AssigneeUserID"`
}
