// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	// go-mail applies smtpTimeout to the dial, the handshake and the transfer separately.
	smtpTimeout     = 5 * time.Second
	implicitTLSPort = 465
)

// Config locates the SMTP server. An empty Username disables authentication.
type Config struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender opens one SMTP connection per message. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender validates config without connecting. TLS is mandatory (implicit on port 465,
// STARTTLS on any other) unless overrides, which apply last, change the policy.
func NewSender(config Config, overrides ...gomail.Option) (*Sender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", config.From, err)
	}
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(smtpTimeout)}
	if config.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}
	client, err := gomail.NewClient(config.Host, append(options, overrides...)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client for host %q, port %d: %w", config.Host, config.Port, err)
	}
	return &Sender{client: client, from: from}, nil
}

// Send returns once the SMTP server has accepted message.
func (s *Sender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	outgoing.FromMailAddress(s.from)
	if err := outgoing.To(message.To); err != nil {
		return fmt.Errorf("set mail recipient: %w", err)
	}
	// A header is one line, and a subject may contain text that a user typed.
	outgoing.Subject(strings.Join(strings.Fields(message.Subject), " "))
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
	err := s.client.DialAndSendWithContext(ctx, outgoing)
	if refusal, ok := errors.AsType[*gomail.SendError](err); ok {
		// SendError's text names the recipient, which must not reach the log.
		err = fmt.Errorf("%s: SMTP status %d", refusal.Reason, refusal.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send mail through %s: %w", s.client.ServerAddr(), err)
	}
	return nil
}
