package rules

import (
	"slices"
	"time"
)

// Status is the outcome of one date.
type Status string

// The values of Status.
const (
	Pending   Status = "pending"
	Completed Status = "completed"
	Frozen    Status = "frozen"
	Missed    Status = "missed"
)

const (
	daysPerFreeze      = 7
	freeFreezeLimit    = 1
	premiumFreezeLimit = 2
)

// Day is the input of one replay step.
type Day struct {
	Count       int
	Goal        int
	FreezeLimit int
	IsExempt    bool
	IsToday     bool
}

// Totals is the accumulator of the replay. Its zero value precedes day 1.
type Totals struct {
	CurrentStreak        int
	BestStreak           int
	FreezesHeld          int
	ConsecutiveCompleted int
}

// ApplyDay folds the next date into the totals and returns that date's status.
func (t *Totals) ApplyDay(day Day) Status {
	t.FreezesHeld = min(t.FreezesHeld, day.FreezeLimit)
	switch {
	case day.Count >= day.Goal:
		t.CurrentStreak++
		t.BestStreak = max(t.BestStreak, t.CurrentStreak)
		t.ConsecutiveCompleted++
		if t.ConsecutiveCompleted%daysPerFreeze == 0 {
			t.FreezesHeld = min(t.FreezesHeld+1, day.FreezeLimit)
		}
		return Completed
	case day.IsToday:
		return Pending
	case day.IsExempt:
		return Frozen
	case t.FreezesHeld > 0:
		t.FreezesHeld--
		t.ConsecutiveCompleted = 0
		return Frozen
	default:
		t.CurrentStreak = 0
		t.ConsecutiveCompleted = 0
		return Missed
	}
}

// Period is a Premium interval that includes StartsAt and excludes EndsAt.
type Period struct {
	StartsAt time.Time `json:"startsAt"`
	EndsAt   time.Time `json:"endsAt"`
}

// Equal reports whether both periods cover the same instants.
func (p Period) Equal(other Period) bool {
	return p.StartsAt.Equal(other.StartsAt) && p.EndsAt.Equal(other.EndsAt)
}

// ComputeFreezeLimit returns how many freezes a user with periods may hold at instant.
func ComputeFreezeLimit(periods []Period, instant time.Time) int {
	isPremium := slices.ContainsFunc(periods, func(period Period) bool {
		return !instant.Before(period.StartsAt) && instant.Before(period.EndsAt)
	})
	if isPremium {
		return premiumFreezeLimit
	}
	return freeFreezeLimit
}
