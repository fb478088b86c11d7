// Package redisclient configures Redis clients that fail quickly while Redis is unreachable.
package redisclient

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
)

const networkTimeout = time.Second

// New returns a client that connects on first use and honours context deadlines.
func New(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error quotes the URL, which may contain a password.
		return nil, errors.New("parse REDIS_URL: expected redis://[user:password@]host:port[/database]")
	}
	options.ContextTimeoutEnabled = true
	options.DialTimeout = networkTimeout
	options.ReadTimeout = networkTimeout
	return redis.NewClient(options), nil
}

// CheckConnection pings Redis. Its error is one line that says what to start or set.
func CheckConnection(ctx context.Context, redisURL string) error {
	client, err := New(redisURL)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, networkTimeout)
	defer cancel()
	if err = client.Ping(ctx).Err(); err != nil {
		err = fmt.Errorf("cannot use Redis at %s (%w): start it or set REDIS_URL", client.Options().Addr, err)
	}
	return errors.Join(err, client.Close())
}
