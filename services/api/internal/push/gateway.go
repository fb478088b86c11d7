package push

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"
)

const (
	gatewayTimeout = 10 * time.Second

	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2

	// On Android 8 and later the channel decides the sound. The app creates both channels.
	androidChannelID       = "nudges"
	androidSilentChannelID = "nudges-silent"

	nudgeData = `{"type":"nudge"}`
)

type gorushRequest struct {
	Notifications []gorushNotification `json:"notifications"`
}

type gorushNotification struct {
	Tokens   []string       `json:"tokens"`
	Platform int            `json:"platform"`
	Title    string         `json:"title"`
	Message  string         `json:"message"`
	Topic    string         `json:"topic,omitempty"`
	Sound    string         `json:"sound,omitempty"`
	Android  map[string]any `json:"android,omitempty"`
	// expo-notifications reads Data["body"]: an object on iOS, a JSON string on Android.
	Data map[string]any `json:"data"`
}

type gatewaySender struct {
	client   *http.Client
	endpoint string
	iosTopic string
}

func (s *gatewaySender) Send(ctx context.Context, notification Notification) error {
	if len(notification.Devices) == 0 {
		return nil
	}
	var payload gorushRequest
	for _, device := range notification.Devices {
		payload.Notifications = append(payload.Notifications, s.buildNotification(notification, device))
	}
	body, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode push gateway request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.endpoint, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build request for PUSH_GATEWAY_URL: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := s.client.Do(request)
	if err != nil {
		return fmt.Errorf("call push gateway: %w", err)
	}
	defer func() { _ = response.Body.Close() }()
	// A drained body lets the client reuse the connection.
	_, _ = io.Copy(io.Discard, response.Body)
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("push gateway responded with status %d", response.StatusCode)
	}
	return nil
}

func (s *gatewaySender) buildNotification(notification Notification, device Device) gorushNotification {
	sound, channelID := "default", androidChannelID
	if notification.IsSilent {
		sound, channelID = "", androidSilentChannelID
	}
	built := gorushNotification{Tokens: []string{device.Token}, Title: notification.Title, Message: notification.Body}
	if device.Platform == IOS {
		built.Platform = gorushPlatformIOS
		// Only for iOS: on Android gorush reads topic as an FCM broadcast topic.
		built.Topic = s.iosTopic
		built.Sound = sound
		built.Data = map[string]any{"body": json.RawMessage(nudgeData)}
		return built
	}
	built.Platform = gorushPlatformAndroid
	built.Android = map[string]any{"priority": "high", "notification": map[string]string{"channel_id": channelID}}
	built.Data = map[string]any{"body": nudgeData}
	return built
}
