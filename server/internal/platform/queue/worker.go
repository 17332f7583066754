package queue

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/redis/go-redis/v9"
)

const (
	// taskCheckInterval is how long an idle pool waits before it looks for a task again.
	taskCheckInterval = 100 * time.Millisecond
	shutdownTimeout   = 20 * time.Second
	// uniquePollCount is the number of polls during which a waiting task is not enqueued again.
	uniquePollCount = 5
)

// WorkerConfig sizes the worker pools of one process.
type WorkerConfig struct {
	JobPollInterval      time.Duration `env:"JOB_POLL_INTERVAL" envDefault:"2s"`
	WatcherConcurrency   int           `env:"WATCHER_CONCURRENCY" envDefault:"1000"`
	FirstSyncConcurrency int           `env:"FIRST_SYNC_CONCURRENCY" envDefault:"4"`
	TriageConcurrency    int           `env:"TRIAGE_CONCURRENCY" envDefault:"4"`
}

// pool is one asynq server. Separate pools keep long tasks from starving short ones.
type pool struct {
	// queues are in strict priority order.
	queues      []Name
	concurrency int
	// finishesOnShutdown lets running tasks complete; other pools' tasks are cancelled and resume later.
	finishesOnShutdown bool
}

func newPools(config WorkerConfig) []pool {
	return []pool{
		{queues: []Name{queueDefault}, concurrency: 8},
		{queues: []Name{queueSend}, concurrency: 8, finishesOnShutdown: true},
		{queues: []Name{queueSync}, concurrency: 16},
		{queues: []Name{queueFirstSync}, concurrency: config.FirstSyncConcurrency},
		{queues: []Name{queueWatch}, concurrency: config.WatcherConcurrency},
		{queues: []Name{queueTriage, queueBacklog}, concurrency: config.TriageConcurrency},
	}
}

// Worker runs jobs and polls PostgreSQL for the work that is due.
type Worker struct {
	config       WorkerConfig
	redis        *redis.Client
	client       *Client
	jobs         []Job
	logger       *slog.Logger
	taskDuration *prometheus.HistogramVec
}

// NewWorker returns a Worker that does nothing until Run is called.
func NewWorker(config WorkerConfig, redisClient *redis.Client, jobs []Job, logger *slog.Logger, metrics prometheus.Registerer) *Worker {
	return &Worker{
		config: config,
		redis:  redisClient,
		client: NewClient(redisClient, logger),
		jobs:   jobs,
		logger: logger,
		taskDuration: promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
			Name:    "dunlin_task_duration_seconds",
			Help:    "Duration of background tasks by type and outcome.",
			Buckets: prometheus.ExponentialBuckets(0.01, 4, 10),
		}, []string{"type", "outcome"}),
	}
}

// Run processes tasks until ctx ends, and returns when the running tasks have stopped.
func (worker *Worker) Run(ctx context.Context) error {
	ctx, cancel := context.WithCancel(ctx)
	var running sync.WaitGroup
	defer running.Wait()
	defer cancel()

	for _, workerPool := range newPools(worker.config) {
		server := worker.newServer(workerPool)
		if err := server.Start(worker.newMux(ctx, workerPool)); err != nil {
			return fmt.Errorf("start workers for queues %v: %w", workerPool.queues, err)
		}
		running.Go(func() {
			<-ctx.Done()
			server.Shutdown()
		})
	}
	worker.pollDueWork(ctx)
	return nil
}

func (worker *Worker) newServer(workerPool pool) *asynq.Server {
	priorities := map[string]int{}
	for index, name := range workerPool.queues {
		priorities[string(name)] = len(workerPool.queues) - index
	}
	return asynq.NewServerFromRedisClient(worker.redis, asynq.Config{
		Concurrency:       workerPool.concurrency,
		Queues:            priorities,
		StrictPriority:    true,
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{worker.logger},
		LogLevel:          asynq.WarnLevel,
	})
}

// newMux cancels handlers itself when runCtx ends. asynq's BaseContext would do that too, but then
// Shutdown would not wait for them to release their leases.
func (worker *Worker) newMux(runCtx context.Context, workerPool pool) *asynq.ServeMux {
	if workerPool.finishesOnShutdown {
		runCtx = context.WithoutCancel(runCtx)
	}
	mux := asynq.NewServeMux()
	for _, job := range worker.jobs {
		mux.HandleFunc(job.Type.Name, func(ctx context.Context, task *asynq.Task) error {
			id, err := uuid.ParseBytes(task.Payload())
			if err != nil {
				return fmt.Errorf("parse payload of %s task: %w", job.Type.Name, err)
			}
			ctx, cancel := context.WithCancel(ctx)
			defer cancel()
			stopWatching := context.AfterFunc(runCtx, cancel)
			defer stopWatching()
			worker.runJob(ctx, job, id)
			return nil
		})
	}
	return mux
}

func (worker *Worker) runJob(ctx context.Context, job Job, id uuid.UUID) {
	startTime := time.Now()
	outcome := "success"
	if err := job.Handle(ctx, id); errors.Is(ctx.Err(), context.Canceled) {
		outcome = "cancelled"
	} else if err != nil {
		outcome = "failure"
		worker.logger.WarnContext(ctx, "task failed", "type", job.Type.Name, "id", id, "error", err)
	}
	worker.taskDuration.WithLabelValues(job.Type.Name, outcome).Observe(time.Since(startTime).Seconds())
}

func (worker *Worker) pollDueWork(ctx context.Context) {
	ticker := time.NewTicker(worker.config.JobPollInterval)
	defer ticker.Stop()
	for {
		for _, job := range worker.jobs {
			if job.FindDue != nil {
				worker.enqueueDueWork(ctx, job)
			}
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func (worker *Worker) enqueueDueWork(ctx context.Context, job Job) {
	ids, err := job.FindDue(ctx)
	if err != nil && ctx.Err() == nil {
		worker.logger.WarnContext(ctx, "find due work", "type", job.Type.Name, "error", err)
	}
	uniqueDuration := max(time.Second, uniquePollCount*worker.config.JobPollInterval)
	worker.client.enqueueTasks(ctx, job.Type, ids, asynq.Unique(uniqueDuration))
}
