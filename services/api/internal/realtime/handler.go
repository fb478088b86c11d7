package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
)

const (
	closeUnauthenticated = 4401

	firstMessageTimeout   = 10 * time.Second
	authenticationTimeout = 5 * time.Second
	readyMessage          = `{"type":"ready","data":{}}`
)

// ErrUnauthenticated is what an Authenticator returns, or wraps, to reject a token.
var ErrUnauthenticated = errors.New("access token is invalid or its session has ended")

// Authenticator resolves an access token. ErrUnauthenticated closes the socket with code 4401,
// and any other error with 1013 (try again later).
type Authenticator func(ctx context.Context, accessToken string) (Session, error)

// NewHandler returns the WebSocket endpoint. A client sends {"accessToken": "..."} first and
// receives a ready event. authenticate checks the token again every minute, which ends a revoked
// session's socket even if Redis lost the CloseSession command.
func (h *Hub) NewHandler(authenticate Authenticator) fiber.Handler {
	// Any Origin is accepted: the credential is a message, which browsers never attach by themselves.
	return websocket.New(func(conn *websocket.Conn) {
		s := openSocket(conn)
		if !h.trackConnection() {
			s.close(websocket.CloseGoingAway)
			return
		}
		defer h.connections.Done()
		s.close(h.serveSocket(s, authenticate))
	})
}

// serveSocket returns the code to close s with.
func (h *Hub) serveSocket(s *socket, authenticate Authenticator) int {
	var credentials struct {
		AccessToken string `json:"accessToken"`
	}
	select {
	case message := <-s.firstMessage:
		if json.Unmarshal(message, &credentials) != nil {
			return closeUnauthenticated
		}
	case <-time.After(firstMessageTimeout):
		return websocket.ClosePolicyViolation
	case <-s.readerDone:
		return websocket.CloseNormalClosure
	case <-h.shutdown:
		return websocket.CloseGoingAway
	}

	checkToken := func() (Session, error) {
		ctx, cancel := context.WithTimeout(context.Background(), authenticationTimeout)
		defer cancel()
		return authenticate(ctx, credentials.AccessToken)
	}
	var err error
	if s.session, err = checkToken(); err != nil {
		return getCloseCode(err)
	}
	// Queued before registration, so that no event precedes it and none after it is missed.
	s.enqueueMessage([]byte(readyMessage))
	h.addSocket(s)
	defer h.removeSocket(s)
	return h.writeMessages(s, checkToken)
}

// writeMessages is the only writer of data frames on s. It returns the code to close s with.
func (h *Hub) writeMessages(s *socket, checkToken func() (Session, error)) int {
	pings := time.Tick(pingInterval)
	revalidations := time.Tick(h.revalidationInterval)
	for {
		var writeErr error
		select {
		case message := <-s.outbox:
			writeErr = s.writeFrame(websocket.TextMessage, message)
		case <-pings:
			writeErr = s.writeFrame(websocket.PingMessage, nil)
		case <-revalidations:
			if _, err := checkToken(); err != nil {
				return getCloseCode(err)
			}
		case code := <-s.closeRequest:
			return code
		case <-s.readerDone:
			return websocket.CloseNormalClosure
		case <-h.shutdown:
			return websocket.CloseGoingAway
		}
		if writeErr != nil {
			return websocket.CloseTryAgainLater
		}
	}
}

func getCloseCode(authenticationErr error) int {
	if errors.Is(authenticationErr, ErrUnauthenticated) {
		return closeUnauthenticated
	}
	return websocket.CloseTryAgainLater
}
