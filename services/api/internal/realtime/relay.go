package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"golang.org/x/time/rate"

	"sahar/api/internal/redisclient"
)

const (
	relayQueueCapacity = 8192
	maxBatchSize       = 256
	publishTimeout     = time.Second
)

var errRelayQueueFull = errors.New("relay queue is full")

// relay exchanges commands with the other instances over one Redis channel. A Redis message is the
// sender's instance id, a space and a JSON array of commands. Commands that Redis does not accept
// are dropped.
type relay struct {
	client      *redis.Client
	channel     string
	instanceID  string
	queue       chan command
	cancel      context.CancelFunc
	workers     sync.WaitGroup
	logger      *slog.Logger
	logThrottle rate.Sometimes
}

func startRelay(redisURL, channel string, logger *slog.Logger, onCommand func(command)) (*relay, error) {
	client, err := redisclient.New(redisURL)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithCancel(context.Background())
	r := &relay{
		client:      client,
		channel:     channel,
		instanceID:  uuid.NewString(),
		queue:       make(chan command, relayQueueCapacity),
		cancel:      cancel,
		logger:      logger,
		logThrottle: rate.Sometimes{Interval: time.Minute},
	}
	// go-redis reconnects and resubscribes by itself, also when this first attempt fails.
	subscription := r.client.Subscribe(ctx, channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	r.workers.Go(func() { r.receiveCommands(subscription, onCommand) })
	r.workers.Go(func() { r.publishCommands(ctx) })
	return r, nil
}

func (r *relay) enqueueCommand(cmd command) {
	select {
	case r.queue <- cmd:
	default:
		r.logDrop(errRelayQueueFull)
	}
}

func (r *relay) close() {
	r.cancel()
	r.workers.Wait()
	_ = r.client.Close()
}

// publishCommands is the only publisher, which preserves the order of the queue.
func (r *relay) publishCommands(ctx context.Context) {
	for {
		select {
		case cmd := <-r.queue:
			if err := r.publishBatch(cmd); err != nil {
				r.logDrop(err)
			}
		case <-ctx.Done():
			r.flushQueue()
			return
		}
	}
}

func (r *relay) flushQueue() {
	for len(r.queue) > 0 {
		if err := r.publishBatch(<-r.queue); err != nil {
			r.logDrop(err)
			return
		}
	}
}

// publishBatch sends first and the commands queued behind it in one round trip.
func (r *relay) publishBatch(first command) error {
	batch := []command{first}
	for len(batch) < maxBatchSize && len(r.queue) > 0 {
		batch = append(batch, <-r.queue)
	}
	encoded, err := json.Marshal(batch)
	if err != nil {
		return fmt.Errorf("encode %d commands: %w", len(batch), err)
	}
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	return r.client.Publish(ctx, r.channel, append([]byte(r.instanceID+" "), encoded...)).Err()
}

func (r *relay) receiveCommands(subscription *redis.PubSub, onCommand func(command)) {
	for message := range subscription.Channel() {
		senderID, encoded, _ := strings.Cut(message.Payload, " ")
		// This instance applied its own commands when they were issued.
		if senderID == r.instanceID {
			continue
		}
		var batch []command
		if err := json.Unmarshal([]byte(encoded), &batch); err != nil {
			r.logDrop(fmt.Errorf("decode message on channel %q: %w", r.channel, err))
			continue
		}
		for _, cmd := range batch {
			onCommand(cmd)
		}
	}
}

func (r *relay) logDrop(cause error) {
	r.logThrottle.Do(func() { r.logger.Warn("realtime events between instances were dropped", "error", cause) })
}
