package devserver

import (
	"sync/atomic"
	"time"
)

// Clock follows a source at an adjustable offset.
type Clock struct {
	source func() time.Time
	offset atomic.Int64
}

// NewClock returns a clock that equals source until Set.
func NewClock(source func() time.Time) *Clock {
	return &Clock{source: source}
}

// Now returns the current instant.
func (c *Clock) Now() time.Time {
	return c.source().Add(time.Duration(c.offset.Load())).UTC().Truncate(time.Millisecond)
}

// Set makes the clock continue from now.
func (c *Clock) Set(now time.Time) {
	c.offset.Store(int64(now.Sub(c.source())))
}
