package journey

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/rules"
)

// journeyRecord is a row of journeys. The migration describes its columns.
type journeyRecord struct {
	UserID           uuid.UUID
	StartDate        rules.Date
	Calendar         rules.Calendar
	Revision         int64
	HistoryRevision  int64
	PremiumPeriods   []rules.Period
	LastRecordedDate rules.Date
	OpenDate         rules.Date
	OpenGoal         int
	OpenCount        int
	rules.Totals
}

// recordColumns names each column, because a prepared SELECT * fails once a migration adds one.
// The two JSON lists are NULL when empty, so that the usual row needs no JSON decoding.
const recordColumns = `journeys.user_id, start_date, revision, history_revision,
	calendar ->> 'initialZone', calendar -> 'changes', nullif(premium_periods, '[]'),
	last_recorded_date, open_date, open_goal, open_count,
	current_streak, best_streak, freezes_held, consecutive_completed`

// listFields returns the destinations of recordColumns.
func (r *journeyRecord) listFields() []any {
	return []any{
		&r.UserID, &r.StartDate, &r.Revision, &r.HistoryRevision,
		&r.Calendar.InitialZone, database.JSON{Data: &r.Calendar.Changes}, database.JSON{Data: &r.PremiumPeriods},
		&r.LastRecordedDate, &r.OpenDate, &r.OpenGoal, &r.OpenCount,
		&r.CurrentStreak, &r.BestStreak, &r.FreezesHeld, &r.ConsecutiveCompleted,
	}
}

// dayRecord is a row of day_records.
type dayRecord struct {
	contract.JourneyDay
	Revision int64 `json:"-"`
}

// timeline is a run of consecutive dates that ends today.
type timeline struct {
	days []dayRecord
	// The totals before days[0], before today, and including today.
	initialTotals, closedTotals, totals rules.Totals
}

func (t *timeline) getToday() dayRecord {
	return t.days[len(t.days)-1]
}

// getToday never precedes StartDate, even if the clock moved back.
func (r *journeyRecord) getToday(now time.Time) rules.Date {
	return max(r.StartDate, r.Calendar.GetToday(now))
}

func (r *journeyRecord) getJourneyDay(date rules.Date) int {
	return int(date-r.StartDate) + 1
}

// loadTimeline returns an unreplayed timeline that starts at earliestDate or before. It continues
// from the cached totals without a query, unless earliestDate precedes OpenDate or a clock that
// moved back has left records after OpenDate.
func (r *journeyRecord) loadTimeline(db *gorm.DB, earliestDate rules.Date, now time.Time) (*timeline, error) {
	today := r.getToday(now)
	if min(earliestDate, today) >= r.OpenDate && r.LastRecordedDate == r.OpenDate {
		days := r.createEmptyDays(r.OpenDate, today)
		days[0].Goal, days[0].Count = r.OpenGoal, r.OpenCount
		return &timeline{days: days, initialTotals: r.Totals}, nil
	}
	storedDays, err := listDays(db, r.UserID, today+1, 0)
	if err != nil {
		return nil, err
	}
	days := r.createEmptyDays(r.StartDate, today)
	for _, day := range storedDays {
		days[day.Date-r.StartDate] = day
	}
	return &timeline{days: days}, nil
}

func (r *journeyRecord) createEmptyDays(firstDate, lastDate rules.Date) []dayRecord {
	days := make([]dayRecord, lastDate-firstDate+1)
	for index := range days {
		days[index].Date = firstDate + rules.Date(index)
		days[index].Goal = rules.ComputeGoal(r.getJourneyDay(days[index].Date))
	}
	return days
}

// replayTimeline derives each day's freeze limit and status, and the timeline's totals.
func (r *journeyRecord) replayTimeline(line *timeline, now time.Time) {
	exemptDates := r.Calendar.ListExemptDates(now)
	line.totals = line.initialTotals
	for index := range line.days {
		day, isToday := &line.days[index], index == len(line.days)-1
		instant := now
		if !isToday && len(r.PremiumPeriods) > 0 {
			instant = r.Calendar.GetDayEnd(day.Date)
		}
		day.FreezeLimit = rules.ComputeFreezeLimit(r.PremiumPeriods, instant)
		line.closedTotals = line.totals
		day.Status = line.totals.ApplyDay(rules.Day{
			Count: day.Count, Goal: day.Goal, FreezeLimit: day.FreezeLimit,
			IsExempt: slices.Contains(exemptDates, day.Date), IsToday: isToday,
		})
	}
}

// describeJourney returns the API's view of the replayed timeline, with the given days.
func (r *journeyRecord) describeJourney(line *timeline, days []contract.JourneyDay, now time.Time) contract.Journey {
	calendar := contract.Calendar{
		TimeZone:    r.Calendar.GetZone(now).String(),
		ExemptDates: r.Calendar.ListExemptDates(now),
	}
	effective, pending := r.Calendar.SplitChanges(now)
	if len(effective) > 0 {
		calendar.MinimumDate = &effective[len(effective)-1].MinimumDate
	}
	if len(pending) > 0 {
		calendar.PendingTimeZone, calendar.EffectiveAt = new(pending[0].Zone.String()), &pending[0].EffectiveAt
	}
	today := line.getToday().Date
	return contract.Journey{
		Today:          today,
		StartDate:      r.StartDate,
		CurrentDay:     r.getJourneyDay(today),
		Phase:          contract.JourneyPhase(rules.ComputePhase(r.getJourneyDay(today))),
		CurrentStreak:  line.totals.CurrentStreak,
		BestStreak:     line.totals.BestStreak,
		FreezesHeld:    line.totals.FreezesHeld,
		Days:           days,
		Revision:       r.Revision,
		ServerNow:      now,
		PremiumPeriods: append([]rules.Period{}, r.PremiumPeriods...),
		Calendar:       calendar,
	}
}
