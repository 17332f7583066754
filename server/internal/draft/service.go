// Package draft stores drafts and their uploads, and sends each queued draft at most once.
package draft

import (
	"context"

	"github.com/google/uuid"

	"dunlin/server/api"
	"dunlin/server/internal/credential"
	"dunlin/server/internal/i18n"
	"dunlin/server/internal/ingest"
	"dunlin/server/internal/mail"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/queue"
)

// SentMailbox reaches the Sent IMAP mailbox at a mailbox's provider.
type SentMailbox interface {
	SyncSent(ctx context.Context, mailboxID uuid.UUID) error
	HasSentMessage(ctx context.Context, mailboxID uuid.UUID, messageID string) (bool, error)
	// AppendSentMessage does nothing when Sent already holds messageID.
	AppendSentMessage(ctx context.Context, mailboxID uuid.UUID, messageID string, raw []byte) error
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Credentials *credential.Store
	Dialer      mail.Dialer
	Ingest      *ingest.Service
	SentMailbox SentMailbox
	Catalog     *i18n.Catalog
}

// Service manages drafts and sends them.
type Service struct {
	platform.Infrastructure
	Dependencies
}

// NewService returns a Service.
func NewService(infrastructure platform.Infrastructure, dependencies Dependencies) *Service {
	return &Service{Infrastructure: infrastructure, Dependencies: dependencies}
}

// ListJobs returns the service's background work.
func (service *Service) ListJobs() []queue.Job {
	return []queue.Job{
		{Type: queue.SendDraft, Handle: service.processSendQueue, FindDue: service.findDraftIDsToSend},
		{Type: queue.StoreSentCopy, Handle: service.storeSentCopy, FindDue: service.findDraftIDsToCopy},
	}
}

func (service *Service) publishChange(ctx context.Context, draft Draft) {
	service.Events.Publish(ctx, api.ServerEvent{Type: api.ServerEventTypeDraftChanged, DraftID: &draft.ID}, draft.AuthorUserID)
}
