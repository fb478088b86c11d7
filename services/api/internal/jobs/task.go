package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
)

const (
	// With getRetryDelay these span about 17 minutes and about 15 hours.
	immediateMaxRetries = 10
	scheduledMaxRetries = 24

	scheduledIDRetention = 7 * 24 * time.Hour
)

// Task is the name of a task type whose JSON payload is a Payload. Redis retains payloads after
// an account is deleted, so they hold ids and no personal data.
type Task[Payload any] string

// Handle registers handler for this task type. An error or a panic in handler causes a retry.
func (t Task[Payload]) Handle(queue *Queue, handler func(context.Context, Payload) error) {
	queue.handlers.HandleFunc(string(t), func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
		}
		return handler(ctx, payload)
	})
}

// Enqueue runs the task as soon as possible. While Redis is down it fails within 500 ms.
func (t Task[Payload]) Enqueue(ctx context.Context, queue *Queue, payload Payload) error {
	return t.enqueuePayload(ctx, queue, payload, asynq.MaxRetry(immediateMaxRetries))
}

// Schedule runs the task at processAt on the system clock, or at once if that has passed. A call
// with a non-empty taskID that is pending, or that ran in the last 7 days, does nothing.
func (t Task[Payload]) Schedule(ctx context.Context, queue *Queue, payload Payload, processAt time.Time, taskID string) error {
	options := []asynq.Option{asynq.MaxRetry(scheduledMaxRetries), asynq.ProcessAt(processAt)}
	if taskID != "" {
		options = append(options, asynq.TaskID(string(t)+":"+taskID), asynq.Retention(scheduledIDRetention))
	}
	return t.enqueuePayload(ctx, queue, payload, options...)
}

func (t Task[Payload]) enqueuePayload(ctx context.Context, queue *Queue, payload Payload, options ...asynq.Option) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of task %q: %w", string(t), err)
	}
	return queue.enqueueTask(ctx, asynq.NewTask(string(t), encoded), options...)
}
