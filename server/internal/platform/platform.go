// Package platform bundles the infrastructure that domain services run on.
package platform

import (
	"log/slog"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"dunlin/server/internal/platform/events"
	"dunlin/server/internal/platform/queue"
	"dunlin/server/internal/platform/storage"
)

// Infrastructure is passed to each domain service's constructor.
type Infrastructure struct {
	DB      *gorm.DB
	Queue   *queue.Client
	Events  *events.Bus
	Storage *storage.Bucket
	Clock   clockwork.Clock
	Logger  *slog.Logger
}
