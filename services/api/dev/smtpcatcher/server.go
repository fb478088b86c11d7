// Package smtpcatcher runs a loopback SMTP server that stores mail in memory and relays none.
package smtpcatcher

import (
	"fmt"
	"net"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"

	"sahar/api/internal/mail"
)

// Server is a running SMTP catcher.
type Server struct {
	// Config addresses this server, which offers no TLS.
	Config mail.Config
	// IsFailing makes the server refuse every recipient.
	IsFailing atomic.Bool

	listener  net.Listener
	onMessage func(mail.Message)

	mutex               sync.Mutex
	messagesByRecipient map[string][]mail.Message
}

// Start listens on an ephemeral loopback port. onMessage, unless nil, receives each decoded
// message before the server acknowledges it.
func Start(onMessage func(mail.Message)) (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP on loopback: %w", err)
	}
	address := listener.Addr().(*net.TCPAddr)
	server := &Server{
		Config:              mail.Config{Host: address.IP.String(), Port: address.Port, From: "Sahar <sahar@example.com>"},
		listener:            listener,
		onMessage:           onMessage,
		messagesByRecipient: map[string][]mail.Message{},
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	smtpServer.EnableSMTPUTF8 = true
	// Serve returns when Close closes the listener.
	go func() { _ = smtpServer.Serve(listener) }()
	return server, nil
}

// NewSender returns a sender that delivers to this server without TLS.
func (s *Server) NewSender() (*mail.Sender, error) {
	return mail.NewSender(s.Config, gomail.WithTLSPolicy(gomail.NoTLS))
}

// ListMessages returns the messages that recipient received, oldest first.
func (s *Server) ListMessages(recipient string) []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messagesByRecipient[recipient])
}

// Close refuses new connections. It may be called more than once.
func (s *Server) Close() {
	_ = s.listener.Close()
}

func (s *Server) storeMessage(message mail.Message) {
	s.mutex.Lock()
	s.messagesByRecipient[message.To] = append(s.messagesByRecipient[message.To], message)
	s.mutex.Unlock()
	if s.onMessage != nil {
		s.onMessage(message)
	}
}
