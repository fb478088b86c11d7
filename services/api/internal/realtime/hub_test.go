package realtime

import (
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/redistest"
)

var (
	testEvent = Event{Type: "test"}
	// Delivery is ordered, so a client that reads sentinelEvent first did not receive testEvent.
	sentinelEvent = Event{Type: "sentinel"}
)

func waitForSubscribers(t *testing.T, server *instance, expectedCount int64) {
	t.Helper()
	require.Eventually(t, func() bool {
		counts, err := server.relay.client.PubSubNumSub(t.Context(), server.relay.channel).Result()
		return err == nil && counts[server.relay.channel] == expectedCount
	}, testTimeout, 10*time.Millisecond)
}

func startInstancePair(t *testing.T, redis *redistest.Server) (first, second *instance) {
	t.Helper()
	first, second = startInstance(t, redis.URL, testNamespace), startInstance(t, redis.URL, testNamespace)
	waitForSubscribers(t, first, 2)
	return first, second
}

// runOnEachTopology runs test with the sockets on the publisher's instance, then on another.
func runOnEachTopology(t *testing.T, test func(t *testing.T, publisher, server *instance)) {
	t.Run("same instance", func(t *testing.T) {
		server := startInstance(t, redistest.Start(t).URL, testNamespace)
		test(t, server, server)
	})
	t.Run("other instance", func(t *testing.T) {
		publisher, server := startInstancePair(t, redistest.Start(t))
		test(t, publisher, server)
	})
}

func TestPublishReachesEverySocketOfEachRecipient(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, publisher, server *instance) {
		firstUserID, secondUserID := uuid.New(), uuid.New()
		clients := []*client{server.connectUser(firstUserID), server.connectUser(firstUserID), server.connectUser(secondUserID)}

		publisher.Publish(Event{Type: "test", Data: map[string]int{"count": 3}}, firstUserID, secondUserID)

		for _, recipient := range clients {
			assert.JSONEq(t, `{"type": "test", "data": {"count": 3}}`, recipient.readMessage())
		}
	})
}

func TestPublishSkipsOtherUsers(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, publisher, server *instance) {
		otherUser := server.connectUser(uuid.New())

		publisher.Publish(testEvent, uuid.New())
		publisher.Publish(sentinelEvent, otherUser.UserID)

		assert.Equal(t, sentinelEvent.Type, otherUser.readEventType())
	})
}

func TestPublishPreservesOrder(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, publisher, server *instance) {
		user := server.connectUser(uuid.New())

		for index := range 100 {
			publisher.Publish(Event{Type: strconv.Itoa(index)}, user.UserID)
		}

		for index := range 100 {
			require.Equal(t, strconv.Itoa(index), user.readEventType())
		}
	})
}

func TestPublishToOtherSessionsSkipsGivenSession(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, publisher, server *instance) {
		origin := server.connectUser(uuid.New())
		otherDevice := server.connectUser(origin.UserID)

		publisher.PublishToOtherSessions(testEvent, origin.Session)
		publisher.Publish(sentinelEvent, origin.UserID)

		assert.Equal(t, testEvent.Type, otherDevice.readEventType())
		assert.Equal(t, sentinelEvent.Type, origin.readEventType())
	})
}

func TestCloseSessionClosesOnlyThatSession(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, publisher, server *instance) {
		signedOut := server.connectUser(uuid.New())
		otherDevice := server.connectUser(signedOut.UserID)

		publisher.CloseSession(signedOut.Session)
		publisher.Publish(testEvent, signedOut.UserID)

		assert.Equal(t, 4401, signedOut.readCloseCode())
		assert.Equal(t, testEvent.Type, otherDevice.readEventType())
	})
}

func TestCloseUserClosesEverySession(t *testing.T) {
	runOnEachTopology(t, func(t *testing.T, publisher, server *instance) {
		userID := uuid.New()
		clients := []*client{server.connectUser(userID), server.connectUser(userID)}

		publisher.CloseUser(userID)

		for _, device := range clients {
			assert.Equal(t, 4401, device.readCloseCode())
		}
	})
}

func TestNilDataIsSentAsEmptyObject(t *testing.T) {
	server := startInstance(t, redistest.Start(t).URL, testNamespace)
	user := server.connectUser(uuid.New())

	server.Publish(testEvent, user.UserID)

	assert.JSONEq(t, `{"type": "test", "data": {}}`, user.readMessage())
}

func TestInstanceIgnoresItsOwnRedisMessages(t *testing.T) {
	first, second := startInstancePair(t, redistest.Start(t))
	userID := uuid.New()
	local, remote := first.connectUser(userID), second.connectUser(userID)

	first.Publish(testEvent, userID)
	require.Equal(t, testEvent.Type, remote.readEventType())
	second.Publish(sentinelEvent, userID)

	assert.Equal(t, []string{testEvent.Type, sentinelEvent.Type}, []string{local.readEventType(), local.readEventType()})
}

func TestNamespacesAreIsolated(t *testing.T) {
	redis := redistest.Start(t)
	publisher, server := startInstancePair(t, redis)
	otherNamespace := startInstance(t, redis.URL, "other")
	user := server.connectUser(uuid.New())

	otherNamespace.Publish(testEvent, user.UserID)
	otherNamespace.Close()
	publisher.Publish(sentinelEvent, user.UserID)

	assert.Equal(t, sentinelEvent.Type, user.readEventType())
}

func TestCloseFlushesQueuedCommands(t *testing.T) {
	publisher, server := startInstancePair(t, redistest.Start(t))
	user := server.connectUser(uuid.New())

	publisher.Publish(testEvent, user.UserID)
	publisher.Close()

	assert.Equal(t, testEvent.Type, user.readEventType())
}

func TestLocalSocketsAreServedWhileRedisIsDown(t *testing.T) {
	redis := redistest.Start(t)
	redis.Stop()
	server := startInstance(t, redis.URL, testNamespace)
	user := server.connectUser(uuid.New())
	for range 2 * relayQueueCapacity {
		server.Publish(sentinelEvent, uuid.New())
	}

	server.Publish(testEvent, user.UserID)

	assert.Equal(t, testEvent.Type, user.readEventType())
}

func TestFanOutResumesAfterRedisRestarts(t *testing.T) {
	redis := redistest.Start(t)
	publisher, server := startInstancePair(t, redis)
	user := server.connectUser(uuid.New())

	redis.Restart()
	waitForSubscribers(t, publisher, 2)
	publisher.Publish(testEvent, user.UserID)

	assert.Equal(t, testEvent.Type, user.readEventType())
}

func TestFanOutBeginsWhenRedisStartsLate(t *testing.T) {
	redis := redistest.Start(t)
	redis.Stop()
	publisher, server := startInstance(t, redis.URL, testNamespace), startInstance(t, redis.URL, testNamespace)
	user := server.connectUser(uuid.New())

	redis.Restart()
	waitForSubscribers(t, publisher, 2)
	publisher.Publish(testEvent, user.UserID)

	assert.Equal(t, testEvent.Type, user.readEventType())
}
