package push_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/push"
)

// startGateway returns a sender and the bodies of the requests that its gateway receives.
func startGateway(t *testing.T, status int) (push.Sender, chan string) {
	t.Helper()
	bodies := make(chan string, 1)
	mux := http.NewServeMux()
	mux.HandleFunc("POST /api/push", func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		bodies <- string(body)
		writer.WriteHeader(status)
	})
	gateway := httptest.NewServer(mux)
	t.Cleanup(gateway.Close)
	sender, err := push.NewSender(push.Config{GatewayURL: gateway.URL + "/", IOSTopic: "com.example.app"})
	require.NoError(t, err)
	return sender, bodies
}

func newNotification(isSilent bool) push.Notification {
	return push.Notification{
		Devices:  []push.Device{{Token: "apns", Platform: push.IOS}, {Token: "fcm", Platform: push.Android}},
		Title:    "Title",
		Body:     "Body",
		IsSilent: isSilent,
	}
}

func TestSendPostsGorushFormatPerPlatform(t *testing.T) {
	sender, bodies := startGateway(t, http.StatusOK)

	require.NoError(t, sender.Send(t.Context(), newNotification(false)))

	assert.JSONEq(t, `{"notifications": [
		{"tokens": ["apns"], "platform": 1, "title": "Title", "message": "Body", "topic": "com.example.app",
		 "sound": "default", "data": {"body": {"type": "nudge"}}},
		{"tokens": ["fcm"], "platform": 2, "title": "Title", "message": "Body",
		 "android": {"priority": "high", "notification": {"channel_id": "nudges"}},
		 "data": {"body": "{\"type\":\"nudge\"}"}}
	]}`, <-bodies)
}

func TestSilentNotificationHasNoSoundOnEitherPlatform(t *testing.T) {
	sender, bodies := startGateway(t, http.StatusOK)

	require.NoError(t, sender.Send(t.Context(), newNotification(true)))

	body := <-bodies
	assert.NotContains(t, body, `"sound"`)
	assert.Contains(t, body, `"channel_id":"nudges-silent"`)
}

func TestSendReportsGatewayFailure(t *testing.T) {
	sender, _ := startGateway(t, http.StatusServiceUnavailable)

	assert.ErrorContains(t, sender.Send(t.Context(), newNotification(false)), "status 503")
}

func TestSendWithoutDevicesMakesNoRequest(t *testing.T) {
	sender, bodies := startGateway(t, http.StatusOK)

	require.NoError(t, sender.Send(t.Context(), push.Notification{Title: "Title"}))

	assert.Empty(t, bodies)
}

func TestSendWithoutGatewaySucceeds(t *testing.T) {
	sender, err := push.NewSender(push.Config{})
	require.NoError(t, err)

	assert.NoError(t, sender.Send(t.Context(), newNotification(false)))
}

func TestNewSenderNamesInvalidSetting(t *testing.T) {
	for setting, config := range map[string]push.Config{
		"PUSH_GATEWAY_URL": {GatewayURL: "gateway:8088", IOSTopic: "com.example.app"},
		"PUSH_IOS_TOPIC":   {GatewayURL: "http://gateway:8088"},
	} {
		_, err := push.NewSender(config)
		assert.ErrorContains(t, err, setting)
	}
}
