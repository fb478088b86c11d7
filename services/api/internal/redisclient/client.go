// Package redisclient configures Redis clients that fail quickly while Redis is unreachable.
package redisclient

import (
	"errors"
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
