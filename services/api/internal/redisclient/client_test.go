package redisclient_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/redisclient"
)

func TestMalformedURLErrorOmitsPassword(t *testing.T) {
	_, err := redisclient.New("redis://user:secret@localhost:port")

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "secret")
}
