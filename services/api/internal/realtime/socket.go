package realtime

import (
	"sync/atomic"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
)

const (
	maxIncomingBytes = 4096
	// Room for one event from each of a user's 100 friends at once.
	outboxCapacity = 128

	pingInterval = 25 * time.Second
	readTimeout  = 60 * time.Second
	writeTimeout = 5 * time.Second
	closeTimeout = time.Second
)

// socket is one connection, with one reading and one writing goroutine.
type socket struct {
	conn    *websocket.Conn
	session Session

	firstMessage chan []byte
	outbox       chan []byte
	closeRequest chan int
	readerDone   chan struct{}
	isClosing    atomic.Bool
}

func openSocket(conn *websocket.Conn) *socket {
	s := &socket{
		conn:         conn,
		firstMessage: make(chan []byte, 1),
		outbox:       make(chan []byte, outboxCapacity),
		closeRequest: make(chan int, 1),
		readerDone:   make(chan struct{}),
	}
	go s.readMessages()
	return s
}

// readMessages forwards the first message and discards the rest. Reading is also what processes
// pong and close frames.
func (s *socket) readMessages() {
	defer close(s.readerDone)
	extendDeadline := func(string) error { return s.conn.SetReadDeadline(time.Now().Add(readTimeout)) }
	s.conn.SetReadLimit(maxIncomingBytes)
	s.conn.SetPongHandler(extendDeadline)
	for isFirst := true; extendDeadline("") == nil; isFirst = false {
		_, message, err := s.conn.ReadMessage()
		if err != nil {
			return
		}
		if isFirst {
			s.firstMessage <- message
		}
	}
}

// enqueueMessage never blocks: a full outbox closes the socket, and the client refetches.
func (s *socket) enqueueMessage(message []byte) {
	if s.isClosing.Load() {
		return
	}
	select {
	case s.outbox <- message:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose stops further messages from being queued. The first code wins.
func (s *socket) requestClose(code int) {
	if s.isClosing.CompareAndSwap(false, true) {
		s.closeRequest <- code
	}
}

func (s *socket) writeFrame(messageType int, payload []byte) error {
	if err := s.conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.conn.WriteMessage(messageType, payload)
}

// close waits up to closeTimeout for the peer's close frame, because a TCP reset could otherwise
// discard code before the peer reads it.
func (s *socket) close(code int) {
	deadline := time.Now().Add(closeTimeout)
	if s.conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), deadline) == nil {
		select {
		case <-s.readerDone:
		case <-time.After(time.Until(deadline)):
		}
	}
	_ = s.conn.Close()
	<-s.readerDone
}
