package queue

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const enqueueTimeout = 5 * time.Second

// Client enqueues tasks.
type Client struct {
	asynq  *asynq.Client
	logger *slog.Logger
}

// NewClient returns a Client that shares redisClient's connections.
func NewClient(redisClient *redis.Client, logger *slog.Logger) *Client {
	return &Client{asynq: asynq.NewClientFromRedisClient(redisClient), logger: logger}
}

// Enqueue starts work that the caller has already committed to PostgreSQL. A failure is only
// logged, because the next poll enqueues the work again.
func (client *Client) Enqueue(ctx context.Context, taskType TaskType, ids ...uuid.UUID) {
	client.enqueueTasks(context.WithoutCancel(ctx), taskType, ids)
}

func (client *Client) enqueueTasks(ctx context.Context, taskType TaskType, ids []uuid.UUID, options ...asynq.Option) {
	options = append(options, asynq.Queue(string(taskType.Queue)), asynq.Timeout(taskType.Timeout), asynq.MaxRetry(0))
	for _, id := range ids {
		enqueueCtx, cancel := context.WithTimeout(ctx, enqueueTimeout)
		_, err := client.asynq.EnqueueContext(enqueueCtx, asynq.NewTask(taskType.Name, []byte(id.String())), options...)
		cancel()
		if ctx.Err() != nil {
			return
		}
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			client.logger.WarnContext(ctx, "enqueue task", "type", taskType.Name, "id", id, "error", err)
			return
		}
	}
}
