package mail_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sahar/api/dev/smtpcatcher"
	"sahar/api/internal/mail"
)

const recipient = "user@example.com"

var sampleMessage = mail.Message{To: recipient, Subject: "Subject", Body: "Body\n"}

func startCatcher(t *testing.T, onMessage func(mail.Message)) (*smtpcatcher.Server, *mail.Sender) {
	t.Helper()
	catcher, err := smtpcatcher.Start(onMessage)
	require.NoError(t, err)
	t.Cleanup(catcher.Close)
	sender, err := catcher.NewSender()
	require.NoError(t, err)
	return catcher, sender
}

func TestSendPreservesArabicText(t *testing.T) {
	catcher, sender := startCatcher(t, nil)
	message := mail.Message{To: recipient, Subject: strings.Repeat("رمز الدخول ", 8) + "123456", Body: "السلام عليكم\n.\na=b\n"}

	require.NoError(t, sender.Send(t.Context(), message))

	assert.Equal(t, []mail.Message{message}, catcher.ListMessages(recipient))
}

func TestLineBreakInSubjectStaysInSubject(t *testing.T) {
	catcher, sender := startCatcher(t, nil)

	require.NoError(t, sender.Send(t.Context(),
		mail.Message{To: recipient, Subject: "Report\r\nBcc: other@example.com", Body: "Body"}))

	assert.Equal(t, "Report Bcc: other@example.com", catcher.ListMessages(recipient)[0].Subject)
}

func TestDefaultSenderRefusesServerWithoutTLS(t *testing.T) {
	catcher, _ := startCatcher(t, nil)
	sender, err := mail.NewSender(catcher.Config)
	require.NoError(t, err)

	require.ErrorContains(t, sender.Send(t.Context(), sampleMessage), "STARTTLS")
	assert.Empty(t, catcher.ListMessages(recipient))
}

func TestSendFailsWhenServerIsDown(t *testing.T) {
	catcher, sender := startCatcher(t, nil)
	catcher.Close()

	assert.ErrorContains(t, sender.Send(t.Context(), sampleMessage), "dial failed")
}

func TestSendRejectsMalformedRecipient(t *testing.T) {
	_, sender := startCatcher(t, nil)

	assert.ErrorContains(t, sender.Send(t.Context(), mail.Message{To: "no-at-sign"}), "recipient")
}

func TestConcurrentSendsAllArrive(t *testing.T) {
	catcher, sender := startCatcher(t, nil)
	var group errgroup.Group
	for range 20 {
		group.Go(func() error { return sender.Send(t.Context(), sampleMessage) })
	}

	require.NoError(t, group.Wait())
	assert.Len(t, catcher.ListMessages(recipient), 20)
}

func TestNewSenderRejectsMalformedFromAddress(t *testing.T) {
	_, err := mail.NewSender(mail.Config{Host: "localhost", Port: 587, From: "Sahar"})

	assert.ErrorContains(t, err, "SMTP_FROM")
}

func TestCatcherCallsBackBeforeSendReturns(t *testing.T) {
	received := make(chan mail.Message, 1)
	_, sender := startCatcher(t, func(message mail.Message) { received <- message })

	require.NoError(t, sender.Send(t.Context(), sampleMessage))

	require.Len(t, received, 1)
	assert.Equal(t, sampleMessage, <-received)
}

func TestRefusalErrorOmitsTheRecipient(t *testing.T) {
	catcher, sender := startCatcher(t, nil)
	catcher.IsFailing.Store(true)

	err := sender.Send(t.Context(), sampleMessage)

	require.ErrorContains(t, err, "451")
	assert.NotContains(t, err.Error(), recipient)
}
