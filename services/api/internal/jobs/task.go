package jobs

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/hibiken/asynq"
)

// With getRetryDelay, maxRetries spans about 17 minutes.
const maxRetries = 10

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
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of task %q: %w", string(t), err)
	}
	return queue.enqueueTask(ctx, asynq.NewTask(string(t), encoded), asynq.MaxRetry(maxRetries))
}
