package rules_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/rules"
)

type replayResult struct {
	Statuses                               []rules.Status
	CurrentStreak, BestStreak, FreezesHeld int
}

type calendarResult struct {
	Today       rules.Date
	DayEndsAt   time.Time
	ExemptDates []rules.Date
}

type vectors struct {
	Goals []struct {
		JourneyDay, Goal int
		Phase            string
	}
	Replays []struct {
		Name     string
		Days     []rules.Day
		Expected replayResult
	}
	Calendars []struct {
		Name            string
		TimeZone        rules.Zone
		TimeZoneChanges []struct {
			RequestedAt time.Time
			TimeZone    rules.Zone
		}
		Now      time.Time
		Expected calendarResult
	}
}

func loadVectors(t *testing.T) (loaded vectors) {
	t.Helper()
	content, err := os.ReadFile("../../../../testdata/journey-vectors.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &loaded))
	require.NotZero(t, len(loaded.Goals)*len(loaded.Replays)*len(loaded.Calendars))
	return loaded
}

func TestGoalVectors(t *testing.T) {
	for _, vector := range loadVectors(t).Goals {
		assert.Equal(t, vector.Goal, rules.ComputeGoal(vector.JourneyDay), "day %d", vector.JourneyDay)
		assert.Equal(t, vector.Phase, rules.ComputePhase(vector.JourneyDay), "day %d", vector.JourneyDay)
	}
}

func TestReplayVectors(t *testing.T) {
	for _, vector := range loadVectors(t).Replays {
		t.Run(vector.Name, func(t *testing.T) {
			var totals rules.Totals
			var statuses []rules.Status
			for index, day := range vector.Days {
				day.Goal, day.IsToday = rules.ComputeGoal(index+1), index == len(vector.Days)-1
				statuses = append(statuses, totals.ApplyDay(day))
			}
			assert.Equal(t, vector.Expected,
				replayResult{statuses, totals.CurrentStreak, totals.BestStreak, totals.FreezesHeld})
		})
	}
}

func TestCalendarVectors(t *testing.T) {
	for _, vector := range loadVectors(t).Calendars {
		t.Run(vector.Name, func(t *testing.T) {
			calendar := rules.Calendar{InitialZone: vector.TimeZone}
			for _, change := range vector.TimeZoneChanges {
				calendar = calendar.RequestZone(change.TimeZone, change.RequestedAt)
			}
			today := calendar.GetToday(vector.Now)
			assert.Equal(t, vector.Expected,
				calendarResult{today, calendar.GetDayEnd(today), calendar.ListExemptDates(vector.Now)})
		})
	}
}
