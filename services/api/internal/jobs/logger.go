package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"golang.org/x/time/rate"
)

// throttledLogger implements asynq.Logger. asynq's pollers each report every failed Redis call,
// so warnings are limited to one a minute.
type throttledLogger struct {
	logger        *slog.Logger
	queueThrottle rate.Sometimes
	retryThrottle rate.Sometimes
}

func newThrottledLogger(logger *slog.Logger) *throttledLogger {
	return &throttledLogger{
		logger:        logger,
		queueThrottle: rate.Sometimes{Interval: time.Minute},
		retryThrottle: rate.Sometimes{Interval: time.Minute},
	}
}

func (l *throttledLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l *throttledLogger) Info(args ...any)  { l.Debug(args...) }
func (l *throttledLogger) Error(args ...any) { l.Warn(args...) }
func (l *throttledLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }

func (l *throttledLogger) Warn(args ...any) {
	l.queueThrottle.Do(func() { l.logger.Warn("job queue operation failed", "error", fmt.Sprint(args...)) })
}

// logTaskFailure logs every final failure, and at most one retried failure a minute.
func (l *throttledLogger) logTaskFailure(ctx context.Context, task *asynq.Task, err error) {
	retryCount, _ := asynq.GetRetryCount(ctx)
	maxRetries, _ := asynq.GetMaxRetry(ctx)
	attributes := []any{"task", task.Type(), "retryCount", retryCount, "error", err}
	if retryCount >= maxRetries || errors.Is(err, asynq.SkipRetry) {
		l.logger.Error("task failed permanently", attributes...)
		return
	}
	l.retryThrottle.Do(func() { l.logger.Warn("task failed and will be retried", attributes...) })
}
