package jobs

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/redistest"
)

const (
	testNamespace = "test"
	testTimeout   = 30 * time.Second
	numberTask    = Task[int]("number")
)

func newTestQueue(t *testing.T, redisURL, namespace string) *Queue {
	t.Helper()
	queue, err := NewQueue(redisURL, namespace, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(queue.Close)
	return queue
}

// startWorker starts queue and returns the payloads that it processes.
func startWorker(t *testing.T, queue *Queue) chan int {
	t.Helper()
	payloads := make(chan int, 16)
	numberTask.Handle(queue, func(_ context.Context, payload int) error {
		payloads <- payload
		return nil
	})
	require.NoError(t, queue.Start())
	return payloads
}

func receivePayload(t *testing.T, payloads chan int) int {
	t.Helper()
	select {
	case payload := <-payloads:
		return payload
	case <-time.After(testTimeout):
		require.FailNow(t, "no task ran before the timeout")
		return 0
	}
}

func getQueueInfo(t *testing.T, queue *Queue) *asynq.QueueInfo {
	t.Helper()
	info, err := asynq.NewInspectorFromRedisClient(queue.redis).GetQueueInfo(queue.name)
	require.NoError(t, err)
	return info
}

func TestTaskRunsOnAnotherInstance(t *testing.T) {
	redis := redistest.Start(t)
	payloads := startWorker(t, newTestQueue(t, redis.URL, testNamespace))

	require.NoError(t, numberTask.Enqueue(t.Context(), newTestQueue(t, redis.URL, testNamespace), 7))

	assert.Equal(t, 7, receivePayload(t, payloads))
}

func TestNamespacesAreIsolated(t *testing.T) {
	redis := redistest.Start(t)
	queue, otherQueue := newTestQueue(t, redis.URL, testNamespace), newTestQueue(t, redis.URL, "other")
	require.NoError(t, numberTask.Enqueue(t.Context(), otherQueue, 1))
	require.NoError(t, numberTask.Enqueue(t.Context(), queue, 2))

	assert.Equal(t, 2, receivePayload(t, startWorker(t, queue)))
	assert.Equal(t, 1, getQueueInfo(t, otherQueue).Pending)
}

func TestFailedTaskIsRetried(t *testing.T) {
	queue := newTestQueue(t, redistest.Start(t).URL, testNamespace)
	payloads := make(chan int, 1)
	var attemptCount atomic.Int32
	numberTask.Handle(queue, func(_ context.Context, payload int) error {
		if attemptCount.Add(1) == 1 {
			return errors.New("first attempt fails")
		}
		payloads <- payload
		return nil
	})
	require.NoError(t, queue.Start())

	require.NoError(t, numberTask.Enqueue(t.Context(), queue, 7))

	assert.Equal(t, 7, receivePayload(t, payloads))
}

func TestRetryDelayDoublesUpToLimit(t *testing.T) {
	for retryCount, expected := range map[int]time.Duration{0: time.Second, 3: 8 * time.Second, 100: 4096 * time.Second} {
		assert.Equal(t, expected, getRetryDelay(retryCount, nil, nil))
	}
}

func TestEnqueueFailsWhileRedisIsDown(t *testing.T) {
	redis := redistest.Start(t)
	queue := newTestQueue(t, redis.URL, testNamespace)
	redis.Stop()

	assert.ErrorContains(t, numberTask.Enqueue(t.Context(), queue, 7), `enqueue task "number"`)
}

func TestQueueStartsWithoutRedisAndRecovers(t *testing.T) {
	redis := redistest.Start(t)
	redis.Stop()
	queue := newTestQueue(t, redis.URL, testNamespace)
	payloads := startWorker(t, queue)
	require.Error(t, numberTask.Enqueue(t.Context(), queue, 1))

	redis.Restart()

	require.Eventually(t, func() bool { return numberTask.Enqueue(t.Context(), queue, 2) == nil },
		testTimeout, 50*time.Millisecond)
	assert.Equal(t, 2, receivePayload(t, payloads))
}

func TestPeriodicTaskRunsAtStart(t *testing.T) {
	queue := newTestQueue(t, redistest.Start(t).URL, testNamespace)
	payloads := make(chan int, 2)
	queue.HandlePeriodic("cleanup", time.Hour, func(context.Context) error {
		payloads <- 7
		return nil
	})

	require.NoError(t, queue.Start())

	assert.Equal(t, 7, receivePayload(t, payloads))
}

func TestInstancesEnqueueOnePeriodicTaskPerInterval(t *testing.T) {
	redis := redistest.Start(t)
	queues := []*Queue{newTestQueue(t, redis.URL, testNamespace), newTestQueue(t, redis.URL, testNamespace)}
	start := time.Date(2027, time.January, 1, 0, 0, 0, 0, time.UTC)

	for _, offset := range []time.Duration{0, 59 * time.Minute, time.Hour} {
		for _, queue := range queues {
			require.NoError(t, queue.enqueuePeriodic(t.Context(),
				periodicTask{name: "cleanup", interval: time.Hour}, start.Add(offset)))
		}
	}

	assert.Equal(t, 2, getQueueInfo(t, queues[0]).Pending)
}

func TestRepeatedQueueErrorsAreLoggedOnce(t *testing.T) {
	var output bytes.Buffer
	logger := newThrottledLogger(slog.New(slog.NewTextHandler(&output, nil)))

	for range 100 {
		logger.Error("connection refused")
	}

	assert.Equal(t, 1, strings.Count(output.String(), "connection refused"))
}
