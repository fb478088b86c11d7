package rules

import (
	"slices"
	"time"
)

const maxExemptDayLength = 12 * time.Hour

// ZoneChange applies Zone from EffectiveAt, the end of the date before MinimumDate.
type ZoneChange struct {
	Zone        Zone      `json:"zone"`
	EffectiveAt time.Time `json:"effectiveAt"`
	MinimumDate Date      `json:"minimumDate"`
}

// Calendar maps instants to one user's dates. Changes is ordered by EffectiveAt.
type Calendar struct {
	InitialZone Zone         `json:"initialZone"`
	Changes     []ZoneChange `json:"changes,omitempty"`
}

// GetEarliestToday returns a lower bound of every user's date at now.
func GetEarliestToday(now time.Time) Date {
	return DateOf(now.UTC()) - 1
}

// SplitChanges separates the changes that have taken effect at now from the pending ones.
func (c Calendar) SplitChanges(now time.Time) (effective, pending []ZoneChange) {
	index := len(c.Changes)
	for index > 0 && c.Changes[index-1].EffectiveAt.After(now) {
		index--
	}
	return c.Changes[:index], c.Changes[index:]
}

func (c Calendar) getLastChange(changes []ZoneChange) ZoneChange {
	if len(changes) == 0 {
		return ZoneChange{Zone: c.InitialZone}
	}
	return changes[len(changes)-1]
}

// GetZone returns the zone in force at now.
func (c Calendar) GetZone(now time.Time) Zone {
	effective, _ := c.SplitChanges(now)
	return c.getLastChange(effective).Zone
}

// GetRequestedZone returns the last requested zone, which may still be pending.
func (c Calendar) GetRequestedZone() Zone {
	return c.getLastChange(c.Changes).Zone
}

// GetToday returns the user's date at now.
func (c Calendar) GetToday(now time.Time) Date {
	effective, _ := c.SplitChanges(now)
	change := c.getLastChange(effective)
	return max(change.MinimumDate, DateOf(now.In(change.Zone.Location)))
}

// GetDayEnd returns the instant at which date ends. A skipped date ends when its change takes effect.
func (c Calendar) GetDayEnd(date Date) time.Time {
	index := len(c.Changes)
	for index > 0 && c.Changes[index-1].MinimumDate > date {
		index--
	}
	change := c.getLastChange(c.Changes[:index])
	if end := change.Zone.findDateStart(date + 1); end.After(change.EffectiveAt) {
		return end
	}
	return change.EffectiveAt
}

// ListExemptDates returns the dates that the changes effective at now skipped or shortened to
// maxExemptDayLength or less.
func (c Calendar) ListExemptDates(now time.Time) []Date {
	dates := []Date{}
	effective, _ := c.SplitChanges(now)
	for _, change := range effective {
		cutoff := change.EffectiveAt.Add(maxExemptDayLength)
		for date := change.MinimumDate; !change.Zone.findDateStart(date + 1).After(cutoff); date++ {
			dates = append(dates, date)
		}
	}
	return dates
}

// RequestZone returns the calendar in which zone applies from the end of the date at now.
// It replaces a pending change.
func (c Calendar) RequestZone(zone Zone, now time.Time) Calendar {
	effective, _ := c.SplitChanges(now)
	c.Changes = slices.Clip(effective)
	if zone.String() != c.GetZone(now).String() {
		today := c.GetToday(now)
		c.Changes = append(c.Changes, ZoneChange{zone, c.GetDayEnd(today), today + 1})
	}
	return c
}
