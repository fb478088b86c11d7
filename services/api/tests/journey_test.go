package tests

import (
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/seed"
	"sahar/api/internal/contract"
	"sahar/api/internal/rules"
)

func listStatuses(days []contract.JourneyDay) (statuses []rules.Status) {
	for _, day := range days {
		statuses = append(statuses, day.Status)
	}
	return statuses
}

func TestOnboardingStartsDayOneInTheUsersZone(t *testing.T) {
	user := startServer(t).signIn(testEmail)

	journey := decode[contract.Journey](user.post("/journey",
		object{"displayName": "Amina", "timeZone": "Pacific/Auckland"}))

	assert.Equal(t, "2026-06-11", journey.StartDate.String())
	assert.Equal(t, []contract.JourneyDay{{Date: journey.StartDate, Goal: 25, Status: rules.Pending, FreezeLimit: 1}},
		journey.Days)
}

func TestRepeatedOnboardingChangesNothing(t *testing.T) {
	user := startServer(t).createUser("Amina", 25, 4)
	expected := user.getJourney()

	journey := decode[contract.Journey](user.post("/journey", object{"displayName": "Other", "timeZone": "Asia/Tokyo"}))

	assert.Equal(t, expected, journey)
	assert.Equal(t, "Amina", user.getAccount().DisplayName)
}

func TestOnboardingRejectsInvalidFields(t *testing.T) {
	user := startServer(t).signIn(testEmail)
	user.post("/journey", object{"displayName": " ", "timeZone": "UTC"}).
		requireError(http.StatusBadRequest, "invalid_name")
	user.post("/journey", object{"displayName": "Amina", "timeZone": "Local"}).
		requireError(http.StatusBadRequest, "invalid_time_zone")
}

func TestGoalFollowsTheClockInBothDirections(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	for _, expected := range []struct{ journeyDay, goal int }{{1, 25}, {66, 250}, {33, 135}} {
		server.setClock(startTime.AddDate(0, 0, expected.journeyDay-1))
		journey := user.getJourney()
		assert.Len(t, journey.Days, expected.journeyDay)
		assert.Equal(t, expected.goal, getLastDay(journey).Goal)
	}
}

func TestClockBeforeStartDateShowsDayOne(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina", 9)
	server.advanceClock(-30 * oneDay)
	assert.Equal(t, 1, user.getJourney().CurrentDay)
}

func TestReachingTheGoalCompletesTheDay(t *testing.T) {
	journey := startServer(t).createUser("Amina", 24).addTaps(1)
	assert.Equal(t, rules.Completed, getLastDay(journey).Status)
	assert.Equal(t, 1, journey.CurrentStreak)
}

func TestUndoBelowTheGoalRevertsStreakAndFreeze(t *testing.T) {
	journey := startServer(t).createUser("Amina", seed.ListGoals(7)...).addTaps(-1)
	assert.Equal(t, rules.Pending, getLastDay(journey).Status)
	assert.Equal(t, []int{6, 6, 0}, []int{journey.CurrentStreak, journey.BestStreak, journey.FreezesHeld})
}

func TestPendingDayUsesAFreezeAtMidnight(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina", append(seed.ListGoals(8), 3)...)
	server.advanceClock(12 * time.Hour)

	journey := user.getJourney()

	assert.Equal(t, rules.Frozen, journey.Days[8].Status)
	assert.Equal(t, []int{8, 0}, []int{journey.CurrentStreak, journey.FreezesHeld})
}

func TestDayWithoutAFreezeResetsTheStreak(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina", append(seed.ListGoals(8), 0, 0)...)
	server.advanceClock(oneDay)

	journey := user.getJourney()

	assert.Equal(t, []rules.Status{rules.Frozen, rules.Missed, rules.Pending}, listStatuses(journey.Days[8:]))
	assert.Equal(t, []int{0, 8}, []int{journey.CurrentStreak, journey.BestStreak})
}

func TestZoneChangeAtNoonNeitherRepeatsNorShortensADate(t *testing.T) {
	for _, change := range []struct{ from, to, noon, firstEnd, secondEnd string }{
		{"Europe/London", "America/Los_Angeles", "2026-06-10T11:00:00Z", "2026-06-10T23:00:00Z", "2026-06-12T07:00:00Z"},
		{"America/Los_Angeles", "Europe/London", "2026-06-10T19:00:00Z", "2026-06-11T07:00:00Z", "2026-06-11T23:00:00Z"},
	} {
		t.Run(change.from, func(t *testing.T) {
			server := startServer(t)
			server.setClock(parseTime(t, change.noon))
			user := server.createUserInZone("Amina", change.from)
			user.updateAccount(object{"timeZone": change.to})

			var dates []string
			for _, end := range []string{change.firstEnd, change.secondEnd} {
				for _, offset := range []time.Duration{-time.Second, 0} {
					server.setClock(parseTime(t, end).Add(offset))
					dates = append(dates, user.getJourney().Today.String())
				}
			}

			assert.Equal(t, []string{"2026-06-10", "2026-06-11", "2026-06-11", "2026-06-12"}, dates)
		})
	}
}

