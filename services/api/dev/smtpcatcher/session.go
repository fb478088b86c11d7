package smtpcatcher

import (
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"
	"strings"

	"github.com/emersion/go-smtp"

	"sahar/api/internal/mail"
)

// session implements smtp.Session for one connection.
type session struct {
	server     *Server
	recipients []string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.server.IsFailing.Load() {
		return &smtp.SMTPError{Code: 451, Message: "cannot deliver to " + recipient + " now"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := decodeMessage(reader)
	if err != nil {
		return err
	}
	for _, recipient := range s.recipients {
		message.To = recipient
		s.server.storeMessage(message)
	}
	return nil
}

func (s *session) Reset() { s.recipients = nil }

func (s *session) Logout() error { return nil }

// decodeMessage reads the single-part, quoted-printable format that mail.Sender writes.
func decodeMessage(reader io.Reader) (mail.Message, error) {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return mail.Message{}, fmt.Errorf("parse message headers: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return mail.Message{}, fmt.Errorf("decode Subject header: %w", err)
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return mail.Message{}, fmt.Errorf("decode message body: %w", err)
	}
	return mail.Message{Subject: subject, Body: strings.ReplaceAll(string(body), "\r\n", "\n")}, nil
}
