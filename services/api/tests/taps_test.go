package tests

import (
	"context"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/seed"
	"sahar/api/internal/contract"
	"sahar/api/internal/rules"
)

func listDates(journey contract.Journey) (dates []rules.Date) {
	for _, day := range journey.Days {
		dates = append(dates, day.Date)
	}
	return dates
}

func (c *client) syncSince(revision int64, batches ...contract.TapBatch) contract.Journey {
	upload := contract.TapUpload{Batches: append([]contract.TapBatch{}, batches...), SinceRevision: &revision}
	return decode[contract.TapUploadResult](c.post("/taps/batch", upload)).Journey
}

func TestResentBatchCountsOnce(t *testing.T) {
	server := startServer(t)
	user, batch := server.createUser("Amina"), newBatch(server.getDate(0), 17)

	first, second := user.upload(batch), user.upload(batch)

	assert.Equal(t, contract.TapBatchResultStatusApplied, first.Results[0].Status)
	assert.Equal(t, contract.TapBatchResultStatusDuplicate, second.Results[0].Status)
	assert.Equal(t, 17, getLastDay(second.Journey).Count)
}

func TestBatchRepeatedInOneRequestCountsOnce(t *testing.T) {
	server := startServer(t)
	batch := newBatch(server.getDate(0), 4)
	assert.Equal(t, 4, getLastDay(server.createUser("Amina").upload(batch, batch).Journey).Count)
}

func TestConcurrentResendsCountOnce(t *testing.T) {
	server := startServer(t)
	user, batch := server.createUser("Amina"), newBatch(server.getDate(0), 5)

	tally := tallyConcurrently(20, func(int) response { return user.sendBatches(batch) })

	assert.Equal(t, map[string]int{succeeded: 20}, tally)
	assert.Equal(t, 5, getLastDay(user.getJourney()).Count)
}

func TestConcurrentUploadsAreAllCounted(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina", 0, 0)

	tallyConcurrently(40, func(index int) response { return user.sendBatches(newBatch(server.getDate(-index%2), 1)) })

	days := user.getJourney().Days
	assert.Equal(t, []int{20, 20}, []int{days[0].Count, days[1].Count})
}

func TestBatchIDsAreScopedToTheUser(t *testing.T) {
	server := startServer(t)
	batch := newBatch(server.getDate(0), 5)
	server.createUser("Amina").upload(batch)
	assert.Equal(t, 5, getLastDay(server.createUser("Bilal").upload(batch).Journey).Count)
}

func TestTwoDevicesAreSummed(t *testing.T) {
	server := startServer(t)
	phone := server.createUser("Amina")
	tablet := server.signIn(phone.Email)

	phone.addTaps(30)

	assert.Equal(t, 35, getLastDay(tablet.addTaps(5)).Count)
	assert.Equal(t, 35, getLastDay(phone.upload().Journey).Count)
}

func TestCountIsClampedAtZeroInRequestOrder(t *testing.T) {
	server := startServer(t)
	today := server.getDate(0)
	journey := server.createUser("Amina", 3).upload(newBatch(today, -10), newBatch(today, 2)).Journey
	assert.Equal(t, 2, getLastDay(journey).Count)
}

func TestCountIsClampedAtOneMillion(t *testing.T) {
	server := startServer(t)
	assert.Equal(t, 1_000_000, getLastDay(server.createUser("Amina", 950_000).addTaps(100_000)).Count)
}

func TestFutureBatchIsDeferredUntilItsDate(t *testing.T) {
	server := startServer(t)
	user, batch := server.createUser("Amina"), newBatch(server.getDate(1), 6)

	assert.Equal(t, contract.TapBatchResultStatusDeferred, user.upload(batch).Results[0].Status)

	server.advanceClock(oneDay)
	assert.Equal(t, 6, getLastDay(user.upload(batch).Journey).Count)
}

func TestBatchBeforeStartDateCountsTowardStartDate(t *testing.T) {
	server := startServer(t)
	firstDay := server.createUser("Amina", 1, 0).upload(newBatch(server.getDate(-400), 6)).Journey.Days[0]
	assert.Equal(t, server.getDate(-1), firstDay.Date)
	assert.Equal(t, 7, firstDay.Count)
}

func TestLateBatchRepairsTheDayAndReturnsItsFreeze(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina", append(seed.ListGoals(8), 0)...)
	lateBatch := newBatch(server.getDate(0), rules.ComputeGoal(9))
	for journeyDay := 10; journeyDay <= 12; journeyDay++ {
		server.advanceClock(oneDay)
		require.Zero(t, user.addTaps(rules.ComputeGoal(journeyDay)).FreezesHeld)
	}

	journey := user.upload(lateBatch).Journey

	assert.Equal(t, rules.Completed, journey.Days[0].Status)
	assert.Equal(t, 12, journey.CurrentStreak)
	assert.Equal(t, 1, journey.FreezesHeld)
}

func TestUploadReturnsOnlyTodayAndRequestedDates(t *testing.T) {
	server := startServer(t)
	journey := server.createUser("Amina", seed.ListGoals(9)...).upload(newBatch(server.getDate(-4), 1)).Journey
	assert.Equal(t, []rules.Date{server.getDate(-4), server.getDate(0)}, listDates(journey))
}

func TestSinceRevisionReturnsDatesThatAnotherDeviceChanged(t *testing.T) {
	server := startServer(t)
	phone := server.createUser("Amina", seed.ListGoals(9)...)
	revision := phone.getJourney().Revision
	server.signIn(phone.Email).upload(newBatch(server.getDate(-4), 1))

	assert.Equal(t, []rules.Date{server.getDate(-4), server.getDate(0)}, listDates(phone.syncSince(revision)))
}

func TestSinceRevisionReturnsDatesThatEnded(t *testing.T) {
	server := startServer(t)
	user := server.createUser("Amina", seed.ListGoals(9)...)
	revision := user.getJourney().Revision
	server.advanceClock(2 * oneDay)

	assert.Equal(t, []rules.Date{server.getDate(-2), server.getDate(-1), server.getDate(0)},
		listDates(user.syncSince(revision)))
}

func TestUnknownRevisionReturnsEveryDate(t *testing.T) {
	user := startServer(t).createUser("Amina", seed.ListGoals(9)...)
	assert.Len(t, user.syncSince(1_000_000).Days, 9)
}

func TestUsualUploadRunsTwoStatementsAfterTenYears(t *testing.T) {
	server := startServer(t, enableStatementCounts)
	user := server.createUser("Amina", slices.Repeat([]int{250}, 3650)...)
	user.befriend(server.createUser("Bilal"))
	for _, elapsed := range []time.Duration{0, oneDay} {
		revision := user.upload().Journey.Revision
		server.advanceClock(elapsed)
		session, err := server.Auth.ParseAccessToken(user.AccessToken)
		require.NoError(t, err)

		statementCount := server.countStatements(func(ctx context.Context) error {
			upload := contract.TapUpload{Batches: []contract.TapBatch{newBatch(server.getDate(0),
				1)}, SinceRevision: &revision}
			_, err := server.Journeys.UploadTaps(ctx, session, upload)
			return err
		})

		assert.Equal(t, 2, statementCount, "after %s", elapsed)
	}
}
