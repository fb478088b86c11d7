package platform

import (
	"github.com/google/uuid"

	"sahar/api/internal/realtime"
)

// Events that carry no data and tell the app to refetch.
var (
	AccountChanged   = realtime.Event{Type: "account.changed", Data: struct{}{}}
	CircleChanged    = realtime.Event{Type: "circle.changed", Data: struct{}{}}
	RemindersChanged = realtime.Event{Type: "reminders.changed", Data: struct{}{}}
)

// NewJourneyChanged returns the event that tells a user's devices to sync to revision.
func NewJourneyChanged(revision int64) realtime.Event {
	return realtime.Event{Type: "journey.changed", Data: map[string]int64{"revision": revision}}
}

// NewGroupChanged returns the event that tells members to refetch the group.
func NewGroupChanged(groupID uuid.UUID) realtime.Event {
	return realtime.Event{Type: "group.changed", Data: map[string]uuid.UUID{"groupId": groupID}}
}
