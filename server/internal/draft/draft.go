package draft

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"dunlin/server/api"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/storage"
)

// Draft is an email from its first save until long after its delivery: the row stays, so that a
// repeated request for the same ID sends nothing more.
//
//	editing ⇄ queued ⇄ sending → sent
//	   ↑        ⇅        │
//	   └───── failed ←───┘
type Draft struct {
	ID           uuid.UUID
	AuthorUserID uuid.UUID
	Content
	Delivery
	UpdatedAt time.Time

	Uploads              []Upload
	ForwardedAttachments []model.Attachment `gorm:"-"`
	// inlineImages belong to a forwarded message's body, so the author cannot remove them.
	inlineImages []model.Attachment
}

// Content is what the author saves. It changes only while the draft is editing.
type Content struct {
	MailboxID uuid.UUID
	ThreadID  *uuid.UUID
	Kind      api.DraftKind
	Origin    api.DraftOrigin
	// SourceMessageID is the message that a reply or forward quotes.
	SourceMessageID        *uuid.UUID
	LastSeenMessageID      *uuid.UUID
	ForwardedAttachmentIDs model.List[uuid.UUID] `gorm:"column:forwarded_attachment_ids"`
	FromAddress            string
	ToRecipients           model.List[model.Address]
	CcRecipients           model.List[model.Address]
	BccRecipients          model.List[model.Address]
	Subject                string
	Body                   string
	SavedAt                time.Time
}

// Delivery is the progress of sending a draft.
type Delivery struct {
	SendState api.SendState
	// SubmissionID changes each time the author queues the draft. It keeps a job that loaded an
	// earlier version from sending it, and orders drafts that have the same DueAt.
	SubmissionID uuid.UUID
	// ProviderMessageID is the Message-ID, which all attempts to send the same content share.
	ProviderMessageID string
	// SendAt is the time that the author chose with "Send later".
	SendAt *time.Time
	// DueAt is the draft's position in the queue of its mailbox.
	DueAt        *time.Time
	AttemptCount int
	// NextAttemptAt is set while a job has work to do, which for a sent draft is its Sent copy.
	NextAttemptAt *time.Time
	// SubmittedAt is the Date header of an attempt that delivered the message, or may have.
	SubmittedAt *time.Time
	// IsAccepted records the SMTP server's confirmation.
	IsAccepted bool
	// IgnoresOtherReplies records "Send anyway".
	IgnoresOtherReplies bool
	ErrorCode           api.ErrorCode
	RejectedRecipients  model.List[string]
}

// Upload is a file that the author attached. Its ID is unique within the draft only.
type Upload struct {
	DraftID    uuid.UUID `gorm:"primaryKey"`
	ID         uuid.UUID `gorm:"primaryKey"`
	Name       string
	Mime       string
	Size       int64
	StorageKey string
}

// TableName implements GORM's schema.Tabler.
func (Upload) TableName() string { return "draft_uploads" }

func (draft Draft) getUploadPrefix() string {
	return storage.GetUserPrefix(draft.AuthorUserID) + "drafts/" + draft.ID.String() + "/"
}

func (draft Draft) findUpload(uploadID uuid.UUID) (Upload, bool) {
	for _, upload := range draft.Uploads {
		if upload.ID == uploadID {
			return upload, true
		}
	}
	return Upload{}, false
}

// listFiles returns everything that is sent with the draft.
func (draft Draft) listFiles() []model.Attachment {
	files := slices.Concat(draft.inlineImages, draft.ForwardedAttachments)
	for _, upload := range draft.Uploads {
		files = append(files, model.Attachment{Name: upload.Name, Mime: upload.Mime, Size: upload.Size, StorageKey: upload.StorageKey})
	}
	return files
}

func (draft Draft) sumAttachmentSizes() int64 {
	var totalSize int64
	for _, file := range draft.listFiles() {
		totalSize += file.Size
	}
	return totalSize
}
