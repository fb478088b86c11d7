package redisclient_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sahar/api/dev/redistest"
	"sahar/api/internal/redisclient"
)

func TestCheckConnectionSaysWhatToStartOnceRedisStops(t *testing.T) {
	server := redistest.Start(t)
	require.NoError(t, redisclient.CheckConnection(t.Context(), server.URL))

	server.Stop()

	require.ErrorContains(t, redisclient.CheckConnection(t.Context(), server.URL), "start it or set REDIS_URL")
}
