// Package pushrecorder provides a push.Sender that stores notifications in memory.
package pushrecorder

import (
	"context"
	"slices"
	"sync"

	"sahar/api/internal/push"
)

// Recorder is safe for concurrent use.
type Recorder struct {
	mutex         sync.Mutex
	notifications []push.Notification
}

// New returns an empty recorder.
func New() *Recorder {
	return &Recorder{}
}

// Send stores notification.
func (r *Recorder) Send(_ context.Context, notification push.Notification) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.notifications = append(r.notifications, notification)
	return nil
}

// ListNotifications returns the notifications addressed to any of tokens, oldest first.
// The result is never nil, so it encodes as a JSON array.
func (r *Recorder) ListNotifications(tokens ...string) []push.Notification {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	hasToken := func(device push.Device) bool { return slices.Contains(tokens, device.Token) }
	matches := []push.Notification{}
	for _, notification := range r.notifications {
		if slices.ContainsFunc(notification.Devices, hasToken) {
			matches = append(matches, notification)
		}
	}
	return matches
}
