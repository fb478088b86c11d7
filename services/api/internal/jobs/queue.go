// Package jobs runs background tasks through Redis, on asynq. A task runs at least once, on any
// instance, so handlers must be idempotent.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"sahar/api/internal/redisclient"
)

const (
	workerCount         = 16
	pendingPollInterval = 200 * time.Millisecond
	delayedPollInterval = time.Second
	enqueueTimeout      = 500 * time.Millisecond
	handlerTimeout      = 5 * time.Minute
	maxBackoffExponent  = 12
)

// Queue enqueues and processes the tasks of one namespace.
type Queue struct {
	name          string
	redis         *redis.Client
	client        *asynq.Client
	server        *asynq.Server
	handlers      *asynq.ServeMux
	logger        *throttledLogger
	periodicTasks []periodicTask
	schedulers    sync.WaitGroup
	stopScheduler context.CancelFunc
}

// NewQueue returns a queue that can enqueue at once and processes tasks after Start.
// It fails only on a malformed redisURL: Redis may be unreachable.
func NewQueue(redisURL, namespace string, logger *slog.Logger) (*Queue, error) {
	redisClient, err := redisclient.New(redisURL)
	if err != nil {
		return nil, err
	}
	queueLogger := newThrottledLogger(logger)
	return &Queue{
		name:   namespace,
		redis:  redisClient,
		client: asynq.NewClientFromRedisClient(redisClient),
		server: asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:              workerCount,
			Queues:                   map[string]int{namespace: 1},
			TaskCheckInterval:        pendingPollInterval,
			DelayedTaskCheckInterval: delayedPollInterval,
			RetryDelayFunc:           getRetryDelay,
			ErrorHandler:             asynq.ErrorHandlerFunc(queueLogger.logTaskFailure),
			Logger:                   queueLogger,
		}),
		handlers:      asynq.NewServeMux(),
		logger:        queueLogger,
		stopScheduler: func() {},
	}, nil
}

// Start begins processing in the background. Register every handler first.
func (q *Queue) Start() error {
	if err := q.server.Start(q.handlers); err != nil {
		return fmt.Errorf("start job queue %q: %w", q.name, err)
	}
	ctx, cancel := context.WithCancel(context.Background())
	q.stopScheduler = cancel
	for _, task := range q.periodicTasks {
		q.schedulers.Go(func() { q.schedulePeriodically(ctx, task) })
	}
	return nil
}

// Close waits up to 8 seconds for running handlers, requeues the unfinished tasks and disconnects.
func (q *Queue) Close() {
	q.stopScheduler()
	q.schedulers.Wait()
	q.server.Shutdown()
	_ = q.redis.Close()
}

// enqueueTask treats a task id that already exists as success.
func (q *Queue) enqueueTask(ctx context.Context, task *asynq.Task, options ...asynq.Option) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := q.client.EnqueueContext(ctx, task, append(options, asynq.Queue(q.name), asynq.Timeout(handlerTimeout))...)
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		return fmt.Errorf("enqueue task %q: %w", task.Type(), err)
	}
	return nil
}

// getRetryDelay doubles from 1 second up to about an hour.
func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return time.Second << min(retryCount, maxBackoffExponent)
}
