// Package platform bundles the infrastructure that domain services run on.
package platform

import (
	"log/slog"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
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

// NewInfrastructure builds the clients on open connections, which the caller closes.
func NewInfrastructure(db *gorm.DB, redisClient *redis.Client, bucket storage.Config, clock clockwork.Clock, logger *slog.Logger) Infrastructure {
	return Infrastructure{
		DB:      db,
		Queue:   queue.NewClient(redisClient, logger),
		Events:  events.NewBus(redisClient, db, logger),
		Storage: storage.NewBucket(bucket),
		Clock:   clock,
		Logger:  logger,
	}
}
