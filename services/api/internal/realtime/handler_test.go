package realtime

import (
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/redistest"
)

func TestRejectedFirstMessageClosesSocket(t *testing.T) {
	redis := redistest.Start(t)
	for name, testCase := range map[string]struct {
		message      string
		expectedCode int
	}{
		"unknown token":         {formatCredentials("unknown"), 4401},
		"malformed JSON":        {"{", 4401},
		"authenticator failure": {formatCredentials(failingToken), websocket.CloseTryAgainLater},
		"oversized message":     {strings.Repeat("a", maxIncomingBytes+1), websocket.CloseMessageTooBig},
	} {
		t.Run(name, func(t *testing.T) {
			server := startInstance(t, redis.URL, testNamespace)
			assert.Equal(t, testCase.expectedCode, server.dial(testCase.message).readCloseCode())
		})
	}
}

func TestRevalidationClosesRevokedSession(t *testing.T) {
	server := startInstance(t, redistest.Start(t).URL, testNamespace)
	server.revalidationInterval = 10 * time.Millisecond
	user := server.connectUser(uuid.New())

	server.sessionsByToken.Clear()

	assert.Equal(t, 4401, user.readCloseCode())
}

func TestCloseEndsSocketsWithGoingAway(t *testing.T) {
	server := startInstance(t, redistest.Start(t).URL, testNamespace)
	user := server.connectUser(uuid.New())

	go server.Close()

	assert.Equal(t, websocket.CloseGoingAway, user.readCloseCode())
}

func TestClosedHubRefusesSockets(t *testing.T) {
	server := startInstance(t, redistest.Start(t).URL, testNamespace)
	server.Close()

	assert.Equal(t, websocket.CloseGoingAway, server.dial("{}").readCloseCode())
}

func TestDisconnectedSocketIsUnregistered(t *testing.T) {
	server := startInstance(t, redistest.Start(t).URL, testNamespace)

	require.NoError(t, server.connectUser(uuid.New()).conn.Close())

	server.connections.Wait()
	assert.Empty(t, server.socketsByUserID)
}

func TestFullOutboxClosesSocketWithoutBlocking(t *testing.T) {
	slowSocket := &socket{outbox: make(chan []byte, 1), closeRequest: make(chan int, 1)}

	for range 3 {
		slowSocket.enqueueMessage([]byte("{}"))
	}

	require.Len(t, slowSocket.closeRequest, 1)
	assert.Equal(t, websocket.CloseTryAgainLater, <-slowSocket.closeRequest)
}
