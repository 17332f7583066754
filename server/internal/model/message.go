package model

import (
	"time"

	"github.com/google/uuid"
)

// Direction tells received mail from sent mail.
type Direction string

// The values of Direction.
const (
	DirectionIn  Direction = "in"
	DirectionOut Direction = "out"
)

// Message is one email, identified within its mailbox by ContentHash.
type Message struct {
	ID          uuid.UUID
	MailboxID   uuid.UUID
	ThreadID    uuid.UUID
	ContentHash []byte
	// HeaderHash and Size recognize a moved message without a download of its body.
	HeaderHash        []byte
	Size              int64
	ProviderMessageID string
	// AlternateMessageIDs are the IDs that the message had before a provider replaced them.
	AlternateMessageIDs List[string] `gorm:"column:alternate_message_ids"`
	// ReferencedMessageIDs is the References header followed by In-Reply-To, oldest first.
	ReferencedMessageIDs List[string] `gorm:"column:referenced_message_ids"`
	DraftID              *uuid.UUID
	Direction            Direction
	Sender               Address
	ToRecipients         List[Address]
	CcRecipients         List[Address]
	ReplyTo              List[Address]
	Subject              string
	Snippet              string
	// BodyText is the text part, or the visible text of mail that has only an HTML part.
	BodyText string
	// BodyHTML is stored as received and must be sanitized before it is served.
	BodyHTML string
	// Notice names why the body is missing; it is empty for a complete message.
	Notice string
	IsRead bool
	// IsAutomatic marks an automatic reply, a bounce or other generated mail (RFC 3834).
	IsAutomatic bool
	// IsBulk marks mailing list and marketing mail.
	IsBulk                 bool
	BouncedRecipients      List[string]
	UnsubscribeURL         string
	HasOneClickUnsubscribe bool
	SentAt                 time.Time
	CreatedAt              time.Time
	Attachments            []Attachment
}

// Attachment is a file of a message, stored in S3 under StorageKey.
type Attachment struct {
	ID        uuid.UUID
	MessageID uuid.UUID
	PartIndex int
	Name      string
	Mime      string
	Size      int64
	ContentID string
	// IsInline marks an image that the HTML body shows by its ContentID.
	IsInline   bool
	StorageKey string
}
