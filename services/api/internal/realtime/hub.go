// Package realtime delivers events to users' WebSocket connections on every API instance.
// Delivery is at most once: clients refetch after a reconnect.
package realtime

import (
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
)

// Event is the JSON message that clients receive. A nil Data is sent as an empty object.
type Event struct {
	Type string `json:"type"`
	Data any    `json:"data"`
}

// Session identifies one signed-in device.
type Session struct {
	UserID uuid.UUID
	ID     uuid.UUID
}

// command is an instruction for the sockets of UserIDs, and the format of the Redis messages.
type command struct {
	UserIDs           []uuid.UUID     `json:"userIds"`
	OnlySessionID     uuid.UUID       `json:"onlySessionId,omitzero"`
	ExcludedSessionID uuid.UUID       `json:"excludedSessionId,omitzero"`
	Message           json.RawMessage `json:"message,omitempty"`
	ShouldClose       bool            `json:"shouldClose,omitempty"`
}

// Hub tracks this instance's sockets. Its Publish and Close* methods do no I/O, and apply in call
// order on every instance.
type Hub struct {
	logger               *slog.Logger
	relay                *relay
	revalidationInterval time.Duration
	shutdown             chan struct{}
	connections          sync.WaitGroup

	mutex           sync.RWMutex
	socketsByUserID map[uuid.UUID][]*socket
	isClosed        bool
}

// NewHub returns a running hub that exchanges events with the hubs of the same namespace.
// It fails only on a malformed redisURL: Redis may be unreachable.
func NewHub(redisURL, namespace string, logger *slog.Logger) (*Hub, error) {
	hub := &Hub{
		logger:               logger,
		revalidationInterval: time.Minute,
		shutdown:             make(chan struct{}),
		socketsByUserID:      map[uuid.UUID][]*socket{},
	}
	var err error
	hub.relay, err = startRelay(redisURL, namespace+":realtime", logger, hub.applyCommand)
	if err != nil {
		return nil, err
	}
	return hub, nil
}

// Publish sends event to every socket of userIDs.
func (h *Hub) Publish(event Event, userIDs ...uuid.UUID) {
	if len(userIDs) > 0 {
		// The relay reads the slice after Publish returns.
		h.publishEvent(event, command{UserIDs: slices.Clone(userIDs)})
	}
}

// PublishToOtherSessions sends event to the user's sockets, except those of session.
func (h *Hub) PublishToOtherSessions(event Event, session Session) {
	h.publishEvent(event, command{UserIDs: []uuid.UUID{session.UserID}, ExcludedSessionID: session.ID})
}

// CloseSession closes the sockets of session with code 4401.
func (h *Hub) CloseSession(session Session) {
	h.broadcastCommand(command{UserIDs: []uuid.UUID{session.UserID}, OnlySessionID: session.ID, ShouldClose: true})
}

// CloseUser closes every socket of userID with code 4401.
func (h *Hub) CloseUser(userID uuid.UUID) {
	h.broadcastCommand(command{UserIDs: []uuid.UUID{userID}, ShouldClose: true})
}

// CountSockets returns the number of authenticated sockets on this instance.
func (h *Hub) CountSockets() (socketCount int) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, sockets := range h.socketsByUserID {
		socketCount += len(sockets)
	}
	return socketCount
}

// Close ends this instance's sockets with code 1001, flushes queued commands to Redis and
// disconnects. It may be called more than once.
func (h *Hub) Close() {
	h.mutex.Lock()
	wasClosed := h.isClosed
	h.isClosed = true
	h.mutex.Unlock()
	if wasClosed {
		return
	}
	close(h.shutdown)
	h.connections.Wait()
	h.relay.close()
}

func (h *Hub) publishEvent(event Event, cmd command) {
	if event.Data == nil {
		event.Data = struct{}{}
	}
	var err error
	if cmd.Message, err = json.Marshal(event); err != nil {
		h.logger.Error("encode realtime event", "type", event.Type, "error", err)
		return
	}
	h.broadcastCommand(cmd)
}

func (h *Hub) broadcastCommand(cmd command) {
	h.applyCommand(cmd)
	h.relay.enqueueCommand(cmd)
}

func (h *Hub) applyCommand(cmd command) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range cmd.UserIDs {
		for _, s := range h.socketsByUserID[userID] {
			if !cmd.matchesSession(s.session.ID) {
				continue
			}
			if cmd.ShouldClose {
				s.requestClose(closeUnauthenticated)
			} else {
				s.enqueueMessage(cmd.Message)
			}
		}
	}
}

func (c command) matchesSession(sessionID uuid.UUID) bool {
	if c.OnlySessionID != uuid.Nil {
		return sessionID == c.OnlySessionID
	}
	return c.ExcludedSessionID == uuid.Nil || sessionID != c.ExcludedSessionID
}

// trackConnection makes Close wait for one more connection. It returns false after Close.
func (h *Hub) trackConnection() bool {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	if !h.isClosed {
		h.connections.Add(1)
	}
	return !h.isClosed
}

func (h *Hub) addSocket(s *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketsByUserID[s.session.UserID] = append(h.socketsByUserID[s.session.UserID], s)
}

func (h *Hub) removeSocket(s *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := s.session.UserID
	h.socketsByUserID[userID] = slices.DeleteFunc(h.socketsByUserID[userID],
		func(other *socket) bool { return other == s })
	if len(h.socketsByUserID[userID]) == 0 {
		delete(h.socketsByUserID, userID)
	}
}
