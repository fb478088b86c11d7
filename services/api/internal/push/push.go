// Package push sends nudge notifications to phones.
package push

import (
	"context"
	"errors"
	"net/http"
	"net/url"
)

// Platform names the push service that issued a token.
type Platform string

// The supported platforms.
const (
	IOS     Platform = "ios"
	Android Platform = "android"
)

// Device is an APNs or FCM registration.
type Device struct {
	Token    string   `json:"token"`
	Platform Platform `json:"platform"`
}

// Notification is one nudge, addressed to all of its recipient's devices.
type Notification struct {
	Devices  []Device `json:"devices"`
	Title    string   `json:"title"`
	Body     string   `json:"body"`
	IsSilent bool     `json:"isSilent"`
}

// Sender delivers notifications. After an error the caller may retry.
type Sender interface {
	Send(ctx context.Context, notification Notification) error
}

// Config locates the push gateway.
type Config struct {
	// GatewayURL is the base URL of a server with gorush's API.
	GatewayURL string `env:"PUSH_GATEWAY_URL"`
	// IOSTopic is the app's bundle identifier, which APNs requires.
	IOSTopic string `env:"PUSH_IOS_TOPIC"`
}

// NewSender returns the gateway sender. With an empty GatewayURL the sender discards
// notifications, and nudges appear only in the app.
func NewSender(config Config) (Sender, error) {
	if config.GatewayURL == "" {
		return discardSender{}, nil
	}
	baseURL, err := url.Parse(config.GatewayURL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return nil, errors.New("parse PUSH_GATEWAY_URL: expected an absolute http or https URL")
	}
	if config.IOSTopic == "" {
		return nil, errors.New("PUSH_IOS_TOPIC is required when PUSH_GATEWAY_URL is set")
	}
	return &gatewaySender{
		client:   &http.Client{Timeout: gatewayTimeout},
		endpoint: baseURL.JoinPath("api/push").String(),
		iosTopic: config.IOSTopic,
	}, nil
}

type discardSender struct{}

func (discardSender) Send(context.Context, Notification) error { return nil }
