//go:build unix

package operation

import (
	"context"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sahar/api/dev/seed"
	"sahar/api/dev/testbed"
	"sahar/api/internal/contract"
	"sahar/api/internal/rules"
)

const (
	loadUserCount    = 4
	devicesPerUser   = 2
	progressStepSize = 100
	retryDelay       = 10 * time.Millisecond
)

// tapLoad uploads as the app does: each device resends its batch until it is acknowledged, and
// never after that. A user's devices write concurrently.
type tapLoad struct {
	users             []seed.User
	acknowledgedCount atomic.Int64
	failureCount      atomic.Int64

	t                *testing.T
	api              testbed.Client
	acknowledgedTaps [loadUserCount]atomic.Int64
	devices          sync.WaitGroup
	stop             context.CancelFunc
}

// startLoad returns once uploads are flowing.
func startLoad(t *testing.T, deployment *testbed.Deployment, api testbed.Client) *tapLoad {
	ctx, stop := context.WithCancel(t.Context())
	load := &tapLoad{t: t, api: api, stop: stop}
	t.Cleanup(load.devices.Wait)
	for userIndex := range loadUserCount {
		user := createUser(t, deployment)
		load.users = append(load.users, user)
		client, today := api.WithToken(user.AccessToken), load.getJourney(userIndex).Today
		for range devicesPerUser {
			load.devices.Go(func() {
				for ctx.Err() == nil {
					load.acknowledgedTaps[userIndex].Add(int64(load.uploadBatch(client, today)))
					load.acknowledgedCount.Add(1)
				}
			})
		}
	}
	load.waitForUploads()
	return load
}

// uploadBatch returns the batch's delta once it is acknowledged, or 0 if the test ends first.
func (l *tapLoad) uploadBatch(client testbed.Client, date rules.Date) int {
	batch := contract.TapBatch{ID: uuid.New(), Date: date, Delta: 1 + rand.IntN(3)} //nolint:gosec // Not a secret.
	for l.t.Context().Err() == nil {
		response := client.Send(http.MethodPost, "/taps/batch", contract.TapUpload{Batches: []contract.TapBatch{batch}})
		if response.Status == http.StatusOK {
			return batch.Delta
		}
		if response.Err == nil {
			assert.Equal(l.t, http.StatusServiceUnavailable, response.Status, "body %s", response.Body)
		}
		l.failureCount.Add(1)
		time.Sleep(retryDelay)
	}
	return 0
}

func (l *tapLoad) getJourney(userIndex int) contract.Journey {
	client := l.api.WithToken(l.users[userIndex].AccessToken)
	return testbed.Decode[contract.Journey](client.Call(http.MethodGet, "/journey", nil))
}

func (l *tapLoad) waitForUploads() {
	target := l.acknowledgedCount.Load() + progressStepSize
	testbed.WaitUntil(l.t, "more uploads are acknowledged", func() bool { return l.acknowledgedCount.Load() >= target })
}

func (l *tapLoad) waitForFailures() {
	target := l.failureCount.Load() + progressStepSize
	testbed.WaitUntil(l.t, "more uploads fail", func() bool { return l.failureCount.Load() >= target })
}

// assertExactCounts ends the load and checks that no acknowledged tap was lost or doubled.
func (l *tapLoad) assertExactCounts() {
	l.waitForUploads()
	l.stop()
	l.devices.Wait()
	for userIndex := range l.users {
		assert.EqualValues(l.t, l.acknowledgedTaps[userIndex].Load(),
			l.getJourney(userIndex).Days[0].Count, "user %d", userIndex)
	}
}

// assertUninterrupted is assertExactCounts for a load of which no upload may have failed.
func (l *tapLoad) assertUninterrupted() {
	l.assertExactCounts()
	assert.Zero(l.t, l.failureCount.Load())
}
