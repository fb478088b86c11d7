package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

const (
	testNamespace = "test"
	testTimeout   = 30 * time.Second
	failingToken  = "authenticator-fails"
)

// instance is a hub behind a real HTTP listener. A session's access token is its id.
type instance struct {
	*Hub
	t               testing.TB
	url             string
	sessionsByToken sync.Map
}

func startInstance(t testing.TB, redisURL, namespace string) *instance {
	t.Helper()
	hub, err := NewHub(redisURL, namespace, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &instance{Hub: hub, t: t, url: "ws://" + listener.Addr().String() + "/ws"}
	app := fiber.New()
	app.Get("/ws", hub.NewHandler(server.authenticate))
	go func() { _ = app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	t.Cleanup(func() {
		_ = listener.Close()
		hub.Close()
	})
	return server
}

func (i *instance) authenticate(_ context.Context, accessToken string) (Session, error) {
	if accessToken == failingToken {
		return Session{}, errors.New("database is unavailable")
	}
	if session, isKnown := i.sessionsByToken.Load(accessToken); isKnown {
		return session.(Session), nil
	}
	return Session{}, fmt.Errorf("look up session: %w", ErrUnauthenticated)
}

type client struct {
	Session
	t    testing.TB
	conn *websocket.Conn
}

func (i *instance) dial(firstMessage string) *client {
	i.t.Helper()
	// Small buffers keep the client out of most of BenchmarkIdleSocket's figure.
	dialer := websocket.Dialer{ReadBufferSize: 256, WriteBufferSize: 256}
	conn, response, err := dialer.Dial(i.url, nil)
	require.NoError(i.t, err)
	require.NoError(i.t, response.Body.Close())
	i.t.Cleanup(func() { _ = conn.Close() })
	require.NoError(i.t, conn.SetReadDeadline(time.Now().Add(testTimeout)))
	require.NoError(i.t, conn.WriteMessage(websocket.TextMessage, []byte(firstMessage)))
	return &client{t: i.t, conn: conn}
}

// connectUser opens a socket for a new session of userID and consumes its ready event.
func (i *instance) connectUser(userID uuid.UUID) *client {
	i.t.Helper()
	session := Session{UserID: userID, ID: uuid.New()}
	i.sessionsByToken.Store(session.ID.String(), session)
	connected := i.dial(formatCredentials(session.ID.String()))
	connected.Session = session
	require.JSONEq(i.t, `{"type": "ready", "data": {}}`, connected.readMessage())
	return connected
}

func formatCredentials(accessToken string) string {
	return fmt.Sprintf(`{"accessToken": %q}`, accessToken)
}

func (c *client) readMessage() string {
	c.t.Helper()
	_, message, err := c.conn.ReadMessage()
	require.NoError(c.t, err)
	return string(message)
}

func (c *client) readEventType() string {
	c.t.Helper()
	var event Event
	require.NoError(c.t, json.Unmarshal([]byte(c.readMessage()), &event))
	return event.Type
}

// readCloseCode fails the test if a message precedes the close frame.
func (c *client) readCloseCode() int {
	c.t.Helper()
	_, _, err := c.conn.ReadMessage()
	var closeErr *websocket.CloseError
	require.ErrorAs(c.t, err, &closeErr)
	return closeErr.Code
}
