// Package thread lists, searches, opens and updates conversations.
package thread

import (
	"net/http"

	"dunlin/server/internal/mail/sanitize"
	"dunlin/server/internal/platform"
	"dunlin/server/internal/platform/queue"
)

// Service performs each operation for one user, within the mailboxes that the user may use.
type Service struct {
	platform.Infrastructure
	sanitizer         *sanitize.Sanitizer
	unsubscribeClient *http.Client
}

// NewService takes the transport for one-click unsubscribe requests. Emails supply their URLs, so
// it must refuse private addresses, as ssrf.NewTransport does.
func NewService(infrastructure platform.Infrastructure, unsubscribeTransport http.RoundTripper) *Service {
	return &Service{
		Infrastructure:    infrastructure,
		sanitizer:         sanitize.NewSanitizer(),
		unsubscribeClient: newUnsubscribeClient(unsubscribeTransport),
	}
}

// ListJobs returns the package's background work.
func (service *Service) ListJobs() []queue.Job {
	return []queue.Job{{Type: queue.UnsnoozeThread, Handle: service.unsnoozeThread, FindDue: service.findThreadIDsToUnsnooze}}
}
