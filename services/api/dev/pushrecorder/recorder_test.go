package pushrecorder_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/pushrecorder"
	"sahar/api/internal/push"
)

func TestListNotificationsFiltersByToken(t *testing.T) {
	recorder := pushrecorder.New()
	expected := push.Notification{Devices: []push.Device{{Token: "phone"}, {Token: "tablet"}}}
	require.NoError(t, recorder.Send(t.Context(), expected))
	require.NoError(t, recorder.Send(t.Context(), push.Notification{Devices: []push.Device{{Token: "other"}}}))

	assert.Equal(t, []push.Notification{expected}, recorder.ListNotifications("phone", "tablet"))
}
