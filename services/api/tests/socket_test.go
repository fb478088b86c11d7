package tests

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/realtime"
)

const closeUnauthenticated = 4401

type event struct {
	Type string
	Data json.RawMessage
}

type socket struct {
	*client
	connection *websocket.Conn
}

func (c *client) dialSocket() *socket {
	t := c.server.t
	connection, handshake, err := websocket.DefaultDialer.Dial(strings.Replace(c.server.url, "http", "ws", 1)+"/ws", nil)
	require.NoError(t, err)
	require.NoError(t, handshake.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(object{"accessToken": c.AccessToken}))
	return &socket{c, connection}
}

func (c *client) openSocket() *socket {
	s := c.dialSocket()
	require.Equal(c.server.t, "ready", s.readEvent().Type)
	return s
}

func (s *socket) readEvent() (received event) {
	require.NoError(s.server.t, s.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	require.NoError(s.server.t, s.connection.ReadJSON(&received))
	return received
}

// drainEvents returns the events that this instance has published so far. A socket delivers in
// order, so a sentinel event proves that there are no others.
func (s *socket) drainEvents() (events []event) {
	s.server.Auth.Hub.Publish(realtime.Event{Type: "sentinel"}, s.ID)
	for received := s.readEvent(); received.Type != "sentinel"; received = s.readEvent() {
		events = append(events, received)
	}
	return events
}

func (s *socket) drainEventTypes() (types []string) {
	for _, received := range s.drainEvents() {
		types = append(types, received.Type)
	}
	return types
}

// requireOnlyEvent returns the data of the only pending event.
func (s *socket) requireOnlyEvent(eventType string) string {
	s.server.t.Helper()
	events := s.drainEvents()
	require.Len(s.server.t, events, 1)
	require.Equal(s.server.t, eventType, events[0].Type)
	return string(events[0].Data)
}

func (s *socket) requireClose(code int) {
	require.NoError(s.server.t, s.connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	_, _, err := s.connection.ReadMessage()
	require.True(s.server.t, websocket.IsCloseError(err, code), "error %v", err)
}

func TestSocketRejectsInvalidToken(t *testing.T) {
	user := startServer(t).createUser("Amina")
	user.AccessToken = user.RefreshToken
	user.dialSocket().requireClose(closeUnauthenticated)
}

func TestSignOutClosesTheSocket(t *testing.T) {
	user := startServer(t).createUser("Amina")
	userSocket := user.openSocket()
	user.post("/auth/sign-out", nil).requireSuccess()
	userSocket.requireClose(closeUnauthenticated)
}

func TestOwnChangesReachOnlyOtherDevices(t *testing.T) {
	server := startServer(t)
	phone := server.createUser("Amina")
	phoneSocket, tabletSocket := phone.openSocket(), server.signIn(phone.Email).openSocket()

	phone.addTaps(3)
	phone.updateAccount(object{"language": "ar"})
	phone.put("/reminders", object{"reminders": []object{}, "skipIfDone": false}).requireSuccess()

	assert.Equal(t, []string{"journey.changed", "account.changed", "reminders.changed"}, tabletSocket.drainEventTypes())
	assert.Empty(t, phoneSocket.drainEvents())
}

func TestEmptyUploadPublishesNothing(t *testing.T) {
	server := startServer(t)
	phone := server.createUser("Amina")
	tabletSocket := server.signIn(phone.Email).openSocket()
	phone.upload()
	assert.Empty(t, tabletSocket.drainEvents())
}

func TestUploadReachesFriendOnAnotherInstance(t *testing.T) {
	server := startServer(t)
	peer := server.startPeer()
	amina, bilal := server.createUser("Amina"), server.createUser("Bilal")
	amina.befriend(bilal)
	bilalSocket := peer.signIn(bilal.Email).openSocket()

	amina.addTaps(7)

	received := bilalSocket.readEvent()
	for received.Type == "circle.changed" {
		received = bilalSocket.readEvent()
	}
	assert.Equal(t, "friend.progress", received.Type)
	assert.Contains(t, string(received.Data), `"count":7`)
}
