package tests

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/seed"
	"sahar/api/internal/rules"
)

func (s *testServer) runSeed() {
	require.NoError(s.t, seed.Run(s.t.Context(), s.Services, s.Store))
}

func TestSeededLoginsMatchTheirDescriptions(t *testing.T) {
	server := startServer(t)
	server.runSeed()

	day23 := server.signIn("day23@example.com")
	journey, circle := day23.getJourney(), day23.getCircle()
	assert.Equal(t, []int{23, 21, 64, 100},
		[]int{journey.CurrentDay, journey.CurrentStreak, getLastDay(journey).Count, getLastDay(journey).Goal})
	assert.Equal(t, rules.Frozen, journey.Days[18].Status)
	assert.Equal(t, []int{5, 1}, []int{len(circle.Friends), len(circle.IncomingRequests)})

	day80 := server.signIn("day80@example.com")
	assert.True(t, day80.getAccount().IsPremium)
	assert.Equal(t, 24, day80.listGroups()[1].MemberCount)

	assert.Equal(t, 3650, server.signIn("decade@example.com").upload().Journey.CurrentDay)
}

func TestSeedIsKeptOnTheSameDate(t *testing.T) {
	server := startServer(t)
	server.runSeed()
	day23 := server.signIn("day23@example.com")
	day23.addTaps(1)

	server.runSeed()

	assert.Equal(t, 65, getLastDay(day23.getJourney()).Count)
}

func TestSeedIsRebuiltOnALaterDate(t *testing.T) {
	server := startServer(t)
	server.runSeed()
	userCount := server.countRows("users")
	server.advanceClock(3 * oneDay)

	server.runSeed()

	assert.Equal(t, 23, server.signIn("day23@example.com").getJourney().CurrentDay)
	assert.Equal(t, userCount, server.countRows("users"))
}