func TestCalendarDescribesAZoneChangeBeforeAndAfterItsEffect(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina")
	user.updateAccount(object{"timeZone": "Asia/Tokyo"})
	midnight := startTime.Add(12 * time.Hour)

	expected := contract.Calendar{TimeZone: "UTC", PendingTimeZone: new("Asia/Tokyo"), EffectiveAt: &midnight, ExemptDates: []rules.Date{}}
	assert.Equal(t, expected, user.getJourney().Calendar)

	server.setClock(midnight)
	expected = contract.Calendar{TimeZone: "Asia/Tokyo", MinimumDate: new(server.getDate(0)), ExemptDates: []rules.Date{}}
	assert.Equal(t, expected, user.getJourney().Calendar)
}

func TestSkippedDateKeepsTheStreak(t *testing.T) {
	server := startServer(t)
	user := server.createUserInZone("Amina", "Pacific/Pago_Pago", 25)
	user.updateAccount(object{"timeZone": "Pacific/Apia"})
	server.advanceClock(oneDay)

	journey := user.getJourney()

	assert.Equal(t, []rules.Status{rules.Completed, rules.Frozen, rules.Pending}, listStatuses(journey.Days))
	assert.Equal(t, 1, journey.CurrentStreak)
}

// replayCounts is the reference model: an uncached replay of a free user's history.
func replayCounts(countsByDate map[rules.Date]int, startDate, today rules.Date) (days []contract.JourneyDay, totals rules.Totals) {
	for date := startDate; date <= today; date++ {
		day := rules.Day{Count: countsByDate[date], Goal: rules.ComputeGoal(int(date-startDate) + 1), FreezeLimit: 1, IsToday: date == today}
		days = append(days, contract.JourneyDay{Date: date, Goal: day.Goal, Count: day.Count, FreezeLimit: 1, Status: totals.ApplyDay(day)})
	}
	return days, totals
}

func TestIncrementalSyncMatchesFullReplayWhileTheClockMovesBothWays(t *testing.T) {
	server := startServer(t)
	phone, friend := server.createUser("Amina"), server.createUser("Bilal")
	phone.befriend(friend)
	type replica struct {
		*client
		revision   int64
		daysByDate map[rules.Date]contract.JourneyDay
	}
	replicas := []*replica{
		{phone, 0, map[rules.Date]contract.JourneyDay{}},
		{server.signIn(phone.Email), 0, map[rules.Date]contract.JourneyDay{}},
	}
	random := rand.New(rand.NewPCG(1, 2)) //nolint:gosec // A fixed seed makes the sequence reproducible.
	startDate, countsByDate, dayOffset := server.getDate(0), map[rules.Date]int{}, 0
	for step := range 400 {
		dayOffset = max(dayOffset+[]int{0, 0, 0, 0, 0, 0, 1, 1, 1, 1, 2, -3}[random.IntN(12)], 0)
		server.setClock(startTime.AddDate(0, 0, dayOffset))
		_, totals := replayCounts(countsByDate, startDate, server.getDate(0))
		require.Equal(t, totals.CurrentStreak, *friend.getCircle().Friends[0].CurrentStreak, "step %d", step)

		var batches []contract.TapBatch
		for range random.IntN(3) {
			batch := newBatch(max(server.getDate([]int{0, 0, 0, -1, -5}[random.IntN(5)]), startDate), random.IntN(350)-50)
			countsByDate[batch.Date] = max(countsByDate[batch.Date]+batch.Delta, 0)
			batches = append(batches, batch)
		}
		device := replicas[random.IntN(2)]
		journey := device.syncSince(device.revision, batches...)

		require.GreaterOrEqual(t, journey.Revision, device.revision)
		device.revision = journey.Revision
		for _, day := range journey.Days {
			device.daysByDate[day.Date] = day
		}
		expectedDays, totals := replayCounts(countsByDate, startDate, server.getDate(0))
		for _, expected := range expectedDays {
			require.Equal(t, expected, device.daysByDate[expected.Date], "step %d", step)
		}
		require.Equal(t, []int{totals.CurrentStreak, totals.BestStreak, totals.FreezesHeld},
			[]int{journey.CurrentStreak, journey.BestStreak, journey.FreezesHeld}, "step %d", step)
	}
}
