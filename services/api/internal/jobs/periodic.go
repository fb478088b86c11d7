package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
)

const (
	periodicMaxRetries = 3
	// Enqueueing more often than a long interval lets its task run soon after a Redis outage.
	maxSchedulerInterval = time.Minute
)

type periodicTask struct {
	name     string
	interval time.Duration
}

// HandlePeriodic runs handler once per interval across all instances, beginning at Start.
func (q *Queue) HandlePeriodic(name string, interval time.Duration, handler func(context.Context) error) {
	q.handlers.HandleFunc(name, func(ctx context.Context, _ *asynq.Task) error { return handler(ctx) })
	q.periodicTasks = append(q.periodicTasks, periodicTask{name: name, interval: interval})
}

func (q *Queue) schedulePeriodically(ctx context.Context, task periodicTask) {
	ticks := time.Tick(min(task.interval, maxSchedulerInterval))
	for {
		if err := q.enqueuePeriodic(ctx, task, time.Now()); err != nil && ctx.Err() == nil {
			q.logger.Warn(err)
		}
		select {
		case <-ticks:
		case <-ctx.Done():
			return
		}
	}
}

// enqueuePeriodic derives the task id from the interval that contains now, so that every instance
// computes the same id and Redis accepts only the first.
func (q *Queue) enqueuePeriodic(ctx context.Context, task periodicTask, now time.Time) error {
	return q.enqueueTask(ctx, asynq.NewTask(task.name, nil),
		asynq.TaskID(fmt.Sprintf("%s:%d", task.name, now.Truncate(task.interval).UnixMilli())),
		asynq.Retention(task.interval+maxSchedulerInterval),
		asynq.MaxRetry(periodicMaxRetries),
	)
}
